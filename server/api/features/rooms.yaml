paths:
  /rooms:
    get:
      operationId: listRooms
      parameters:
        - { name: mode, in: query, schema: { $ref: '#/components/schemas/RoomMode' } }
        - name: mine
          in: query
          description: Lists the rooms that the member owns, moderates or was invited to, private ones included.
          schema: { type: boolean }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: Open public rooms, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/RoomPage' } } }
    post:
      operationId: createRoom
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RoomInput' } } }
      responses:
        '201':
          description: The room, which closes after 5 minutes unless its owner joins.
          content: { application/json: { schema: { $ref: '#/components/schemas/Room' } } }
  /rooms/{id}:
    get:
      operationId: getRoom
      summary: A private room is visible only to its owner and to members who redeemed its invite code.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The room.
          content: { application/json: { schema: { $ref: '#/components/schemas/Room' } } }
  /rooms/{id}/listeners:
    get:
      operationId: listRoomListeners
      parameters: [{ $ref: '#/components/parameters/Id' }, { $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: Members who are in the room without a seat.
          content: { application/json: { schema: { $ref: '#/components/schemas/RoomListenerPage' } } }
  /rooms/{id}/invite-code:
    post:
      operationId: resetRoomInviteCode
      summary: The owner replaces the invite code. Members who are not in the room need the new one.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The room with its new code.
          content: { application/json: { schema: { $ref: '#/components/schemas/Room' } } }
  /room-admissions:
    post:
      operationId: redeemRoomInviteCode
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RoomAdmissionInput' } } }
      responses:
        '200':
          description: The room, which the member may now join.
          content: { application/json: { schema: { $ref: '#/components/schemas/Room' } } }
components:
  schemas:
    ErrorCode:
      enum:
        - room_closed
        - room_kicked
        - room_blocked
        - room_invite_required
        - room_invite_invalid
        - room_member_absent
        - room_mode_mismatch
        - room_moderators_full
        - already_seated
        - not_seated
        - seat_unavailable
        - seat_request_not_found
        - seat_requests_full
        - contest_in_progress
        - contest_not_open
        - contest_already_voted
        - contestant_cannot_vote
    AuditAction:
      enum: [room_closed]
    TargetType:
      enum: [room]
    ReportTargetType:
      enum: [room]
    ServerEvents:
      properties:
        room.snapshot: { $ref: '#/components/schemas/RoomSnapshot' }
        room.updated: { $ref: '#/components/schemas/RoomDetails' }
        room.closed: { $ref: '#/components/schemas/ResourceReference' }
        room.audience: { $ref: '#/components/schemas/RoomAudience' }
        room.memberJoined: { $ref: '#/components/schemas/Member' }
        room.reaction: { $ref: '#/components/schemas/RoomReactionEvent' }
        room.sound: { $ref: '#/components/schemas/RoomSoundInput' }
        seat.updated: { $ref: '#/components/schemas/RoomSeat' }
        seatRequest.updated: { $ref: '#/components/schemas/SeatRequest' }
    ClientCommands:
      properties:
        room.join: { type: object }
        room.leave: { type: object, description: Also frees the member's seat at once. }
        room.update: { $ref: '#/components/schemas/RoomUpdate' }
        room.close: { type: object }
        room.kick: { $ref: '#/components/schemas/RoomMemberInput' }
        room.setModerator: { $ref: '#/components/schemas/RoomModeratorInput' }
        room.react: { $ref: '#/components/schemas/RoomReactionInput' }
        room.playSound: { $ref: '#/components/schemas/RoomSoundInput' }
        seat.request: { $ref: '#/components/schemas/SeatChoice' }
        seat.cancel: { type: object, description: Withdraws the member's request or declines their invitation. }
        seat.take: { $ref: '#/components/schemas/SeatChoice' }
        seat.leave: { type: object }
        seat.accept: { $ref: '#/components/schemas/RoomMemberInput' }
        seat.decline: { $ref: '#/components/schemas/RoomMemberInput' }
        seat.invite: { $ref: '#/components/schemas/SeatInvitationInput' }
        seat.remove: { $ref: '#/components/schemas/RoomMemberInput' }
        seat.mute: { $ref: '#/components/schemas/SeatMuteInput' }
        seat.lock: { $ref: '#/components/schemas/SeatLockInput' }
        turn.start: { $ref: '#/components/schemas/RoomTurnInput' }
        turn.end: { type: object, description: Also ends a contest's voting early. }
        contest.start: { $ref: '#/components/schemas/ContestInput' }
        contest.vote: { $ref: '#/components/schemas/RoomMemberInput' }
        contest.clear: { type: object, description: Cancels a running contest or dismisses its result. }
    RoomVersion:
      type: integer
      description: Grows with each change of the room. Events can arrive out of order, so the highest version of a part wins.
    RoomVisibility: { type: string, enum: [public, private] }
    RoomStatus: { type: string, enum: [open, closed] }
    RoomMode: { type: string, enum: [chat, discussion, contest] }
    RoomBackground: { type: string, enum: [desertNight, majlis, diriyah, palmGrove] }
    RoomSoundPack: { type: string, enum: [heritage, stage] }
    RoomSound:
      type: string
      enum: [drums, mortar, cups, oud, clapping, bell, applause, drumroll, fanfare, correct, wrong, gong]
    RoomReaction: { type: string, enum: [heart, clap, laugh, fire, coffee, rose] }
    RoomInput:
      type: object
      required: [name, visibility, seatCount]
      properties:
        name: { type: string, maxLength: 800, description: At most 40 characters. }
        visibility: { $ref: '#/components/schemas/RoomVisibility' }
        seatCount: { type: integer, enum: [4, 8, 12] }
        background: { $ref: '#/components/schemas/RoomBackground' }
        soundPack: { $ref: '#/components/schemas/RoomSoundPack' }
        mode: { $ref: '#/components/schemas/RoomMode' }
        subject: { type: string, maxLength: 2800, description: At most 140 characters. }
    RoomUpdate:
      type: object
      properties:
        background: { $ref: '#/components/schemas/RoomBackground' }
        soundPack: { $ref: '#/components/schemas/RoomSoundPack' }
        mode: { $ref: '#/components/schemas/RoomMode' }
        subject: { type: string, maxLength: 2800, description: At most 140 characters. Empty text unpins it. }
    RoomAdmissionInput:
      type: object
      required: [inviteCode]
      properties:
        inviteCode: { type: string, pattern: '^[A-Za-z0-9]{1,64}$' }
    Room:
      type: object
      required:
        [id, ownerId, owner, name, visibility, seatCount, background, soundPack, mode, subject, status, speakers, listenerCount, createdAt]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        owner: { $ref: '#/components/schemas/Member' }
        name: { type: string }
        visibility: { $ref: '#/components/schemas/RoomVisibility' }
        seatCount: { type: integer }
        background: { $ref: '#/components/schemas/RoomBackground' }
        soundPack: { $ref: '#/components/schemas/RoomSoundPack' }
        mode: { $ref: '#/components/schemas/RoomMode' }
        subject: { type: string }
        status: { $ref: '#/components/schemas/RoomStatus' }
        inviteCode: { type: string, description: Of a private room only its owner and moderators get the code. }
        speakers: { type: array, items: { $ref: '#/components/schemas/Member' } }
        listenerCount: { type: integer, description: Members in the room without a seat. }
        createdAt: { type: string, format: date-time }
    RoomPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Room' } }
        nextCursor: { type: string, nullable: true }
    RoomListenerPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Member' } }
        nextCursor: { type: string, nullable: true }
    RoomSnapshot:
      type: object
      description: The payload of `snapshot` on a room's channel.
      required: [details, seats, requests, messages, listenerCount, giftCoinsByUser, serverTime]
      properties:
        details: { $ref: '#/components/schemas/RoomDetails' }
        seats: { type: array, items: { $ref: '#/components/schemas/RoomSeat' } }
        requests: { type: array, items: { $ref: '#/components/schemas/SeatRequest' } }
        messages: { type: array, items: { $ref: '#/components/schemas/ChatMessage' } }
        listenerCount: { type: integer }
        giftCoinsByUser:
          type: object
          description: The coins that each member was given in this room, by user id.
          additionalProperties: { type: integer }
        votedForId: { type: string, format: uuid, description: The member's vote in the current contest. }
        serverTime: { type: string, format: date-time, description: Lets countdowns ignore the phone's clock. }
    RoomDetails:
      type: object
      required: [version, id, owner, name, visibility, background, soundPack, mode, subject, moderatorIds]
      properties:
        version: { $ref: '#/components/schemas/RoomVersion' }
        id: { type: string, format: uuid }
        owner: { $ref: '#/components/schemas/Member' }
        name: { type: string }
        visibility: { $ref: '#/components/schemas/RoomVisibility' }
        background: { $ref: '#/components/schemas/RoomBackground' }
        soundPack: { $ref: '#/components/schemas/RoomSoundPack' }
        mode: { $ref: '#/components/schemas/RoomMode' }
        subject: { type: string }
        moderatorIds: { type: array, items: { type: string, format: uuid } }
        closesAt: { type: string, format: date-time, description: Present while the owner is absent. }
        turn: { $ref: '#/components/schemas/RoomTurn' }
        contest: { $ref: '#/components/schemas/Contest' }
    RoomAudience:
      type: object
      required: [listenerCount]
      properties:
        listenerCount: { type: integer }
    RoomSeat:
      type: object
      required: [version, index, userId, locked, muted, selfMuted, canSpeak, isReconnecting]
      properties:
        version: { $ref: '#/components/schemas/RoomVersion' }
        index: { type: integer }
        userId: { type: string, format: uuid, nullable: true }
        member: { $ref: '#/components/schemas/Member' }
        locked: { type: boolean }
        muted: { type: boolean, description: Muted by the owner or a moderator. }
        selfMuted: { type: boolean }
        canSpeak: { type: boolean, description: False while muted and during another member's turn. }
        isReconnecting: { type: boolean, description: The member's socket is closed and the seat is held for them. }
    SeatRequestKind: { type: string, enum: [request, invitation] }
    SeatRequestStatus: { type: string, enum: [pending, accepted, declined, cancelled] }
    SeatRequest:
      type: object
      required: [version, id, userId, member, kind, status]
      properties:
        version: { $ref: '#/components/schemas/RoomVersion' }
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        member: { $ref: '#/components/schemas/Member' }
        kind: { $ref: '#/components/schemas/SeatRequestKind' }
        status: { $ref: '#/components/schemas/SeatRequestStatus' }
        index: { type: integer, description: The preferred seat. }
    SeatChoice:
      type: object
      properties:
        index: { type: integer, minimum: 0, maximum: 11, description: 'Default: the first free seat.' }
    SeatInvitationInput:
      type: object
      required: [userId]
      properties:
        userId: { type: string, format: uuid }
        index: { type: integer, minimum: 0, maximum: 11 }
    SeatMuteInput:
      type: object
      required: [userId, muted]
      properties:
        userId: { type: string, format: uuid, description: The member's own id sets `selfMuted`. }
        muted: { type: boolean }
    SeatLockInput:
      type: object
      required: [index, locked]
      properties:
        index: { type: integer, minimum: 0, maximum: 11 }
        locked: { type: boolean }
    RoomMemberInput:
      type: object
      required: [userId]
      properties:
        userId: { type: string, format: uuid }
    RoomModeratorInput:
      type: object
      required: [userId, isModerator]
      properties:
        userId: { type: string, format: uuid }
        isModerator: { type: boolean }
    RoomReactionInput:
      type: object
      required: [reaction]
      properties:
        reaction: { $ref: '#/components/schemas/RoomReaction' }
    RoomReactionEvent:
      type: object
      required: [userId, reaction]
      properties:
        userId: { type: string, format: uuid }
        reaction: { $ref: '#/components/schemas/RoomReaction' }
    RoomSoundInput:
      type: object
      required: [sound]
      properties:
        sound: { $ref: '#/components/schemas/RoomSound' }
    RoomTurnInput:
      type: object
      required: [userId, durationSeconds]
      properties:
        userId: { type: string, format: uuid }
        durationSeconds: { type: integer, minimum: 15, maximum: 600 }
    RoomTurn:
      type: object
      description: A running timer. Without `userId` it is a contest's final voting period.
      required: [durationSeconds, endsAt]
      properties:
        userId: { type: string, format: uuid }
        durationSeconds: { type: integer }
        endsAt: { type: string, format: date-time }
    ContestInput:
      type: object
      required: [contestantIds, roundCount, turnSeconds]
      properties:
        contestantIds: { type: array, minItems: 2, maxItems: 12, uniqueItems: true, items: { type: string, format: uuid } }
        roundCount: { type: integer, minimum: 1, maximum: 5 }
        turnSeconds: { type: integer, minimum: 15, maximum: 600 }
    ContestPhase: { type: string, enum: [turns, voting, finished] }
    Contest:
      type: object
      required: [id, phase, round, roundCount, contestants, voteCounts, winnerIds]
      properties:
        id: { type: string, format: uuid }
        phase: { $ref: '#/components/schemas/ContestPhase' }
        round: { type: integer, description: Starts at 1. }
        roundCount: { type: integer }
        contestants: { type: array, items: { $ref: '#/components/schemas/Member' } }
        voteCounts: { type: array, items: { type: integer }, description: In the order of `contestants`. }
        winnerIds:
          type: array
          description: Several after a tie. Empty until the end, and when nobody voted.
          items: { type: string, format: uuid }
