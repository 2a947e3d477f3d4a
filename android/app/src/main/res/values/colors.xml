<resources>
    <color name="brand">#2563EB</color>
    <color name="window_background">#F3F4F6</color>
</resources>
