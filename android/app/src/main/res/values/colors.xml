<resources>
    <color name="brand">#CC0033</color>
    <color name="header">#CC0033</color>
    <color name="page">#F4F7FA</color>
</resources>
