<?xml version="1.0" encoding="utf-8"?>
<!-- These values equal src/theme/tokens.json. -->
<resources>
    <color name="background">#151B24</color>
    <color name="surface">#202936</color>
    <color name="fill">#2D3847</color>
    <color name="border">#2F3A49</color>
    <color name="text">#EAEDF2</color>
    <color name="secondary_text">#A5AFBD</color>
    <color name="accent">#FF9A26</color>
    <color name="on_accent">#241300</color>
    <color name="accent_text">#FFB05A</color>
    <color name="accent_tint">#43321E</color>
    <color name="danger">#FF948A</color>
    <color name="danger_tint">#47282B</color>
</resources>
