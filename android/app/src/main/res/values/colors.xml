<resources>
    <color name="background">#F3F6FA</color>
    <color name="surface">#FFFFFF</color>
    <color name="text">#0B1F33</color>
    <color name="text_muted">#586A7D</color>
    <color name="primary">#0A62B5</color>

    <!-- The same in light and dark mode. -->
    <color name="sky">#0A2F5C</color>
    <color name="widget_navy">#0B1F33</color>
    <color name="widget_accent">#FF9470</color>
    <color name="widget_muted">#B8C7D6</color>
</resources>
