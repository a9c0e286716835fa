<resources>
    <color name="accent">#A8502F</color>
    <color name="background">#FAF8F5</color>
    <color name="icon_background">#EEE6DE</color>
</resources>
