paths:
  /tree/nodes:
    get:
      operationId: listTreeNodes
      parameters:
        - { name: parentId, in: query, schema: { type: string, format: uuid } }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: The children of `parentId` by name, or the root without it.
          content: { application/json: { schema: { $ref: '#/components/schemas/TreeNodePage' } } }
  /tree/nodes/{id}:
    get:
      operationId: getTreeNode
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The node and its ancestors.
          content: { application/json: { schema: { $ref: '#/components/schemas/TreeNodeDetail' } } }
  /tree/nodes/{id}/members:
    get:
      operationId: listTreeNodeMembers
      parameters: [{ $ref: '#/components/parameters/Id' }, { $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: The members of the node and its descendants who chose to appear, by name.
          content: { application/json: { schema: { $ref: '#/components/schemas/ListedMemberPage' } } }
  /tree/link-requests:
    post:
      operationId: createTreeLinkRequest
      summary: Replaces the member's pending link request. The current link stays until approval.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TreeLinkRequestInput' } } }
      responses:
        '201':
          description: The pending request.
          content: { application/json: { schema: { $ref: '#/components/schemas/TreeRequest' } } }
  /tree/proposals:
    post:
      operationId: createTreeProposal
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TreeProposalInput' } } }
      responses:
        '201':
          description: The pending request.
          content: { application/json: { schema: { $ref: '#/components/schemas/TreeRequest' } } }
  /tree/requests/{id}:
    delete:
      operationId: withdrawTreeRequest
      summary: Withdraws the member's own pending request.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The request is deleted. }
  /me/tree-requests:
    get:
      operationId: listMyTreeRequests
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: The member's requests in every status, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/TreeRequestPage' } } }
  /me/tree-link:
    delete:
      operationId: deleteTreeLink
      responses:
        '204': { description: The member is linked to no node. }
  /admin/tree/requests:
    get:
      operationId: listPendingTreeRequests
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: Oldest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/TreeRequestPage' } } }
  /admin/tree/requests/{id}/approve:
    post:
      operationId: approveTreeRequest
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The request is applied. }
  /admin/tree/requests/{id}/reject:
    post:
      operationId: rejectTreeRequest
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TreeRequestRejection' } } }
      responses:
        '204': { description: The request is rejected. }
  /admin/tree/nodes:
    post:
      operationId: createTreeNode
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TreeNodeInput' } } }
      responses:
        '201':
          description: The node, one level below its parent.
          content: { application/json: { schema: { $ref: '#/components/schemas/TreeNode' } } }
  /admin/tree/nodes/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    patch:
      operationId: updateTreeNode
      summary: Renames a node, or moves it with its descendants to another parent of the same level.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TreeNodeUpdate' } } }
      responses:
        '200':
          description: The updated node.
          content: { application/json: { schema: { $ref: '#/components/schemas/TreeNode' } } }
    delete:
      operationId: deleteTreeNode
      summary: Deletes a node and its descendants, unless any of them has members.
      responses:
        '204': { description: The node is deleted. }
  /admin/tree/imports:
    post:
      operationId: importTree
      x-max-body-bytes: 10551296 # 10 MiB and the multipart framing
      summary: Adds the nodes of an .xlsx or UTF-8 .csv file. If any row has an error, it adds none.
      parameters:
        - { name: dryRun, in: query, schema: { type: boolean, default: false } }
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
          description: What was created, or with `dryRun` what would be.
          content: { application/json: { schema: { $ref: '#/components/schemas/TreeImportResult' } } }
  /admin/tree/export:
    get:
      operationId: exportTree
      parameters:
        - { name: format, in: query, schema: { $ref: '#/components/schemas/TreeExportFormat' } }
      responses:
        '200':
          description: The tree in the import format, as .xlsx unless `format` says otherwise.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: { schema: { type: string, format: binary } }
            text/csv: { schema: { type: string, format: binary } }
  /admin/tree/template:
    get:
      operationId: getTreeTemplate
      responses:
        '200':
          description: An .xlsx file with only the header row.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: { schema: { type: string, format: binary } }
