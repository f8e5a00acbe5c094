<?xml version="1.0" encoding="utf-8"?>
<!-- StepperView sets the descriptions. Haptics are off because the microphone would record the vibration. -->
<merge xmlns:android="http://schemas.android.com/apk/res/android">

    <ImageButton
        android:id="@+id/overlay_stepper_decrease"
        style="@style/OverlayIconButton"
        android:layout_width="@dimen/overlay_control_size"
        android:layout_height="match_parent"
        android:hapticFeedbackEnabled="false"
        android:src="@drawable/ic_overlay_decrease" />

    <LinearLayout
        android:id="@+id/overlay_stepper_readout"
        android:layout_width="0dp"
        android:layout_height="match_parent"
        android:layout_weight="1"
        android:background="@drawable/overlay_button_background"
        android:focusable="true"
        android:gravity="center_vertical"
        android:orientation="vertical">

        <TextView
            android:id="@+id/overlay_stepper_value"
            style="@style/OverlayValue"
            android:layout_width="match_parent"
            android:layout_height="17dp" />

        <TextView
            android:id="@+id/overlay_stepper_caption"
            style="@style/OverlayCaption"
            android:layout_width="match_parent"
            android:layout_height="wrap_content" />
    </LinearLayout>

    <ImageButton
        android:id="@+id/overlay_stepper_increase"
        style="@style/OverlayIconButton"
        android:layout_width="@dimen/overlay_control_size"
        android:layout_height="match_parent"
        android:hapticFeedbackEnabled="false"
        android:src="@drawable/ic_overlay_increase" />
</merge>
