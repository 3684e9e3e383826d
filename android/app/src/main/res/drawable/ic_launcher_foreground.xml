<?xml version="1.0" encoding="utf-8"?>
<!-- The mark lies within the adaptive icon's 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="116"
    android:viewportHeight="116">
    <group
        android:translateX="26"
        android:translateY="26.8">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="@string/logo_path" />
    </group>
</vector>
