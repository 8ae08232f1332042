paths:
  /occasions:
    get:
      operationId: listOccasions
      parameters:
        - { name: type, in: query, schema: { $ref: '#/components/schemas/OccasionType' } }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: Approved occasions from today on, by date.
          content: { application/json: { schema: { $ref: '#/components/schemas/OccasionPage' } } }
    post:
      operationId: createOccasion
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OccasionInput' } } }
      responses:
        '201':
          description: The occasion, which awaits approval.
          content: { application/json: { schema: { $ref: '#/components/schemas/Occasion' } } }
  /me/occasions:
    get:
      operationId: listMyOccasions
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: The member's submissions in every status, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/OccasionPage' } } }
  /occasions/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getOccasion
      summary: A pending or rejected occasion is visible to its submitter and admins only.
      responses:
        '200':
          description: The occasion.
          content: { application/json: { schema: { $ref: '#/components/schemas/Occasion' } } }
    put:
      operationId: updateOccasion
      summary: An admin corrects any occasion. The submitter corrects or resubmits one that is not approved.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OccasionInput' } } }
      responses:
        '200':
          description: The corrected occasion.
          content: { application/json: { schema: { $ref: '#/components/schemas/Occasion' } } }
    delete:
      operationId: deleteOccasion
      summary: Withdraws an occasion, as its submitter or an admin.
      responses:
        '204': { description: The occasion is deleted. }
  /occasions/{id}/attendance:
    put:
      operationId: setAttendance
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AttendanceInput' } } }
      responses:
        '200':
          description: The occasion with its new count.
          content: { application/json: { schema: { $ref: '#/components/schemas/Occasion' } } }
  /occasions/{id}/congratulations:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: listCongratulations
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: Newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ThreadMessagePage' } } }
    post:
      operationId: createCongratulation
      summary: On a condolence occasion the message is a condolence.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ThreadMessageInput' } } }
      responses:
        '201':
          description: The message.
          content: { application/json: { schema: { $ref: '#/components/schemas/ThreadMessage' } } }
  /admin/occasions:
    get:
      operationId: listPendingOccasions
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: Oldest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/OccasionPage' } } }
  /admin/occasions/{id}/approve:
    post:
      operationId: approveOccasion
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The approved occasion.
          content: { application/json: { schema: { $ref: '#/components/schemas/Occasion' } } }
  /admin/occasions/{id}/reject:
    post:
      operationId: rejectOccasion
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OccasionRejection' } } }
      responses:
        '200':
          description: The rejected occasion.
          content: { application/json: { schema: { $ref: '#/components/schemas/Occasion' } } }
components:
  schemas:
    ErrorCode:
      enum: [date_in_past, occasion_not_pending, occasion_not_approved, occasion_already_approved, occasion_ended]
    TargetType:
      enum: [occasion]
    ReportTargetType:
      enum: [occasion]
    ServerEvents:
      properties:
        occasion.changed: { $ref: '#/components/schemas/ResourceReference' }
    ClientCommands:
      properties:
        occasion.join: { type: object }
    OccasionType: { type: string, enum: [wedding, engagement, condolence, party, gathering] }
    OccasionStatus: { type: string, enum: [pending, approved, rejected] }
    Attendance: { type: string, enum: [going, declined, undecided] }
    OccasionInput:
      type: object
      required: [type, title, date, city, hosts]
      properties:
        type: { $ref: '#/components/schemas/OccasionType' }
        title: { type: string, maxLength: 2400, description: At most 120 characters. }
        date: { type: string, format: date, description: Today or later in the tribe's time zone. }
        city: { type: string, maxLength: 1200, description: At most 60 characters. }
        hosts: { type: string, maxLength: 4000, description: At most 200 characters. }
        time: { type: string, pattern: '^(([01][0-9]|2[0-3]):[0-5][0-9])?$', description: 'Local time as HH:MM.' }
        afterPrayer: { $ref: '#/components/schemas/Prayer' }
        venue: { type: string, maxLength: 2400, description: At most 120 characters. }
        note: { type: string, maxLength: 10000, description: At most 500 characters. }
    OccasionRejection:
      type: object
      required: [reason]
      properties:
        reason: { type: string, maxLength: 6000, description: At most 300 characters. }
    AttendanceInput:
      type: object
      required: [attendance]
      properties:
        attendance: { $ref: '#/components/schemas/Attendance' }
    Occasion:
      type: object
      description: Optional text that was not given is empty.
      required:
        [id, type, title, date, city, hosts, time, venue, note, status, rejectionReason, createdBy, submitter, createdAt, attendance, goingCount, messageCount]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/OccasionType' }
        title: { type: string }
        date: { type: string, format: date }
        city: { type: string }
        hosts: { type: string }
        time: { type: string }
        afterPrayer: { $ref: '#/components/schemas/Prayer' }
        venue: { type: string }
        note: { type: string }
        status: { $ref: '#/components/schemas/OccasionStatus' }
        rejectionReason: { type: string }
        createdBy: { type: string, format: uuid }
        submitter: { $ref: '#/components/schemas/Member' }
        createdAt: { type: string, format: date-time }
        attendance: { $ref: '#/components/schemas/Attendance' }
        goingCount: { type: integer }
        messageCount: { type: integer }
    OccasionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Occasion' } }
        nextCursor: { type: string, nullable: true }
