    function isCityName(value) {
      return value in [
        'Adana', 'Adıyaman', 'Afyonkarahisar', 'Ağrı', 'Aksaray', 'Amasya', 'Ankara', 'Antalya', 'Ardahan',
        'Artvin', 'Aydın', 'Balıkesir', 'Bartın', 'Batman', 'Bayburt', 'Bilecik', 'Bingöl', 'Bitlis', 'Bolu',
        'Burdur', 'Bursa', 'Çanakkale', 'Çankırı', 'Çorum', 'Denizli', 'Diyarbakır', 'Düzce', 'Edirne',
        'Elazığ', 'Erzincan', 'Erzurum', 'Eskişehir', 'Gaziantep', 'Giresun', 'Gümüşhane', 'Hakkari', 'Hatay',
        'Iğdır', 'Isparta', 'İstanbul', 'İzmir', 'Kahramanmaraş', 'Karabük', 'Karaman', 'Kars', 'Kastamonu',
        'Kayseri', 'Kırıkkale', 'Kırklareli', 'Kırşehir', 'Kilis', 'Kocaeli', 'Konya', 'Kütahya', 'Malatya',
        'Manisa', 'Mardin', 'Mersin', 'Muğla', 'Muş', 'Nevşehir', 'Niğde', 'Ordu', 'Osmaniye', 'Rize',
        'Sakarya', 'Samsun', 'Siirt', 'Sinop', 'Sivas', 'Şanlıurfa', 'Şırnak', 'Tekirdağ', 'Tokat', 'Trabzon',
        'Tunceli', 'Uşak', 'Van', 'Yalova', 'Yozgat', 'Zonguldak'
      ];
    }

    function isProfileName(value) {
      return value is string && value.trim().size() > 0 && value.size() <= 80;
    }

    function isIntegerBetween(value, minimum, maximum) {
      return value is int && value >= minimum && value <= maximum;
    }

    function isDistinctSubset(values, allowedValues) {
      return values is list && values.hasOnly(allowedValues) && values.toSet().size() == values.size();
    }

    function isSimpleId(value) {
      return value is string && value.matches('[A-Za-z0-9]{1,64}');
    }

    match /profiles/{userId} {
      function changesOnly(fields) {
        return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
      }

      // domain/profiles/details.ts has the same bounds.
      function hasValidDetails(data) {
        return isProfileName(data.displayName)
          && isCityName(data.city)
          && isDistinctSubset(data.positions, ['GK', 'CB', 'FB', 'DM', 'CM', 'AM', 'W', 'ST'])
          && data.positions.size() > 0
          && data.foot in [null, 'left', 'right', 'both']
          && (data.heightCm == null || isIntegerBetween(data.heightCm, 120, 230))
          && (data.weightKg == null || isIntegerBetween(data.weightKg, 30, 200))
          && isDistinctSubset(data.availability, ['weekday_evening', 'weekend'])
          && data.bio is string && data.bio.size() <= 500;
      }

      allow update: if isActiveOwner(userId)
        && resource.data.kind == 'player'
        && changesOnly(['displayName', 'city', 'positions', 'foot', 'heightCm', 'weightKg', 'availability', 'bio'])
        && hasValidDetails(request.resource.data);

      allow update: if isActiveOwner(userId)
        && !resource.data.isMinor
        && changesOnly(['openToVisitors'])
        && request.resource.data.openToVisitors is bool;

      // Other users read a career through the getCareer command, which masks contact details.
      match /career/{slot} {
        function isValidEntry(data) {
          return data.keys().hasOnly(['id', 'userId', 'clubName', 'clubId', 'season', 'matches', 'goals', 'assists'])
            && isSimpleId(data.id)
            && data.userId == userId
            && isProfileName(data.clubName)
            && (data.clubId == null || isSimpleId(data.clubId))
            && data.season.matches('(19|20)[0-9]{2}/[0-9]{2}')
            && isIntegerBetween(data.matches, 0, 999)
            && isIntegerBetween(data.goals, 0, 999)
            && isIntegerBetween(data.assists, 0, 999);
        }

        allow list, delete: if isActiveOwner(userId);
        // The slots 0 to 59 limit a career to 60 rows.
        allow create, update: if isActiveOwner(userId)
          && slot.matches('[1-5]?[0-9]')
          && isValidEntry(request.resource.data);
      }
    }

    match /follows/{followId} {
      function isValidFollow(data) {
        return data.keys().hasOnly(['followerId', 'followeeId', 'createdAt'])
          && data.followerId == request.auth.uid
          && data.followeeId != request.auth.uid
          && followId == data.followerId + '_' + data.followeeId
          && data.createdAt == request.time
          && canViewProfile(data.followeeId)
          && !hasBlocked(data.followerId, data.followeeId);
      }

      allow get: if isActive() && request.auth.uid in followId.split('_');
      // An update is the replay of a create whose reply was lost.
      allow create, update: if isActive() && isValidFollow(request.resource.data);
      allow delete: if isActiveOwner(followId.split('_')[0]);
    }
