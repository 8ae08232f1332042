paths:
  /sounds:
    get:
      operationId: listSounds
      responses:
        '200':
          description: The whole library, newest first, in one page.
          content: { application/json: { schema: { $ref: '#/components/schemas/SoundPage' } } }
  /admin/sounds:
    post:
      operationId: createSound
      summary: Adds the first 60 seconds of an audio file of at most 30 MB to the library.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [arabicName, file]
              properties:
                arabicName: { type: string, description: At most 40 characters. }
                englishName: { type: string, description: At most 40 characters. Defaults to the Arabic name. }
                file: { type: string, format: binary }
      responses:
        '201':
          description: The sound.
          content: { application/json: { schema: { $ref: '#/components/schemas/Sound' } } }
  /admin/sounds/{id}:
    delete:
      operationId: deleteSound
      summary: Withdraws a sound from the library. Published clips keep it.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The sound is withdrawn. }
components:
  schemas:
    ErrorCode:
      enum: [unknown_sound, unsupported_sound]
    AuditAction:
      enum: [sound_added, sound_withdrawn]
    SoundName:
      type: object
      required: [ar, en]
      properties:
        ar: { type: string }
        en: { type: string }
    Sound:
      type: object
      required: [id, name, url, durationSeconds]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/SoundName' }
        url: { type: string }
        durationSeconds: { type: number, format: double }
    SoundPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Sound' } }
        nextCursor: { type: string, nullable: true }
