<resources>
    <color name="page">#FAF4E8</color>
    <color name="primary">#17503F</color>
    <color name="icon_ground">#17503F</color>
</resources>
