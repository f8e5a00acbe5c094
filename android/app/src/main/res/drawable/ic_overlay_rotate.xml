<?xml version="1.0" encoding="utf-8"?>
<!-- The Lucide icon "rotate-cw-square" (ISC license). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="18dp"
    android:height="18dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M12,5 H6 a2,2 0 0 0 -2,2 v3 M9,8 l3,-3 l-3,-3 M4,14 v4 a2,2 0 0 0 2,2 h12 a2,2 0 0 0 2,-2 V7 a2,2 0 0 0 -2,-2 h-2"
        android:strokeColor="@color/overlay_text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
