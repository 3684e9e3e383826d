<?xml version="1.0" encoding="utf-8"?>
<!-- The mark lies within the splash screen's 192 dp circle. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="128"
    android:viewportHeight="128">
    <group
        android:translateX="32"
        android:translateY="32.3">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="@string/logo_path" />
    </group>
</vector>
