paths:
  /search:
    get:
      operationId: search
      summary: Every word of `q` must start a word of the result, in any common spelling.
      parameters:
        - { name: q, in: query, required: true, allowEmptyValue: true, schema: { type: string, maxLength: 200 } }
        - { name: type, in: query, schema: { $ref: '#/components/schemas/TargetType' } }
      responses:
        '200':
          description: Grouped by type. At most 10 results of each type, or 50 with `type`.
          content: { application/json: { schema: { $ref: '#/components/schemas/SearchResults' } } }
components:
  schemas:
    SearchResult:
      type: object
      required: [targetType, targetId, title, subtitle, kind]
      properties:
        targetType: { $ref: '#/components/schemas/TargetType' }
        targetId: { type: string, format: uuid }
        title: { type: string }
        subtitle: { type: string }
        kind: { type: string, description: "The target's own type, such as a tree level or `condolence`." }
        date: { type: string, format: date }
        member: { $ref: '#/components/schemas/Member' }
    SearchResults:
      type: object
      required: [items, nextCursor, isApproximate]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SearchResult' } }
        nextCursor: { type: string, nullable: true, description: 'Always null: narrow the query instead.' }
        isApproximate: { type: boolean, description: 'Nothing matched, so the items are similarly spelled.' }
