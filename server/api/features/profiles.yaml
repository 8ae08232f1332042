paths:
  /users/{id}:
    get:
      operationId: getProfile
      summary: A member who blocked the viewer is not found. Banned and pending members are visible to admins only.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The profile.
          content: { application/json: { schema: { $ref: '#/components/schemas/Profile' } } }
  /users/{id}/follow:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    put:
      operationId: followUser
      responses:
        '204': { description: The viewer follows the member. }
    delete:
      operationId: unfollowUser
      responses:
        '204': { description: The viewer does not follow the member. }
  /users/{id}/followers:
    get:
      operationId: listFollowers
      parameters: [{ $ref: '#/components/parameters/Id' }, { $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: Newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ListedMemberPage' } } }
  /users/{id}/following:
    get:
      operationId: listFollowing
      parameters: [{ $ref: '#/components/parameters/Id' }, { $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: Newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ListedMemberPage' } } }
components:
  schemas:
    NotificationCategory:
      enum: [follows]
    Profile:
      type: object
      description: While `isBlocked`, only `member` has content.
      required: [member, lineage, treePath, showInTree, followerCount, followingCount, isFollowing, isFollower, isBlocked]
      properties:
        member: { $ref: '#/components/schemas/Member' }
        lineage: { type: string }
        treePath: { $ref: '#/components/schemas/TreePath' }
        showInTree: { type: boolean, description: 'When false, other members get `treePath` down to the branch only.' }
        commonNode: { $ref: '#/components/schemas/TreePathNode' }
        followerCount: { type: integer }
        followingCount: { type: integer }
        isFollowing: { type: boolean, description: The viewer follows the member. }
        isFollower: { type: boolean, description: The member follows the viewer. }
        isBlocked: { type: boolean, description: The viewer blocked the member. }
    ListedMember:
      type: object
      required: [member, lineage, isFollowing]
      properties:
        member: { $ref: '#/components/schemas/Member' }
        lineage: { type: string }
        isFollowing: { type: boolean, description: The viewer follows the member. }
    ListedMemberPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ListedMember' } }
        nextCursor: { type: string, nullable: true }
