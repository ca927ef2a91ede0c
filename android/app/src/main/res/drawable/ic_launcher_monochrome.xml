<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">

    <group
        android:scaleX="0.72"
        android:scaleY="0.72"
        android:translateX="18"
        android:translateY="18">

        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M32.5,21H67.5A9.5,9.5 0 0 1 77,30.5V56H64A10,10 0 0 0 54,66V79H32.5A9.5,9.5 0 0 1 23,69.5V30.5A9.5,9.5 0 0 1 32.5,21ZM58,78V66A6,6 0 0 1 64,60H76ZM35,34H65A3,3 0 0 1 65,40H35A3,3 0 0 1 35,34ZM35,46.5H52.5A3,3 0 0 1 52.5,52.5H35A3,3 0 0 1 35,46.5Z" />
    </group>
</vector>
