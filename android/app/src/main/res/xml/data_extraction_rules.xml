<?xml version="1.0" encoding="utf-8"?>
<!-- Since Android 12, allowBackup="false" does not disable device-to-device transfer. The
     AsyncStorage database holds the refresh token and birth data. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="database" path="." />
    </device-transfer>
</data-extraction-rules>
