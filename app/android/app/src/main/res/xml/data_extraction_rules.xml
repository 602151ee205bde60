<!--
    The sign-in is encrypted with a key that never leaves the phone, so a copy on another phone can't be read.
    From Android 12, allowBackup="false" no longer stops a transfer between phones.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
