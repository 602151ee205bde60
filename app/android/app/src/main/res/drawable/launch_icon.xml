<!-- The system draws this 288 dp wide, which leaves the mark at its usual 120 dp. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/launch_mark"
    android:inset="29%" />
