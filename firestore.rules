rules_version = '2';

// A path without a match is denied, which covers referralCodes, purchases and deletedUsers.
// Document shapes and text limits mirror src/features/records.
service cloud.firestore {
  match /databases/{database}/documents {
    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isOptionalText(data, field, maxLength) {
      return data.get(field, null) == null || isText(data[field], 0, maxLength);
    }

    function isOptionalMatch(data, field, pattern) {
      return data.get(field, null) == null || data[field].matches(pattern);
    }

    function isNumberBetween(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    function isOptionalNumberBetween(data, field, min, max) {
      return data.get(field, null) == null || isNumberBetween(data[field], min, max);
    }

    function isIntegerBetween(value, min, max) {
      return value is int && isNumberBetween(value, min, max);
    }

    function getDatePattern() {
      return '[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])';
    }

    function getTimePattern() {
      return '([01][0-9]|2[0-3]):[0-5][0-9]';
    }

    // Devices pull by a cursor on updatedAt, so a client may not choose its value.
    function hasServerUpdateTime(data) {
      return data.get('updatedAt', request.time) == request.time;
    }

    function hasOnlyFields(data, fields) {
      return data.keys().hasOnly(fields.concat(['updatedAt'])) && hasServerUpdateTime(data);
    }

    function isDeletionMarker(data) {
      return hasOnlyFields(data, ['deletedAt']) && data.deletedAt is timestamp;
    }

    function isPreferenceUpdate(data, previousData) {
      let changedFields = data.diff(previousData).affectedKeys();
      return changedFields.hasOnly([
          'language', 'openingHiddenUntil', 'theme', 'dayBoundary', 'timeBasis', 'loveStar',
          'updatedAt'
        ])
        && (!changedFields.hasAny(['updatedAt']) || hasServerUpdateTime(data))
        && data.language.matches('[a-z]{2,3}(-[A-Za-z0-9]{2,8}){0,3}')
        && isOptionalMatch(data, 'openingHiddenUntil', getDatePattern())
        && data.get('theme', 'system') in ['system', 'light', 'dark']
        && data.get('dayBoundary', 'zi_start') in ['zi_start', 'midnight']
        && data.get('timeBasis', 'true_solar') in ['true_solar', 'clock']
        && data.get('loveStar', 'auto') in ['auto', 'wealth', 'officer'];
    }

    function isProfile(data, profileId) {
      return hasOnlyFields(data, [
          'name', 'gender', 'birthDate', 'birthTime', 'timeUnknown', 'placeName', 'lat', 'lng',
          'tzName', 'utcOffsetMin', 'trueSolarTime', 'utcOffsetOverrideMin', 'referralCode'
        ])
        && isText(data.name, 1, 60)
        && data.gender in ['male', 'female']
        && data.birthDate.matches(getDatePattern())
        && isOptionalMatch(data, 'birthTime', getTimePattern())
        && data.timeUnknown is bool
        && isText(data.placeName, 0, 120)
        && isNumberBetween(data.lat, -90, 90)
        && isNumberBetween(data.lng, -180, 180)
        && isText(data.tzName, 1, 64)
        && isNumberBetween(data.utcOffsetMin, -960, 960)
        && isOptionalNumberBetween(data, 'utcOffsetOverrideMin', -960, 960)
        && isOptionalMatch(
          data, 'trueSolarTime', getDatePattern() + 'T' + getTimePattern() + '(:[0-5][0-9])?'
        )
        && isOptionalText(data, 'referralCode', 32)
        && (profileId == 'self' || data.get('referralCode', null) == null);
    }

    function isCasting(data) {
      return hasOnlyFields(data, ['createdAt', 'lines', 'primary', 'transformed', 'question'])
        && data.createdAt is timestamp
        && data.lines is list && data.lines.size() == 6 && data.lines.hasOnly([6, 7, 8, 9])
        && isIntegerBetween(data.primary, 1, 64)
        && (data.get('transformed', null) == null || isIntegerBetween(data.transformed, 1, 64))
        && isOptionalText(data, 'question', 200);
    }

    function isNameReading(data) {
      return hasOnlyFields(data, [
          'kind', 'input', 'status', 'text', 'createdAt', 'surnameLength', 'countedForms'
        ])
        && data.kind == 'name'
        && isText(data.input, 1, 32)
        && data.status in ['pending', 'done', 'failed']
        && isOptionalText(data, 'text', 4000)
        && data.createdAt is timestamp
        && isOptionalNumberBetween(data, 'surnameLength', 1, 32)
        && isOptionalText(data, 'countedForms', 32);
    }

    function isLessonProgress(data, lessonId) {
      return hasOnlyFields(data, ['lessonId', 'completedAt'])
        && data.lessonId == lessonId
        && data.completedAt is timestamp;
    }

    function isRoomMap(rooms) {
      return rooms is map
        && rooms.keys().hasOnly([
          'entrance', 'living_room', 'main_bedroom', 'bedroom', 'kitchen', 'dining_room', 'study',
          'bathroom', 'storage'
        ])
        && rooms.values().hasOnly(['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW', 'C']);
    }

    function isHome(data) {
      return hasOnlyFields(data, [
          'name', 'buildYear', 'period', 'facingDegrees', 'headingErrorDegrees',
          'usesReplacementChart', 'rooms'
        ])
        && isText(data.name, 1, 60)
        && isIntegerBetween(data.buildYear, 1, 9999)
        && isIntegerBetween(data.period, 1, 9)
        && isNumberBetween(data.facingDegrees, 0, 360)
        && isOptionalNumberBetween(data, 'headingErrorDegrees', 0, 360)
        && data.get('usesReplacementChart', false) is bool
        && isRoomMap(data.get('rooms', {}));
    }

    match /users/{uid} {
      function isOwner() {
        return request.auth != null && request.auth.uid == uid;
      }

      // An ID token stays valid for up to an hour after its account is deleted.
      function canWrite() {
        return isOwner() && !exists(/databases/$(database)/documents/deletedUsers/$(uid));
      }

      function canWriteRecord(recordId) {
        return canWrite() && recordId.size() <= 64;
      }

      allow get: if isOwner();
      allow update: if canWrite() && isPreferenceUpdate(request.resource.data, resource.data);

      match /{collectionName}/{recordId} {
        function isOwnerCollection() {
          return collectionName in ['profiles', 'castings', 'readings', 'lessonProgress', 'homes'];
        }

        allow read: if isOwner()
          && (isOwnerCollection() || collectionName in ['pointEntries', 'reportUnlocks']);
        allow create, update: if isOwnerCollection()
          && isDeletionMarker(request.resource.data)
          && canWriteRecord(recordId);
        allow delete: if isOwnerCollection() && canWrite();
      }

      match /profiles/{profileId} {
        allow create, update: if canWriteRecord(profileId)
          && isProfile(request.resource.data, profileId);
      }

      match /castings/{castingId} {
        allow create, update: if canWriteRecord(castingId) && isCasting(request.resource.data);
      }

      // The server writes palm and face readings, and a name reading may not replace one.
      match /readings/{readingId} {
        allow create, update: if canWriteRecord(readingId)
          && isNameReading(request.resource.data)
          && (resource == null || resource.data.get('kind', 'name') == 'name');
      }

      match /lessonProgress/{lessonId} {
        allow create, update: if canWriteRecord(lessonId)
          && isLessonProgress(request.resource.data, lessonId);
      }

      match /homes/{homeId} {
        allow create, update: if canWriteRecord(homeId) && isHome(request.resource.data);
      }
    }
  }
}
