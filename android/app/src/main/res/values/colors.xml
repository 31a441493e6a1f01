<resources>
    <color name="band">#0A3D6B</color>
</resources>
