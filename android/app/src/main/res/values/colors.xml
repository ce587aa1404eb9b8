<resources>
    <color name="app_background">#F7F6F3</color>
    <color name="brand">#C8401A</color>
</resources>
