<?xml version="1.0" encoding="utf-8"?>
<!-- The Lucide icon "minimize-2" (ISC license). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="20dp"
    android:height="20dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M14,10 l7,-7 M20,10 h-6 V4 M3,21 l7,-7 M4,14 h6 v6"
        android:strokeColor="@color/overlay_text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
