paths:
  /rtc-tokens:
    post:
      operationId: createRtcToken
      summary: Issues a token for LiveKit's signalling, which this server proxies under /rtc.
      description: >-
        The token only identifies the member, the session and the media room. The proxy reads the member's
        permissions again on every connection.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RtcTokenInput' } } }
      responses:
        '201':
          description: The token.
          content: { application/json: { schema: { $ref: '#/components/schemas/RtcToken' } } }
components:
  schemas:
    RtcTokenInput:
      type: object
      required: [channel]
      properties:
        channel: { type: string, maxLength: 64, description: 'A realtime channel with media, such as `room:<id>`.' }
    RtcToken:
      type: object
      required: [token]
      properties:
        token: { type: string }
