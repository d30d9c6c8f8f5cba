<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11. A rule needs all of its flags, so each kind of backup has its own rules. -->
<full-backup-content>
    <include domain="database" path="RKStorage" requireFlags="clientSideEncryption" />
    <include domain="database" path="RKStorage" requireFlags="deviceToDeviceTransfer" />
    <include domain="sharedpref" path="." requireFlags="clientSideEncryption" />
    <include domain="sharedpref" path="." requireFlags="deviceToDeviceTransfer" />
    <exclude domain="sharedpref" path="SecureStore.xml" />
    <exclude domain="sharedpref" path="expo.modules.notifications.SharedPreferencesNotificationsStore.xml" />
</full-backup-content>
