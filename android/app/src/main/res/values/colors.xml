<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="coral">#FF5A4E</color>
    <color name="window_background">#F6F6F6</color>
    <!-- Before Android 12 the system draws the splash without the app's theme mode, so it is always dark. -->
    <color name="splash_background">#000000</color>
</resources>
