paths:
  /billing/products:
    get:
      operationId: listBillingProducts
      responses:
        '200':
          description: What the stores sell. The prices come from the store.
          content: { application/json: { schema: { $ref: '#/components/schemas/BillingProducts' } } }
  /billing/purchases:
    post:
      operationId: redeemPurchase
      summary: Verifies a receipt and delivers its purchase once, however often it is posted.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BillingReceipt' } } }
      responses:
        '200':
          description: The purchase is recorded, so the app may finish the transaction.
          content: { application/json: { schema: { $ref: '#/components/schemas/BillingPurchase' } } }
  /billing/apple-notifications:
    post:
      operationId: receiveAppleNotification
      summary: The address for App Store Server Notifications V2.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BillingAppleNotification' } } }
      responses:
        '204': { description: The notification is applied or needs no action. }
  /billing/google-notifications:
    post:
      operationId: receiveGoogleNotification
      summary: The Pub/Sub push address for Google Play's real-time developer notifications.
      security: []
      parameters:
        - { name: Authorization, in: header, description: The push subscription's token., schema: { type: string } }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BillingGoogleNotification' } } }
      responses:
        '204': { description: The notification is applied or needs no action. }
components:
  schemas:
    ErrorCode:
      enum: [invalid_receipt, unknown_product, purchase_pending, purchase_owner_mismatch, sandbox_purchase, store_unavailable]
    ServerEvents:
      properties:
        wallet.changed: { $ref: '#/components/schemas/ResourceReference' }
    BillingStore: { type: string, enum: [apple, google] }
    BillingPeriod: { type: string, enum: [month, year] }
    BillingCoinPack:
      type: object
      required: [productId, coins]
      properties:
        productId: { type: string }
        coins: { type: integer }
    BillingPlusPlan:
      type: object
      required: [productId, period]
      properties:
        productId: { type: string }
        period: { $ref: '#/components/schemas/BillingPeriod' }
    BillingProducts:
      type: object
      required: [packs, plans]
      properties:
        packs: { type: array, items: { $ref: '#/components/schemas/BillingCoinPack' } }
        plans: { type: array, items: { $ref: '#/components/schemas/BillingPlusPlan' } }
    BillingReceipt:
      type: object
      required: [store, productId, receipt]
      properties:
        store: { $ref: '#/components/schemas/BillingStore' }
        productId: { type: string, maxLength: 255 }
        receipt: { type: string, maxLength: 32768, description: A signed transaction or a purchase token. }
    BillingPurchase:
      type: object
      required: [id, productId, coins, isPlus, plusExpiresAt, wallet]
      properties:
        id: { type: string, format: uuid }
        productId: { type: string }
        coins: { type: integer, description: 'What the purchase is worth after any refund, and 0 for Plus.' }
        isPlus: { type: boolean }
        plusExpiresAt: { type: string, format: date-time, nullable: true }
        wallet: { $ref: '#/components/schemas/Wallet' }
    BillingAppleNotification:
      type: object
      required: [signedPayload]
      properties:
        signedPayload: { type: string }
    BillingGoogleNotification:
      type: object
      required: [message]
      properties:
        message:
          type: object
          required: [data]
          properties:
            data: { type: string, format: byte }
