openapi: 3.0.3
info:
  title: Ezwa API
  version: 0.1.0
  description: >-
    A route needs the session of an active member unless it has `security: []` (public) or
    `x-any-status: true` (also open to a member who has no profile yet or awaits admission). Routes under
    /admin/ and routes with `x-admin: true` need an admin. `maxLength` is only a size cap; the server counts
    text limits in graphemes after cleaning. `ServerEvents` and `ClientCommands` map each WebSocket message
    type to its payload.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Reports whether the server can serve requests.
      security: []
      responses:
        '200':
          description: The server is ready.
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 512 }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A repeated key returns the resource that its first request created.
      schema: { type: string, minLength: 1, maxLength: 255 }
  responses:
    Problem:
      description: An RFC 9457 problem document.
      content: { application/problem+json: { schema: { $ref: '#/components/schemas/Problem' } } }
  schemas:
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
    Problem:
      type: object
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { $ref: '#/components/schemas/ErrorCode' }
        detail: { type: string, description: 'For developers. The app translates `code`.' }
        field: { type: string, description: The request field that the problem concerns. }
        retryAfterSeconds: { type: integer }
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - unauthenticated
        - forbidden
        - not_found
        - request_too_large
        - rate_limited
        - internal_error
        - service_unavailable
        - idempotency_key_reused
        - text_required
        - text_too_short
        - text_too_long
        - not_joined
    Member:
      type: object
      description: What any member may see of another.
      required: [id, displayName, avatarUrl, isPlus, reputation]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        avatarUrl: { type: string, nullable: true }
        isPlus: { type: boolean }
        reputation: { type: integer }
    TargetType:
      type: string
      description: What a notification, a search result or a link opens.
      enum: [user]
    ResourceReference:
      type: object
      required: [id]
      properties:
        id: { type: string, format: uuid }
    ServerEvents:
      type: object
      properties:
        channel.closed:
          type: object
          required: [code]
          properties:
            code: { $ref: '#/components/schemas/ErrorCode' }
    ClientCommands:
      type: object
      properties:
        feed.join: { type: object }
        user.join: { type: object }
