rules_version = '2';

// docs/access.md describes these rules and docs/data.md the fields. A path without a match block
// is denied, which covers the collections that only Cloud Functions use.
service cloud.firestore {
  match /databases/{database}/documents {

    // Lookups

    function getPath(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }

    function getData(collection, id) {
      return get(getPath(collection, id)).data;
    }

    // Returns the document as it will be after the current batch or transaction.
    function getDataAfter(collection, id) {
      return getAfter(getPath(collection, id)).data;
    }

    function isCreatedInCommit(collection, id) {
      return !exists(getPath(collection, id)) && existsAfter(getPath(collection, id));
    }

    // The caller's scope

    // Null for a revoked session, which fails every rule that reads one of the caller's fields.
    // Mirrors functions/src/auth/sessions.js.
    function getCaller() {
      let user = getData('users', request.auth.uid);
      return user.get('sessionVersion', 0) == request.auth.token.get('sessionVersion', 0)
        ? user
        : null;
    }

    function isSignedIn() {
      return request.auth != null && getCaller() != null;
    }

    function isCaller(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function hasRole(role) {
      return getCaller().role == role;
    }

    function isInProject(projectId) {
      return request.auth != null && projectId != null && getCaller().projectId == projectId;
    }

    function isInTeam(data) {
      return isInProject(data.projectId) && data.teamId != null && getCaller().teamId == data.teamId;
    }

    function isSupervisor(data) {
      return isInProject(data.projectId)
        && (hasRole('director') || (hasRole('manager') && getCaller().teamId == data.teamId));
    }

    // Mirrors domain/lead/leadAccess.js.
    function isTeamOrDirector(data) {
      return isInProject(data.projectId) && (getCaller().teamId == data.teamId || hasRole('director'));
    }

    function isCallerName(name) {
      return name == getCaller().displayName;
    }

    function isOwner(data, ownerField) {
      return isCaller(data[ownerField]) && isInProject(data.projectId);
    }

    function isOwnerOrSupervisor(ownerField) {
      return isOwner(resource.data, ownerField) || isSupervisor(resource.data);
    }

    // The upload queue distinguishes a replay from a rejection by reading the document.
    function isMissingForMember() {
      return resource == null && request.auth != null && getCaller().projectId != null;
    }

    // Field validation

    function hasExactFields(data, fields) {
      return data.size() == fields.size() && data.keys().hasAll(fields);
    }

    function hasFields(data, requiredFields, optionalFields) {
      return data.keys().hasAll(requiredFields)
        && data.keys().hasOnly(requiredFields.concat(optionalFields));
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    // `size()` counts UTF-16 code units, like `length` in JavaScript.
    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    // Rules cannot iterate, so `maxItemLength` limits the mean length of the items.
    function isTextList(value, maxCount, maxItemLength) {
      return value is list
        && value.size() <= maxCount
        && value.join('').size() <= value.size() * maxItemLength;
    }

    function isInteger(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isNumber(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    function isBytes(value, maxSizeBytes) {
      return value is bytes && value.size() > 0 && value.size() <= maxSizeBytes;
    }

    function isPosition(lat, lng) {
      return isNumber(lat, -90, 90) && isNumber(lng, -180, 180);
    }

    // A queued write can be of any age, and a phone's clock can run ahead of the server's.
    function isRecordTime(value) {
      return value is timestamp && value <= request.time + duration.value(1, 'd');
    }

    function isTrackingTime(value) {
      return value is timestamp && value <= request.time + duration.value(10, 'm');
    }

    // People

    match /users/{userId} {
      // Mirrors domain/text.js.
      function isBlank(text) {
        return text.matches(
          '[\\p{Cc}\\p{Cf}\\p{Z}\\p{M}\\x{115f}\\x{1160}\\x{2800}\\x{3164}\\x{ffa0}]*');
      }

      // A deleted user reads that their document is missing.
      allow get: if isCaller(userId) && (resource == null || isSignedIn());
      allow read: if isTeamOrDirector(resource.data);
      allow update: if isCaller(userId)
        && isSignedIn()
        && changesOnly(['displayName'])
        && isText(request.resource.data.displayName, 1, 40)
        && !isBlank(request.resource.data.displayName);
    }

    match /formerMembers/{formerMemberId} {
      allow list: if isSupervisor(resource.data);
    }

    match /passkeys/{credentialId} {
      allow read: if isSignedIn() && isCaller(resource.data.userId);
      // A deletion is repeated when its response was lost.
      allow delete: if isSignedIn() && (resource == null || isCaller(resource.data.userId));
    }

    // Public, because an app that is too old may be unable to sign in.
    match /settings/minimumVersion {
      allow get: if true;
    }

    match /projects/{projectId} {
      allow get: if isInProject(projectId)
        || (request.auth != null && hasRole('manager') && projectId in getCaller().grantedProjectIds);
    }

    match /teams/{teamId} {
      allow get: if isSupervisor({ 'projectId': resource.data.projectId, 'teamId': teamId });
      allow list: if isInProject(resource.data.projectId) && hasRole('director');
    }

    match /rankings/{rankingId} {
      allow get: if isMissingForMember();
      // Results of tasks and sources name a team's places and major accounts.
      allow read: if isInProject(resource.data.projectId) && resource.data.subjectType in ['member', 'team'];
      allow read: if isSupervisor(resource.data);
    }

    // These name the leads behind a figure, also those that have changed owner or team.
    match /rankingActivities/{activityId} {
      allow list: if isOwnerOrSupervisor('memberId');
    }

    match /teamSchedules/{scheduleId} {
      allow read: if isSupervisor(resource.data);
    }

    // Tasks

    // A major account and its task both store the name and the position.
    function matchesOpenTask(majorAccount, task) {
      return task.status == 'open'
        && task.title == majorAccount.companyName
        && task.pointLat == majorAccount.lat
        && task.pointLng == majorAccount.lng;
    }

    match /tasks/{taskId} {
      function hasValidLocation(task) {
        return task.area == null
          ? isPosition(task.pointLat, task.pointLng)
          : task.mode == 'route'
            && isText(task.area, 1, 8000)
            && task.pointLat == null
            && task.pointLng == null;
      }

      function hasValidAssignees(task) {
        return isTextList(task.assigneeIds, 100, 128)
          && isTextList(task.assigneeNames, 100, 40)
          && task.assigneeIds.size() > 0
          && task.assigneeIds.size() == task.assigneeNames.size()
          && task.get('assignedAtByUserId', {}) is map
          && task.get('assignedAtByUserId', {}).size() <= 100;
      }

      function isRemovedMajorAccount(task) {
        return task.deleted == true && task.type == 'major_account' && task.status == 'cancelled';
      }

      function isValidTask(task) {
        return hasFields(task, [
            'projectId', 'teamId', 'createdBy', 'type', 'mode', 'title', 'area', 'pointLat',
            'pointLng', 'radiusM', 'startAt', 'endAt', 'leadTarget', 'assigneeIds',
            'assigneeNames', 'scenario', 'instructions', 'seriesId', 'status', 'createdAt',
            'updatedAt'
          ], ['assignedAtByUserId', 'deleted', 'lastFollowUpAt', 'nextFollowUpAt'])
          && isCaller(task.createdBy)
          && isInTeam(task)
          && task.mode in ['route', 'checkin']
          && task.status in ['open', 'done', 'cancelled']
          && task.scenario in ['street', 'mall', 'community', 'company', 'competitor', 'other']
          && isText(task.title, 1, 80)
          && isText(task.instructions, 0, 500)
          && (task.seriesId == null || isText(task.seriesId, 1, 128))
          && hasValidLocation(task)
          && hasValidAssignees(task)
          && (!('deleted' in task) || isRemovedMajorAccount(task))
          && isInteger(task.radiusM, 50, 2000)
          && isInteger(task.leadTarget, 0, 999)
          && task.startAt is timestamp
          && task.endAt is timestamp
          && task.startAt < task.endAt
          && isRecordTime(task.createdAt)
          && isRecordTime(task.updatedAt);
      }

      function isManagerAssignment(task) {
        return task.type == 'assigned' && hasRole('manager');
      }

      function isOwnMajorAccount(task) {
        return task.type == 'major_account'
          && hasRole('prospector')
          && task.mode == 'checkin'
          && task.assigneeIds == [request.auth.uid]
          && isCallerName(task.assigneeNames[0])
          && isCreatedInCommit('majorAccounts', taskId);
      }

      function getEditableFields(task) {
        return isManagerAssignment(task)
          ? [
              'mode', 'title', 'area', 'pointLat', 'pointLng', 'radiusM', 'startAt', 'endAt',
              'leadTarget', 'assigneeIds', 'assigneeNames', 'assignedAtByUserId', 'scenario',
              'instructions', 'status', 'updatedAt'
            ]
          : ['status', 'deleted', 'updatedAt'];
      }

      function isMajorAccountEdit(task) {
        return task.type == 'major_account'
          && changesOnly(['title', 'pointLat', 'pointLng', 'updatedAt'])
          && matchesOpenTask(getDataAfter('majorAccounts', taskId), task);
      }

      // Mirrors domain/task/majorAccountFollowUp.js.
      function isMajorAccountFollowUp(task) {
        return task.type == 'major_account'
          && changesOnly(['lastFollowUpAt', 'nextFollowUpAt'])
          && isRecordTime(task.lastFollowUpAt)
          && (task.nextFollowUpAt == null || task.nextFollowUpAt is timestamp);
      }

      allow get: if isMissingForMember();
      allow read: if isSupervisor(resource.data)
        || (isInProject(resource.data.projectId) && request.auth.uid in resource.data.assigneeIds)
        || (isInTeam(resource.data) && resource.data.type == 'major_account');
      allow create: if isValidTask(request.resource.data)
        && request.resource.data.status == 'open'
        && !request.resource.data.keys().hasAny(['lastFollowUpAt', 'nextFollowUpAt'])
        && (isManagerAssignment(request.resource.data) || isOwnMajorAccount(request.resource.data));
      allow update: if isValidTask(request.resource.data)
        && (changesOnly(getEditableFields(resource.data))
          || isMajorAccountEdit(request.resource.data)
          || isMajorAccountFollowUp(request.resource.data));
    }

    // A started task as it was until `replacedAt`.
    match /taskRevisions/{revisionId} {
      function isValidRevision(revision) {
        let task = getData('tasks', revision.taskId);
        let copiedFields = [
          'projectId', 'teamId', 'type', 'title', 'status', 'mode', 'area', 'pointLat', 'pointLng',
          'radiusM', 'startAt', 'endAt', 'assigneeIds', 'assigneeNames', 'createdAt'
        ];
        return hasFields(revision, copiedFields.concat(['taskId', 'replacedAt']), ['assignedAtByUserId'])
          && isCaller(task.createdBy)
          && isInTeam(task)
          && task.status == 'open'
          && revision.diff(task).unchangedKeys().hasAll(copiedFields)
          && revision.get('assignedAtByUserId', {}) == task.get('assignedAtByUserId', {})
          && revision.replacedAt == getDataAfter('tasks', revision.taskId).updatedAt;
      }

      allow list: if isSupervisor(resource.data)
        || (isInProject(resource.data.projectId) && request.auth.uid in resource.data.assigneeIds);
      allow create: if isValidRevision(request.resource.data);
    }

    match /majorAccounts/{taskId} {
      function isValidMajorAccount(majorAccount) {
        return hasExactFields(majorAccount, [
            'taskId', 'projectId', 'teamId', 'createdBy', 'companyName', 'contact', 'headcount',
            'address', 'lat', 'lng', 'notes', 'createdAt'
          ])
          && isCaller(majorAccount.createdBy)
          && isInTeam(majorAccount)
          && majorAccount.taskId == taskId
          && isText(majorAccount.companyName, 1, 80)
          && isText(majorAccount.contact, 0, 80)
          && isInteger(majorAccount.headcount, 1, 1000000)
          && isText(majorAccount.address, 0, 200)
          && isPosition(majorAccount.lat, majorAccount.lng)
          && isText(majorAccount.notes, 0, 2000)
          && isRecordTime(majorAccount.createdAt);
      }

      allow get: if isMissingForMember() || isOwnerOrSupervisor('createdBy');
      allow create: if isValidMajorAccount(request.resource.data)
        && isCreatedInCommit('tasks', taskId)
        && getDataAfter('tasks', taskId).type == 'major_account';
      allow update: if isValidMajorAccount(request.resource.data)
        && changesOnly(['companyName', 'contact', 'headcount', 'address', 'lat', 'lng', 'notes'])
        && matchesOpenTask(request.resource.data, getDataAfter('tasks', taskId));
    }

    match /accountFollowUps/{followUpId} {
      function isValidMajorAccountFollowUp(followUp) {
        let task = getData('tasks', followUp.taskId);
        return hasExactFields(followUp, [
            'projectId', 'taskId', 'authorId', 'authorName', 'method', 'note', 'nextAt',
            'createdAt', 'uploadedAt'
          ])
          && isOwner(followUp, 'authorId')
          && task.type == 'major_account'
          && canReadMajorAccount(task)
          && isCallerName(followUp.authorName)
          && followUp.method in ['call', 'visit', 'message']
          && isText(followUp.note, 1, 2000)
          && (followUp.nextAt == null || followUp.nextAt is timestamp)
          && isRecordTime(followUp.createdAt)
          && followUp.uploadedAt == request.time;
      }

      function canReadMajorAccount(task) {
        return isOwner(task, 'createdBy') || isSupervisor(task);
      }

      allow get: if isMissingForMember() || isOwner(resource.data, 'authorId');
      allow list: if canReadMajorAccount(getData('tasks', resource.data.taskId));
      allow create: if isValidMajorAccountFollowUp(request.resource.data);
    }

    match /checkIns/{checkInId} {
      function isValidCheckIn(checkIn) {
        return hasFields(checkIn, [
            'projectId', 'teamId', 'userId', 'userName', 'taskId', 'taskTitle', 'lat', 'lng',
            'accuracyM', 'distanceM', 'photoPath', 'thumbnail', 'status', 'createdAt', 'uploadedAt'
          ], ['taskRevisionId'])
          && isCaller(checkIn.userId)
          && isInTeam(checkIn)
          && isCallerName(checkIn.userName)
          && isText(checkIn.taskTitle, 1, 80)
          && isPosition(checkIn.lat, checkIn.lng)
          && checkIn.accuracyM is number
          && checkIn.accuracyM >= 0
          && checkIn.photoPath == 'checkInPhotos/' + checkInId
          && isBytes(checkIn.thumbnail, 10240)
          && (!('taskRevisionId' in checkIn) || isText(checkIn.taskRevisionId, 1, 128))
          && checkIn.status == 'uploaded'
          && isTrackingTime(checkIn.createdAt)
          && checkIn.uploadedAt == request.time;
      }

      // `toleranceM` covers rounding and the difference from the app's haversine formula.
      // Above an accuracy of 100 m, the whole error circle must be inside the radius.
      function isInsideRadius(checkIn, task) {
        let distanceM = latlng.value(checkIn.lat, checkIn.lng)
          .distance(latlng.value(task.pointLat, task.pointLng));
        let toleranceM = 1 + distanceM * 0.005;
        let errorM = checkIn.accuracyM > 100 ? checkIn.accuracyM : 0;
        return distanceM + errorM <= task.radiusM + toleranceM
          && isNumber(checkIn.distanceM, distanceM - toleranceM, distanceM + toleranceM);
      }

      // A check-in that was queued before its task was finished or cancelled is accepted.
      function satisfiesTask(checkIn, task) {
        return task.teamId == checkIn.teamId
          && task.mode == 'checkin'
          && checkIn.userId in task.assigneeIds
          && (task.status == 'open' || checkIn.createdAt <= task.updatedAt)
          && checkIn.createdAt >= task.startAt
          && checkIn.createdAt <= task.endAt
          && isInsideRadius(checkIn, task);
      }

      // A check-in that was queued before its task changed is judged by the task as it was then.
      function satisfiesRevision(checkIn) {
        let revision = getData('taskRevisions', checkIn.taskRevisionId);
        return revision.taskId == checkIn.taskId
          && checkIn.createdAt <= revision.replacedAt
          && satisfiesTask(checkIn, revision);
      }

      function satisfiesTaskOrRevision(checkIn) {
        return ('taskRevisionId' in checkIn && satisfiesRevision(checkIn))
          || satisfiesTask(checkIn, getData('tasks', checkIn.taskId));
      }

      allow get: if isMissingForMember();
      allow read: if isOwnerOrSupervisor('userId');
      allow create: if isValidCheckIn(request.resource.data)
        && satisfiesTaskOrRevision(request.resource.data)
        && isCreatedInCommit('checkInPhotos', checkInId);
    }

    match /checkInPhotos/{checkInId} {
      function isValidPhoto(photo) {
        return hasExactFields(photo, ['projectId', 'teamId', 'userId', 'data'])
          && isCaller(photo.userId)
          && isInTeam(photo)
          && isBytes(photo.data, 512000);
      }

      allow get: if isOwnerOrSupervisor('userId');
      allow create: if isValidPhoto(request.resource.data)
        && isCreatedInCommit('checkIns', checkInId);
    }

    // Routes

    function getShiftEnd(shift) {
      return shift.endedAt == null ? shift.expiresAt : shift.endedAt;
    }

    // Evaluated for each point of a batch, so it looks up the caller only once.
    function belongsToCallerShift(data, shift) {
      return isCaller(shift.userId)
        && getCaller().teamId == shift.teamId
        && data.userId == shift.userId
        && data.teamId == shift.teamId
        && data.projectId == shift.projectId;
    }

    match /shifts/{shiftId} {
      function padNumber(value) {
        return (value < 10 ? '0' : '') + string(value);
      }

      function matchesProjectDay(shift) {
        let utcOffset = duration.value(getData('projects', shift.projectId).utcOffsetMinutes, 'm');
        let day = (shift.startedAt + utcOffset).date();
        return shift.expiresAt == day + duration.time(23, 59, 0, 0) - utcOffset
          && shift.dayKey
            == string(day.year()) + '-' + padNumber(day.month()) + '-' + padNumber(day.day());
      }

      function isValidShiftStart(shift) {
        return hasExactFields(shift, [
            'projectId', 'teamId', 'userId', 'userName', 'dayKey', 'startedAt', 'endedAt',
            'workedUntilAt', 'expiresAt', 'status', 'uploadedAt'
          ])
          && isCaller(shift.userId)
          && isInTeam(shift)
          && isCallerName(shift.userName)
          && shift.status == 'active'
          && shift.endedAt == null
          && shift.workedUntilAt == null
          && isTrackingTime(shift.startedAt)
          && shift.uploadedAt == request.time
          && matchesProjectDay(shift)
          && shift.startedAt <= shift.expiresAt;
      }

      function isValidShiftEnd(shift) {
        return changesOnly(['status', 'endedAt', 'workedUntilAt'])
          && shift.status == 'ended'
          && isTrackingTime(shift.endedAt)
          && shift.endedAt >= shift.startedAt
          && shift.endedAt <= shift.expiresAt
          && (shift.workedUntilAt == null
            || (shift.workedUntilAt >= shift.startedAt && shift.workedUntilAt <= shift.endedAt));
      }

      allow get: if isMissingForMember();
      allow read: if isOwnerOrSupervisor('userId');
      allow create: if isValidShiftStart(request.resource.data);
      allow update: if isOwner(resource.data, 'userId')
        && resource.data.status == 'active'
        && isValidShiftEnd(request.resource.data);
    }

    match /trackPoints/{pointId} {
      function isValidPoint(point, shift) {
        return hasExactFields(point, [
            'projectId', 'teamId', 'userId', 'shiftId', 'lat', 'lng', 'accuracyM', 'recordedAt',
            'batteryLevel', 'isMocked', 'followsGap', 'uploaded', 'uploadedAt'
          ])
          && belongsToCallerShift(point, shift)
          && isTrackingTime(point.recordedAt)
          && point.recordedAt >= shift.startedAt
          && point.recordedAt <= getShiftEnd(shift)
          && pointId == point.shiftId + '_' + string(point.recordedAt.toMillis())
          && isPosition(point.lat, point.lng)
          && isNumber(point.accuracyM, 0, 100)
          && (point.batteryLevel == null || isNumber(point.batteryLevel, 0, 1))
          && point.isMocked is bool
          && point.followsGap is bool
          && point.uploaded == true
          && point.uploadedAt == request.time;
      }

      allow get: if isMissingForMember();
      allow read: if isOwnerOrSupervisor('userId');
      allow create: if isValidPoint(
        request.resource.data, getData('shifts', request.resource.data.shiftId));
    }

    match /routeSegments/{segmentId} {
      function coversShiftHour(segment, shift) {
        let hourMs = 3600000;
        let startMs = segment.hourStartAt.toMillis();
        return startMs % hourMs == 0
          && segmentId == segment.shiftId + '_' + string(int(startMs / hourMs))
          && startMs + hourMs > shift.startedAt.toMillis()
          && segment.hourStartAt <= getShiftEnd(shift);
      }

      function isValidSegment(segment) {
        let shift = getData('shifts', segment.shiftId);
        return hasExactFields(segment, [
            'projectId', 'teamId', 'userId', 'shiftId', 'dayKey', 'hourStartAt', 'points',
            'uploadedAt'
          ])
          && belongsToCallerShift(segment, shift)
          && segment.dayKey == shift.dayKey
          && isTrackingTime(segment.hourStartAt)
          && coversShiftHour(segment, shift)
          && isTextList(segment.points, 3600, 40)
          && segment.points.size() > 0
          && segment.uploadedAt == request.time;
      }

      allow read: if isOwnerOrSupervisor('userId');
      allow create: if isValidSegment(request.resource.data);
      allow update: if isValidSegment(request.resource.data)
        && request.resource.data.points[0:resource.data.points.size()] == resource.data.points;
    }

    // A status shares a commit with track points, so it must be allowed whenever they are.
    match /shiftStatuses/{shiftId} {
      // During a backlog, the status arrives before its shift.
      function isCallerShift() {
        return !exists(getPath('shifts', shiftId)) || isCaller(getData('shifts', shiftId).userId);
      }

      function isValidStatus(status) {
        return hasFields(status, [
            'projectId', 'teamId', 'userId', 'dayKey', 'lastPoint', 'hasBacklog', 'uploadedAt'
          ], ['lastMockedAt', 'shiftStartedAt'])
          && isCaller(status.userId)
          && isInTeam(status)
          && isText(status.dayKey, 10, 10)
          && isText(status.lastPoint, 1, 80)
          && status.hasBacklog is bool
          && status.get('lastMockedAt', request.time) is timestamp
          && status.get('shiftStartedAt', request.time) is timestamp
          && status.uploadedAt == request.time;
      }

      allow read: if isOwnerOrSupervisor('userId');
      allow create: if isValidStatus(request.resource.data) && isCallerShift();
      allow update: if isValidStatus(request.resource.data)
        && isCaller(resource.data.userId)
        && request.resource.data.teamId == resource.data.teamId
        && request.resource.data.keys().hasAll(resource.data.keys());
    }

    // Leads

    function getLeadPhoneId(lead) {
      return lead.projectId + '_' + lead.phone;
    }

    function isLostReason(value) {
      return value in [null, 'notInterested', 'overBudget', 'boughtElsewhere', 'unreachable', 'other'];
    }

    match /leads/{leadId} {
      // Mirrors domain/lead/leadStatus.js.
      function resolveLeadStatus(lead) {
        return lead.erpStatus != null && (lead.lostAt == null || lead.erpStatusAt > lead.lostAt)
          ? lead.erpStatus
          : lead.fieldStatus;
      }

      function hasValidDetails(lead) {
        return isText(lead.name, 1, 40)
          && lead.intention in ['A', 'B', 'C']
          && isText(lead.notes, 0, 2000)
          && isTextList(lead.searchTokens, 400, 24);
      }

      function hasValidSource(lead) {
        return (lead.sourceTaskId == null || isText(lead.sourceTaskId, 1, 128))
          && (lead.sourceTaskTitle == null || isText(lead.sourceTaskTitle, 1, 80))
          && ((lead.sourceLat == null && lead.sourceLng == null)
            || isPosition(lead.sourceLat, lead.sourceLng));
      }

      // See domain/lead/writeStamp.js.
      function hasWriteStamp(lead) {
        return lead.writtenAt == request.time
          && lead.writeNonce is int && lead.writeNonce >= 0 && lead.writeNonce < 4294967296;
      }

      function hasInitialState(lead) {
        return lead.status == 'new'
          && lead.fieldStatus == 'new'
          && lead.deleted == false
          && lead.hasErpConflict == false
          && lead.createdByTeamId == lead.teamId
          && lead.fieldStatusAt == lead.createdAt
          && lead.updatedAt == lead.createdAt
          && lead.lastContactAt == lead.createdAt
          && [
            lead.lostAt, lead.nextFollowUpAt, lead.lastFollowUpAt, lead.lastFollowUpNote,
            lead.erpCustomerId, lead.erpStatus, lead.erpStatusAt, lead.erpPushError,
            lead.visitedAt, lead.subscribedAt, lead.signedAt, lead.stageCredits, lead.exclusion,
            lead.reviewedAt, lead.importedAt
          ].hasOnly([null]);
      }

      function isValidNewLead(lead) {
        return hasExactFields(lead, [
            'projectId', 'phone', 'createdBy', 'createdByName', 'createdAt', 'sourceTaskId',
            'sourceTaskTitle', 'sourceLat', 'sourceLng', 'name', 'intention', 'notes',
            'searchTokens', 'fieldStatus', 'fieldStatusAt', 'lostAt', 'nextFollowUpAt',
            'lastFollowUpAt', 'lastFollowUpNote', 'deleted', 'teamId', 'ownerId', 'ownerName',
            'erpCustomerId', 'erpStatus', 'erpStatusAt', 'visitedAt', 'subscribedAt', 'signedAt',
            'createdByTeamId', 'stageCredits', 'hasErpConflict', 'exclusion', 'reviewedAt',
            'importedAt', 'writtenAt', 'writeNonce',
            'erpPushError', 'lastContactAt', 'status', 'updatedAt', 'uploadedAt'
          ])
          && isCaller(lead.ownerId)
          && isCaller(lead.createdBy)
          && isInTeam(lead)
          && isCallerName(lead.ownerName)
          && lead.createdByName == lead.ownerName
          && lead.phone.matches('1[0-9]{10}')
          && isRecordTime(lead.createdAt)
          && lead.uploadedAt == request.time
          && hasValidDetails(lead)
          && hasValidSource(lead)
          && hasWriteStamp(lead)
          && hasInitialState(lead);
      }

      function isMonotonicTime(value, previousValue) {
        return value == previousValue
          || (isRecordTime(value) && (previousValue == null || value > previousValue));
      }

      function isValidStatusChange(lead, previous) {
        return lead.fieldStatus in ['contacted', 'lost', previous.fieldStatus]
          && isRecordTime(lead.fieldStatusAt)
          && isMonotonicTime(lead.lostAt, previous.lostAt)
          && (lead.fieldStatus != 'lost' || lead.lostAt != null)
          && lead.status == resolveLeadStatus(lead);
      }

      function hasValidFollowUpSummary(lead) {
        return (lead.nextFollowUpAt == null || lead.nextFollowUpAt is timestamp)
          && (lead.lastFollowUpAt == null || isRecordTime(lead.lastFollowUpAt))
          && (lead.lastFollowUpNote == null || isText(lead.lastFollowUpNote, 0, 200));
      }

      function hasValidBooking(lead) {
        return isRecordTime(lead.bookingChangedAt)
          && ((lead.bookedVisitAt == null && lead.bookedPartySize == null)
            || (lead.bookedVisitAt is timestamp && isInteger(lead.bookedPartySize, 1, 5)));
      }

      function canReleasePhone(lead) {
        return lead.importedAt == null && lead.exclusion == null;
      }

      // Mirrors `getDeletionDenial` in domain/lead/leadChange.js.
      function isValidDeletion(lead, previous) {
        return lead.deleted == true
          && canReleasePhone(previous)
          && isCaller(previous.createdBy)
          && previous.status == 'new'
          && lead.status == 'new'
          && !existsAfter(getPath('leadPhones', getLeadPhoneId(lead)));
      }

      function hasValidEditTimes(lead) {
        let times = lead.get('editTimes', {});
        let latestMs = lead.updatedAt.toMillis();
        return times.keys().hasOnly(['name', 'intention', 'notes', 'sourceTaskId', 'phone', 'ownerId'])
          && times.get('name', 0) <= latestMs
          && times.get('intention', 0) <= latestMs
          && times.get('notes', 0) <= latestMs
          && times.get('sourceTaskId', 0) <= latestMs
          && times.get('phone', 0) <= latestMs
          && times.get('ownerId', 0) <= latestMs;
      }

      function addsEvent(lead, kind) {
        let event = getDataAfter('followUps', lead.eventId);
        return !exists(getPath('followUps', lead.eventId))
          && event.leadId == leadId
          && event.status == kind;
      }

      function isValidHandover(lead) {
        let recipient = getData('users', lead.ownerId);
        return recipient.teamId == lead.teamId
          && recipient.displayName == lead.ownerName
          && addsEvent(lead, 'handedOver');
      }

      // Mirrors `getPhoneCorrectionDenial` in domain/lead/leadChange.js.
      function isValidPhoneCorrection(lead, previous) {
        return previous.erpStatus == null
          && canReleasePhone(previous)
          && lead.phone.matches('1[0-9]{10}')
          && getDataAfter('leadPhones', getLeadPhoneId(lead)).leadId == leadId
          && !existsAfter(getPath('leadPhones', getLeadPhoneId(previous)))
          && addsEvent(lead, 'phoneCorrected');
      }

      // A request can evaluate 1,000 expressions, so a check runs only when its fields change.
      function hasValidCorrections(lead, previous) {
        let keys = lead.diff(previous).affectedKeys();
        return (!keys.hasAny(['ownerId', 'ownerName']) || isValidHandover(lead))
          && (!('phone' in keys) || isValidPhoneCorrection(lead, previous))
          && (!keys.hasAny(['sourceTaskId', 'sourceTaskTitle']) || hasValidSource(lead))
          && (!keys.hasAny(['bookedVisitAt', 'bookedPartySize', 'bookingChangedAt'])
            || hasValidBooking(lead))
          && (!('editTimes' in keys) || hasValidEditTimes(lead))
          && (!('lostReason' in keys) || isLostReason(lead.lostReason))
          && (!('eventId' in keys) || isText(lead.eventId, 1, 128));
      }

      function isValidLeadUpdate(lead, previous) {
        return previous.deleted == false
          && changesOnly([
            'writtenAt', 'writeNonce',
            'ownerId', 'ownerName', 'phone', 'sourceTaskId', 'sourceTaskTitle', 'editTimes',
            'lostReason', 'eventId',
            'name', 'intention', 'notes', 'searchTokens', 'fieldStatus', 'fieldStatusAt', 'lostAt',
            'bookedVisitAt', 'bookedPartySize', 'bookingChangedAt',
            'nextFollowUpAt', 'lastFollowUpAt', 'lastFollowUpNote', 'deleted', 'status', 'updatedAt'
          ])
          && hasValidDetails(lead)
          && hasValidCorrections(lead, previous)
          && hasValidFollowUpSummary(lead)
          && isValidStatusChange(lead, previous)
          && isMonotonicTime(lead.updatedAt, previous.updatedAt)
          && hasWriteStamp(lead)
          && lead.writeNonce != previous.get('writeNonce', null)
          && (lead.deleted == false || isValidDeletion(lead, previous));
      }

      allow get: if isMissingForMember() || isTeamOrDirector(resource.data);
      allow list: if isOwnerOrSupervisor('ownerId');
      allow list: if isCaller(resource.data.createdBy) && isInTeam(resource.data);
      allow create: if isValidNewLead(request.resource.data)
        && getDataAfter('leadPhones', getLeadPhoneId(request.resource.data)).leadId == leadId;
      allow update: if isOwner(resource.data, 'ownerId')
        && isValidLeadUpdate(request.resource.data, resource.data);
    }

    match /leadPhones/{leadPhoneId} {
      // A corrected phone keeps the registrant's team, which a transferred lead has left.
      function isValidCorrection(reservation, lead) {
        let previous = getData('leads', reservation.leadId);
        return previous.phone != lead.phone
          && reservation.teamName == getData('leadPhones', getLeadPhoneId(previous)).teamName;
      }

      function isValidReservation(reservation) {
        let lead = getDataAfter('leads', reservation.leadId);
        return hasExactFields(reservation, [
            'projectId', 'leadId', 'teamId', 'teamName', 'createdBy', 'createdByName', 'createdAt'
          ])
          && (exists(getPath('leads', reservation.leadId))
            ? isValidCorrection(reservation, lead)
            : reservation.teamName == getCaller().teamName)
          && reservation.diff(lead).unchangedKeys()
            .hasAll(['projectId', 'teamId', 'createdBy', 'createdByName', 'createdAt'])
          && leadPhoneId == getLeadPhoneId(lead);
      }

      function isReleasedByOwner(lead) {
        return isOwner(lead, 'ownerId') && (lead.deleted || getLeadPhoneId(lead) != leadPhoneId);
      }

      // The project comes from the ID: otherwise "missing" versus "denied" would disclose which
      // phones are customers of another project.
      allow get: if isInProject(leadPhoneId.replace('_[0-9]+$', ''));
      allow create: if isValidReservation(request.resource.data);
      allow delete: if isReleasedByOwner(getDataAfter('leads', resource.data.leadId));
    }

    match /followUps/{followUpId} {
      // A path needs an exact `leadId`, so a query without that filter is denied. A lead that is
      // still in the upload queue does not exist yet.
      function canGetLead(leadId) {
        return !exists(getPath('leads', leadId)) || isTeamOrDirector(getData('leads', leadId));
      }

      // The server copies a booking to the lead, so only those who can read the lead may book.
      function isValidBooking(followUp, lead) {
        return followUp.booking in ['booked', 'moved', 'cancelled']
          && followUp.method == null
          && followUp.visitAt is timestamp
          && isInteger(followUp.partySize, 1, 5)
          && isTeamOrDirector(lead);
      }

      function isValidFollowUp(followUp) {
        let lead = getDataAfter('leads', followUp.leadId);
        let isBooking = 'booking' in followUp;
        return hasExactFields(followUp, [
            'projectId', 'leadId', 'authorId', 'authorName', 'origin', 'method', 'status', 'note',
            'nextAt', 'createdAt', 'uploadedAt'
          ].concat(isBooking ? ['booking', 'visitAt', 'partySize'] : []))
          && isOwner(followUp, 'authorId')
          && lead.projectId == followUp.projectId
          && lead.deleted == false
          && isCallerName(followUp.authorName)
          && followUp.origin == 'field'
          && (isBooking
            ? isValidBooking(followUp, lead)
            : followUp.method in ['call', 'visit', 'message'])
          && followUp.status == null
          && isText(followUp.note, 0, 2000)
          && (followUp.nextAt == null || followUp.nextAt is timestamp)
          && isRecordTime(followUp.createdAt)
          && followUp.uploadedAt == request.time;
      }

      function hasValidEventDetails(kind, details, lead, previous) {
        return (kind == 'handedOver' && lead.ownerId != previous.ownerId
            && details == { 'ownerId': lead.ownerId, 'ownerName': lead.ownerName })
          || (kind == 'phoneCorrected' && lead.phone != previous.phone
            && details == { 'previousPhone': previous.phone, 'phone': lead.phone })
          || (kind == 'lost' && details.size() == 1 && isLostReason(details.lostReason))
          || (kind == 'reopened' && details.size() == 0);
      }

      // Only the owner's write to the lead, in the same commit, can give it this `eventId`.
      function isValidEvent(event) {
        let previous = getData('leads', event.leadId);
        let lead = getDataAfter('leads', event.leadId);
        return hasExactFields(event, [
            'projectId', 'leadId', 'authorId', 'authorName', 'origin', 'method', 'status', 'details',
            'note', 'nextAt', 'createdAt', 'uploadedAt'
          ])
          && isCaller(event.authorId)
          && isCallerName(event.authorName)
          && event.projectId == lead.projectId
          && lead.eventId == followUpId
          && previous.get('eventId', null) != followUpId
          && [event.method, event.note, event.nextAt] == [null, '', null]
          && hasValidEventDetails(event.status, event.details, lead, previous)
          && isRecordTime(event.createdAt)
          && event.uploadedAt == request.time;
      }

      // An author outside the lead's team reads their own follow-up to recognize a replay.
      allow get: if isMissingForMember() || isOwner(resource.data, 'authorId');
      allow read: if isInProject(resource.data.projectId) && canGetLead(resource.data.leadId);
      allow create: if request.resource.data.origin == 'event'
        ? isValidEvent(request.resource.data)
        : isValidFollowUp(request.resource.data);
    }

    match /leadReviews/{reviewId} {
      function isValidReview(review) {
        let lead = getData('leads', review.leadId);
        return hasExactFields(review, [
            'projectId', 'leadId', 'authorId', 'authorName', 'decision', 'reason', 'createdAt',
            'uploadedAt'
          ])
          && isOwner(review, 'authorId')
          && isSupervisor(lead)
          && isCallerName(review.authorName)
          && review.decision in ['excluded', 'restored']
          && isText(review.reason, 1, 200)
          && isTrackingTime(review.createdAt)
          && review.uploadedAt == request.time;
      }

      allow get: if isMissingForMember() || isOwner(resource.data, 'authorId');
      allow list: if isTeamOrDirector(getData('leads', resource.data.leadId));
      allow create: if isValidReview(request.resource.data);
    }

    // Brochures

    match /attachments/{attachmentId} {
      function canWriteAttachment(attachment) {
        return isOwner(attachment, 'createdBy') && (hasRole('manager') || hasRole('director'));
      }

      function canWriteContent(attachment) {
        return canWriteAttachment(attachment) && attachment.isComplete == false;
      }

      function isValidAttachment(attachment) {
        return hasExactFields(attachment, [
            'projectId', 'createdBy', 'title', 'pdfPath', 'sizeBytes', 'chunkCount', 'sha256',
            'isComplete', 'createdAt'
          ])
          && isText(attachment.title, 1, 120)
          && attachment.pdfPath == 'attachments/' + attachmentId + '/chunks'
          && isInteger(attachment.sizeBytes, 1, 31457280)
          && isInteger(attachment.chunkCount, 1, 100)
          && attachment.sha256.matches('[0-9a-f]{64}')
          && isRecordTime(attachment.createdAt);
      }

      allow get: if isMissingForMember();
      allow read: if isInProject(resource.data.projectId);
      allow create: if canWriteContent(request.resource.data)
        && isValidAttachment(request.resource.data);
      allow update: if canWriteAttachment(resource.data)
        && changesOnly(['isComplete'])
        && request.resource.data.isComplete is bool;
      allow delete: if canWriteContent(resource.data);

      match /chunks/{chunkIndex} {
        function getAttachment() {
          return getData('attachments', attachmentId);
        }

        function isValidChunk(chunk) {
          return hasExactFields(chunk, ['data'])
            && isBytes(chunk.data, 921600)
            && chunkIndex.matches('0|[1-9][0-9]*')
            && int(chunkIndex) < getAttachment().chunkCount;
        }

        allow get: if isInProject(getAttachment().projectId);
        allow create, update: if canWriteContent(getAttachment())
          && isValidChunk(request.resource.data);
        allow delete: if canWriteContent(getAttachment());
      }
    }
  }
}
