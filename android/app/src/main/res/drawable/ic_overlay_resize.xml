<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="40dp"
    android:height="40dp"
    android:viewportWidth="40"
    android:viewportHeight="40">
    <path
        android:pathData="M33,15 v4 a14,14 0 0 1 -14,14 h-4"
        android:strokeColor="@color/coral"
        android:strokeLineCap="round"
        android:strokeWidth="3.5" />
</vector>
