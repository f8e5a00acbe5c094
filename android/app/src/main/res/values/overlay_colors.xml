<?xml version="1.0" encoding="utf-8"?>
<!-- The overlay is dark in every theme. -->
<resources>
    <color name="overlay_background">#000000</color>
    <color name="overlay_surface">#2A2A2A</color>
    <color name="overlay_text">#FFFFFF</color>
    <color name="overlay_secondary_text">#B3FFFFFF</color>
    <color name="overlay_disabled">#4DFFFFFF</color>
    <color name="overlay_on_accent">#000000</color>
    <color name="overlay_progress_track">#29FFFFFF</color>
    <color name="overlay_ripple">#3DFFFFFF</color>
</resources>
