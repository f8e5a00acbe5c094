<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/overlay_top_row"
    android:layout_width="match_parent"
    android:layout_height="@dimen/overlay_control_size">

    <!-- The handle spans the row under the buttons, so its grip stays centered. -->
    <FrameLayout
        android:id="@+id/overlay_handle"
        android:layout_width="match_parent"
        android:layout_height="match_parent">

        <View
            android:id="@+id/overlay_handle_grip"
            android:layout_width="36dp"
            android:layout_height="4dp"
            android:layout_gravity="center_horizontal"
            android:background="@drawable/overlay_handle_grip"
            android:contentDescription="@string/overlay_move" />

        <TextView
            android:id="@+id/overlay_status"
            style="@style/OverlayStatus"
            android:layout_width="match_parent"
            android:layout_height="18dp"
            android:layout_marginTop="22dp" />
    </FrameLayout>

    <LinearLayout
        android:id="@+id/overlay_top_buttons"
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:orientation="horizontal">

        <ImageButton
            android:id="@+id/overlay_minimize"
            style="@style/OverlayIconButton"
            android:layout_width="@dimen/overlay_control_size"
            android:layout_height="match_parent"
            android:contentDescription="@string/overlay_minimize"
            android:src="@drawable/ic_overlay_minimize" />

        <ImageButton
            android:id="@+id/overlay_compact_adjust"
            style="@style/OverlayIconButton"
            android:layout_width="@dimen/overlay_control_size"
            android:layout_height="match_parent"
            android:contentDescription="@string/overlay_adjust"
            android:src="@drawable/ic_overlay_adjust" />

        <Space
            android:layout_width="0dp"
            android:layout_height="0dp"
            android:layout_weight="1" />

        <ImageButton
            android:id="@+id/overlay_close"
            style="@style/OverlayIconButton"
            android:layout_width="@dimen/overlay_control_size"
            android:layout_height="match_parent"
            android:contentDescription="@string/overlay_close"
            android:src="@drawable/ic_overlay_close" />
    </LinearLayout>
</FrameLayout>
