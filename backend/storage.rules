rules_version = '2';

// Only functions reach the bucket, through the Admin SDK, to which these rules do not apply.
service firebase.storage {
  match /b/{bucket}/o {
    match /{allPaths=**} {
      allow read, write: if false;
    }
  }
}
