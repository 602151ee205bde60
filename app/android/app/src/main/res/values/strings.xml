<resources>
    <string name="app_name">Restaurant Discount</string>
</resources>
