<?xml version="1.0" encoding="utf-8"?>
<selector xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:color="@color/overlay_disabled" android:state_enabled="false" />
    <item android:color="@color/coral" android:state_selected="true" />
    <item android:color="@color/overlay_text" />
</selector>
