<?xml version="1.0" encoding="utf-8"?>
<TextView xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/chip"
    style="@style/WidgetChip"
    android:backgroundTint="@color/translucent_fill"
    android:drawableTint="@color/text"
    android:textColor="@color/text" />
