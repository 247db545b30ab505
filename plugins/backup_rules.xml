<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Any include element would exclude everything else. -->
<full-backup-content>
  <exclude domain="sharedpref" path="SecureStore.xml" />
</full-backup-content>
