paths:
  /news:
    get:
      operationId: listNews
      parameters:
        - { name: type, in: query, schema: { $ref: '#/components/schemas/NewsType' } }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: Newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/NewsPage' } } }
    post:
      operationId: createNews
      x-admin: true
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewsInput' } } }
      responses:
        '201':
          description: The published item.
          content: { application/json: { schema: { $ref: '#/components/schemas/NewsItem' } } }
  /news/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getNews
      responses:
        '200':
          description: The item.
          content: { application/json: { schema: { $ref: '#/components/schemas/NewsItem' } } }
    put:
      operationId: updateNews
      x-admin: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewsInput' } } }
      responses:
        '200':
          description: The corrected item.
          content: { application/json: { schema: { $ref: '#/components/schemas/NewsItem' } } }
    delete:
      operationId: deleteNews
      x-admin: true
      responses:
        '204': { description: The item is deleted. }
  /news/{id}/condolences:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: listCondolenceMessages
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: Newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ThreadMessagePage' } } }
    post:
      operationId: createCondolenceMessage
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ThreadMessageInput' } } }
      responses:
        '201':
          description: The message.
          content: { application/json: { schema: { $ref: '#/components/schemas/ThreadMessage' } } }
components:
  schemas:
    ErrorCode:
      enum: [not_a_condolence]
    TargetType:
      enum: [news]
    ReportTargetType:
      enum: [news]
    ServerEvents:
      properties:
        news.changed: { $ref: '#/components/schemas/ResourceReference' }
    ClientCommands:
      properties:
        news.join: { type: object }
    NewsType: { type: string, enum: [news, condolence] }
    Prayer: { type: string, enum: [fajr, dhuhr, jumuah, asr, maghrib, isha] }
    CondolenceDetails:
      type: object
      properties:
        deceasedName: { type: string, maxLength: 2400, description: At most 120 characters. }
        deceasedGender: { type: string, enum: [male, female] }
        relatives: { type: string, maxLength: 4000, description: At most 200 characters. }
        prayerDate: { type: string, format: date }
        afterPrayer: { $ref: '#/components/schemas/Prayer' }
        mosque: { type: string, maxLength: 2400, description: At most 120 characters. }
        cemetery: { type: string, maxLength: 2400, description: At most 120 characters. }
        menVenue: { type: string, maxLength: 4000, description: At most 200 characters. }
        womenVenue: { type: string, maxLength: 4000, description: At most 200 characters. }
        days: { type: string, maxLength: 4000, description: At most 200 characters. }
    NewsInput:
      type: object
      required: [type, title, body]
      properties:
        type: { $ref: '#/components/schemas/NewsType' }
        title: { type: string, maxLength: 2400, description: At most 120 characters. }
        body: { type: string, maxLength: 100000, description: 'At most 5,000 characters. A condolence may leave it empty.' }
        imageIds: { type: array, maxItems: 10, uniqueItems: true, items: { type: string, format: uuid } }
        condolence: { $ref: '#/components/schemas/CondolenceDetails' }
    NewsItem:
      type: object
      required: [id, type, title, body, imageUrls, images, authorId, author, publishedAt, editedAt, messageCount]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/NewsType' }
        title: { type: string }
        body: { type: string }
        imageUrls: { type: array, items: { type: string } }
        images: { type: array, items: { $ref: '#/components/schemas/Image' } }
        condolence: { $ref: '#/components/schemas/CondolenceDetails' }
        authorId: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/Member' }
        publishedAt: { type: string, format: date-time }
        editedAt: { type: string, format: date-time, nullable: true }
        messageCount: { type: integer }
    NewsPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/NewsItem' } }
        nextCursor: { type: string, nullable: true }
