rules_version = '2';

// A phone writes four things: its preferences, saved places, weekly hours and
// pings. All else is the server's or the operator's, and what no rule below
// allows is refused.
service cloud.firestore {
  match /databases/{database}/documents {
    function me() {
      return request.auth.uid;
    }

    function isMe(userId) {
      return request.auth != null && userId == me();
    }

    // For ids of the form <userId>_<suffix>, which can be checked before the document exists.
    function isMyId(id, suffix) {
      return request.auth != null && id.matches(me() + '_(' + suffix + ')');
    }

    // A token outlives its account by up to an hour, so where no field names the reader, ask.
    function isMember() {
      return request.auth != null
        && get(/databases/$(database)/documents/users/$(me())).data.deletion != 'erasing';
    }

    function order(id) {
      return get(/databases/$(database)/documents/orders/$(id)).data;
    }

    function isPartyTo(doc) {
      return isMe(doc.customerId) || isMe(doc.providerId);
    }

    function isPaged() {
      return request.query.limit <= 200;
    }

    function hasExactly(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function isText(value, most) {
      return value is string && value.size() <= most;
    }

    function isWords(value, most) {
      return isText(value, most) && value.trim().size() > 0;
    }

    function isOnEarth(point) {
      return math.abs(point.lat) <= 90
        && math.abs(point.lng) <= 180;
    }

    match /users/{id} {
      function hasGoodPreferences(user) {
        return isWords(user.name, 60)
          && user.defaultVehicleClass in [null, 'bike', 'mini', 'sedan', 'suv']
          && user.deliveryPref in ['hand_over', 'leave_at_door']
          && user.payMethod in ['online', 'cash']
          && user.wantsPin is bool;
      }

      allow get: if isMe(id);
      allow update: if isMe(id)
        && request.resource.data.diff(resource.data).affectedKeys()
          .hasOnly(['name', 'defaultVehicleClass', 'deliveryPref', 'payMethod', 'wantsPin'])
        && hasGoodPreferences(request.resource.data);
    }

    match /savedPlaces/{id} {
      function isMySlot() {
        return isMyId(id, 'home|work|[0-9]|1[0-7]');
      }

      function isPlace(place) {
        return hasExactly(place, ['label', 'address', 'lat', 'lng', 'placeId'])
          && isWords(place.label, 120)
          && isText(place.address, 200)
          && (place.placeId == null || isText(place.placeId, 120))
          && isOnEarth(place);
      }

      function isSavedPlace(saved) {
        return hasExactly(saved, ['userId', 'slot', 'name', 'place'])
          && isMe(saved.userId)
          && id == me() + '_' + saved.slot
          && isWords(saved.name, 40)
          && isPlace(saved.place);
      }

      allow list: if isMe(resource.data.userId) && isPaged();
      allow create, update: if isMySlot() && isSavedPlace(request.resource.data) && isMember();
      allow delete: if isMySlot();
    }

    match /availability/{id} {
      function isClockTime(value) {
        return value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
      }

      function isSlot(slot) {
        return hasExactly(slot, ['providerId', 'weekday', 'start', 'end'])
          && isMe(slot.providerId)
          && slot.weekday is int && slot.weekday >= 0 && slot.weekday <= 6
          && isMyId(id, string(slot.weekday) + '_[0-5]')
          && isClockTime(slot.start)
          && isClockTime(slot.end);
      }

      allow list: if isMe(resource.data.providerId) && isPaged();
      allow create, update: if isSlot(request.resource.data) && isMember();
      allow delete: if isMyId(id, '[0-6]_[0-5]');
    }

    match /locationPings/{id} {
      // Each of the eight fields is checked below, so counting them shuts out any other.
      function isPing(ping) {
        return ping.size() == 8
          && isMe(ping.providerId)
          && id == ping.orderId + '_' + string(ping.at.toMillis())
          && isOnEarth(ping)
          && ping.heading >= 0
          && ping.heading <= 360
          // A time in the future would pin the marker, and hide the provider's silence.
          && ping.at <= request.time + duration.value(1, 'm')
          && ping.purgeAt == ping.at + duration.value(7, 'd');
      }

      function isOnMyJob(ping) {
        let job = order(ping.orderId);
        return job.providerId == ping.providerId
          && job.customerId == ping.customerId
          && job.kind != 'owner'
          && job.status in ['assigned', 'arrived', 'in_progress'];
      }

      allow list: if isMe(resource.data.customerId) && isPaged();
      allow create: if isPing(request.resource.data) && isOnMyJob(request.resource.data);
      // Sending the same ping again is no fault.
      allow update: if isMe(resource.data.providerId) && request.resource.data == resource.data;
    }

    match /providerProfiles/{id} {
      allow get: if isMyId(id, 'driver|delivery|owner');
      allow list: if isMe(resource.data.userId) && isPaged();
    }

    match /providerVehicles/{id} {
      allow get: if isMyId(id, 'driver|delivery|owner');
    }

    match /offers/{id} {
      allow get: if isMe(id);
      allow list: if isMe(resource.data.providerId) && isPaged();
    }

    match /orders/{id} {
      allow get: if isPartyTo(resource.data);
      allow list: if isPartyTo(resource.data) && isPaged();
    }

    match /orderContacts/{id} {
      allow get: if isPartyTo(resource.data);
    }

    match /orderPins/{id} {
      allow get: if isMe(resource.data.customerId);
    }

    match /messages/{id} {
      function isInMyChat(message) {
        let chatted = order(message.orderId);
        return isPartyTo(chatted) && message.providerId == chatted.providerId;
      }

      allow list: if request.auth != null && isPaged() && isInMyChat(resource.data);
    }

    match /reports/{id} {
      allow list: if isMe(resource.data.authorId) && isPaged();
    }

    match /rentalCars/{id} {
      allow get: if isMember();
      allow list: if isPaged()
        && (isMe(resource.data.ownerId) || (resource.data.listed == true && isMember()));
    }

    match /carDetails/{id} {
      allow get: if isMe(resource.data.ownerId);
    }

    // A proof photo may be awaited before it has arrived, hence the first case.
    function maySeePhoto() {
      return resource == null
        ? request.auth != null
        : isMe(resource.data.ownerId)
          || (resource.data.purpose == 'car' && isMember())
          || (resource.data.purpose == 'order' && isPartyTo(order(resource.data.orderId)));
    }

    match /photos/{id} {
      allow get: if maySeePhoto();
    }

    match /thumbnails/{id} {
      allow get: if maySeePhoto();
    }

    match /payouts/{id} {
      allow get: if isMe(resource.data.providerId);
      allow list: if isMe(resource.data.providerId) && isPaged();
    }

    match /earnings/{id} {
      allow get: if isMyId(id, '[0-9-]{10}');
      allow list: if isMe(resource.data.providerId) && isPaged();
    }

    match /balances/{id} {
      allow get: if isMe(id);
    }
  }
}
