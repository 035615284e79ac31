<!-- The same values as src/theme. -->
<resources>
    <color name="background">#1a1a1a</color>
    <color name="accent">#81b0ff</color>
    <color name="brand_navy">#16233f</color>
    <color name="brand_gold">#f0c27b</color>
</resources>
