<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Any include element would exclude everything else. -->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="sharedpref" path="SecureStore.xml" />
    <exclude domain="file" path="overflow" />
  </cloud-backup>
  <device-transfer>
    <exclude domain="sharedpref" path="SecureStore.xml" />
  </device-transfer>
</data-extraction-rules>
