export const legal = {
  title: "Privacy and terms",
  privacy: "Privacy",
  terms: "Terms",
  records: {
    title: "Your records stay with you",
    text: "Plumslip has no accounts. Expenses, receipts, invoices and clients are stored on this device, and we have no copy. Your phone’s own backup may include them. Files that you export or share go where you send them.",
  },
  scans: {
    title: "What a scan sends",
    text: "The photo or PDF goes encrypted to our own reading service on Google Cloud, with a random installation ID, your device’s region and, for Pro, the store’s proof of purchase. Entering an expense manually sends nothing.",
  },
  retention: {
    title: "Scans are not kept",
    text: "None of these is stored, logged, used for training or passed to an outside AI. Google Cloud’s request logs record the time and your IP address.",
  },
  tracking: {
    title: "No tracking",
    text: "There are no analytics and no ad networks. The only ad is our own, for Pro. Your app store handles payment and your phone checks your face or fingerprint; Plumslip sees neither.",
  },
  erasing: {
    title: "Erasing your data",
    text: "Resetting your data in Settings erases your records and files from this device. Backups and files that you have shared stay where you put them.",
  },
  subscription: {
    title: "The Pro subscription",
    text: "Pro is billed monthly or yearly to your App Store or Google Play account, at the price shown before you buy. It renews automatically unless you cancel in that account at least 24 hours before the period ends. Deleting the app does not cancel it. The store handles refunds.",
  },
  lapse: {
    title: "When Pro ends",
    text: "The free monthly limits apply again. You can still read, edit and back up everything that you have saved.",
  },
  accuracy: {
    title: "Check the figures",
    text: "Automatic reading can make mistakes, so check each receipt before you save it. Plumslip gives no tax or legal advice. You are responsible for your invoices, your tax returns and keeping any originals that the law requires.",
  },
  backups: {
    title: "Keep a backup",
    text: "Your records belong to you. As we have no copy, we cannot recover them from a lost or erased phone. Nothing here limits your rights as a consumer.",
  },
};
