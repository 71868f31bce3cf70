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
    match /Company/{companyId} {
      allow get: if isSignedIn() && request.auth.uid in resource.data.adminIds;
    }
    match /Employee/{id} { allow read: if isCompanyAdmin(resource.data.companyId); }
    match /LifeEvent/{id} { allow read: if isCompanyAdmin(resource.data.companyId); }

    // Benefits wallet
    function isWalletOwner(walletId) {
      return isUser(get(/databases/$(database)/documents/Wallet/$(walletId)).data.ownerId);
    }

    // The app watches a batch or a top-up from before the call that creates it.
    function isAwaitedDocument() {
      return isSignedIn() && resource == null;
    }

    match /Wallet/{id} { allow read: if isOwner(); }
    // Only the owner, because a WalletTxn names the merchant.
    match /WalletTxn/{id} { allow read: if isWalletOwner(resource.data.employeeId); }
    match /Employee/{id} { allow get: if isWalletOwner(id); }
    match /BenefitGrant/{id} {
      allow read: if isCompanyAdmin(resource.data.companyId) || isWalletOwner(resource.data.employeeId);
    }
    match /BenefitMonth/{id} { allow read: if isCompanyAdmin(resource.data.companyId); }
    match /GrantBatch/{id} {
      allow read: if isCompanyAdmin(resource.data.companyId);
      allow get: if isAwaitedDocument();
    }
    match /TopUp/{id} {
      allow read: if isCompanyAdmin(resource.data.companyId);
      allow get: if isAwaitedDocument();
    }

    // Advisers and service orders
    function isParticipant(record) {
      return isSignedIn() && (
        record.advisorId == request.auth.uid
        || record.clientPath == 'Profile/' + request.auth.uid
        || (record.clientPath.split('/')[0] == 'Company' && isCompanyAdmin(record.clientPath.split('/')[1]))
      );
    }

    match /Company/{id} { allow read: if isUser(resource.data.advisorId); }
    match /Service/{id} { allow read: if isSignedIn(); }
    match /ServiceOrder/{id} { allow read: if isParticipant(resource.data); }
    match /Thread/{threadId} {
      function isOwnThread() {
        return isSignedIn() && threadId == 'user_' + request.auth.uid;
      }

      allow get: if isOwnThread();
      allow read: if isParticipant(resource.data);
      match /Message/{id} {
        allow read: if isOwnThread()
          || isParticipant(get(/databases/$(database)/documents/Thread/$(threadId)).data);
      }
    }

    // Purchases, exams and personality tests
    match /Purchase/{id} { allow read: if isOwner(); }
    match /Entitlement/{id} { allow read: if isOwner(); }
    match /Certificate/{id} { allow read: if isSignedIn(); }
    match /ExamPaper/{id} { allow read: if isSignedIn(); }
    // An Entitlement exists while its owner has an unrevoked Purchase of the paper.
    match /ExamQuestions/{paperId} {
      allow get: if isSignedIn() && (resource.data.paid == false
        || exists(/databases/$(database)/documents/Entitlement/$(request.auth.uid + '_' + paperId)));
    }
    match /Attempt/{id} { allow read: if isOwner(); }
    match /PersonalityTest/{id} { allow read: if isSignedIn(); }
    match /TestResult/{id} { allow read: if isOwner(); }

    // Interviews, resumes and candidate screening
    match /InterviewSession/{id} { allow read: if isOwner(); }
    match /Resume/{id} { allow read: if isOwner(); }
    match /ScreeningJob/{id} { allow read: if isCompanyAdmin(resource.data.companyId); }
    match /Candidate/{id} { allow read: if isCompanyAdmin(resource.data.companyId); }

    // Legal assistant and documents
    match /LegalThread/{id} { allow read: if isOwner(); }
    match /LegalThread/{threadId}/LegalMessage/{id} { allow read: if isOwner(); }
    match /Document/{id} { allow read: if isOwner(); }

    // Offer checks, subsidies and partner checks
    match /OfferCheck/{id} { allow read: if isOwner(); }
    match /Subsidy/{id} { allow read: if isSignedIn(); }
    match /FeedPost/{id} { allow read: if isSignedIn(); }
    match /SubsidyMatch/{id} { allow read: if isCompanyAdmin(resource.data.companyId); }
    match /PartnerCheck/{id} { allow read: if isCompanyAdmin(resource.data.companyId); }
  }
}
