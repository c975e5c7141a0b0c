<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="50"
    android:viewportHeight="50">
    <group android:translateX="-29" android:translateY="-29">
        <path android:fillColor="@android:color/white" android:pathData="@string/mark_letter_path" />
        <path android:fillColor="@android:color/white" android:pathData="@string/mark_dot_path" />
    </group>
</vector>
