components:
  schemas:
    ReportTargetType:
      enum: [chatMessage]
    ServerEvents:
      properties:
        chat.message: { $ref: '#/components/schemas/ChatMessage' }
        chat.deleted: { $ref: '#/components/schemas/ResourceReference' }
    ClientCommands:
      properties:
        chat.send: { $ref: '#/components/schemas/ChatMessageInput' }
    ChatMessageInput:
      type: object
      required: [text]
      properties:
        text: { type: string, maxLength: 4000, description: At most 200 characters. }
    ChatMessage:
      type: object
      required: [id, author, text, createdAt]
      properties:
        id: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/Member' }
        text: { type: string }
        createdAt: { type: string, format: date-time }
