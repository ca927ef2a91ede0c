<?xml version="1.0" encoding="utf-8"?>
<!-- These values equal src/theme/tokens.json. -->
<resources>
    <color name="background">#F6F4EF</color>
    <color name="surface">#FFFFFF</color>
    <color name="fill">#ECE9E1</color>
    <color name="border">#E4E0D6</color>
    <color name="text">#1B212B</color>
    <color name="secondary_text">#5B6370</color>
    <color name="accent">#FF8800</color>
    <color name="on_accent">#241300</color>
    <color name="accent_text">#A84B00</color>
    <color name="accent_tint">#FFEBD1</color>
    <color name="danger">#BE2222</color>
    <color name="danger_tint">#FDE6E3</color>
</resources>
