rules_version = '2';

// A client writes only documents that it owns. Every other edit goes through the submitEdit
// callable. test/rules runs one permission table against both.
service cloud.firestore {
  match /databases/{database}/documents {

    // ---- Caller

    // A token outlives a disabling or a demotion, so every request reads the staff document.
    function getCaller() {
      return get(/databases/$(database)/documents/staff/$(request.auth.uid)).data;
    }

    function isCaller(staffId) {
      return request.auth != null && request.auth.uid == staffId;
    }

    function isActiveStaff() {
      return request.auth != null && getCaller().active == true;
    }

    function hasManagerRole() {
      return request.auth.token.get('role', 'staff') in ['manager', 'admin']
        && getCaller().role in ['manager', 'admin'];
    }

    function isViewer(data) {
      return request.auth.uid in data.viewerIds;
    }

    function canReadScopedRecord() {
      return isActiveStaff() && (hasManagerRole() || isViewer(resource.data));
    }

    // ---- Values

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isName(value) {
      return isText(value, 100) && value.trim().size() > 0;
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    function isOptionalPhone(value) {
      return value == null || value.matches('[+]?[0-9]{8,15}');
    }

    function isOptionalEmail(value) {
      return value == null || (isText(value, 254) && value.matches('[^@\\s]+@[^@\\s]+[.][^@\\s]+'));
    }

    function isInstant(value) {
      return value >= timestamp.date(1970, 1, 1) && value <= timestamp.date(2200, 1, 1);
    }

    function isOptionalInstant(value) {
      return value == null || isInstant(value);
    }

    // One minute is CLOCK_SKEW_TOLERANCE_MS. A device with a worse clock uses the callable.
    function isNotFuture(value) {
      return value >= timestamp.date(1970, 1, 1) && value <= request.time + duration.value(1, 'm');
    }

    function isRecent(value) {
      return isNotFuture(value) && value >= request.time - duration.value(1, 'm');
    }

    // ---- Documents

    function hasExactKeys(data, keys) {
      return data.keys().toSet() == keys.toSet();
    }

    function getChangedKeys() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function isNextRevision(data) {
      return data.syncAt == request.time && data.revision == resource.data.revision + 1;
    }

    function isUpdateOf(keys) {
      return isNextRevision(request.resource.data)
        && getChangedKeys().hasOnly(keys.concat(['syncAt', 'revision']));
    }

    function hasValidAudit(data) {
      return isCaller(data.updatedBy) && isRecent(data.updatedAt);
    }

    // The pattern is idSchema's. No function would accept a record with any other id.
    function isScopedCreation(data, keys) {
      return request.resource.id.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}')
        && hasExactKeys(data, keys.concat([
          'syncAt', 'revision', 'deleted', 'viewerIds', 'accessVersion',
          'createdAt', 'updatedAt', 'updatedBy'
        ]))
        && data.syncAt == request.time && data.revision == 1 && data.deleted == false
        && data.createdAt == data.updatedAt && hasValidAudit(data);
    }

    function isScopedUpdate(data, keys) {
      return isUpdateOf(keys.concat(['updatedAt', 'updatedBy'])) && hasValidAudit(data);
    }

    function isTombstone(data, keys) {
      return hasExactKeys(data, keys.concat([
          'syncAt', 'revision', 'deleted', 'viewerIds', 'accessVersion'
        ]))
        && data.deleted == true && isNextRevision(data);
    }

    // ---- Children of a customer

    function getCustomer(customerId) {
      return get(/databases/$(database)/documents/customers/$(customerId)).data;
    }

    function canEditCustomer(customer) {
      return customer.deleted == false && (isViewer(customer) || hasManagerRole());
    }

    // Owning a child is not enough: each write needs current access to the live customer.
    function canWriteChild(data) {
      let customer = getCustomer(data.customerId);
      return isActiveStaff() && canEditCustomer(customer)
        && data.viewerIds == customer.viewerIds && data.accessVersion == customer.accessVersion;
    }

    function isChildUpdate(data, keys) {
      return isScopedUpdate(data, keys.concat(['viewerIds', 'accessVersion']));
    }

    function isChildTombstone(data) {
      return isTombstone(data, ['customerId']) && data.customerId == resource.data.customerId;
    }

    // ---- Collections. A tombstone has no owner field, so no rule allows updating it.

    match /staff/{staffId} {
      // A disabled person reads this document to learn why access ended.
      allow get: if isCaller(staffId);
      allow read: if isActiveStaff();
      allow update: if isCaller(staffId) && resource.data.active == true
        && isUpdateOf(['displayName', 'locale'])
        && isName(request.resource.data.displayName)
        && request.resource.data.locale in ['zh-Hant', 'en'];

      match /receipts/{editId} {
        allow create: if isCaller(staffId) && isActiveStaff()
          && request.resource.data == { 'createdAt': request.time };
      }
    }

    match /customers/{customerId} {
      function getPlainKeys() {
        return [
          'name', 'otherName', 'company', 'phone', 'otherPhone', 'email', 'wechatId', 'notes',
          'source', 'level', 'noMarketingAt'
        ];
      }

      function hasValidPlainFields(data) {
        return isName(data.name) && isOptionalText(data.otherName, 100)
          && isOptionalText(data.company, 100) && isOptionalText(data.wechatId, 100)
          && isOptionalPhone(data.phone) && isOptionalPhone(data.otherPhone)
          && isOptionalEmail(data.email) && isOptionalText(data.notes, 2000)
          && data.source in ['referral', 'website', 'event', 'social', 'walk-in', 'other']
          && data.level in ['A', 'B', 'C', 'D']
          && isOptionalInstant(data.noMarketingAt);
      }

      function isNewCustomer(data) {
        let initialFields = {
          'ownerId': request.auth.uid, 'collaboratorIds': [],
          'viewerIds': [request.auth.uid], 'accessVersion': 1,
          'stage': 'new', 'stageChosenAt': null, 'lastFollowUpId': null, 'lastFollowUpAt': null,
          'lastNoteLine': null, 'lastReachedAt': null, 'nextActionAt': null, 'nextActionBy': null,
          'importedContactAt': null, 'ownershipHistory': []
        };
        return isScopedCreation(data, getPlainKeys().concat(initialFields.keys()))
          && data.diff(initialFields).changedKeys().size() == 0;
      }

      allow read: if canReadScopedRecord();
      allow create: if isActiveStaff() && isNewCustomer(request.resource.data)
        && hasValidPlainFields(request.resource.data);
      allow update: if isActiveStaff() && isCaller(resource.data.ownerId)
        && isScopedUpdate(request.resource.data, getPlainKeys())
        && hasValidPlainFields(request.resource.data);
    }

    match /followUps/{followUpId} {
      function isFinalStage(stage) {
        return stage in ['won', 'lost'];
      }

      function hasValidNextAction(data) {
        return data.nextActionAt == null
          ? data.nextActionBy == null
          : isInstant(data.nextActionAt) && isCaller(data.nextActionBy);
      }

      function appendsStageToHistory(data, previousHistory, at) {
        return data.stage in ['new', 'contacted', 'proposal', 'negotiating', 'won', 'lost']
          && isNotFuture(at)
          && data.history
            == previousHistory.concat([{ 'stage': data.stage, 'at': at, 'by': request.auth.uid }]);
      }

      function isNewFollowUp(data) {
        return isScopedCreation(data, [
            'customerId', 'staffId', 'method', 'outcome', 'stage', 'stageChosenAt', 'note',
            'occurredAt', 'nextActionAt', 'nextActionBy', 'history'
          ])
          && isCaller(data.staffId)
          && data.method in ['call', 'meeting', 'message', 'email']
          && data.outcome in ['reached', 'noAnswer']
          && isText(data.note, 2000) && isNotFuture(data.occurredAt) && hasValidNextAction(data)
          && appendsStageToHistory(
            data, [], data.stageChosenAt == null ? data.occurredAt : data.stageChosenAt);
      }

      function isNoteOrNextActionUpdate(data) {
        return isChildUpdate(data, ['note', 'nextActionAt', 'nextActionBy'])
          && isText(data.note, 2000)
          && (!getChangedKeys().hasAny(['nextActionAt', 'nextActionBy']) || hasValidNextAction(data));
      }

      function isProgressUpdate(data) {
        return isChildUpdate(data, ['stage', 'stageChosenAt', 'history'])
          && !isFinalStage(resource.data.stage)
          && appendsStageToHistory(data, resource.data.history, data.stageChosenAt);
      }

      function isFollowUpDeletion(data) {
        return isChildTombstone(data)
          && !(isFinalStage(resource.data.stage) && resource.data.stageChosenAt != null);
      }

      function isAllowedFollowUpChange(data) {
        return data.deleted == true
          ? isFollowUpDeletion(data)
          : (data.stage == resource.data.stage ? isNoteOrNextActionUpdate(data) : isProgressUpdate(data));
      }

      allow read: if canReadScopedRecord();
      allow create: if canWriteChild(request.resource.data) && isNewFollowUp(request.resource.data);
      allow update: if isCaller(resource.data.staffId) && canWriteChild(request.resource.data)
        && isAllowedFollowUpChange(request.resource.data);
    }

    match /serviceRecords/{serviceId} {
      function getPlainKeys() {
        return ['type', 'status', 'startDate', 'dueDate', 'notes', 'repeatsYearly'];
      }

      // timestamp.date fails for a day that does not exist.
      function isCalendarDate(value) {
        return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
          && timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10])).day() == int(value[8:10]);
      }

      function hasValidPlainFields(data) {
        return data.type in ['gba-startup', 'company-secretarial', 'hr', 'legal', 'other']
          && data.status in ['pending', 'in_progress', 'completed', 'cancelled']
          && isText(data.notes, 2000) && data.repeatsYearly is bool
          && isCalendarDate(data.startDate)
          && (data.dueDate == null || (isCalendarDate(data.dueDate) && data.dueDate >= data.startDate));
      }

      function keepsLockedDueDate(data) {
        return resource.data.status != 'completed' || data.status != 'completed'
          || data.dueDate == resource.data.dueDate;
      }

      function isAllowedServiceChange(data) {
        return data.deleted == true
          ? isChildTombstone(data)
          : isChildUpdate(data, getPlainKeys()) && hasValidPlainFields(data) && keepsLockedDueDate(data);
      }

      allow read: if canReadScopedRecord();
      allow create: if isCaller(request.resource.data.ownerId) && canWriteChild(request.resource.data)
        && isScopedCreation(request.resource.data, getPlainKeys().concat(['customerId', 'ownerId']))
        && hasValidPlainFields(request.resource.data);
      allow update: if isCaller(resource.data.ownerId) && canWriteChild(request.resource.data)
        && isAllowedServiceChange(request.resource.data);
    }

    match /scheduleEntries/{entryId} {
      function getPlainKeys() {
        return ['title', 'start', 'end', 'allDay', 'customerId', 'location', 'reminderMinutes', 'remindAt'];
      }

      // The server writes an entry that has participants, because it has to notify them.
      function isPrivateToCaller(data) {
        return isActiveStaff() && isCaller(data.ownerId) && data.participantIds == []
          && data.viewerIds == [request.auth.uid];
      }

      // 16:00 UTC is midnight in Hong Kong.
      function spansWholeDays(data) {
        return data.start.time() == duration.time(16, 0, 0, 0)
          && data.end.time() == duration.time(15, 59, 0, 0);
      }

      function hasValidPlainFields(data) {
        return isName(data.title) && isOptionalText(data.location, 200)
          && isInstant(data.start) && isInstant(data.end) && data.end >= data.start
          && (data.allDay == false || (data.allDay == true && spansWholeDays(data)));
      }

      function hasValidReminder(data) {
        return data.reminderMinutes == null
          ? data.remindAt == null
          : data.reminderMinutes in [0, 15, 30, 60, 1440]
            && data.remindAt == data.start - duration.value(data.reminderMinutes, 'm');
      }

      function hasValidLink(data) {
        return data.customerId == null || canEditCustomer(getCustomer(data.customerId));
      }

      function isAllowedEntryChange(data) {
        return data.deleted == true
          ? isTombstone(data, []) && !getChangedKeys().hasAny(['viewerIds', 'accessVersion'])
          : isScopedUpdate(data, getPlainKeys()) && hasValidPlainFields(data)
            && (!getChangedKeys().hasAny(['start', 'reminderMinutes', 'remindAt']) || hasValidReminder(data))
            && (data.customerId == resource.data.customerId || hasValidLink(data));
      }

      function isNewEntry(data) {
        return isScopedCreation(data, getPlainKeys().concat(['ownerId', 'participantIds']))
          && data.accessVersion == 1
          && hasValidPlainFields(data) && hasValidReminder(data) && hasValidLink(data);
      }

      allow read: if canReadScopedRecord();
      allow create: if isPrivateToCaller(request.resource.data) && isNewEntry(request.resource.data);
      allow update: if isPrivateToCaller(resource.data) && isAllowedEntryChange(request.resource.data);
    }

    match /notices/{noticeId} {
      allow read: if isActiveStaff() && isViewer(resource.data);
      allow update: if isActiveStaff() && isViewer(resource.data) && resource.data.deleted == false
        && isUpdateOf(['readAt']) && isRecent(request.resource.data.readAt);
    }

    match /revocations/{revocationId} {
      allow read: if isActiveStaff() && isViewer(resource.data);
    }

    // These belong to the firm, so only functions write them.
    match /{collection}/{documentId} {
      allow read: if collection in ['categories', 'videos', 'documents', 'templates', 'firmSettings']
        && isActiveStaff();
    }

    // The version check runs before sign-in.
    match /appConfig/{documentId} {
      allow get: if true;
    }
  }
}
