<?xml version="1.0" encoding="utf-8"?>
<resources>
    <bool name="is_light_theme">false</bool>
    <item name="light_tint_alpha" format="float" type="dimen">0.0</item>
    <item name="dark_tint_alpha" format="float" type="dimen">1.0</item>
</resources>
