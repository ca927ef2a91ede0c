<?xml version="1.0" encoding="utf-8"?>
<TextView xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/chip"
    style="@style/WidgetChip"
    android:backgroundTint="@color/accent_tint"
    android:drawableTint="@color/accent_text"
    android:text="@string/deadline_today"
    android:textColor="@color/accent_text" />
