<?xml version="1.0" encoding="utf-8"?>
<selector xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:color="@color/overlay_text" android:state_pressed="true" />
    <item android:alpha="0.5" android:color="@color/overlay_text" />
</selector>
