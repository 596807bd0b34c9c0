<resources>
    <color name="accent">#6CB2FF</color>
    <color name="page">#1C1C1E</color>
</resources>
