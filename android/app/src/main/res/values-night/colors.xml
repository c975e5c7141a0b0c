<resources>
    <color name="accent">@color/brand_green</color>
    <color name="background">#000000</color>
</resources>
