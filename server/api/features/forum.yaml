paths:
  /topics:
    get:
      operationId: listTopics
      parameters:
        - { name: sort, in: query, schema: { $ref: '#/components/schemas/TopicSort' } }
        - { name: kind, in: query, schema: { $ref: '#/components/schemas/TopicKind' } }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: Pinned topics and then the newest, or the highest scores as they were at the first page.
          content: { application/json: { schema: { $ref: '#/components/schemas/TopicPage' } } }
    post:
      operationId: createTopic
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TopicInput' } } }
      responses:
        '201':
          description: The topic.
          content: { application/json: { schema: { $ref: '#/components/schemas/Topic' } } }
  /users/{id}/topics:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: listMemberTopics
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: Newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/TopicPage' } } }
  /topics/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getTopic
      responses:
        '200':
          description: The topic.
          content: { application/json: { schema: { $ref: '#/components/schemas/Topic' } } }
    put:
      operationId: updateTopic
      summary: The author edits the text. Options, answer and closing time never change.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TopicEdit' } } }
      responses:
        '200':
          description: The edited topic.
          content: { application/json: { schema: { $ref: '#/components/schemas/Topic' } } }
    delete:
      operationId: deleteTopic
      summary: Deletes a topic with its replies, as its author or an admin.
      responses:
        '204': { description: The topic is deleted. }
  /topics/{id}/upvote:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    put:
      operationId: upvoteTopic
      responses:
        '200':
          description: The topic with its new score.
          content: { application/json: { schema: { $ref: '#/components/schemas/Topic' } } }
    delete:
      operationId: withdrawTopicUpvote
      responses:
        '200':
          description: The topic with its new score.
          content: { application/json: { schema: { $ref: '#/components/schemas/Topic' } } }
  /topics/{id}/votes:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: createPollVote
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PollVoteInput' } } }
      responses:
        '201':
          description: The poll with its results.
          content: { application/json: { schema: { $ref: '#/components/schemas/Topic' } } }
  /topics/{id}/guesses:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: guessRiddle
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RiddleGuessInput' } } }
      responses:
        '200':
          description: The riddle, whose `isSolved` tells whether the guess is correct.
          content: { application/json: { schema: { $ref: '#/components/schemas/Topic' } } }
  /topics/{id}/accepted-reply:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    put:
      operationId: acceptReply
      summary: The author of a question accepts one of its replies.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ResourceReference' } } }
      responses:
        '200':
          description: The question.
          content: { application/json: { schema: { $ref: '#/components/schemas/Topic' } } }
    delete:
      operationId: clearAcceptedReply
      responses:
        '200':
          description: The question.
          content: { application/json: { schema: { $ref: '#/components/schemas/Topic' } } }
  /admin/topics/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    patch:
      operationId: moderateTopic
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TopicModeration' } } }
      responses:
        '200':
          description: The topic.
          content: { application/json: { schema: { $ref: '#/components/schemas/Topic' } } }
  /topics/{id}/replies:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: listReplies
      parameters:
        - name: replyId
          in: query
          description: Without a cursor, the page starts just before this reply, if it exists.
          schema: { type: string, format: uuid }
        - name: isLastPage
          in: query
          description: Without a cursor, the page ends with the newest reply.
          schema: { type: boolean }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: Oldest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReplyPage' } } }
    post:
      operationId: createReply
      summary: In a poetry chain the reply is a verse, which must start with `nextLetter`.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReplyInput' } } }
      responses:
        '201':
          description: The reply.
          content: { application/json: { schema: { $ref: '#/components/schemas/Reply' } } }
  /replies/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getReply
      responses:
        '200':
          description: The reply.
          content: { application/json: { schema: { $ref: '#/components/schemas/Reply' } } }
    put:
      operationId: updateReply
      summary: The author edits a reply. A verse keeps its first and last letters.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReplyEdit' } } }
      responses:
        '200':
          description: The edited reply.
          content: { application/json: { schema: { $ref: '#/components/schemas/Reply' } } }
    delete:
      operationId: deleteReply
      summary: Deletes a reply, as its author or an admin.
      responses:
        '204': { description: The reply is deleted. }
  /replies/{id}/upvote:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    put:
      operationId: upvoteReply
      responses:
        '200':
          description: The reply with its new count.
          content: { application/json: { schema: { $ref: '#/components/schemas/Reply' } } }
    delete:
      operationId: withdrawReplyUpvote
      responses:
        '200':
          description: The reply with its new count.
          content: { application/json: { schema: { $ref: '#/components/schemas/Reply' } } }
  /me/reputation-events:
    get:
      operationId: listReputationEvents
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: Newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReputationEventPage' } } }
components:
  schemas:
    ErrorCode:
      enum:
        - topic_kind_mismatch
        - topic_locked
        - closing_time_invalid
        - poll_option_count
        - poll_option_repeated
        - poll_option_unknown
        - poll_closed
        - already_voted
        - own_upvote
        - own_riddle
        - riddle_answer_invalid
        - riddle_revealed
        - verse_not_arabic
        - verse_wrong_letter
        - verse_letters_changed
        - reply_unavailable
    TargetType:
      enum: [topic]
    ReportTargetType:
      enum: [topic, reply]
    NotificationCategory:
      enum: [replies]
    AuditAction:
      enum: [topic_pinned, topic_unpinned, topic_locked, topic_unlocked, topic_deleted, reply_deleted]
    ServerEvents:
      properties:
        topic.changed: { $ref: '#/components/schemas/ResourceReference' }
        reply.changed: { $ref: '#/components/schemas/ResourceReference' }
        reply.deleted: { $ref: '#/components/schemas/ResourceReference' }
    ClientCommands:
      properties:
        topic.join: { type: object }
    TopicKind: { type: string, enum: [discussion, question, poll, riddle, poetry] }
    TopicSort: { type: string, enum: [newest, top] }
    TopicInput:
      type: object
      description: Fields that the kind does not use are ignored.
      required: [kind, title]
      properties:
        kind: { $ref: '#/components/schemas/TopicKind' }
        title: { type: string, maxLength: 2400, description: At most 120 characters. }
        body: { type: string, maxLength: 100000, description: "At most 5,000 characters, or a poetry chain's opening verse of at most 200." }
        options:
          type: array
          description: The 2 to 6 labels of a poll, of at most 60 characters each.
          items: { type: string, maxLength: 1200 }
        answer: { type: string, maxLength: 1200, description: A riddle's answer of at most 60 characters. }
        closesAt:
          type: string
          format: date-time
          description: When a poll closes or a riddle is revealed. Within a year; the default is in 3 days.
    TopicEdit:
      type: object
      required: [title, body]
      properties:
        title: { type: string, maxLength: 2400 }
        body: { type: string, maxLength: 100000 }
    TopicModeration:
      type: object
      properties:
        isPinned: { type: boolean }
        isLocked: { type: boolean }
    PollVoteInput:
      type: object
      required: [optionId]
      properties:
        optionId: { type: string, format: uuid }
    RiddleGuessInput:
      type: object
      required: [text]
      properties:
        text: { type: string, maxLength: 1200, description: At most 60 characters. }
    PollOption:
      type: object
      required: [id, label, votes]
      properties:
        id: { type: string, format: uuid }
        label: { type: string }
        votes: { type: integer, description: '0 while `poll.areResultsVisible` is false.' }
    Poll:
      type: object
      required: [voteCount, areResultsVisible]
      properties:
        voteCount: { type: integer }
        votedOptionId: { type: string, format: uuid, description: The viewer's vote. }
        areResultsVisible: { type: boolean, description: 'The viewer has voted or is the author, or the poll has closed.' }
    Riddle:
      type: object
      required: [guesserCount, isSolved]
      properties:
        guesserCount: { type: integer }
        isSolved: { type: boolean, description: The viewer has guessed the answer. }
        answer: { type: string, description: 'Only for the author, for those who solved it, and after `closesAt`.' }
        firstSolver: { $ref: '#/components/schemas/Member' }
    ReplyExcerpt:
      type: object
      required: [id, author, body]
      properties:
        id: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/Member' }
        body: { type: string, description: The first 300 code points. }
    Topic:
      type: object
      required: [id, authorId, author, kind, title, body, score, isUpvoted, replyCount, isPinned, isLocked, isClosed, isEdited, options, createdAt]
      properties:
        id: { type: string, format: uuid }
        authorId: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/Member' }
        kind: { $ref: '#/components/schemas/TopicKind' }
        title: { type: string }
        body: { type: string }
        score: { type: integer, description: The number of upvotes. }
        isUpvoted: { type: boolean }
        replyCount: { type: integer }
        isPinned: { type: boolean }
        isLocked: { type: boolean, description: The topic takes no replies and no edits. }
        closesAt: { type: string, format: date-time }
        isClosed: { type: boolean, description: '`closesAt` has passed.' }
        isEdited: { type: boolean }
        options: { type: array, items: { $ref: '#/components/schemas/PollOption' }, description: Empty unless the topic is a poll. }
        poll: { $ref: '#/components/schemas/Poll' }
        riddle: { $ref: '#/components/schemas/Riddle' }
        nextLetter: { type: string, description: The letter with which a poetry chain's next verse starts. }
        acceptedReply: { $ref: '#/components/schemas/ReplyExcerpt' }
        createdAt: { type: string, format: date-time }
    TopicPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Topic' } }
        nextCursor: { type: string, nullable: true }
    ReplyInput:
      type: object
      required: [body]
      properties:
        body: { type: string, maxLength: 40000, description: 'At most 2,000 characters, or a verse of at most 200.' }
        quotedReplyId: { type: string, format: uuid }
    ReplyEdit:
      type: object
      required: [body]
      properties:
        body: { type: string, maxLength: 40000 }
    Reply:
      type: object
      required: [id, topicId, position, userId, author, body, upvotes, isUpvoted, isEdited, createdAt]
      properties:
        id: { type: string, format: uuid }
        topicId: { type: string, format: uuid }
        position: { type: integer, description: Orders the thread. Deleted replies leave gaps. }
        userId: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/Member' }
        body: { type: string }
        quote: { $ref: '#/components/schemas/ReplyExcerpt' }
        upvotes: { type: integer }
        isUpvoted: { type: boolean }
        isEdited: { type: boolean }
        createdAt: { type: string, format: date-time }
    ReplyPage:
      type: object
      required: [items, nextCursor, previousCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Reply' } }
        nextCursor: { type: string, nullable: true }
        previousCursor: { type: string, nullable: true, description: Pass it as `cursor` for the older replies. }
    ReputationReason:
      type: string
      enum: [topic_created, reply_created, upvote_received, upvote_withdrawn, content_deleted, report_upheld]
    ReputationEvent:
      type: object
      description: It names its topic while the content that caused it exists.
      required: [id, reason, points, createdAt]
      properties:
        id: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/ReputationReason' }
        points: { type: integer }
        topicId: { type: string, format: uuid }
        topicTitle: { type: string }
        replyId: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
    ReputationEventPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ReputationEvent' } }
        nextCursor: { type: string, nullable: true }
