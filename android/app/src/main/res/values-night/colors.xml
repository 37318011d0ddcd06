<resources>
    <color name="page">#191511</color>
    <color name="primary">#9AD9BC</color>
</resources>
