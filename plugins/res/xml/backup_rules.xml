<?xml version="1.0" encoding="utf-8"?>
<!-- Android 8 and earlier. Any include element would exclude everything else. -->
<full-backup-content>
  <exclude domain="sharedpref" path="SecureStore.xml" />
  <exclude domain="file" path="overflow" />
</full-backup-content>
