<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background"
    android:foreground="@drawable/widget_ripple">

    <!-- The launcher's theme selects one tint, so a theme change needs no update from the app. -->
    <FrameLayout
        android:id="@+id/tints"
        android:layout_width="match_parent"
        android:layout_height="match_parent">

        <ImageView
            android:id="@+id/light_tint"
            android:layout_width="match_parent"
            android:layout_height="match_parent"
            android:alpha="@dimen/light_tint_alpha"
            android:importantForAccessibility="no"
            android:src="@drawable/widget_background" />

        <ImageView
            android:id="@+id/dark_tint"
            android:layout_width="match_parent"
            android:layout_height="match_parent"
            android:alpha="@dimen/dark_tint_alpha"
            android:importantForAccessibility="no"
            android:src="@drawable/widget_background" />
    </FrameLayout>

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:orientation="vertical"
        android:padding="16dp">

        <LinearLayout
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:gravity="center_vertical"
            android:orientation="horizontal">

            <TextView
                android:id="@+id/title"
                style="@style/WidgetTitle"
                android:layout_width="0dp"
                android:layout_height="wrap_content"
                android:layout_marginEnd="4dp"
                android:layout_weight="1" />

            <FrameLayout
                android:id="@+id/top_chip"
                android:layout_width="wrap_content"
                android:layout_height="wrap_content" />
        </LinearLayout>

        <TextView
            android:id="@+id/excerpt"
            style="@style/WidgetSecondaryText"
            android:layout_width="match_parent"
            android:layout_height="0dp"
            android:layout_marginTop="4dp"
            android:layout_weight="1" />

        <FrameLayout
            android:id="@+id/bottom_chip"
            android:layout_width="wrap_content"
            android:layout_height="wrap_content" />
    </LinearLayout>
</FrameLayout>
