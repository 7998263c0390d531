rules_version = '2';

// A client writes only documents that it owns. Teams, roles, tasks and statuses are written by the
// server alone. The limits repeat those of src/logic/limits.ts; rules cannot iterate over lists, so
// readers also parse client-written documents with the schemas in src/logic/model.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // An ID token stays valid for up to an hour after its account was deleted. A write that requires a
    // membership needs no such look-up: the memberships end in the commit that writes the marker.
    function isExistingUser(userId) {
      return isUser(userId)
        && !exists(/databases/$(database)/documents/accountDeletions/$(hashing.sha256(userId).toHexString().lower()));
    }

    // One access call per membership, since a query may make 10. A missing membership is an error, which denies.
    function hasRole(teamId, userId, roles) {
      let membership = get(/databases/$(database)/documents/teams/$(teamId)/memberships/$(userId)).data;
      return membership.active && membership.role in roles;
    }

    function isMember(teamId) {
      return request.auth != null && hasRole(teamId, request.auth.uid, ['coach', 'assistant', 'player']);
    }

    function isStaff(teamId) {
      return request.auth != null && hasRole(teamId, request.auth.uid, ['coach', 'assistant']);
    }

    function isStaffOrSubject(teamId) {
      return isStaff(teamId) || (isMember(teamId) && isUser(resource.data.playerId));
    }

    function hasExactFields(data, fields) {
      return data.size() == fields.size() && data.keys().hasAll(fields);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isOptionalId(value) {
      return value == null || (value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,255}'));
    }

    function isNumberUpTo(value, maximum) {
      return value is number && value >= 0 && value <= maximum;
    }

    function isIntegerBetween(value, minimum, maximum) {
      return value is int && value >= minimum && value <= maximum;
    }

    function isOptionalRating(value, minimum) {
      return value == null || isIntegerBetween(value, minimum, 10);
    }

    function isOptionalDuration(value) {
      return value == null || isNumberUpTo(value, 21600);
    }

    function isTime(value) {
      return isIntegerBetween(value, 0, 4102444800000);
    }

    function isListUpTo(value, maxLength) {
      return value is list && value.size() <= maxLength;
    }

    function isTaskTitle(value) {
      return isText(value, 1, 80);
    }

    function isTaskKind(value) {
      return value in ['athletic', 'run', 'cooldown', 'strength', 'stretching', 'rehab', 'other'];
    }

    // The upload queue repeats a write whose acknowledgement was lost.
    function isReplay() {
      return request.resource.data == resource.data;
    }

    match /users/{userId} {
      function isValidUser(data) {
        return hasExactFields(data, ['id', 'displayName', 'locale', 'pushToken', 'pushPlatform', 'reminderLeadMin',
            'notifyTaskChanges', 'notifyReviews', 'notifyPainAlerts', 'routesVisibleToStaff', 'createdAt'])
          && data.id == userId
          && isText(data.displayName, 1, 40)
          && data.locale in ['en', 'de']
          && (data.pushToken == null || isText(data.pushToken, 1, 4096))
          && data.pushPlatform in [null, 'ios', 'android']
          && data.reminderLeadMin in [0, 30, 60, 120]
          && data.notifyTaskChanges is bool
          && data.notifyReviews is bool
          && data.notifyPainAlerts is bool
          && data.routesVisibleToStaff is bool
          && isTime(data.createdAt);
      }

      allow get: if isUser(userId);
      allow create, update: if isExistingUser(userId) && isValidUser(request.resource.data);
    }

    match /{parentPath=**}/memberships/{userId} {
      allow list: if isUser(resource.data.userId) && resource.data.active == true;
    }

    match /teams/{teamId} {
      function getAssignedPlayerId(assignmentId) {
        return get(/databases/$(database)/documents/teams/$(teamId)/assignments/$(assignmentId)).data.playerId;
      }

      function isOptionalRunPlan(plan) {
        return plan == null || (plan.keys().hasOnly(['targetMeters', 'intervals', 'repeats'])
          && (!('targetMeters' in plan) || isIntegerBetween(plan.targetMeters, 50, 300000))
          && isListUpTo(plan.intervals, 50)
          && isIntegerBetween(plan.repeats, 1, 50));
      }

      allow get: if isMember(teamId);

      match /memberships/{userId} {
        allow read: if isMember(teamId);
      }

      match /groups/{groupId} {
        allow read: if isStaff(teamId);
      }

      match /absences/{absenceId} {
        allow read: if isStaffOrSubject(teamId);
      }

      match /tasks/{taskId} {
        allow read: if isStaff(teamId);
      }

      match /occurrences/{occurrenceId} {
        allow read: if isStaff(teamId);
      }

      match /assignments/{assignmentId} {
        allow read: if isStaffOrSubject(teamId);
      }

      match /completions/{assignmentId} {
        function isValidRunResult(result) {
          return hasExactFields(result, ['planned', 'distanceM', 'movingSec', 'workIntervals'])
            && isOptionalRunPlan(result.planned)
            && isNumberUpTo(result.distanceM, 300000)
            && isNumberUpTo(result.movingSec, 21600)
            && isListUpTo(result.workIntervals, 50);
        }

        function isOwnValidCompletion(data) {
          return isMember(teamId)
            && isUser(data.playerId)
            && data.playerId == getAssignedPlayerId(assignmentId)
            && hasExactFields(data, ['id', 'teamId', 'playerId', 'revision', 'completedAt', 'undone', 'effort', 'note',
                'pain', 'soreness', 'durationSec', 'exerciseResults', 'runResult', 'runId'])
            && data.id == assignmentId
            && data.teamId == teamId
            && data.revision is int && data.revision >= 1
            && isTime(data.completedAt)
            && data.undone is bool
            && isOptionalRating(data.effort, 1)
            && isText(data.note, 0, 500)
            && isOptionalRating(data.pain, 0)
            && isOptionalRating(data.soreness, 0)
            && isOptionalDuration(data.durationSec)
            && isListUpTo(data.exerciseResults, 30)
            && (data.runResult == null || isValidRunResult(data.runResult))
            && isOptionalId(data.runId);
        }

        allow read: if isStaffOrSubject(teamId);
        // Undo is an update too: after a delete, a stale replay would restore the completion.
        allow create, update: if (resource == null || request.resource.data.revision > resource.data.revision || isReplay())
          && isOwnValidCompletion(request.resource.data);
      }

      match /reviews/{reviewId} {
        function isOwnValidReview(data) {
          return isStaff(teamId)
            && isUser(data.authorId)
            && hasExactFields(data, ['id', 'teamId', 'assignmentId', 'playerId', 'authorId', 'text', 'createdAt'])
            && data.id == reviewId
            && data.id == data.assignmentId + '_' + data.authorId
            && data.teamId == teamId
            && data.playerId == getAssignedPlayerId(data.assignmentId)
            && isText(data.text, 0, 500)
            && isTime(data.createdAt);
        }

        allow read: if isStaffOrSubject(teamId);
        allow create, update: if isOwnValidReview(request.resource.data);
        allow delete: if isStaff(teamId) && (resource == null || isUser(resource.data.authorId));
      }

      match /templates/{templateId} {
        function isValidCircuit(circuit) {
          return hasExactFields(circuit, ['rounds', 'workSec', 'restSec'])
            && isIntegerBetween(circuit.rounds, 1, 20)
            && isIntegerBetween(circuit.workSec, 1, 3600)
            && isIntegerBetween(circuit.restSec, 0, 3600);
        }

        function isValidTaskContent(content) {
          return hasExactFields(content, ['title', 'kind', 'description', 'exercises', 'runPlan', 'circuit', 'painLimit'])
            && isTaskTitle(content.title)
            && isTaskKind(content.kind)
            && isText(content.description, 0, 2000)
            && isListUpTo(content.exercises, 30)
            && isOptionalRunPlan(content.runPlan)
            && (content.circuit == null || isValidCircuit(content.circuit))
            && isOptionalRating(content.painLimit, 0);
        }

        function isOwnValidTemplate(data) {
          return isStaff(teamId)
            && isUser(data.authorId)
            && hasExactFields(data, ['id', 'teamId', 'authorId', 'taskContent', 'createdAt'])
            && data.id == templateId
            && data.teamId == teamId
            && isValidTaskContent(data.taskContent)
            && isTime(data.createdAt);
        }

        allow read: if isStaff(teamId);
        allow create: if isOwnValidTemplate(request.resource.data);
        allow update: if isOwnValidTemplate(request.resource.data) && isUser(resource.data.authorId);
        allow delete: if isStaff(teamId) && (resource == null || isUser(resource.data.authorId));
      }

      match /posts/{postId} {
        function isRunAchievement(achievement) {
          return achievement.type == 'run'
            && hasExactFields(achievement, ['type', 'taskTitle', 'distanceM', 'movingSec', 'paceSecPerKm'])
            && (achievement.taskTitle == null || isTaskTitle(achievement.taskTitle))
            && isNumberUpTo(achievement.distanceM, 300000)
            && isNumberUpTo(achievement.movingSec, 21600)
            && (achievement.paceSecPerKm == null || (achievement.paceSecPerKm is number && achievement.paceSecPerKm >= 0));
        }

        function isTaskAchievement(achievement) {
          return achievement.type == 'task'
            && hasExactFields(achievement, ['type', 'taskTitle', 'kind'])
            && isTaskTitle(achievement.taskTitle)
            && isTaskKind(achievement.kind)
            && achievement.kind != 'rehab';
        }

        function isPersonalBestAchievement(achievement) {
          return achievement.type == 'personalBest'
            && hasExactFields(achievement, ['type', 'distanceM', 'durationSec', 'previousDurationSec'])
            && achievement.distanceM in [1000, 5000]
            && isNumberUpTo(achievement.durationSec, 21600)
            && isOptionalDuration(achievement.previousDurationSec);
        }

        function isStreakAchievement(achievement) {
          return achievement.type == 'streak'
            && hasExactFields(achievement, ['type', 'streakLength'])
            && achievement.streakLength is int && achievement.streakLength >= 1;
        }

        // The field lists and types keep coordinates, pain values and notes out of a post.
        function isValidAchievement(achievement) {
          return isRunAchievement(achievement) || isTaskAchievement(achievement)
            || isPersonalBestAchievement(achievement) || isStreakAchievement(achievement);
        }

        function isOwnValidPost(data) {
          return isMember(teamId)
            && isUser(data.authorId)
            && hasExactFields(data,
                ['id', 'teamId', 'authorId', 'runId', 'assignmentId', 'achievement', 'text', 'createdAt'])
            && data.id == postId
            && data.teamId == teamId
            && isOptionalId(data.runId)
            && isOptionalId(data.assignmentId)
            && isValidAchievement(data.achievement)
            && isText(data.text, 0, 280)
            && isTime(data.createdAt);
        }

        function isPostRemoved() {
          let statsPath = /databases/$(database)/documents/teams/$(teamId)/postStats/$(postId);
          return exists(statsPath) && get(statsPath).data.removed;
        }

        allow read: if isMember(teamId);
        allow create: if isOwnValidPost(request.resource.data) && !isPostRemoved();
        allow update: if isOwnValidPost(request.resource.data) && isReplay();

        match /reactions/{userId} {
          function isValidReaction(data) {
            return hasExactFields(data, ['id', 'teamId', 'postId', 'userId', 'createdAt'])
              && data.id == userId
              && data.teamId == teamId
              && data.postId == postId
              && data.userId == userId
              && isTime(data.createdAt);
          }

          allow read: if isMember(teamId);
          allow create, update: if isMember(teamId) && isUser(userId)
            && isValidReaction(request.resource.data)
            && exists(/databases/$(database)/documents/teams/$(teamId)/posts/$(postId));
          allow delete: if isMember(teamId) && isUser(userId);
        }
      }

      match /postStats/{postId} {
        allow read: if isMember(teamId);
      }
    }

    match /{parentPath=**}/reactions/{userId} {
      allow list: if isUser(resource.data.userId) && isMember(resource.data.teamId);
    }

    match /runs/{runId} {
      function isStaffOfRunner(run) {
        return run.teamId != null && isStaff(run.teamId)
          && hasRole(run.teamId, run.userId, ['coach', 'assistant', 'player']);
      }

      function isOwnValidRun(data) {
        return isExistingUser(data.userId)
          && hasExactFields(data, ['id', 'userId', 'teamId', 'assignmentId', 'taskTitle', 'free', 'startedAt', 'endedAt',
              'movingSec', 'pausedSec', 'distanceM', 'steps', 'splitsKm', 'intervals', 'best1KmSec', 'best5KmSec',
              'effort', 'note'])
          && data.id == runId
          && isOptionalId(data.teamId)
          && (data.teamId == null || isMember(data.teamId))
          && isOptionalId(data.assignmentId)
          && (data.taskTitle == null || isTaskTitle(data.taskTitle))
          && data.free == (data.assignmentId == null)
          && isTime(data.startedAt)
          && isTime(data.endedAt)
          && isNumberUpTo(data.movingSec, 21600)
          && isNumberUpTo(data.pausedSec, 21600)
          && isNumberUpTo(data.distanceM, 300000)
          && (data.steps == null || (data.steps is int && data.steps >= 0))
          && isListUpTo(data.splitsKm, 300)
          && isListUpTo(data.intervals, 100)
          && isOptionalDuration(data.best1KmSec)
          && isOptionalDuration(data.best5KmSec)
          && isOptionalRating(data.effort, 1)
          && isText(data.note, 0, 500);
      }

      allow read: if isUser(resource.data.userId) || isStaffOfRunner(resource.data);
      allow create: if isOwnValidRun(request.resource.data);
      allow update: if isOwnValidRun(request.resource.data) && isUser(resource.data.userId);
      allow delete: if request.auth != null && (resource == null || isUser(resource.data.userId));

      match /details/{detailId} {
        function isValidChart(data) {
          return hasExactFields(data, ['id', 'userId', 'bucketSec', 'speedsMps', 'steps', 'pauses'])
            && isNumberUpTo(data.bucketSec, 21600)
            && isListUpTo(data.speedsMps, 2000)
            && isListUpTo(data.steps, 2000)
            && isListUpTo(data.pauses, 2000);
        }

        function isValidRoute(data) {
          return hasExactFields(data, ['id', 'userId', 'points', 'times', 'segmentStartIndexes'])
            && isText(data.points, 0, 200000)
            && isText(data.times, 0, 200000)
            && isListUpTo(data.segmentStartIndexes, 2000);
        }

        function isOwnValidDetail(data) {
          return isExistingUser(data.userId)
            && isUser(getAfter(/databases/$(database)/documents/runs/$(runId)).data.userId)
            && data.id == detailId
            && (detailId == 'chart' ? isValidChart(data) : (detailId in ['route', 'staffRoute'] && isValidRoute(data)));
        }

        function canReadDetail(run) {
          return isUser(run.userId) || (isStaffOfRunner(run) && (detailId == 'chart' || (detailId == 'staffRoute'
            && get(/databases/$(database)/documents/users/$(run.userId)).data.routesVisibleToStaff)));
        }

        // A detail that outlived its run stays closed to whoever reuses the run's id.
        function isDetailOfRun(run) {
          return resource == null || resource.data.userId == run.userId;
        }

        function getRun() {
          return get(/databases/$(database)/documents/runs/$(runId)).data;
        }

        allow get: if canReadDetail(getRun()) && isDetailOfRun(getRun());
        allow create: if isOwnValidDetail(request.resource.data);
        allow update: if isOwnValidDetail(request.resource.data) && isUser(resource.data.userId);
        allow delete: if request.auth != null && (resource == null || isUser(resource.data.userId));
      }
    }

    match /feedback/{feedbackId} {
      function isOwnValidFeedback(data) {
        return isExistingUser(data.userId)
          && hasExactFields(data, ['id', 'userId', 'topic', 'body', 'appVersion', 'createdAt'])
          && data.id == feedbackId
          && isText(data.topic, 1, 40)
          && isText(data.body, 1, 1000)
          && isText(data.appVersion, 1, 40)
          && isTime(data.createdAt);
      }

      allow create: if isOwnValidFeedback(request.resource.data);
      allow update: if isOwnValidFeedback(request.resource.data) && isReplay();
    }

    match /{document=**} {
      allow read, write: if false;
    }
  }
}
