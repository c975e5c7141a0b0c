<resources>
    <color name="brand_green">#10B981</color>
    <color name="accent">#0A5227</color>
</resources>
