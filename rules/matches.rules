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
