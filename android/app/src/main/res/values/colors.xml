<resources>
    <color name="primary">#1747E0</color>
    <color name="surface">#FFFFFF</color>
    <color name="ic_launcher_background">#1747E0</color>
</resources>
