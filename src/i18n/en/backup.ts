export const backup = {
  title: "Backup and restore",
  lastBackup: "Last backup",
  lastBackupOn: "Last backup: %{date}",
  noBackup: "No backup yet",
  upToDate: "No expense or invoice has been added or edited since.",
  noRecords: "There are no expenses or invoices on this phone yet.",
  changedCount: {
    one: "%{count} record exists only on this phone.",
    other: "%{count} records exist only on this phone.",
  },
  reminder: "Time for a backup",
  counts: {
    expenses: "Expenses",
    receipts: "Receipts",
    invoices: "Invoices",
    clients: "Clients",
  },
  create: {
    action: "Back up now",
    fileName: "Plumslip backup %{date}",
    adviceTitle: "Keep it off this phone",
    advice:
      "A backup is one ZIP file with all your records and receipts. It has no password, so save it somewhere private.",
    progress: "Creating your backup",
    failed: "The backup could not be made. Check your free storage and try again.",
  },
  missingFiles: {
    one: "%{count} file was missing from the phone, so the backup has its record without it.",
    other:
      "%{count} files were missing from the phone, so the backup has their records without them.",
  },
  restore: {
    action: "Restore from a backup",
    help: "See what it holds before anything is replaced",
    checking: "Checking the backup",
    confirmTitle: "Restore the backup of %{date}?",
    current: "Now",
    incoming: "Backup",
    replaces:
      "The backup replaces all records on this phone, with your categories and business profile. Your plan, language and app lock stay.",
    lostCount: {
      one: "%{count} record will be lost",
      other: "%{count} records will be lost",
    },
    lostHelp: "This phone has expenses, invoices or edits that the backup lacks.",
    confirm: "Replace and restore",
    progress: "Restoring your records",
    done: "Backup restored",
    failed:
      "The backup could not be restored, and nothing was changed. Check your free storage and try again.",
  },
  refusal: {
    title: "Nothing was restored or changed",
    foreign: "This file is not a Plumslip backup. Choose the ZIP file that “Back up now” made.",
    damaged:
      "This backup is incomplete or damaged. Copy it to this phone again, or choose another one.",
    newerVersion:
      "This backup was made by a newer version of Plumslip. Update the app, then try again.",
    unsafePath:
      "This archive has a file that points outside its folder, so it is not safe to open. Choose another backup.",
    tooLarge:
      "This archive unpacks to more than the limit of %{gigabytes} GB in all, or %{megabytes} MB of records.",
  },
  reset: {
    action: "Reset data",
    help: "Erase all records and receipts on this phone",
    title: "Erase all data?",
    backUpFirst: "Back up first",
    confirm: "Erase everything",
    done: "All data erased",
    continue: "Continue",
    checkBackup: "Check that you saved its file outside the app.",
    message:
      "Your expenses, receipts, invoices, clients, categories and business profile will be erased, and invoice numbers start again at 1. This cannot be undone. Your plan stays.",
  },
  keepOpen: "Keep Plumslip open until it finishes.",
};
