<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="overlay_name">Prompter</string>
    <string name="overlay_channel_description">Controls for the floating prompter while it is open</string>
    <string name="overlay_notification_title">Prompter active</string>
    <string name="overlay_notification_text">Tap to open Glidecue</string>
    <string name="overlay_stop">Stop</string>

    <string name="overlay_play">Play</string>
    <string name="overlay_pause">Pause</string>
    <string name="overlay_restart">Restart</string>
    <string name="overlay_adjust">Adjust</string>
    <string name="overlay_minimize">Minimize prompter</string>
    <string name="overlay_restore">Show prompter</string>
    <string name="overlay_close">Close prompter</string>
    <string name="overlay_move">Drag to move the prompter, or tap to show its controls</string>
    <string name="overlay_resize">Drag to resize the prompter</string>
    <string name="overlay_script">Script. Tap to play or pause</string>

    <string name="overlay_status_time">%1$s left</string>
    <string name="overlay_status_time_and_pace">%1$s left · %2$s wpm</string>
    <string name="overlay_status_countdown">Tap to start now</string>

    <string name="overlay_speed">Speed</string>
    <string name="overlay_speed_unit">lines/s</string>
    <string name="overlay_text_size">Text size</string>
    <string name="overlay_spacing">Spacing</string>
    <string name="overlay_opacity">Opacity</string>
    <string name="overlay_mirror">Mirror</string>
    <string name="overlay_rotate">Rotate</string>
    <string name="overlay_on">On</string>
    <string name="overlay_off">Off</string>
    <string name="overlay_cycling_caption">%1$s ›</string>
    <string name="overlay_decrease">Decrease %1$s</string>
    <string name="overlay_increase">Increase %1$s</string>
</resources>
