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