components:
  schemas:
    ErrorCode:
      enum:
        - tree_cycle
        - tree_wrong_level
        - tree_duplicate_name
        - tree_invalid_name
        - tree_node_has_members
        - tree_already_linked
        - tree_proposal_unchanged
        - tree_too_many_proposals
        - tree_request_not_pending
        - import_file_too_large
        - import_too_many_rows
        - import_invalid_encoding
        - import_unreadable_file
        - import_header_not_found
        - import_duplicate_column
        - import_no_rows
    TargetType:
      enum: [treeNode]
    AuditAction:
      enum: [tree_node_added, tree_node_edited, tree_node_deleted, tree_imported, tree_request_approved, tree_request_rejected]
    TreeLevel: { type: string, enum: [tribe, branch, subclan, family] }
    TreeNode:
      type: object
      required: [id, parentId, name, level, memberCount, hasChildren]
      properties:
        id: { type: string, format: uuid }
        parentId: { type: string, format: uuid, nullable: true }
        name: { type: string }
        level: { $ref: '#/components/schemas/TreeLevel' }
        memberCount: { type: integer, description: Includes descendants and members who do not appear. }
        hasChildren: { type: boolean }
    TreeNodePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TreeNode' } }
        nextCursor: { type: string, nullable: true }
    TreeNodeDetail:
      type: object
      required: [node, ancestors, visibleMemberCount, pendingLinkRequestId]
      properties:
        node: { $ref: '#/components/schemas/TreeNode' }
        ancestors: { type: array, description: From the root to the parent., items: { $ref: '#/components/schemas/TreeNode' } }
        visibleMemberCount: { type: integer }
        pendingLinkRequestId: { type: string, format: uuid, nullable: true, description: The viewer's request for this node. }
    TreePathNode:
      type: object
      required: [id, name, level]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        level: { $ref: '#/components/schemas/TreeLevel' }
    TreePath:
      type: array
      description: From the root to a node.
      items: { $ref: '#/components/schemas/TreePathNode' }
    TreeNodeInput:
      type: object
      required: [parentId, name]
      properties:
        parentId: { type: string, format: uuid }
        name: { type: string, maxLength: 1200, description: At most 60 characters. }
    TreeNodeUpdate:
      type: object
      properties:
        parentId: { type: string, format: uuid }
        name: { type: string, maxLength: 1200, description: At most 60 characters. }
    TreeLinkRequestInput:
      type: object
      required: [nodeId]
      properties:
        nodeId: { type: string, format: uuid }
    TreeProposalKind:
      type: string
      enum: [addition, correction]
    TreeProposalInput:
      type: object
      required: [kind, nodeId, name]
      properties:
        kind: { $ref: '#/components/schemas/TreeProposalKind' }
        nodeId: { type: string, format: uuid, description: 'The parent of an addition, or the node to correct.' }
        name: { type: string, maxLength: 1200, description: At most 60 characters. }
        parentId: { type: string, format: uuid, description: The parent to which a correction moves the node. }
        note: { type: string, maxLength: 6000, description: At most 300 characters. }
    TreeRequestKind: { type: string, enum: [link, addition, correction] }
    TreeRequestStatus: { type: string, enum: [pending, approved, rejected] }
    TreeRequest:
      type: object
      description: Text that does not apply to the kind is empty.
      required: [id, kind, status, userId, nodeId, member, lineage, path, name, newParentPath, note, rejectionReason, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/TreeRequestKind' }
        status: { $ref: '#/components/schemas/TreeRequestStatus' }
        userId: { type: string, format: uuid }
        nodeId: { type: string, format: uuid }
        member: { $ref: '#/components/schemas/Member' }
        lineage: { type: string }
        path: { $ref: '#/components/schemas/TreePath' }
        name: { type: string }
        newParentPath: { $ref: '#/components/schemas/TreePath' }
        note: { type: string }
        rejectionReason: { type: string }
        createdAt: { type: string, format: date-time }
    TreeRequestPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TreeRequest' } }
        nextCursor: { type: string, nullable: true }
    TreeRequestRejection:
      type: object
      properties:
        reason: { type: string, maxLength: 6000, description: At most 300 characters. }
    TreeExportFormat: { type: string, enum: [xlsx, csv] }
    TreeImportErrorCode: { type: string, enum: [missing_name, invalid_name, name_too_long, malformed_row] }
    TreeImportError:
      type: object
      required: [sheet, row, level, code, value]
      properties:
        sheet: { type: string, description: Empty for a .csv file. }
        row: { type: integer, description: 'Starts at 1, as in a spreadsheet program.' }
        level: { $ref: '#/components/schemas/TreeLevel' }
        code: { $ref: '#/components/schemas/TreeImportErrorCode' }
        value: { type: string }
    TreeImportResult:
      type: object
      required: [createdCount, errors, errorCount, rowCount, branchCount, subclanCount, familyCount, preview]
      properties:
        createdCount: { type: integer, description: 0 when there are errors. }
        errors: { type: array, description: The first 100., items: { $ref: '#/components/schemas/TreeImportError' } }
        errorCount: { type: integer }
        rowCount: { type: integer, description: Valid rows. }
        branchCount: { type: integer, description: New branches. }
        subclanCount: { type: integer, description: New sub-clans. }
        familyCount: { type: integer, description: New families. }
        preview:
          type: array
          description: The names in the first 20 rows that add a node.
          items: { type: array, items: { type: string } }
