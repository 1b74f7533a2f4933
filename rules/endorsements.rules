    match /profiles/{userId}/endorsements/{fromId} {
      allow get: if isActiveOwner(userId);
      allow list: if isActiveOwner(userId) && hasQueryLimit(100);
    }
