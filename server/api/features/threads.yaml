paths:
  /thread-messages/{id}:
    delete:
      operationId: deleteThreadMessage
      summary: Deletes a congratulation or a condolence message, as its author or an admin.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The message is deleted. }
components:
  schemas:
    ReportTargetType:
      enum: [threadMessage]
    ServerEvents:
      properties:
        thread.changed: { $ref: '#/components/schemas/ResourceReference' }
    ThreadMessageInput:
      type: object
      required: [text]
      properties:
        text: { type: string, maxLength: 10000, description: At most 500 characters. }
    ThreadMessage:
      type: object
      description: A congratulation on an occasion, or a condolence message on a notice.
      required: [id, userId, author, text, createdAt]
      properties:
        id: { type: string, format: uuid }
        occasionId: { type: string, format: uuid }
        newsId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/Member' }
        text: { type: string }
        createdAt: { type: string, format: date-time }
    ThreadMessagePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ThreadMessage' } }
        nextCursor: { type: string, nullable: true }
