<?xml version="1.0" encoding="utf-8"?>
<!-- The glyph of assets/logo.svg, without its coral background. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M25,46 l12,8 l-12,8 z"
        android:strokeColor="#FFFFFF"
        android:strokeLineJoin="round"
        android:strokeWidth="3" />
    <path
        android:pathData="M49,37 h22 M49,71 h28"
        android:strokeColor="#000000"
        android:strokeLineCap="round"
        android:strokeWidth="8" />
    <path
        android:pathData="M49,54 h32"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="8" />
</vector>
