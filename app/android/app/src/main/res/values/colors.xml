<resources>
    <color name="primary">#1a6fb5</color>
</resources>
