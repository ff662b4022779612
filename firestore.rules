rules_version = '2';
service cloud.firestore {
  match /databases/{database}/documents {
    match /signInCodes/{codeId} {
      allow read, write: if false;
    }
  }
}
