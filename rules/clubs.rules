    match /clubs/{clubId} {
      allow get: if canViewProfile(clubId);
    }

    // Moderators read requests through the listVerificationQueue command.
    match /verificationRequests/{clubId} {
      allow get: if isActiveOwner(clubId);
    }
