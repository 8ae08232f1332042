paths:
  /home:
    get:
      operationId: getHome
      responses:
        '200':
          description: Every section of the Home screen.
          content: { application/json: { schema: { $ref: '#/components/schemas/Home' } } }
components:
  schemas:
    Home:
      type: object
      required: [stories, news, occasions, reels, topics]
      properties:
        stories: { type: array, items: { $ref: '#/components/schemas/StoryGroup' } }
        news: { type: array, items: { $ref: '#/components/schemas/NewsItem' } }
        occasions: { type: array, items: { $ref: '#/components/schemas/Occasion' } }
        reels: { type: array, items: { $ref: '#/components/schemas/Clip' } }
        topics: { type: array, items: { $ref: '#/components/schemas/Topic' } }
