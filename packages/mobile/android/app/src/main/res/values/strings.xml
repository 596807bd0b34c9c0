<resources>
    <string name="app_name">Wayover</string>
    <string name="favourites_widget_label">Favourite crossings</string>
    <string name="favourites_widget_description">The waits at the crossings you starred.</string>
    <string name="schengen_widget_label">Schengen days</string>
    <string name="schengen_widget_description">Your days left out of 90. A planning aid: the official record prevails.</string>
</resources>
