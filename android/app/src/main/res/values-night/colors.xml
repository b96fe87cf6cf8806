<resources>
    <color name="header">#8A263C</color>
    <color name="page">#080C10</color>
</resources>
