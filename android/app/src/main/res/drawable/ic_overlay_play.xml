<?xml version="1.0" encoding="utf-8"?>
<!-- The Lucide icon "play" (ISC license). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="20dp"
    android:height="20dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="@color/overlay_on_accent"
        android:pathData="M5,5 a2,2 0 0 1 3.008,-1.728 l11.997,6.998 a2,2 0 0 1 0.003,3.458 l-12,7 A2,2 0 0 1 5,19 z"
        android:strokeColor="@color/overlay_on_accent"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
