<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="13dp"
    android:height="13dp"
    android:viewportWidth="24"
    android:viewportHeight="24">

    <path
        android:pathData="M5,4H19A2,2 0 0 1 21,6V20A2,2 0 0 1 19,22H5A2,2 0 0 1 3,20V6A2,2 0 0 1 5,4ZM3,10H21M8,2V6M16,2V6"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2.25" />
</vector>
