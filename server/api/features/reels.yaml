paths:
  /reels:
    get:
      operationId: listReels
      parameters:
        - { name: authorId, in: query, schema: { type: string, format: uuid } }
        - { name: following, in: query, description: Only members whom the caller follows., schema: { type: boolean } }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: Ready reels, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ClipPage' } } }
  /stories:
    get:
      operationId: listStories
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: The caller's own stories, then those of each followed member, most recent author first.
          content: { application/json: { schema: { $ref: '#/components/schemas/StoryGroupPage' } } }
  /clips/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getClip
      summary: A ready reel or story. A story is visible to its author, the author's followers and admins.
      responses:
        '200':
          description: The reel or story.
          content: { application/json: { schema: { $ref: '#/components/schemas/Clip' } } }
    delete:
      operationId: deleteClip
      summary: Removes the caller's own reel or story, in any status, and deletes its files.
      responses:
        '204': { description: The clip is removed. }
  /clips/{id}/view:
    put:
      operationId: recordClipView
      summary: Counts each member once, and never the author.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The view is recorded. }
  /stories/{id}/viewers:
    get:
      operationId: listStoryViewers
      summary: For the story's author only.
      parameters: [{ $ref: '#/components/parameters/Id' }, { $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: Most recent first.
          content: { application/json: { schema: { $ref: '#/components/schemas/StoryViewerPage' } } }
  /reels/{id}/like:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    put:
      operationId: likeReel
      responses:
        '204': { description: The caller likes the reel. }
    delete:
      operationId: unlikeReel
      responses:
        '204': { description: The caller does not like the reel. }
  /reels/{id}/comments:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: listReelComments
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: Newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReelCommentPage' } } }
    post:
      operationId: createReelComment
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReelCommentInput' } } }
      responses:
        '201':
          description: The comment.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReelComment' } } }
  /reel-comments/{id}:
    delete:
      operationId: deleteReelComment
      summary: Deletes a comment, as its author or the reel's author.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The comment is deleted. }
components:
  schemas:
    ErrorCode:
      enum: [unsupported_video, damaged_video, video_processing_failed, story_limit_reached]
    TargetType:
      enum: [reel, story]
    ReportTargetType:
      enum: [reel, story, reelComment]
    NotificationCategory:
      enum: [reels]
    ServerEvents:
      properties:
        media.changed: { $ref: '#/components/schemas/ResourceReference' }
        story.changed: { $ref: '#/components/schemas/ResourceReference' }
        reel.changed: { $ref: '#/components/schemas/ResourceReference' }
        reel.likes.changed: { $ref: '#/components/schemas/ReelCounts' }
        reel.comments.changed: { $ref: '#/components/schemas/ReelCounts' }
    ClientCommands:
      properties:
        reel.join: { type: object }
    ClipKind: { type: string, enum: [reel, story] }
    ClipSoundMode: { type: string, enum: [mix, replace] }
    ClipFilter: { type: string, enum: [original, sunset, palm, sand, night, vintage, rose, mono] }
    ClipFont: { type: string, enum: [ruqaa, kufi, marhey, rakkas, tajawal] }
    ClipTextColor: { type: string, enum: [cream, white, gold, mint, green, sky, rose, red, black] }
    ClipTextEffect: { type: string, enum: [shadow, label, outline, glow] }
    ClipSticker:
      type: string
      enum:
        [dallah, finjan, dates, rose, misbaha, mabkhara, oud, sword, tent, oasis, fort, falcon, camel, crescent, sun, rings, heart, rain]
    ClipTransform:
      type: object
      description: The position of a layer's centre, as fractions of a 9:16 canvas from its top left corner.
      required: [x, 'y', scale, rotationDegrees]
      properties:
        x: { type: number, minimum: 0, maximum: 1 }
        'y': { type: number, minimum: 0, maximum: 1 }
        scale: { type: number, minimum: 0.25, maximum: 4 }
        rotationDegrees: { type: number, minimum: -180, maximum: 180 }
    ClipText:
      type: object
      required: [content, font, color, effect]
      properties:
        content: { type: string, maxLength: 2400, description: At most 120 characters. }
        font: { $ref: '#/components/schemas/ClipFont' }
        color: { $ref: '#/components/schemas/ClipTextColor' }
        effect: { $ref: '#/components/schemas/ClipTextEffect' }
    ClipLayer:
      type: object
      description: Has either `text` or `sticker`.
      required: [transform]
      properties:
        transform: { $ref: '#/components/schemas/ClipTransform' }
        text: { $ref: '#/components/schemas/ClipText' }
        sticker: { $ref: '#/components/schemas/ClipSticker' }
    ClipOverlay:
      type: object
      description: What the app draws over the video. Later layers are in front.
      required: [filter, layers]
      properties:
        filter: { $ref: '#/components/schemas/ClipFilter' }
        layers: { type: array, maxItems: 20, items: { $ref: '#/components/schemas/ClipLayer' } }
    Clip:
      type: object
      description: A reel or a story.
      required:
        [id, kind, authorId, author, isAuthorFollowed, videoUrl, thumbUrl, durationSeconds, caption, overlay,
         soundId, likeCount, commentCount, viewCount, isLiked, isViewed, expiresAt, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ClipKind' }
        authorId: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/Member' }
        isAuthorFollowed: { type: boolean }
        videoUrl: { type: string }
        thumbUrl: { type: string }
        durationSeconds: { type: number, format: double }
        caption: { type: string }
        overlay: { $ref: '#/components/schemas/ClipOverlay' }
        soundId: { type: string, format: uuid, nullable: true }
        soundName: { $ref: '#/components/schemas/SoundName' }
        likeCount: { type: integer }
        commentCount: { type: integer }
        viewCount: { type: integer, description: "A story's count is 0 for everyone but its author." }
        isLiked: { type: boolean }
        isViewed: { type: boolean }
        expiresAt: { type: string, format: date-time, nullable: true }
        createdAt: { type: string, format: date-time }
    ClipPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Clip' } }
        nextCursor: { type: string, nullable: true }
    StoryGroup:
      type: object
      description: The unexpired stories of one author, oldest first.
      required: [id, author, stories]
      properties:
        id: { type: string, format: uuid, description: The id of the newest story. }
        author: { $ref: '#/components/schemas/Member' }
        stories: { type: array, items: { $ref: '#/components/schemas/Clip' } }
    StoryGroupPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StoryGroup' } }
        nextCursor: { type: string, nullable: true }
    StoryViewer:
      type: object
      required: [id, member, viewedAt]
      properties:
        id: { type: string, format: uuid, description: The member's id. }
        member: { $ref: '#/components/schemas/Member' }
        viewedAt: { type: string, format: date-time }
    StoryViewerPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StoryViewer' } }
        nextCursor: { type: string, nullable: true }
    ReelCounts:
      type: object
      required: [likeCount, commentCount]
      properties:
        likeCount: { type: integer }
        commentCount: { type: integer }
    ReelCommentInput:
      type: object
      required: [text]
      properties:
        text: { type: string, maxLength: 6000, description: At most 300 characters. }
    ReelComment:
      type: object
      required: [id, mediaId, userId, author, text, createdAt]
      properties:
        id: { type: string, format: uuid }
        mediaId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/Member' }
        text: { type: string }
        createdAt: { type: string, format: date-time }
    ReelCommentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ReelComment' } }
        nextCursor: { type: string, nullable: true }
