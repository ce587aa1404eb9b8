<resources>
    <color name="app_background">#141312</color>
</resources>
