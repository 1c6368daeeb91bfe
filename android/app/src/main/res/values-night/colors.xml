<resources>
    <color name="background">#07131F</color>
    <color name="surface">#102234</color>
    <color name="text">#EEF4FA</color>
    <color name="text_muted">#97ABBF</color>
    <color name="primary">#62B3FF</color>
</resources>
