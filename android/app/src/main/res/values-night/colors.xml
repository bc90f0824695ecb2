<resources>
    <color name="background">#0B1512</color>
    <color name="primary">#6FCDBB</color>
</resources>
