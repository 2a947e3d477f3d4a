<resources>
    <color name="window_background">#0B1220</color>
</resources>
