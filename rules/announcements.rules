    match /announcements/{announcementId} {
      allow get: if isOwner(resource.data.clubId)
        || (!resource.data.hidden && canViewProfile(resource.data.clubId));
    }

    match /applications/{applicationId} {
      allow get: if isActiveOwner(resource.data.playerId)
        || (isActiveOwner(resource.data.clubId) && canViewProfile(resource.data.playerId));
    }
