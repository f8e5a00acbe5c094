<?xml version="1.0" encoding="utf-8"?>
<!-- Both insets scale the glyph to the same size, inside the 66 dp safe zone. -->
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/coral" />
    <foreground>
        <inset
            android:drawable="@drawable/ic_logo_mark"
            android:inset="15%" />
    </foreground>
    <monochrome>
        <inset
            android:drawable="@drawable/ic_notification"
            android:inset="28%" />
    </monochrome>
</adaptive-icon>
