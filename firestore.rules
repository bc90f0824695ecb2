rules_version = '2';

// Only a document's owner may write it, and only the server grants purchases and roles.
// Kontor has no sign-in and stores no document, so no client is an owner.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
