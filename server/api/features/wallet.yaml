paths:
  /wallet:
    get:
      operationId: getWallet
      responses:
        '200':
          description: The member's balances.
          content: { application/json: { schema: { $ref: '#/components/schemas/Wallet' } } }
  /wallet/transactions:
    get:
      operationId: listWalletTransactions
      parameters:
        - { name: kind, in: query, schema: { $ref: '#/components/schemas/WalletTransactionKind' } }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: The member's ledger, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/WalletTransactionPage' } } }
  /admin/members/{id}/wallet:
    get:
      operationId: getMemberWallet
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The member and their balances.
          content: { application/json: { schema: { $ref: '#/components/schemas/MemberWallet' } } }
  /admin/members/{id}/wallet/transactions:
    get:
      operationId: listMemberWalletTransactions
      parameters: [{ $ref: '#/components/parameters/Id' }, { $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: The member's ledger, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/WalletTransactionPage' } } }
components:
  schemas:
    Wallet:
      type: object
      required: [userId, coins, diamonds, debt]
      properties:
        userId: { type: string, format: uuid }
        coins: { type: integer }
        diamonds: { type: integer }
        debt: { type: integer, description: Refunded coins that had been spent. The next top-up settles them. }
    MemberWallet:
      type: object
      required: [member, wallet]
      properties:
        member: { $ref: '#/components/schemas/Member' }
        wallet: { $ref: '#/components/schemas/Wallet' }
    WalletTransactionKind: { type: string, enum: [topup, gift_out, gift_in, refund] }
    WalletTransaction:
      type: object
      required: [id, userId, kind, amount, debtChange, ref, createdAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/WalletTransactionKind' }
        amount: { type: integer, description: 'The signed change of the balance: diamonds for gift_in, otherwise coins.' }
        debtChange: { type: integer }
        ref: { type: string, format: uuid, description: The id of the gift or of the purchase. }
        createdAt: { type: string, format: date-time }
        store: { $ref: '#/components/schemas/BillingStore' }
        giftSend: { $ref: '#/components/schemas/WalletGiftSend' }
    WalletGiftSend:
      type: object
      required: [gift, quantity, coins, contextType]
      properties:
        gift: { $ref: '#/components/schemas/Gift' }
        quantity: { type: integer }
        coins: { type: integer, description: The total that was paid at the time. }
        contextType: { $ref: '#/components/schemas/GiftContextType' }
        otherMember: { $ref: '#/components/schemas/Member' }
      description: '`otherMember` is omitted across a block, and when that member is banned or deleted.'
    WalletTransactionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/WalletTransaction' } }
        nextCursor: { type: string, nullable: true }
