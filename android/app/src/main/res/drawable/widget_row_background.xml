<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item
        android:height="1dp"
        android:gravity="top|fill_horizontal"
        android:drawable="@color/border" />
</layer-list>
