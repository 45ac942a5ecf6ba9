<?xml version="1.0" encoding="utf-8"?>
<!-- The theme's tokens. The splash and the overlay use the dark ones in both modes. -->
<resources>
    <color name="primary">#4459BE</color>
    <color name="dark_background">#12141F</color>
    <color name="dark_surface_variant">#262B42</color>
    <color name="dark_on_surface">#F6F0E1</color>
    <color name="reward">#F2B84B</color>
    <color name="on_reward">#2A1C00</color>
</resources>
