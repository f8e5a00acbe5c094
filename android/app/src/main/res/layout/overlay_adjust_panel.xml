<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/overlay_adjust_panel"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:gravity="bottom"
    android:orientation="vertical"
    android:paddingHorizontal="@dimen/overlay_control_gap">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:baselineAligned="false"
        android:orientation="horizontal">

        <com.glidecue.overlay.controls.StepperView
            android:id="@+id/overlay_font_size_stepper"
            android:layout_width="0dp"
            android:layout_height="@dimen/overlay_control_size"
            android:layout_weight="1"
            android:background="@drawable/overlay_pill_background" />

        <com.glidecue.overlay.controls.StepperView
            android:id="@+id/overlay_line_spacing_stepper"
            android:layout_width="0dp"
            android:layout_height="@dimen/overlay_control_size"
            android:layout_marginLeft="@dimen/overlay_control_gap"
            android:layout_weight="1"
            android:background="@drawable/overlay_pill_background" />
    </LinearLayout>

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:layout_marginTop="@dimen/overlay_row_gap"
        android:baselineAligned="false"
        android:orientation="horizontal">

        <com.glidecue.overlay.controls.StepperView
            android:id="@+id/overlay_opacity_stepper"
            android:layout_width="0dp"
            android:layout_height="@dimen/overlay_control_size"
            android:layout_weight="1"
            android:background="@drawable/overlay_pill_background" />

        <LinearLayout
            android:layout_width="0dp"
            android:layout_height="wrap_content"
            android:layout_marginLeft="@dimen/overlay_control_gap"
            android:layout_weight="1"
            android:baselineAligned="false"
            android:orientation="horizontal">

            <Button
                android:id="@+id/overlay_mirror"
                style="@style/OverlayToggle"
                android:layout_width="0dp"
                android:layout_height="@dimen/overlay_control_size"
                android:layout_weight="1"
                android:drawableTop="@drawable/ic_overlay_mirror"
                android:text="@string/overlay_mirror" />

            <Button
                android:id="@+id/overlay_rotate"
                style="@style/OverlayToggle"
                android:layout_width="0dp"
                android:layout_height="@dimen/overlay_control_size"
                android:layout_marginLeft="@dimen/overlay_control_gap"
                android:layout_weight="1"
                android:contentDescription="@string/overlay_rotate"
                android:drawableTop="@drawable/ic_overlay_rotate"
                android:text="@string/overlay_rotate" />
        </LinearLayout>
    </LinearLayout>
</LinearLayout>
