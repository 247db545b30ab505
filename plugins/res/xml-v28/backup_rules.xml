<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11, where only an include element can depend on the kind of backup. -->
<full-backup-content>
  <include domain="file" path="SQLite" />
  <include domain="file" path="receipts" />
  <include domain="file" path="overflow" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
