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
