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
