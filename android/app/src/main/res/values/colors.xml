<resources>
    <color name="background">#F4F3EF</color>
    <color name="icon_background">#14665D</color>
    <color name="primary">#14665D</color>
</resources>
