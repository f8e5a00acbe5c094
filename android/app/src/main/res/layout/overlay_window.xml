<?xml version="1.0" encoding="utf-8"?>
<!-- splitMotionEvents is off so that a move and a resize never run at once. -->
<com.glidecue.overlay.window.OverlayRootView xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/overlay_window_background"
    android:layoutDirection="ltr"
    android:splitMotionEvents="false">

    <!-- OverlayTextArea sets the position and both sizes. -->
    <FrameLayout
        android:id="@+id/overlay_text_area"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:contentDescription="@string/overlay_script">

        <com.glidecue.overlay.text.PrompterTextView
            android:id="@+id/overlay_text"
            android:layout_width="0dp"
            android:layout_height="0dp"
            android:layout_gravity="center" />
    </FrameLayout>

    <include layout="@layout/overlay_top_row" />

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:layout_gravity="bottom"
        android:orientation="vertical">

        <FrameLayout
            android:layout_width="match_parent"
            android:layout_height="2dp"
            android:background="@color/overlay_progress_track">

            <View
                android:id="@+id/overlay_progress_fill"
                android:layout_width="match_parent"
                android:layout_height="match_parent"
                android:background="@color/coral"
                android:transformPivotX="0dp" />
        </FrameLayout>

        <include layout="@layout/overlay_adjust_panel" />

        <include layout="@layout/overlay_bottom_row" />
    </LinearLayout>
</com.glidecue.overlay.window.OverlayRootView>
