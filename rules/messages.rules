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
