paths:
  /gifts:
    get:
      operationId: listGifts
      responses:
        '200':
          description: Every gift that can be sent, by price, on one page.
          content: { application/json: { schema: { $ref: '#/components/schemas/GiftPage' } } }
  /gift-sends:
    post:
      operationId: sendGift
      summary: Debits the sender's coins and credits half as many diamonds, rounded down, to the receiver.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/GiftSendInput' } } }
      responses:
        '201':
          description: The gift, or the first result of a repeated requestId.
          content: { application/json: { schema: { $ref: '#/components/schemas/GiftSend' } } }
  /admin/gifts:
    get:
      operationId: listManagedGifts
      responses:
        '200':
          description: Every gift, retired ones included, by price, on one page.
          content: { application/json: { schema: { $ref: '#/components/schemas/GiftPage' } } }
    post:
      operationId: createGift
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/GiftInput' } } }
      responses:
        '201':
          description: The gift.
          content: { application/json: { schema: { $ref: '#/components/schemas/Gift' } } }
  /admin/gifts/{giftId}:
    patch:
      operationId: updateGift
      summary: Changes the given fields. Gifts already sent keep the price that was paid.
      parameters: [{ name: giftId, in: path, required: true, schema: { $ref: '#/components/schemas/GiftId' } }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/GiftUpdate' } } }
      responses:
        '200':
          description: The gift.
          content: { application/json: { schema: { $ref: '#/components/schemas/Gift' } } }
  /admin/gift-animations:
    post:
      operationId: uploadGiftAnimation
      summary: Stores a vector Lottie JSON file of at most 1 MB and 8 seconds, for a day unless a gift uses it.
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/GiftAssetUpload' } } }
      responses:
        '201':
          description: The stored animation.
          content: { application/json: { schema: { $ref: '#/components/schemas/GiftAsset' } } }
  /admin/gift-icons:
    post:
      operationId: uploadGiftIcon
      summary: Stores an image as a small PNG that keeps its transparency, for a day unless a gift uses it.
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/GiftAssetUpload' } } }
      responses:
        '201':
          description: The stored icon.
          content: { application/json: { schema: { $ref: '#/components/schemas/GiftAsset' } } }
components:
  schemas:
    ErrorCode:
      enum:
        - insufficient_coins
        - plus_required
        - gift_unavailable
        - gift_price_changed
        - gift_to_self
        - gift_receiver_blocked
        - invalid_gift_receiver
        - gift_context_ended
        - request_id_reused
        - invalid_animation
        - unknown_gift_asset
    AuditAction:
      enum: [gift_added, gift_edited, gift_retired]
    ServerEvents:
      properties:
        gift.sent: { $ref: '#/components/schemas/GiftSend' }
    ClientCommands:
      properties:
        gift.send: { $ref: '#/components/schemas/GiftSendInput' }
    GiftId: { type: string, pattern: '^[a-z0-9-]{1,64}$' }
    GiftTier: { type: string, enum: [basic, premium, vip] }
    GiftContextType: { type: string, enum: [live, room, reel] }
    GiftPrice: { type: integer, minimum: 1, maximum: 1000000 }
    GiftAnimationKey: { type: string, pattern: '^gifts/[0-9a-f-]{36}\.json$' }
    GiftIconKey: { type: string, pattern: '^gifts/[0-9a-f-]{36}\.png$' }
    Gift:
      type: object
      required: [id, name, englishName, tier, priceCoins, animationUrl, iconUrl, isRetired]
      properties:
        id: { type: string }
        name: { type: string }
        englishName: { type: string }
        tier: { $ref: '#/components/schemas/GiftTier' }
        priceCoins: { type: integer }
        animationUrl: { type: string, description: A Lottie JSON file. }
        iconUrl: { type: string }
        isRetired: { type: boolean }
    GiftPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Gift' } }
        nextCursor: { type: string, nullable: true }
    GiftSendInput:
      type: object
      required: [requestId, giftId, receiverId, contextType, contextId]
      properties:
        requestId: { type: string, pattern: '^[!-~]{1,128}$', description: Unique among the sender's gifts. }
        giftId: { $ref: '#/components/schemas/GiftId' }
        receiverId: { type: string, format: uuid }
        contextType: { $ref: '#/components/schemas/GiftContextType' }
        contextId: { type: string, format: uuid }
        quantity: { type: integer, minimum: 1, maximum: 99, description: 1 if omitted. }
        expectedCoins: { type: integer, description: The total that the sender saw. Any other total is refused. }
    GiftSend:
      type: object
      required:
        [id, giftId, senderId, receiverId, contextType, contextId, quantity, coins, createdAt, gift, sender, receiver]
      properties:
        id: { type: string, format: uuid }
        giftId: { type: string }
        senderId: { type: string, format: uuid }
        receiverId: { type: string, format: uuid }
        contextType: { $ref: '#/components/schemas/GiftContextType' }
        contextId: { type: string, format: uuid }
        quantity: { type: integer }
        coins: { type: integer, description: The total paid. }
        createdAt: { type: string, format: date-time }
        gift: { $ref: '#/components/schemas/Gift' }
        sender: { $ref: '#/components/schemas/Member' }
        receiver: { $ref: '#/components/schemas/Member' }
    GiftInput:
      type: object
      required: [name, englishName, tier, priceCoins, animationKey, iconKey]
      properties:
        name: { type: string, maxLength: 400, description: At most 20 characters. }
        englishName: { type: string, maxLength: 400, description: At most 20 characters. }
        tier: { $ref: '#/components/schemas/GiftTier' }
        priceCoins: { $ref: '#/components/schemas/GiftPrice' }
        animationKey: { $ref: '#/components/schemas/GiftAnimationKey' }
        iconKey: { $ref: '#/components/schemas/GiftIconKey' }
    GiftUpdate:
      type: object
      properties:
        name: { type: string, maxLength: 400, description: At most 20 characters. }
        englishName: { type: string, maxLength: 400, description: At most 20 characters. }
        tier: { $ref: '#/components/schemas/GiftTier' }
        priceCoins: { $ref: '#/components/schemas/GiftPrice' }
        animationKey: { $ref: '#/components/schemas/GiftAnimationKey' }
        iconKey: { $ref: '#/components/schemas/GiftIconKey' }
        isRetired: { type: boolean }
    GiftAssetUpload:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary }
    GiftAsset:
      type: object
      required: [key, url]
      properties:
        key: { type: string }
        url: { type: string }
