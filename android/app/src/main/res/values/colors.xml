<resources>
    <color name="action">#2E6F59</color>
    <color name="canvas">#F7F3E9</color>
    <color name="hero_start">#2E6F59</color>
    <color name="hero_end">#21463C</color>
</resources>
