<?xml version="1.0" encoding="utf-8"?>
<!-- The logo's glyph in one color. The system tints it and keeps only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="68"
    android:viewportHeight="68">
    <group
        android:translateX="-20"
        android:translateY="-20">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M25,46 l12,8 l-12,8 z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="3" />
        <path
            android:pathData="M49,37 h22 M49,71 h28"
            android:strokeAlpha="0.6"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="8" />
        <path
            android:pathData="M49,54 h32"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="8" />
    </group>
</vector>
