<?xml version="1.0" encoding="utf-8"?>
<!-- assets/logo.svg on the 288 dp canvas that Android 12 masks to a 192 dp circle. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group
        android:translateX="90"
        android:translateY="90">
        <path
            android:fillColor="@color/coral"
            android:pathData="M28,0 h52 a28,28 0 0 1 28,28 v52 a28,28 0 0 1 -28,28 h-52 a28,28 0 0 1 -28,-28 v-52 a28,28 0 0 1 28,-28 z" />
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
    </group>
</vector>
