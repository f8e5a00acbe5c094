<?xml version="1.0" encoding="utf-8"?>
<!-- The Lucide icon "arrow-left-right" (ISC license). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="18dp"
    android:height="18dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M8,3 L4,7 l4,4 M4,7 h16 M16,21 l4,-4 l-4,-4 M20,17 H4"
        android:strokeColor="@color/overlay_text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
