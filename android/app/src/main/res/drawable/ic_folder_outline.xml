<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="28dp"
    android:height="28dp"
    android:viewportWidth="24"
    android:viewportHeight="24">

    <path
        android:pathData="M20,10.5V8.5A2,2 0 0 0 18,6.5H11.5L9,3.5H4A2,2 0 0 0 2,5.5V18A2,2 0 0 0 4,20H19.5L22,10.5H8L6,15"
        android:strokeColor="@color/secondary_text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="1.75" />
</vector>
