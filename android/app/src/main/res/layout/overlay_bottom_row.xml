<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/overlay_bottom_row"
    android:layout_width="match_parent"
    android:layout_height="@dimen/overlay_control_size">

    <LinearLayout
        android:id="@+id/overlay_playback_controls"
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:baselineAligned="false"
        android:gravity="center_vertical"
        android:orientation="horizontal">

        <ImageButton
            android:id="@+id/overlay_restart"
            style="@style/OverlayIconButton"
            android:layout_width="@dimen/overlay_control_size"
            android:layout_height="@dimen/overlay_control_size"
            android:contentDescription="@string/overlay_restart"
            android:src="@drawable/ic_overlay_restart" />

        <Space
            android:id="@+id/overlay_space_before_play"
            android:layout_width="0dp"
            android:layout_height="0dp"
            android:layout_weight="1" />

        <ImageButton
            android:id="@+id/overlay_play"
            style="@style/OverlayAccentButton"
            android:layout_width="@dimen/overlay_control_size"
            android:layout_height="@dimen/overlay_control_size"
            android:layout_marginRight="@dimen/overlay_control_gap"
            android:contentDescription="@string/overlay_play"
            android:src="@drawable/ic_overlay_play" />

        <Space
            android:id="@+id/overlay_space_after_play"
            android:layout_width="0dp"
            android:layout_height="0dp"
            android:layout_weight="1" />

        <com.glidecue.overlay.controls.StepperView
            android:id="@+id/overlay_speed_stepper"
            android:layout_width="0dp"
            android:layout_height="@dimen/overlay_control_size"
            android:layout_weight="1"
            android:background="@drawable/overlay_pill_background" />

        <ImageButton
            android:id="@+id/overlay_adjust"
            style="@style/OverlayIconButton"
            android:layout_width="@dimen/overlay_control_size"
            android:layout_height="@dimen/overlay_control_size"
            android:contentDescription="@string/overlay_adjust"
            android:src="@drawable/ic_overlay_adjust" />

        <ImageView
            android:id="@+id/overlay_resize_corner"
            android:layout_width="40dp"
            android:layout_height="match_parent"
            android:contentDescription="@string/overlay_resize"
            android:scaleType="fitEnd"
            android:src="@drawable/ic_overlay_resize"
            android:stateListAnimator="@animator/overlay_press_scale" />
    </LinearLayout>

    <com.glidecue.overlay.controls.StepperView
        android:id="@+id/overlay_compact_stepper"
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:background="@color/overlay_surface" />
</FrameLayout>
