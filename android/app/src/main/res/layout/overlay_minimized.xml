<?xml version="1.0" encoding="utf-8"?>
<com.glidecue.overlay.window.OverlayRootView xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent">

    <ImageButton
        android:id="@+id/overlay_restore"
        style="@style/OverlayAccentButton"
        android:layout_width="56dp"
        android:layout_height="56dp"
        android:layout_gravity="center"
        android:contentDescription="@string/overlay_restore"
        android:elevation="3dp"
        android:scaleType="fitCenter"
        android:src="@drawable/ic_logo_mark" />
</com.glidecue.overlay.window.OverlayRootView>
