rules_version = '2';

// Everything that is not allowed here is denied. The server bypasses these rules.
service cloud.firestore {
  match /databases/{database}/documents/workspaces/{workspaceId} {
    function getDocument(collectionName, documentId) {
      return get(/databases/$(database)/documents/workspaces/$(workspaceId)/$(collectionName)/$(documentId)).data;
    }

    // Claims outlive a removal or demotion by up to an hour, so the member document is checked too.
    function hasAnyRole(roles) {
      return request.auth != null
        && request.auth.token.get('workspaceId', null) == workspaceId
        && request.auth.token.role in roles
        && getDocument('users', request.auth.uid).role in roles;
    }

    function isMember() {
      return hasAnyRole(['agent', 'supervisor', 'admin']);
    }

    function isSupervisor() {
      return hasAnyRole(['supervisor', 'admin']);
    }

    function isOwner(userId) {
      return isMember() && request.auth.uid == userId;
    }

    function isParticipant(data) {
      return isMember() && request.auth.uid in data.participantIds;
    }

    function hasExactFields(fields) {
      return request.resource.data.keys().toSet() == fields.toSet();
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isList(value, maxSize) {
      return value is list && value.size() <= maxSize;
    }

    allow get: if isMember();

    match /{collectionName}/{documentId} {
      allow read: if collectionName in [
        'callbacks', 'contactTags', 'contacts', 'crmLookups', 'dialerAgents', 'dialerLeads',
        'dialerSessions', 'dialerStatuses', 'integrations', 'leadLists', 'messageThreads',
        'messages', 'numbers', 'phoneConsents', 'plan', 'queueEntries', 'queues', 'settings',
        'users'
      ] && isMember();

      allow read: if collectionName in [
        'alerts', 'calls', 'transcripts', 'voicemails'
      ] && (isSupervisor() || isParticipant(resource.data));

      allow read: if collectionName in [
        'campaigns', 'transcriptChunks'
      ] && isSupervisor();

      allow read: if collectionName in ['kpiRecords', 'kpiRollups', 'qualityRecords']
        && (isSupervisor() || isOwner(resource.data.agentId));

      allow read: if collectionName in [
        'dailyUsage', 'invitations', 'ivrDailyCounts', 'ivrMenus', 'ivrVersions', 'keywordRules'
      ] && hasAnyRole(['admin']);
    }

    match /users/{userId} {
      allow update: if isOwner(userId)
        && changesOnly(['name', 'requestedStatus'])
        && isText(request.resource.data.name, 1, 80)
        && request.resource.data.requestedStatus in ['available', 'busy', 'away', 'offline'];
    }

    match /heartbeats/{userId} {
      allow get: if isOwner(userId);
      allow create, update: if isOwner(userId)
        && hasExactFields(['deviceId', 'deviceName', 'at'])
        && isText(request.resource.data.deviceId, 1, 100)
        && isText(request.resource.data.deviceName, 0, 100)
        && request.resource.data.at == request.time;
    }

    match /wrapUps/{wrapUpId} {
      allow get: if isOwner(resource.data.agentId);
      // An agent handles one call twice if it returns to them from the queue.
      allow create, update: if isOwner(request.resource.data.agentId)
        && hasExactFields(['callId', 'agentId', 'disposition', 'note', 'callbackAt', 'savedAt'])
        && wrapUpId == request.resource.data.callId + '_' + request.auth.uid
        && isParticipant(getDocument('calls', request.resource.data.callId))
        && isText(request.resource.data.disposition, 1, 200)
        && isText(request.resource.data.note, 0, 1000)
        && (request.resource.data.callbackAt == null || request.resource.data.callbackAt is int)
        && request.resource.data.savedAt == request.time;
    }

    match /campaigns/{campaignId} {
      function isOwnDraft(campaign) {
        return hasAnyRole(['admin'])
          && campaign.ownerId == request.auth.uid
          && campaign.state == 'draft';
      }

      function isAudienceFilter(filter) {
        return filter.keys().toSet()
            == ['tags', 'leadListId', 'countries', 'dispositionIds', 'lastContacted'].toSet()
          && isList(filter.tags, 30)
          && isList(filter.countries, 250)
          && isList(filter.dispositionIds, 250)
          && (filter.leadListId == null || isText(filter.leadListId, 1, 200))
          && (filter.lastContacted == null || (
            filter.lastContacted.keys().hasOnly(['comparison', 'dayCount'])
            && filter.lastContacted.comparison in ['within', 'notWithin']
            && filter.lastContacted.dayCount is int));
      }

      allow create, update: if (resource == null || isOwnDraft(resource.data))
        && isOwnDraft(request.resource.data)
        && hasExactFields([
          'id', 'state', 'ownerId', 'updatedAt', 'name', 'senderNumberId', 'audienceFilter', 'body',
          'localTime', 'timezone', 'expiryHours'
        ])
        && request.resource.data.id == campaignId
        && request.resource.data.updatedAt is int
        && isText(request.resource.data.name, 0, 80)
        && isText(request.resource.data.senderNumberId, 0, 200)
        && isAudienceFilter(request.resource.data.audienceFilter)
        && isText(request.resource.data.body, 0, 5000)
        && isText(request.resource.data.localTime, 0, 16)
        && isText(request.resource.data.timezone, 1, 64)
        && request.resource.data.expiryHours is int;
      allow delete: if isOwnDraft(resource.data);
    }

    match /reviewComments/{commentId} {
      function isAuthor(comment) {
        return isSupervisor() && comment.authorId == request.auth.uid;
      }

      function isNewComment(comment) {
        return hasExactFields([
            'id', 'callId', 'authorId', 'authorName', 'text', 'positionMs', 'createdAt'
          ])
          && comment.id == commentId
          && getDocument('calls', comment.callId).id == comment.callId
          && comment.authorName == getDocument('users', request.auth.uid).name
          && (comment.positionMs == null || (comment.positionMs is int && comment.positionMs >= 0))
          && comment.createdAt == request.time;
      }

      allow read: if isSupervisor() || isParticipant(getDocument('calls', resource.data.callId));
      allow create, update: if (resource == null || isAuthor(resource.data))
        && isAuthor(request.resource.data)
        && isText(request.resource.data.text, 1, 1000)
        && ((resource != null && changesOnly(['text'])) || isNewComment(request.resource.data));
      allow delete: if isAuthor(resource.data);
    }
  }
}
