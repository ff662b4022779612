rules_version = '2';

// docs/data.md describes each collection. The sizes repeat functions/domain/limits.js.
// A path that is not matched here (signInCodes, rateLimits) is closed to every client.
service cloud.firestore {
  match /databases/{database}/documents {
    // Access

    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function isMember(tripId) {
      return isSignedIn()
        && exists(/databases/$(database)/documents/memberships/$(tripId + '_' + request.auth.uid));
    }

    function getTrip(tripId) {
      return get(/databases/$(database)/documents/trips/$(tripId)).data;
    }

    function canWriteToTrip(tripId) {
      return isMember(tripId) && getTrip(tripId).deletedAt == null;
    }

    // Fields

    function hasExactly(data, fields) {
      return data.keys().toSet() == fields.toSet();
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9-]{1,128}');
    }

    function isText(value, maxLength) {
      return value is string && value.trim() != '' && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || (value is string && value.size() <= maxLength);
    }

    function isOptionalMatch(value, pattern) {
      return value == null || value.matches(pattern);
    }

    function isOptionalDate(value) {
      return isOptionalMatch(value, '[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isOptionalTime(value) {
      return isOptionalMatch(value, '([01][0-9]|2[0-3]):[0-5][0-9]');
    }

    // Rules have no loops. Only a list of strings is unchanged by a join and a split, and the total
    // length stands in for the length of each item.
    function isTextList(value, maxItemLength) {
      return value == [] || (value.size() <= 100
        && value.join('\u001f').split('\u001f') == value
        && value.join('').size() <= value.size() * maxItemLength);
    }

    function isPastInstant(value) {
      return value is timestamp && value <= request.time;
    }

    function isLatestEdit() {
      return isPastInstant(request.resource.data.updatedAt)
        && request.resource.data.updatedAt >= resource.data.updatedAt;
    }

    match /users/{userId} {
      function isNotificationSettings(settings) {
        return hasExactly(settings,
            ['delays', 'gateChanges', 'cancellations', 'checkInReminders', 'departureReminders'])
          && settings.values().hasOnly([true, false]);
      }

      function isProfile(user) {
        return (user.displayName == resource.data.displayName || isText(user.displayName, 60))
          && isOptionalMatch(user.nationality, '[A-Z]{2}')
          && isNotificationSettings(user.notifications)
          && isOptionalText(user.pushToken, 2000);
      }

      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && changesOnly(['displayName', 'nationality', 'notifications', 'pushToken'])
        && isProfile(request.resource.data);
    }

    match /trips/{tripId} {
      function parseDate(date) {
        return timestamp.date(int(date[0:4]), int(date[5:7]), int(date[8:10]));
      }

      function isDateRange(startDate, endDate) {
        return startDate == null || endDate == null || (startDate <= endDate
          && parseDate(endDate) - parseDate(startDate) <= duration.value(366, 'd'));
      }

      function isTrip(trip) {
        return isText(trip.name, 60)
          && isOptionalDate(trip.startDate)
          && isOptionalDate(trip.endDate)
          && isDateRange(trip.startDate, trip.endDate)
          && trip.color in [null, 'gold', 'blue', 'green', 'red', 'purple', 'teal'];
      }

      allow get: if isMember(tripId);
      allow update: if isUser(resource.data.ownerId)
        && resource.data.deletedAt == null
        && changesOnly(['name', 'startDate', 'endDate', 'color', 'updatedAt'])
        && isTrip(request.resource.data)
        && isLatestEdit();

      match /private/invite {
        allow get: if isSignedIn() && isUser(getTrip(tripId).ownerId);
      }
    }

    match /memberships/{membershipId} {
      allow read: if isUser(resource.data.userId) || isMember(resource.data.tripId);
    }

    match /bookings/{bookingId} {
      function getEditableFields() {
        return ['type', 'title', 'startAt', 'startTz', 'endAt', 'endTz', 'confirmationCode',
          'travelers', 'notes', 'details', 'reviewState', 'updatedAt'];
      }

      function isFlight(details) {
        return hasExactly(details,
            ['airline', 'flightNumber', 'fromIata', 'toIata', 'seats', 'baggage'])
          && isOptionalText(details.airline, 200)
          && isOptionalMatch(details.flightNumber, '[A-Z0-9]{2,3}[0-9]{1,4}')
          && isOptionalMatch(details.fromIata, '[A-Z]{3}')
          && isOptionalMatch(details.toIata, '[A-Z]{3}')
          && isTextList(details.seats, 40)
          && isOptionalText(details.baggage, 200);
      }

      function isHotel(details) {
        return hasExactly(details,
            ['name', 'address', 'checkIn', 'checkOut', 'checkInTime', 'checkOutTime'])
          && isOptionalText(details.name, 200)
          && isOptionalText(details.address, 300)
          && isOptionalDate(details.checkIn)
          && isOptionalDate(details.checkOut)
          && isOptionalTime(details.checkInTime)
          && isOptionalTime(details.checkOutTime)
          && (details.checkIn == null || details.checkOut == null
            || details.checkIn < details.checkOut);
      }

      function isTrain(details) {
        return hasExactly(details,
            ['operator', 'trainNumber', 'fromStation', 'toStation', 'coach', 'seats'])
          && isOptionalText(details.operator, 200)
          && isOptionalText(details.trainNumber, 40)
          && isOptionalText(details.fromStation, 200)
          && isOptionalText(details.toStation, 200)
          && isOptionalText(details.coach, 40)
          && isTextList(details.seats, 40);
      }

      function isCar(details) {
        return hasExactly(details, ['company', 'pickupPlace', 'dropoffPlace'])
          && isOptionalText(details.company, 200)
          && isOptionalText(details.pickupPlace, 300)
          && isOptionalText(details.dropoffPlace, 300);
      }

      function isOptionalZonedInstant(instant, timeZone) {
        return isOptionalMatch(timeZone, '[A-Za-z][A-Za-z0-9/_+-]{1,39}')
          && (instant == null || (instant is timestamp && timeZone != null));
      }

      function isContent(booking) {
        return isText(booking.title, 200)
          && isOptionalZonedInstant(booking.startAt, booking.startTz)
          && isOptionalZonedInstant(booking.endAt, booking.endTz)
          && (booking.startAt == null || booking.endAt == null || booking.startAt <= booking.endAt)
          && isOptionalText(booking.confirmationCode, 40)
          && isTextList(booking.travelers, 200)
          && isOptionalText(booking.notes, 2000)
          && ((booking.type == 'flight' && isFlight(booking.details))
            || (booking.type == 'hotel' && isHotel(booking.details))
            || (booking.type == 'train' && isTrain(booking.details))
            || (booking.type == 'car' && isCar(booking.details)));
      }

      function isNewBooking(booking) {
        return hasExactly(booking, getEditableFields().concat(['tripId', 'createdBy', 'source']))
          && booking.source == 'manual'
          && booking.reviewState == 'confirmed'
          && isPastInstant(booking.updatedAt)
          && isContent(booking);
      }

      function isEdit(booking) {
        return !('deletedAt' in resource.data)
          && changesOnly(getEditableFields())
          && booking.reviewState in ['confirmed', resource.data.reviewState]
          && isLatestEdit()
          && isContent(booking);
      }

      // A deletion wins over any edit, so updatedAt may be earlier than the stored value.
      function isTombstone(booking) {
        return hasExactly(booking, ['tripId', 'createdBy', 'deletedAt', 'updatedAt'])
          && isPastInstant(booking.deletedAt)
          && booking.updatedAt == booking.deletedAt;
      }

      allow get: if isSignedIn() && (resource == null || isMember(resource.data.tripId));
      allow list: if isMember(resource.data.tripId);
      allow create: if isUser(request.resource.data.createdBy)
        && isId(bookingId)
        && (isTombstone(request.resource.data) || isNewBooking(request.resource.data))
        && canWriteToTrip(request.resource.data.tripId);
      allow update: if isUser(resource.data.createdBy)
        && request.resource.data.createdBy == resource.data.createdBy
        && request.resource.data.tripId == resource.data.tripId
        && (isTombstone(request.resource.data) || isEdit(request.resource.data))
        && canWriteToTrip(resource.data.tripId);
    }

    match /wishItems/{wishItemId} {
      function isOwnWish(wish) {
        return isUser(wish.authorId)
          && hasExactly(wish, ['tripId', 'authorId', 'title', 'note', 'url', 'createdAt'])
          && isText(wish.title, 80)
          && isOptionalText(wish.note, 1000)
          && isOptionalText(wish.url, 2000)
          && isOptionalMatch(wish.url, 'https?://\\S+')
          && isPastInstant(wish.createdAt)
          && canWriteToTrip(wish.tripId);
      }

      allow read: if isMember(resource.data.tripId);
      allow create: if isId(wishItemId) && isOwnWish(request.resource.data);
      allow update: if changesOnly(['title', 'note', 'url', 'createdAt'])
        && isOwnWish(request.resource.data);

      match /votes/{userId} {
        function getWishTripId() {
          return get(/databases/$(database)/documents/wishItems/$(wishItemId)).data.tripId;
        }

        allow create, update: if isUser(userId)
          && request.resource.data
            == { 'tripId': getWishTripId(), 'wishItemId': wishItemId, 'userId': userId }
          && canWriteToTrip(request.resource.data.tripId);
        allow delete: if isUser(userId)
          && (resource == null || canWriteToTrip(resource.data.tripId));
      }
    }

    match /{parentPath=**}/votes/{userId} {
      allow read: if isMember(resource.data.tripId);
    }

    match /warnings/{warningId} {
      allow read: if isMember(resource.data.tripId);
    }

    match /flightStatus/{bookingId} {
      allow read: if isMember(resource.data.tripId);
    }

    match /inboundEmails/{emailId} {
      allow read: if isMember(resource.data.tripId);
    }

    match /alerts/{alertId} {
      allow read: if isUser(resource.data.userId);
      allow update: if isUser(resource.data.userId)
        && changesOnly(['readAt'])
        && request.resource.data.readAt is timestamp;
    }

    match /emergencyInfo/{countryIso2} {
      allow read: if isSignedIn();
    }

    match /embassies/{embassyId} {
      allow read: if isSignedIn();
    }
  }
}
