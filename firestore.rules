rules_version = '2';

// Whatever is not allowed here is denied. No rule allows a write: owners write through callables,
// which check the caller, validate the fields and encrypt the sensitive ones.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function isOwner() {
      return isUser(resource.data.ownerId);
    }

    function isCompanyAdmin(companyId) {
      return isSignedIn()
        && request.auth.uid in get(/databases/$(database)/documents/Company/$(companyId)).data.adminIds;
    }

    // The calculators work without an account.
    match /CityPolicy/{id} { allow read: if true; }
    match /RetirementRule/{id} { allow read: if true; }
    match /NationalPolicy/{id} { allow read: if true; }

    match /Profile/{userId} { allow get: if isUser(userId); }
    match /WechatIdentity/{id} { allow read: if isOwner(); }
    match /Calculation/{id} { allow read: if isOwner(); }

    // Companies and employees

    // Benefits wallet

    // Advisers and service orders

    // Purchases, exams and personality tests

    // Interviews, resumes and candidate screening

    // Legal assistant and documents

    // Offer checks, subsidies and partner checks
  }
}
