<!-- Left out everywhere: the keychain's store and the folder grant, which no other phone can use. -->
<data-extraction-rules>
    <!-- Android keeps nothing at all of an app over 25 MB, so photos would cost the words too. -->
    <cloud-backup>
        <include domain="database" path="." />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="." />
        <include domain="file" path="photos" />
        <include domain="file" path="scans" />
        <include domain="file" path="kept" />
    </device-transfer>
</data-extraction-rules>
