<resources>
    <color name="action">#8BC4AB</color>
    <color name="canvas">#0A1714</color>
</resources>
