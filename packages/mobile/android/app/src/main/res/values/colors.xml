<resources>
    <color name="accent">#0761E0</color>
    <color name="icon_background">#0761E0</color>
    <color name="page">#FCFCFC</color>
    <color name="widget_page">#15161A</color>
</resources>
