rules_version = '2';

// Firestore holds only the daily counters of model calls. The functions write them with the Admin SDK, which bypasses
// these rules. No rule allows a client write, so a user cannot reset a counter or add a role or plan field.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{uid}/usage/{date} {
      allow read: if request.auth != null && request.auth.uid == uid;
    }
  }
}
