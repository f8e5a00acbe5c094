<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="OverlayTheme" parent="@android:style/Theme.Material.NoActionBar">
        <!-- A click sound would be audible in the recording. -->
        <item name="android:soundEffectsEnabled">false</item>
    </style>

    <style name="OverlayImageButton">
        <item name="android:scaleType">center</item>
        <item name="android:stateListAnimator">@animator/overlay_press_scale</item>
    </style>

    <!--
        A tint on the view gives it its own copy of the icon; instances of one vector can share a color filter.
        The default tintMode, src_atop, would ignore the alpha of the disabled color.
    -->
    <style name="OverlayIconButton" parent="OverlayImageButton">
        <item name="android:background">@drawable/overlay_button_background</item>
        <item name="android:tint">@color/overlay_icon</item>
        <item name="android:tintMode">src_in</item>
    </style>

    <style name="OverlayAccentButton" parent="OverlayImageButton">
        <item name="android:background">@drawable/overlay_accent_background</item>
    </style>

    <style name="OverlayCaption">
        <item name="android:fontFamily">@font/inter_medium</item>
        <item name="android:fontFeatureSettings">tnum</item>
        <item name="android:gravity">center_horizontal</item>
        <item name="android:includeFontPadding">false</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/overlay_secondary_text</item>
        <item name="android:textSize">@dimen/overlay_caption_text_size</item>
    </style>

    <style name="OverlayStatus" parent="OverlayCaption">
        <item name="android:fontFamily">@font/inter_regular</item>
        <item name="android:textSize">@dimen/overlay_status_text_size</item>
    </style>

    <style name="OverlayValue" parent="OverlayCaption">
        <item name="android:fontFamily">@font/inter_bold</item>
        <item name="android:textColor">@color/overlay_text</item>
        <item name="android:textSize">@dimen/overlay_value_text_size</item>
    </style>

    <style name="OverlayToggle" parent="OverlayCaption">
        <item name="android:background">@drawable/overlay_toggle_background</item>
        <item name="android:drawablePadding">2dp</item>
        <item name="android:drawableTint">@color/overlay_icon</item>
        <item name="android:minWidth">0dp</item>
        <item name="android:paddingTop">7dp</item>
        <item name="android:stateListAnimator">@animator/overlay_press_scale</item>
        <item name="android:textAllCaps">false</item>
        <item name="android:textColor">@color/overlay_toggle_label</item>
    </style>
</resources>
