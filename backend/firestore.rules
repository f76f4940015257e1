rules_version = '2';

// Whatever is not allowed here is denied. The server's Admin SDK is not subject to these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function accountPath() {
      return /databases/$(database)/documents/users/$(request.auth.uid);
    }

    // A password alone yields a token, so with two-factor on the token must also carry the account's key.
    function signedIn() {
      return request.auth != null
        && get(accountPath()).data.twoFactorKey in [null, request.auth.token.get('twoFactorKey', null)];
    }

    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid && signedIn();
    }

    function isMember(leaseId) {
      return signedIn()
        && request.auth.uid in get(/databases/$(database)/documents/leases/$(leaseId)).data.memberIds;
    }

    // The landlord is named on the record too, so that one query can span their leases.
    function isParty() {
      return isUser(resource.data.landlordId) || isMember(resource.data.leaseId);
    }

    function isText(value, max) {
      return value is string && value.size() <= max;
    }

    function hasExactly(fields) {
      return request.resource.data.keys().toSet() == fields.toSet();
    }

    match /users/{uid} {
      // A new login may learn that it has no profile yet.
      allow get: if request.auth != null && request.auth.uid == uid && (resource == null || signedIn());
      allow update: if isUser(uid)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['displayName'])
        && isText(request.resource.data.displayName, 80)
        && request.resource.data.displayName.trim().matches('[^[:cntrl:]]+');
    }

    match /preferences/{uid} {
      function areTopics(value) {
        return value is list && value.size() <= 6
          && value.hasOnly(['reminders', 'payments', 'lease', 'repairs', 'messages', 'documents']);
      }

      allow get: if isUser(uid);
      allow create, update: if isUser(uid)
        && hasExactly(['push', 'email', 'sms'])
        && areTopics(request.resource.data.push)
        && areTopics(request.resource.data.email)
        && areTopics(request.resource.data.sms);
    }

    match /notices/{id} {
      allow read: if isUser(resource.data.userId);
    }

    // Everything up to `readUpTo` is read, and so are the later notices in `readIds`.
    match /inboxMarkers/{uid} {
      allow get: if isUser(uid);
      allow create, update: if isUser(uid)
        && hasExactly(['readUpTo', 'readIds'])
        && request.resource.data.readUpTo is int
        && request.resource.data.readIds is list
        && isText(request.resource.data.readIds.join(''), 200 * 36)
        && request.resource.data.readIds.join(',').matches('([0-9a-f-]{36}(,|$))*');
    }

    match /entitlements/{uid} {
      allow get: if isUser(uid);
    }

    match /payoutAccounts/{uid} {
      allow get: if isUser(uid);
    }

    match /properties/{id} {
      allow read: if isUser(resource.data.landlordId);
    }

    match /units/{id} {
      allow read: if isUser(resource.data.landlordId);
    }

    match /invites/{id} {
      allow read: if isUser(resource.data.landlordId);
    }

    match /leases/{id} {
      allow read: if isUser(resource.data.landlordId)
        || (signedIn() && request.auth.uid in resource.data.tenantIds);
    }

    match /invoices/{id} {
      allow read: if isParty();
    }

    match /ledger/{id} {
      allow read: if isParty();
    }

    match /payments/{id} {
      allow read: if isUser(resource.data.tenantId);
    }

    match /paymentMethods/{id} {
      allow read: if isUser(resource.data.userId);
    }

    match /autopays/{id} {
      allow read: if isUser(resource.data.tenantId);
    }

    match /documents/{id} {
      allow read: if isUser(resource.data.landlordId)
        || isUser(resource.data.scopeId)
        || isMember(resource.data.scopeId);
    }

    match /requests/{id} {
      allow read: if isParty();
    }

    match /requestNotes/{id} {
      allow read: if isParty();
    }

    match /threads/{leaseId} {
      allow read: if isParty();

      match /messages/{id} {
        function isOwnPhoto(key) {
          return isText(key, 300) && key.matches(leaseId + '/' + request.auth.uid + '/[A-Za-z0-9-]+[.]jpg');
        }

        function isWellFormed(message) {
          return hasExactly(['id', 'threadId', 'senderId', 'text', 'photoKey', 'sentAt'])
            && message.id == id
            && id.matches('[A-Za-z0-9-]{1,64}')
            && message.threadId == leaseId
            && message.senderId == request.auth.uid
            && message.sentAt == request.time
            && isText(message.text, 2000)
            && (message.photoKey == null ? message.text.trim().size() > 0 : isOwnPhoto(message.photoKey));
        }

        allow read: if isMember(leaseId);
        allow create: if isMember(leaseId) && isWellFormed(request.resource.data);
      }

      match /markers/{uid} {
        allow read: if isMember(leaseId);
        allow create, update: if isUser(uid) && isMember(leaseId)
          && hasExactly(['readAt'])
          && request.resource.data.readAt == request.time;
      }
    }
  }
}
