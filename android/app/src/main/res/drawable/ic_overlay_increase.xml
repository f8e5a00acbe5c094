<?xml version="1.0" encoding="utf-8"?>
<!-- The Lucide icon "plus" (ISC license). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="20dp"
    android:height="20dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M5,12 h14 M12,5 v14"
        android:strokeColor="@color/overlay_text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
