paths:
  /media:
    post:
      operationId: uploadMedia
      summary: Stores an upload. An image is turned upright, resized and stripped of metadata.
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
      responses:
        '201':
          description: The stored upload.
          content: { application/json: { schema: { $ref: '#/components/schemas/Media' } } }
  /media/{id}:
    get:
      operationId: getMedia
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The upload.
          content: { application/json: { schema: { $ref: '#/components/schemas/Media' } } }
components:
  schemas:
    ErrorCode:
      enum: [unsupported_image, image_too_large, unknown_image]
    MediaKind: { type: string, enum: [image] }
    MediaStatus: { type: string, enum: [ready] }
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
    Image:
      type: object
      required: [id, url, thumbUrl, width, height]
      properties:
        id: { type: string, format: uuid }
        url: { type: string }
        thumbUrl: { type: string }
        width: { type: integer }
        height: { type: integer }
