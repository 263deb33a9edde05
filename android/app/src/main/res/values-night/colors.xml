<resources>
    <color name="primary">#8FABFF</color>
    <color name="surface">#171B22</color>
</resources>
