rules_version = '2';

// Plumslip has no accounts and keeps no documents, so no client owns anything here.
// Entitlements come from the app stores, and no client can write one or a role.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
