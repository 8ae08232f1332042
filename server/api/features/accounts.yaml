paths:
  /auth/otp:
    post:
      operationId: sendOtp
      summary: Sends a sign-in code. The answer is the same for known and unknown numbers.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OtpRequest' } } }
      responses:
        '200':
          description: The code was sent.
          content: { application/json: { schema: { $ref: '#/components/schemas/OtpChallenge' } } }
  /auth/otp/verify:
    post:
      operationId: verifyOtp
      summary: Exchanges a code for a session, and creates the account on first use.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OtpVerification' } } }
      responses:
        '200':
          description: The new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
  /auth/apple/nonce:
    post:
      operationId: createAppleNonce
      summary: Issues the single-use nonce that one Apple sign-in must carry.
      security: []
      responses:
        '201':
          description: The nonce.
          content: { application/json: { schema: { $ref: '#/components/schemas/AppleNonce' } } }
  /auth/apple:
    post:
      operationId: signInWithApple
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AppleSignIn' } } }
      responses:
        '200':
          description: The new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revokes the session, closes its sockets and forgets its push token.
      x-any-status: true
      responses:
        '204': { description: The session is revoked. }
  /me:
    get:
      operationId: getMe
      x-any-status: true
      responses:
        '200':
          description: The signed-in member.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
    patch:
      operationId: updateMe
      summary: Changes the given fields. The first display name completes profile setup.
      x-any-status: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UserUpdate' } } }
      responses:
        '200':
          description: The updated member.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
    delete:
      operationId: deleteMe
      summary: Erases the member's personal data and revokes the Apple token.
      x-any-status: true
      responses:
        '204': { description: The account is deleted. }
  /me/avatar:
    put:
      operationId: setAvatar
      x-any-status: true
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '200':
          description: The updated member.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
    delete:
      operationId: deleteAvatar
      x-any-status: true
      responses:
        '200':
          description: The updated member.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
  /tribe:
    get:
      operationId: getTribe
      security: []
      responses:
        '200':
          description: The deployment's public settings.
          content: { application/json: { schema: { $ref: '#/components/schemas/Tribe' } } }
  /admin/tribe:
    put:
      operationId: updateTribe
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TribeUpdate' } } }
      responses:
        '200':
          description: The updated settings.
          content: { application/json: { schema: { $ref: '#/components/schemas/Tribe' } } }
components:
  schemas:
    ErrorCode:
      enum:
        - invalid_phone
        - phone_country_not_allowed
        - invalid_otp
        - otp_attempts_exceeded
        - otp_send_limit
        - sms_unavailable
        - invalid_apple_token
        - apple_unavailable
        - profile_incomplete
        - membership_pending
        - account_banned
        - last_admin
        - invalid_email
    ServerEvents:
      properties:
        me.changed: { $ref: '#/components/schemas/ResourceReference' }
    OtpRequest:
      type: object
      required: [phone]
      properties:
        phone: { type: string, maxLength: 64 }
    OtpChallenge:
      type: object
      required: [phone, resendAfterSeconds]
      properties:
        phone: { type: string, description: The number in E.164 form. }
        resendAfterSeconds: { type: integer }
    OtpVerification:
      type: object
      required: [phone, code]
      properties:
        phone: { type: string, maxLength: 64 }
        code: { type: string, maxLength: 32 }
    AppleNonce:
      type: object
      required: [nonce]
      properties:
        nonce: { type: string }
    AppleSignIn:
      type: object
      required: [identityToken, authorizationCode, nonce]
      properties:
        identityToken: { type: string, maxLength: 8192 }
        authorizationCode: { type: string, maxLength: 1024 }
        nonce: { type: string, maxLength: 128, description: As issued. The token holds its SHA-256 digest. }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    Role: { type: string, enum: [member, admin] }
    Language: { type: string, enum: [ar, en] }
    UserStatus: { type: string, enum: [incomplete, pending, active, banned] }
    User:
      type: object
      description: The signed-in member's own account.
      required:
        [id, displayName, avatarUrl, phone, role, status, branchNodeId, showInTree, lineage, reputation, isPlus, plusExpiresAt, banned, hasAcceptedTerms, language, createdAt]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string, description: Empty until profile setup. }
        avatarUrl: { type: string, nullable: true }
        phone: { type: string, nullable: true }
        role: { $ref: '#/components/schemas/Role' }
        status: { $ref: '#/components/schemas/UserStatus' }
        branchNodeId: { type: string, format: uuid, nullable: true }
        showInTree: { type: boolean }
        lineage: { type: string }
        reputation: { type: integer }
        isPlus: { type: boolean }
        plusExpiresAt: { type: string, format: date-time, nullable: true }
        banned: { type: boolean }
        hasAcceptedTerms: { type: boolean }
        language: { $ref: '#/components/schemas/Language' }
        createdAt: { type: string, format: date-time }
    UserUpdate:
      type: object
      properties:
        displayName: { type: string, maxLength: 600, description: 2 to 30 characters. }
        lineage: { type: string, maxLength: 2400, description: At most 120 characters. }
        showInTree: { type: boolean }
        acceptTerms: { type: boolean }
        language: { $ref: '#/components/schemas/Language' }
        appVersion: { type: string, maxLength: 32, pattern: '^[0-9A-Za-z.+ ()-]*$' }
    Tribe:
      type: object
      required: [name, contactEmail, contactPhone, timeZone, linkBaseUrl, membershipMode]
      properties:
        name: { type: string, description: Empty until an admin names the tribe. }
        contactEmail: { type: string }
        contactPhone: { type: string }
        timeZone: { type: string, description: The IANA zone that decides today's date. }
        linkBaseUrl: { type: string, description: The origin of shared links. }
        membershipMode: { type: string, enum: [open, approval] }
    TribeUpdate:
      type: object
      required: [name, contactEmail, contactPhone]
      properties:
        name: { type: string, maxLength: 1200, description: At most 60 characters. }
        contactEmail: { type: string, maxLength: 254 }
        contactPhone: { type: string, maxLength: 64 }
