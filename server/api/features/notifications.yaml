paths:
  /notifications:
    get:
      operationId: listNotifications
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: Newest first, in the language of the member's account.
          content: { application/json: { schema: { $ref: '#/components/schemas/NotificationPage' } } }
  /notifications/unread-count:
    get:
      operationId: getUnreadCount
      responses:
        '200':
          description: The count, which stops at 100.
          content: { application/json: { schema: { $ref: '#/components/schemas/UnreadCount' } } }
  /notifications/read:
    post:
      operationId: markAllNotificationsRead
      responses:
        '204': { description: Every notification is read. }
  /notifications/{id}/read:
    post:
      operationId: markNotificationRead
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The notification is read. }
  /me/notification-settings:
    get:
      operationId: getNotificationSettings
      responses:
        '200':
          description: The settings.
          content: { application/json: { schema: { $ref: '#/components/schemas/NotificationSettings' } } }
    put:
      operationId: setNotificationSettings
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NotificationSettings' } } }
      responses:
        '200':
          description: The settings.
          content: { application/json: { schema: { $ref: '#/components/schemas/NotificationSettings' } } }
  /me/push-token:
    put:
      operationId: registerPushToken
      summary: Binds a device token to this session, and takes it from any other.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PushToken' } } }
      responses:
        '204': { description: The token is registered. }
components:
  schemas:
    ServerEvents:
      properties:
        notification.created: { $ref: '#/components/schemas/ResourceReference' }
    NotificationCategory:
      type: string
      enum: [condolences, news, occasions, reminders, requests]
    NotificationSettings:
      type: object
      required: [mutedCategories]
      properties:
        mutedCategories:
          type: array
          description: These are still listed, but never pushed.
          uniqueItems: true
          items: { $ref: '#/components/schemas/NotificationCategory' }
    PushToken:
      type: object
      required: [token, platform]
      properties:
        token: { type: string, minLength: 1, maxLength: 512, pattern: '^[!-~]+$' }
        platform: { type: string, enum: [ios, android] }
    UnreadCount:
      type: object
      required: [count]
      properties:
        count: { type: integer }
    Notification:
      type: object
      required: [id, type, category, title, body, targetType, targetId, read, createdAt]
      properties:
        id: { type: string, format: uuid }
        type: { type: string }
        category: { $ref: '#/components/schemas/NotificationCategory' }
        title: { type: string }
        body: { type: string }
        actor: { $ref: '#/components/schemas/Member' }
        targetType: { $ref: '#/components/schemas/TargetType' }
        targetId: { type: string, format: uuid }
        itemId: { type: string, format: uuid, description: 'The part of the target to show, such as a reply.' }
        read: { type: boolean }
        createdAt: { type: string, format: date-time }
    NotificationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string, nullable: true }
