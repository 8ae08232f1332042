paths:
  /live-streams:
    get:
      operationId: listLiveStreams
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: The streams that are live, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/LiveStreamPage' } } }
    post:
      operationId: createLiveStream
      summary: Ends the member's previous stream if it is still live, and notifies their followers.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LiveStreamInput' } } }
      responses:
        '201':
          description: The stream, which ends after 60 seconds unless its host publishes media.
          content: { application/json: { schema: { $ref: '#/components/schemas/LiveStream' } } }
  /live-streams/{id}:
    get:
      operationId: getLiveStream
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: A live or ended stream.
          content: { application/json: { schema: { $ref: '#/components/schemas/LiveStream' } } }
  /live-streams/{id}/end:
    post:
      operationId: endLiveStream
      summary: For the host or an admin. Ending an ended stream changes nothing.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204':
          description: The stream has ended.
  /live-streams/{id}/summary:
    get:
      operationId: getLiveSummary
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The stream's totals so far.
          content: { application/json: { schema: { $ref: '#/components/schemas/LiveSummary' } } }
  /live-streams/{id}/viewers:
    get:
      operationId: listLiveViewers
      parameters: [{ $ref: '#/components/parameters/Id' }, { $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: The members who are watching.
          content: { application/json: { schema: { $ref: '#/components/schemas/LiveViewerPage' } } }
  /live-streams/{id}/my-support:
    get:
      operationId: getOwnLiveSupport
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: What the member has given in the stream.
          content: { application/json: { schema: { $ref: '#/components/schemas/OwnLiveSupport' } } }
components:
  schemas:
    ErrorCode:
      enum: [live_ended, live_kicked, live_blocked, live_chat_muted, live_admin_not_kickable]
    AuditAction:
      enum: [live_ended]
    TargetType:
      enum: [live]
    ReportTargetType:
      enum: [live]
    NotificationCategory:
      enum: [live]
    ServerEvents:
      properties:
        live.snapshot: { $ref: '#/components/schemas/LiveSnapshot' }
        live.changed: { $ref: '#/components/schemas/ResourceReference' }
        live.updated: { $ref: '#/components/schemas/LiveState' }
        live.audience: { $ref: '#/components/schemas/LiveAudience' }
        live.viewerJoined: { $ref: '#/components/schemas/Member' }
        live.liked: { $ref: '#/components/schemas/LiveLikeEvent' }
        supporters.top10: { $ref: '#/components/schemas/LiveRanking' }
    ClientCommands:
      properties:
        live.join: { type: object }
        live.leave: { type: object }
        live.like: { $ref: '#/components/schemas/LiveLikeInput' }
        live.muteChat: { $ref: '#/components/schemas/LiveChatMuteInput' }
        live.kick: { $ref: '#/components/schemas/LiveKickInput' }
    LiveStreamStatus: { type: string, enum: [live, ended] }
    LiveEndReason: { type: string, enum: [host, mediaTimeout, moderation] }
    LiveStreamInput:
      type: object
      required: [title]
      properties:
        title: { type: string, maxLength: 1200, description: At most 60 characters. }
    LiveStream:
      type: object
      required: [id, hostId, host, title, status, viewerCount, startedAt, rtcRoomId]
      properties:
        id: { type: string, format: uuid }
        hostId: { type: string, format: uuid }
        host: { $ref: '#/components/schemas/Member' }
        title: { type: string }
        status: { $ref: '#/components/schemas/LiveStreamStatus' }
        viewerCount: { type: integer, description: Members who are watching now. The host is not one. }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time }
        endReason: { $ref: '#/components/schemas/LiveEndReason' }
        rtcRoomId: { type: string, description: The name of both the realtime channel and the media room. }
    LiveStreamPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LiveStream' } }
        nextCursor: { type: string, nullable: true }
    LiveViewerPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Member' } }
        nextCursor: { type: string, nullable: true }
    LiveState:
      type: object
      required: [version, isChatMuted, hasHostMedia]
      properties:
        version: { type: integer, description: 'Events can arrive out of order, so the highest version wins.' }
        isChatMuted: { type: boolean }
        hasHostMedia: { type: boolean, description: 'While false, the 60-second timeout is running.' }
    LiveSnapshot:
      type: object
      description: The payload of `snapshot` on a stream's channel.
      required: [stream, state, ranking, messages]
      properties:
        stream: { $ref: '#/components/schemas/LiveStream' }
        state: { $ref: '#/components/schemas/LiveState' }
        ranking: { $ref: '#/components/schemas/LiveRanking' }
        messages: { type: array, items: { $ref: '#/components/schemas/ChatMessage' } }
    LiveAudience:
      type: object
      description: Sent on the stream's channel and on `feed`.
      required: [id, viewerCount]
      properties:
        id: { type: string, format: uuid }
        viewerCount: { type: integer }
    LiveSupporter:
      type: object
      required: [member, coins]
      properties:
        member: { $ref: '#/components/schemas/Member' }
        coins: { type: integer }
    LiveRanking:
      type: object
      required: [supporters, totalCoins, diamonds]
      properties:
        supporters:
          type: array
          description: The top 10 by coins. Of two equal totals, the one that was reached first leads.
          items: { $ref: '#/components/schemas/LiveSupporter' }
        totalCoins: { type: integer, description: 'It only grows, so it also serves as the version.' }
        diamonds: { type: integer, description: What the host has earned in the stream. }
    LiveSummary:
      type: object
      required: [stream, durationSeconds, totalViewerCount, ranking]
      properties:
        stream: { $ref: '#/components/schemas/LiveStream' }
        durationSeconds: { type: integer }
        totalViewerCount: { type: integer, description: The distinct members who joined. }
        ranking: { $ref: '#/components/schemas/LiveRanking' }
    OwnLiveSupport:
      type: object
      required: [coins]
      properties:
        coins: { type: integer }
        rank: { type: integer, description: Starts at 1. Absent before the first gift. }
    LiveLikeInput:
      type: object
      required: [count]
      properties:
        count: { type: integer, minimum: 1, maximum: 10, description: The taps since the previous command. }
    LiveLikeEvent:
      type: object
      required: [userId, count]
      properties:
        userId: { type: string, format: uuid }
        count: { type: integer }
    LiveChatMuteInput:
      type: object
      required: [isChatMuted]
      properties:
        isChatMuted: { type: boolean }
    LiveKickInput:
      type: object
      required: [userId]
      properties:
        userId: { type: string, format: uuid }
