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

    // Accounts

    match /users/{userId} {
      allow get: if isOwner(userId);

      match /private/guardian {
        allow get: if isOwner(userId);
      }
    }

    // Profiles

    function isCityName(value) {
      return value in [
        'Adana', 'Adıyaman', 'Afyonkarahisar', 'Ağrı', 'Aksaray', 'Amasya', 'Ankara', 'Antalya', 'Ardahan',
        'Artvin', 'Aydın', 'Balıkesir', 'Bartın', 'Batman', 'Bayburt', 'Bilecik', 'Bingöl', 'Bitlis', 'Bolu',
        'Burdur', 'Bursa', 'Çanakkale', 'Çankırı', 'Çorum', 'Denizli', 'Diyarbakır', 'Düzce', 'Edirne',
        'Elazığ', 'Erzincan', 'Erzurum', 'Eskişehir', 'Gaziantep', 'Giresun', 'Gümüşhane', 'Hakkari', 'Hatay',
        'Iğdır', 'Isparta', 'İstanbul', 'İzmir', 'Kahramanmaraş', 'Karabük', 'Karaman', 'Kars', 'Kastamonu',
        'Kayseri', 'Kırıkkale', 'Kırklareli', 'Kırşehir', 'Kilis', 'Kocaeli', 'Konya', 'Kütahya', 'Malatya',
        'Manisa', 'Mardin', 'Mersin', 'Muğla', 'Muş', 'Nevşehir', 'Niğde', 'Ordu', 'Osmaniye', 'Rize',
        'Sakarya', 'Samsun', 'Siirt', 'Sinop', 'Sivas', 'Şanlıurfa', 'Şırnak', 'Tekirdağ', 'Tokat', 'Trabzon',
        'Tunceli', 'Uşak', 'Van', 'Yalova', 'Yozgat', 'Zonguldak'
      ];
    }

    function isProfileName(value) {
      return value is string && value.trim().size() > 0 && value.size() <= 80;
    }

    // The plain forms of what domain/contactDetails.ts finds. A trigger masks the others.
    function hasPlainContactDetails(text) {
      let emailAddress = '[a-z0-9][a-z0-9._+-]{0,63}@([a-z0-9-]{1,63}[.]){1,4}[a-z]{2,24}';
      let mobileNumber = '(0|[+]90 ?)5[0-9]{2} ?[0-9]{3} ?[0-9]{2} ?[0-9]{2}';
      return text.matches('(?is)(.*[[:space:]:(])?(' + emailAddress + '|' + mobileNumber + ')([[:space:],.!?)].*)?');
    }

    function isIntegerBetween(value, minimum, maximum) {
      return value is int && value >= minimum && value <= maximum;
    }

    function isDistinctSubset(values, allowedValues) {
      return values is list && values.hasOnly(allowedValues) && values.toSet().size() == values.size();
    }

    function isSimpleId(value) {
      return value is string && value.matches('[A-Za-z0-9]{1,64}');
    }

    match /profiles/{userId} {
      function changesOnly(fields) {
        return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
      }

      // domain/profiles/details.ts has the same bounds.
      function hasValidDetails(data) {
        return isProfileName(data.displayName)
          && isCityName(data.city)
          && isDistinctSubset(data.positions, ['GK', 'CB', 'FB', 'DM', 'CM', 'AM', 'W', 'ST'])
          && data.positions.size() > 0
          && data.foot in [null, 'left', 'right', 'both']
          && (data.heightCm == null || isIntegerBetween(data.heightCm, 120, 230))
          && (data.weightKg == null || isIntegerBetween(data.weightKg, 30, 200))
          && isDistinctSubset(data.availability, ['weekday_evening', 'weekend'])
          && data.bio is string && data.bio.size() <= 500
          && !hasPlainContactDetails(data.displayName)
          && !hasPlainContactDetails(data.bio);
      }

      allow get: if canViewProfile(userId);

      allow update: if isActiveOwner(userId)
        && resource.data.kind == 'player'
        && changesOnly(['displayName', 'city', 'positions', 'foot', 'heightCm', 'weightKg', 'availability', 'bio'])
        && hasValidDetails(request.resource.data);

      allow update: if isActiveOwner(userId)
        && !resource.data.isMinor
        && changesOnly(['openToVisitors'])
        && request.resource.data.openToVisitors is bool;

      // Other users read a career through the getCareer command, which masks contact details.
      match /career/{slot} {
        function isValidEntry(data) {
          return data.keys().hasOnly(['id', 'userId', 'clubName', 'clubId', 'season', 'matches', 'goals', 'assists'])
            && isSimpleId(data.id)
            && data.userId == userId
            && isProfileName(data.clubName)
            && (data.clubId == null || isSimpleId(data.clubId))
            && data.season.matches('(19|20)[0-9]{2}/[0-9]{2}')
            && isIntegerBetween(data.matches, 0, 999)
            && isIntegerBetween(data.goals, 0, 999)
            && isIntegerBetween(data.assists, 0, 999);
        }

        allow list, delete: if isActiveOwner(userId);
        // The slots 0 to 59 limit a career to 60 rows.
        allow create, update: if isActiveOwner(userId)
          && slot.matches('[1-5]?[0-9]')
          && isValidEntry(request.resource.data);
      }
    }

    match /follows/{followId} {
      function isValidFollow(data) {
        return data.keys().hasOnly(['followerId', 'followeeId', 'createdAt'])
          && data.followerId == request.auth.uid
          && data.followeeId != request.auth.uid
          && followId == data.followerId + '_' + data.followeeId
          && data.createdAt == request.time
          && canViewProfile(data.followeeId)
          && !hasBlocked(data.followerId, data.followeeId);
      }

      allow get: if isActive() && request.auth.uid in followId.split('_');
      // An update is the replay of a create whose reply was lost.
      allow create, update: if isActive() && isValidFollow(request.resource.data);
      allow delete: if isActiveOwner(followId.split('_')[0]);
    }

    // Endorsements

    match /profiles/{userId}/endorsements/{fromId} {
      allow get: if isActiveOwner(userId);
      allow list: if isActiveOwner(userId) && hasQueryLimit(100);
    }

    // Blocks

    // The id decides, so that the blocked user is denied whether or not the block exists.
    match /blocks/{blockId} {
      allow get: if isActiveOwner(blockId.split('_')[0]);
    }

    // Feed

    // domain/feed/share.ts has a function of the same name, without the profile check.
    function canViewShare(share) {
      return isOwner(share.authorId)
        || (share.hidden == false && canViewProfile(share.authorId) && (isActive() || share.wasAuthorMinor == false));
    }

    match /shares/{shareId} {
      allow get: if canViewShare(resource.data);
    }

    match /likes/{likeId} {
      function isOwnLike() {
        return isActiveOwner(likeId.split('_')[1]);
      }

      function isValidLike(data) {
        let share = readData('shares', data.shareId);
        return data.keys().hasOnly(['shareId', 'userId'])
          && data.userId == request.auth.uid
          && likeId == data.shareId + '_' + data.userId
          && canViewShare(share)
          && !hasBlocked(request.auth.uid, share.authorId);
      }

      allow get, delete: if isOwnLike();
      allow create, update: if isOwnLike() && isValidLike(request.resource.data);
    }

    match /feeds/{userId}/pointers/{shareId} {
      allow list: if isActiveOwner(userId) && hasQueryLimit(20);
    }

    // Matches

    function isFollowing(followerId, followeeId) {
      return exists(getPath('follows', followerId + '_' + followeeId));
    }

    // A minor's match says where a child will be, so an adult needs mutual following.
    function passesAgeRule(creatorId) {
      return !readData('profiles', creatorId).isMinor
        || readData('profiles', request.auth.uid).isMinor
        || (isFollowing(creatorId, request.auth.uid) && isFollowing(request.auth.uid, creatorId));
    }

    function canViewMatch(matchData) {
      return isActive() && (isOwner(matchData.creatorId)
        || (!matchData.hidden && canViewProfile(matchData.creatorId) && passesAgeRule(matchData.creatorId)));
    }

    match /matches/{matchId} {
      function isOrganiser() {
        return isActiveOwner(readData('matches', matchId).creatorId);
      }

      function isApprovedPlayer() {
        return canViewMatch(readData('matches', matchId))
          && get(/databases/$(database)/documents/matches/$(matchId)/responses/$(request.auth.uid)).data.state == 'approved';
      }

      allow get: if canViewMatch(resource.data);

      match /private/address {
        allow get: if isOrganiser() || isApprovedPlayer();
      }

      match /responses/{playerId} {
        allow get: if isActiveOwner(playerId) || isOrganiser();
        allow list: if isOrganiser() && hasQueryLimit(100);
      }
    }

    match /matchAlerts/{userId} {
      function isValidSubscription(data) {
        return data.keys().hasOnly(['userId', 'city', 'districts', 'timeRanges', 'isKeeperOnly', 'sendsEmail'])
          && data.userId == userId
          && data.city is string && data.city.size() <= 40
          && data.districts is list && data.districts.size() <= 10 && data.districts.join('').size() <= 400
          && data.timeRanges is list && data.timeRanges.size() <= 4
          && data.timeRanges.hasOnly(['weekday_day', 'weekday_evening', 'weekend_day', 'weekend_evening'])
          && data.isKeeperOnly is bool
          && data.sendsEmail is bool;
      }

      allow get, delete: if isActiveOwner(userId);
      allow create, update: if isActiveOwner(userId) && isValidSubscription(request.resource.data);
    }

    // Messages

    function isChatMember(conversation) {
      return isActive() && request.auth.uid in conversation.memberIds;
    }

    // The id decides, so that either user can listen to a request that does not exist yet.
    match /messageRequests/{requestId} {
      allow get: if isActive() && request.auth.uid in requestId.split('_');
      allow list: if isActiveOwner(resource.data.toId) && hasQueryLimit(50);
    }

    match /conversations/{conversationId} {
      allow get: if isChatMember(resource.data);
      allow list: if isChatMember(resource.data) && hasQueryLimit(50);

      match /messages/{messageId} {
        allow get: if isChatMember(readData('conversations', conversationId));
        allow list: if isChatMember(readData('conversations', conversationId)) && hasQueryLimit(50);
      }
    }

    match /hiddenMessages/{targetId} {
      allow get: if isActiveOwner(resource.data.senderId);
    }

    match /users/{userId}/readMarks/{conversationId} {
      function isValidReadMark(data) {
        return data.keys().hasOnly(['conversationId', 'sequence', 'readAt'])
          && data.conversationId == conversationId
          && data.sequence is int && data.sequence >= 0
          && data.readAt is int;
      }

      allow list: if isActiveOwner(userId) && hasQueryLimit(50);
      allow create, update: if isOwner(userId)
        && isChatMember(readData('conversations', conversationId))
        && isValidReadMark(request.resource.data);
    }

    // Clubs

    match /clubs/{clubId} {
      allow get: if canViewProfile(clubId);
    }

    // Moderators read requests through the listVerificationQueue command.
    match /verificationRequests/{clubId} {
      allow get: if isActiveOwner(clubId);
    }

    // Announcements

    match /announcements/{announcementId} {
      allow get: if isOwner(resource.data.clubId)
        || (!resource.data.hidden && canViewProfile(resource.data.clubId));
    }

    match /applications/{applicationId} {
      allow get: if isActiveOwner(resource.data.playerId)
        || (isActiveOwner(resource.data.clubId) && canViewProfile(resource.data.playerId));
    }

    // Notices

    match /notices/{noticeId} {
      allow list: if isActiveOwner(resource.data.recipientId) && hasQueryLimit(100);
    }

    match /pushTokens/{tokenId} {
      function getTokenOwnerId() {
        return tokenId.split('_')[0];
      }

      function isValidPushToken(data) {
        return tokenId.matches('[A-Za-z0-9]+_[A-Za-z0-9]{1,64}')
          && data.keys().hasOnly(['userId', 'token', 'updatedAt'])
          && data.userId == getTokenOwnerId()
          && data.token is string && data.token.size() > 0 && data.token.size() <= 4096
          && data.updatedAt == request.time;
      }

      allow create, update: if isActiveOwner(getTokenOwnerId()) && isValidPushToken(request.resource.data);
      // A pending or suspended user signs out too.
      allow delete: if isOwner(getTokenOwnerId());
    }

    // Settings

    match /settings/{userId} {
      function isTopicList(topics) {
        return topics is list && topics.size() <= 7
          && topics.hasOnly(['matches', 'matchAlerts', 'messages', 'clubs', 'endorsements', 'social', 'moderation']);
      }

      function isValidSettings(data) {
        return data.keys().hasOnly(['language', 'shownInScouting', 'requestsFrom', 'mutedPushTopics', 'mutedMailTopics'])
          && data.language in ['tr', 'en']
          && data.shownInScouting is bool
          && data.requestsFrom in ['everyone', 'following', 'nobody']
          && isTopicList(data.mutedPushTopics)
          && isTopicList(data.mutedMailTopics);
      }

      allow get: if isActiveOwner(userId);
      allow update: if isActiveOwner(userId) && isValidSettings(request.resource.data);
    }
  }
}
