paths:
  /media:
    post:
      operationId: uploadMedia
      summary: Stores an image, or publishes a reel or a story of at most 500 MB.
      description: >-
        An image is ready at once. A reel or a story is `processing`, and its URLs work from the moment that it
        is `ready`. A story may be a photo. The parts may come in any order.
      x-max-body-bytes: 500100000
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [kind, file]
              properties:
                kind: { $ref: '#/components/schemas/MediaKind' }
                file: { type: string, format: binary }
                caption: { type: string, description: At most 300 characters. }
                overlay: { $ref: '#/components/schemas/ClipOverlay' }
                soundId: { type: string, format: uuid }
                soundMode: { $ref: '#/components/schemas/ClipSoundMode' }
                trimStartSeconds: { type: number, minimum: 0, description: Where the 60 seconds kept of a longer video start. }
      responses:
        '201':
          description: The stored upload.
          content: { application/json: { schema: { $ref: '#/components/schemas/Media' } } }
  /media/{id}:
    get:
      operationId: getMedia
      summary: Only its author sees an image, or a clip that is not ready.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The upload.
          content: { application/json: { schema: { $ref: '#/components/schemas/Media' } } }
components:
  schemas:
    ErrorCode:
      enum: [unsupported_image, image_too_large, unknown_image]
    MediaKind: { type: string, enum: [image, reel, story] }
    MediaStatus: { type: string, enum: [processing, ready, failed] }
    Media:
      type: object
      required: [id, kind, status, videoUrl, imageUrl, thumbUrl]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/MediaKind' }
        status: { $ref: '#/components/schemas/MediaStatus' }
        videoUrl: { type: string, nullable: true }
        imageUrl: { type: string, nullable: true }
        thumbUrl: { type: string, nullable: true }
        errorCode: { $ref: '#/components/schemas/ErrorCode' }
        expiresAt: { type: string, format: date-time }
    Image:
      type: object
      required: [id, url, thumbUrl, width, height]
      properties:
        id: { type: string, format: uuid }
        url: { type: string }
        thumbUrl: { type: string }
        width: { type: integer }
        height: { type: integer }
