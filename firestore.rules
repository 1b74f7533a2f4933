rules_version = '2';

// A path without a rule is closed to every client. The server's Admin SDK bypasses rules.
service cloud.firestore {
  match /databases/{database}/documents {
    // Only the server issues custom tokens, and only for a redeemed e-mail code.
    function isSignedIn() {
      return request.auth != null && request.auth.token.firebase.sign_in_provider == 'custom';
    }

    function isOwner(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function getPath(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }

    function readData(collection, id) {
      return get(getPath(collection, id)).data;
    }

    // An ID token outlives a suspension, so the state is read from the account.
    function hasAccountState(states) {
      return isSignedIn()
        && exists(getPath('users', request.auth.uid))
        && readData('users', request.auth.uid).accountState in states;
    }

    function isActive() {
      return hasAccountState(['active']);
    }

    function isActiveOwner(userId) {
      return isOwner(userId) && isActive();
    }

    function hasBlocked(blockerId, blockedId) {
      return exists(getPath('blocks', blockerId + '_' + blockedId));
    }

    // domain/visibility.ts has a function of the same name with the same result.
    function canViewProfile(userId) {
      return isOwner(userId) || isVisibleToCaller(readData('profiles', userId));
    }

    function isVisibleToCaller(profile) {
      return profile.accountState == 'active' && !profile.hidden && (isActive()
        ? !hasBlocked(profile.userId, request.auth.uid)
        : !profile.isMinor && profile.openToVisitors);
    }

    function hasQueryLimit(maxCount) {
      return request.query.limit <= maxCount;
    }

    match /users/{userId} {
      allow get: if isOwner(userId);

      match /private/guardian {
        allow get: if isOwner(userId);
      }
    }

    match /profiles/{userId} {
      allow get: if canViewProfile(userId);
    }

    match /notices/{noticeId} {
      allow list: if isActiveOwner(resource.data.recipientId) && hasQueryLimit(100);
    }
  }
}
