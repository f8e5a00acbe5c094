<?xml version="1.0" encoding="utf-8"?>
<!-- The Lucide icon "sliders-horizontal" (ISC license). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="20dp"
    android:height="20dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M10,5 H3 M12,19 H3 M14,3 v4 M16,17 v4 M21,12 h-9 M21,19 h-5 M21,5 h-7 M8,10 v4 M8,12 H3"
        android:strokeColor="@color/overlay_text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
