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

    allow get: if isMember();

    match /{collectionName}/{documentId} {
      allow read: if collectionName in [
        'callbacks', 'contacts', 'crmLookups', 'integrations', 'numbers', 'phoneConsents', 'plan',
        'queueEntries', 'queues', 'settings', 'users'
      ] && isMember();

      allow read: if collectionName in ['calls', 'voicemails']
        && (isSupervisor() || isParticipant(resource.data));

      allow read: if collectionName in ['kpiRecords', 'kpiRollups']
        && (isSupervisor() || isOwner(resource.data.agentId));

      allow read: if collectionName in [
        'dailyUsage', 'ivrDailyCounts', 'ivrMenus', 'ivrVersions'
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
  }
}
