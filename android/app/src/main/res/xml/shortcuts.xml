<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:icon="@drawable/ic_new_note"
        android:shortcutId="new_note"
        android:shortcutShortLabel="@string/new_note">

        <intent
            android:action="android.intent.action.VIEW"
            android:data="jotfold://new"
            android:targetClass="app.jotfold.ShortcutActivity"
            android:targetPackage="app.jotfold" />
    </shortcut>
</shortcuts>
