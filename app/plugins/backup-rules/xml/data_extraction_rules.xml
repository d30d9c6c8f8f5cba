<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. -->
<data-extraction-rules>
    <cloud-backup disableIfNoEncryptionCapabilities="true">
        <include domain="database" path="RKStorage" />
        <include domain="sharedpref" path="." />
        <exclude domain="sharedpref" path="SecureStore.xml" />
        <exclude domain="sharedpref" path="expo.modules.notifications.SharedPreferencesNotificationsStore.xml" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="RKStorage" />
        <include domain="sharedpref" path="." />
        <exclude domain="sharedpref" path="SecureStore.xml" />
        <exclude domain="sharedpref" path="expo.modules.notifications.SharedPreferencesNotificationsStore.xml" />
    </device-transfer>
</data-extraction-rules>
