paths:
  /users/{id}/block:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    put:
      operationId: blockUser
      responses:
        '204': { description: The member is blocked. }
    delete:
      operationId: unblockUser
      responses:
        '204': { description: The member is not blocked. }
  /me/blocks:
    get:
      operationId: listBlockedMembers
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: Most recently blocked first.
          content: { application/json: { schema: { $ref: '#/components/schemas/BlockedMemberPage' } } }
  /reports:
    post:
      operationId: createReport
      summary: A second open report by one member on one target returns the first.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReportInput' } } }
      responses:
        '201':
          description: The report.
          content: { application/json: { schema: { $ref: '#/components/schemas/ResourceReference' } } }
  /admin/queues:
    get:
      operationId: getQueueCounts
      responses:
        '200':
          description: How many items wait in each queue.
          content: { application/json: { schema: { $ref: '#/components/schemas/QueueCounts' } } }
  /admin/reports:
    get:
      operationId: listOpenReports
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: Oldest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReportPage' } } }
  /admin/reports/{id}/uphold:
    post:
      operationId: upholdReport
      summary: Removes the content, deducts 5 reputation once, and resolves every report on it.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The report is upheld. }
  /admin/reports/{id}/dismiss:
    post:
      operationId: dismissReport
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The report is dismissed. }
  /admin/members:
    get:
      operationId: listManagedMembers
      parameters:
        - { name: filter, in: query, schema: { type: string, enum: [pending, banned, admins] } }
        - { name: q, in: query, description: Part of a name or a whole phone number., schema: { type: string, maxLength: 200 } }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: Newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ManagedMemberPage' } } }
  /admin/members/{id}/admit:
    post:
      operationId: admitMember
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The member is admitted. }
  /admin/members/{id}/ban:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    put:
      operationId: banMember
      summary: Also refuses a pending member. Takes effect at once, on open sockets too.
      responses:
        '204': { description: The member is banned. }
    delete:
      operationId: unbanMember
      responses:
        '204': { description: The member is not banned. }
  /admin/members/{id}/role:
    put:
      operationId: setMemberRole
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RoleInput' } } }
      responses:
        '204': { description: The member has the role. }
  /admin/blocked-words:
    get:
      operationId: listBlockedWords
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: Newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/BlockedWordPage' } } }
    post:
      operationId: addBlockedWord
      summary: Adding a word that is already blocked returns the existing entry.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BlockedWordInput' } } }
      responses:
        '201':
          description: The entry.
          content: { application/json: { schema: { $ref: '#/components/schemas/BlockedWord' } } }
  /admin/blocked-words/{id}:
    delete:
      operationId: deleteBlockedWord
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The word is not blocked. }
  /admin/audit-log:
    get:
      operationId: listAuditEntries
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: Newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/AuditEntryPage' } } }
components:
  schemas:
    ErrorCode:
      enum: [blocked_word, cannot_target_self, report_not_open, member_not_pending, member_not_active, cannot_ban_admin]
    ServerEvents:
      properties:
        queues.changed: { type: object, description: Sent on each admin's user channel. }
    ReportTargetType: { type: string, enum: [user] }
    ReportReason: { type: string, enum: [abuse, inappropriate, spam, misinformation, impersonation, other] }
    ReportInput:
      type: object
      required: [targetType, targetId, reason]
      properties:
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/ReportReason' }
        note: { type: string, maxLength: 10000, description: At most 500 characters. }
    Report:
      type: object
      required: [id, reporter, author, targetType, targetId, reason, note, contentText, contentImageUrl, createdAt]
      properties:
        id: { type: string, format: uuid }
        reporter: { $ref: '#/components/schemas/Member' }
        author: { $ref: '#/components/schemas/Member' }
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/ReportReason' }
        note: { type: string }
        contentText: { type: string, description: The content as it was when reported. }
        contentImageUrl: { type: string, nullable: true }
        createdAt: { type: string, format: date-time }
    ReportPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Report' } }
        nextCursor: { type: string, nullable: true }
    QueueCounts:
      type: object
      description: 'Keyed by queue name, such as `occasions`, `reports` and `members`.'
      additionalProperties: { type: integer }
    BlockedMember:
      type: object
      required: [member, blockedAt]
      properties:
        member: { $ref: '#/components/schemas/Member' }
        blockedAt: { type: string, format: date-time }
    BlockedMemberPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BlockedMember' } }
        nextCursor: { type: string, nullable: true }
    ManagedMember:
      type: object
      required: [member, lineage, role, status, createdAt]
      properties:
        member: { $ref: '#/components/schemas/Member' }
        lineage: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        status: { $ref: '#/components/schemas/UserStatus' }
        createdAt: { type: string, format: date-time }
    ManagedMemberPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ManagedMember' } }
        nextCursor: { type: string, nullable: true }
    RoleInput:
      type: object
      required: [role]
      properties:
        role: { $ref: '#/components/schemas/Role' }
    BlockedWordInput:
      type: object
      required: [word]
      properties:
        word: { type: string, maxLength: 1200, description: At most 60 characters. }
    BlockedWord:
      type: object
      required: [id, word, createdAt]
      properties:
        id: { type: string, format: uuid }
        word: { type: string }
        createdAt: { type: string, format: date-time }
    BlockedWordPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BlockedWord' } }
        nextCursor: { type: string, nullable: true }
    AuditAction:
      type: string
      enum:
        - news_published
        - news_edited
        - news_deleted
        - occasion_approved
        - occasion_rejected
        - occasion_edited
        - occasion_deleted
        - message_deleted
        - report_upheld
        - report_dismissed
        - member_admitted
        - member_banned
        - member_unbanned
        - admin_appointed
        - admin_removed
        - word_blocked
        - word_unblocked
        - tribe_edited
    AuditEntry:
      type: object
      required: [id, admin, action, subject, createdAt]
      properties:
        id: { type: string, format: uuid }
        admin: { $ref: '#/components/schemas/Member' }
        action: { $ref: '#/components/schemas/AuditAction' }
        subject: { type: string, description: The title or name of what the action concerned. }
        createdAt: { type: string, format: date-time }
    AuditEntryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
        nextCursor: { type: string, nullable: true }
