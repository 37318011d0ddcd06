<!-- The rules of data_extraction_rules.xml, for Android 11 and older. -->
<full-backup-content>
    <include domain="database" path="." />
    <include domain="file" path="photos" requireFlags="deviceToDeviceTransfer" />
    <include domain="file" path="scans" requireFlags="deviceToDeviceTransfer" />
    <include domain="file" path="kept" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
