<?xml version="1.0" encoding="utf-8"?>
<TextView xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/row_title"
    android:layout_width="match_parent"
    android:layout_height="44dp"
    android:background="@drawable/widget_row_background"
    android:ellipsize="end"
    android:fontFamily="sans-serif-medium"
    android:foreground="@drawable/widget_button_ripple"
    android:gravity="center_vertical"
    android:maxLines="1"
    android:textColor="@color/text"
    android:textSize="14sp" />
