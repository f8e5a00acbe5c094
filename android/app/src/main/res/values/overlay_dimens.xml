<?xml version="1.0" encoding="utf-8"?>
<!-- Sizes that depend on the window's size are in WindowLayout.kt. -->
<resources>
    <dimen name="overlay_corner_radius">20dp</dimen>
    <dimen name="overlay_control_size">48dp</dimen>
    <dimen name="overlay_pill_radius">24dp</dimen>
    <dimen name="overlay_control_gap">8dp</dimen>
    <dimen name="overlay_row_gap">6dp</dimen>

    <!-- In dp, because the rows have fixed heights. The script has its own size control. -->
    <dimen name="overlay_value_text_size">15dp</dimen>
    <dimen name="overlay_status_text_size">12dp</dimen>
    <dimen name="overlay_caption_text_size">11dp</dimen>
</resources>
