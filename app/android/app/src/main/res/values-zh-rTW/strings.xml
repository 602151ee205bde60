<resources>
    <string name="app_name">餐廳優惠</string>
</resources>
