openapi: 3.0.3
info:
  title: Doorstep API
  version: 1.0.0
  description: >-
    The API of the officers' app, and the back-office API for a lender's loan
    system. HTTPS only. Absent values in responses are null. Amounts and rates
    are decimal strings. Every officer write is idempotent.
servers:
  - url: /
security:
  - officerToken: []
tags:
  - name: Public
  - name: Officer
    description: >-
      A former assignee can still send edits, sessions, media and deletions of
      their own media while the case is open. Other officers get 404.
  - name: Back office
    description: >-
      A reviewer key reads cases, media and officers, and decides on cases.
      Every other operation needs an administrator key.

paths:
  /health:
    get:
      operationId: getHealth
      tags: [Public]
      summary: Check the database and the media directory
      security: []
      responses:
        '200':
          description: Both are usable.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: {type: string, enum: [ok]}
        default: {$ref: '#/components/responses/Error'}
  /ping:
    head:
      operationId: ping
      tags: [Public]
      summary: Check that the server is reachable
      description: The app adds a cache-busting query parameter.
      x-eov-allow-unknown-query-parameters: true
      security: []
      responses:
        '204': {description: Reachable.}
  /config:
    get:
      operationId: getConfig
      tags: [Public]
      summary: Read the app versions, radii and currency
      security: []
      responses:
        '200':
          description: The configuration.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AppConfig'}
        default: {$ref: '#/components/responses/Error'}

  /auth/otp/request:
    post:
      operationId: requestOtp
      tags: [Public]
      summary: Send a sign-in code by SMS
      description: >-
        Errors: 404 `not_registered`, 429 `resend_too_soon`,
        429 `rate_limited`, 502 `sms_failed`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [phone]
              properties:
                phone: {$ref: '#/components/schemas/PhoneInput'}
      responses:
        '200':
          description: The code was sent.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/OtpChallenge'}
        default: {$ref: '#/components/responses/Error'}
  /auth/otp/verify:
    post:
      operationId: verifyOtp
      tags: [Public]
      summary: Exchange a sign-in code for tokens
      description: >-
        Errors: 400 `code_incorrect`, 400 `code_expired`, 404 `not_registered`,
        429 `code_locked`, 429 `rate_limited`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [phone, code]
              properties:
                phone: {$ref: '#/components/schemas/PhoneInput'}
                code: {type: string, pattern: '^\d{6}$'}
      responses:
        '200':
          description: Signed in.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SignIn'}
        default: {$ref: '#/components/responses/Error'}
  /auth/refresh:
    post:
      operationId: refreshTokens
      tags: [Public]
      summary: Rotate the tokens
      description: >-
        A refresh token stays valid until its successor is first used.
        Errors: 401 `unauthorized`.
      security: []
      requestBody: {$ref: '#/components/requestBodies/RefreshToken'}
      responses:
        '200':
          description: New tokens.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Tokens'}
        default: {$ref: '#/components/responses/Error'}
  /auth/logout:
    post:
      operationId: logout
      tags: [Public]
      summary: Revoke every token of a sign-in
      security: []
      requestBody: {$ref: '#/components/requestBodies/RefreshToken'}
      responses:
        '204': {description: 'Revoked, or already invalid.'}
        default: {$ref: '#/components/responses/Error'}

  /cases:
    get:
      operationId: syncCases
      tags: [Officer]
      summary: List the cases that changed since a cursor
      parameters:
        - name: since
          in: query
          description: The `nextSince` of the previous page. Omit it for all cases.
          schema: {type: string, pattern: '^\d{1,18}$'}
      responses:
        '200':
          description: One page of changes.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SyncPage'}
        default: {$ref: '#/components/responses/Error'}
  /cases/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: editCase
      tags: [Officer]
      summary: Save edited borrower and loan fields
      description: >-
        Values equal to the stored ones succeed in any status.
        Errors: 403 `case_closed`, 409 `deal_number_taken`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CaseEdit'}
      responses:
        '200': {$ref: '#/components/responses/Case'}
        default: {$ref: '#/components/responses/Error'}
  /cases/{id}/complete:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: completeCase
      tags: [Officer]
      summary: Complete a case
      description: >-
        A repeated `operationId`, or a case that is already completed, changes
        nothing. Errors: 403 `case_reassigned`, 409 `evidence_missing`,
        409 `invalid_status`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [operationId]
              properties:
                operationId: {$ref: '#/components/schemas/Id'}
      responses:
        '200': {$ref: '#/components/responses/Case'}
        default: {$ref: '#/components/responses/Error'}
  /cases/{id}/forward:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: forwardCase
      tags: [Officer]
      summary: Forward a case to the committee
      description: >-
        A repeated `operationId` changes nothing. Errors: 403 `case_reassigned`,
        409 `uploads_pending`, 409 `evidence_missing`, 409 `invalid_status`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [operationId, mediaIds]
              properties:
                operationId: {$ref: '#/components/schemas/Id'}
                mediaIds:
                  description: The media that the phone expects the server to hold.
                  type: array
                  maxItems: 2000
                  items: {$ref: '#/components/schemas/Id'}
      responses:
        '200': {$ref: '#/components/responses/Case'}
        default: {$ref: '#/components/responses/Error'}
  /cases/{id}/media:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listCaseMedia
      tags: [Officer]
      summary: List a case's media, deleted records included
      responses:
        '200':
          description: The media, oldest first.
          content:
            application/json:
              schema:
                type: object
                required: [media]
                properties:
                  media:
                    type: array
                    items: {$ref: '#/components/schemas/Media'}
        default: {$ref: '#/components/responses/Error'}
  /sessions:
    post:
      operationId: saveSession
      tags: [Officer]
      summary: Save the start or the end of a visit
      description: >-
        The first request for an id can already carry the end. An ended session
        is immutable. Errors: 403 `case_closed`, 409 `session_ended`,
        409 `session_conflict`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SessionInput'}
      responses:
        '200':
          description: The stored session and its case.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SavedSession'}
        default: {$ref: '#/components/responses/Error'}
  /media:
    post:
      operationId: registerMedia
      tags: [Officer]
      summary: Register one file, or read its upload progress
      description: >-
        Audio chunks share one media id and can arrive in any order.
        Errors: 403 `case_closed`, 409 `invalid_status` (no visit yet),
        409 `media_conflict`, 410 `media_deleted`, 413 `file_too_large`,
        415 `file_type_mismatch`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/MediaInput'}
      responses:
        '200':
          description: Where to upload, and from which byte.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MediaRegistration'}
        default: {$ref: '#/components/responses/Error'}
  /media/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      operationId: deleteMedia
      tags: [Officer]
      summary: Soft-delete a record and remove its files
      description: 'Errors: 403 `delete_not_allowed`, 403 `case_closed` (former assignee).'
      responses:
        '204': {description: 'Deleted, now or earlier.'}
        default: {$ref: '#/components/responses/Error'}
  /media/{id}/files/{chunkIndex}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - name: chunkIndex
        in: path
        required: true
        schema: {$ref: '#/components/schemas/ChunkIndex'}
    put:
      operationId: uploadFile
      tags: [Officer]
      summary: Upload a registered file (the `uploadUrl`)
      description: >-
        Bytes that arrive before a connection is aborted are kept.
        Errors: 409 `offset_mismatch`, 410 `media_deleted`, 413 `file_too_large`,
        415 `file_type_mismatch`, 422 `hash_mismatch`.
      parameters:
        - name: Content-Range
          in: header
          description: Optional for the whole file. The start must not exceed `receivedBytes`.
          schema: {type: string, pattern: '^bytes \d+-\d+/\d+$'}
      requestBody:
        content:
          application/octet-stream:
            schema: {type: string, format: binary}
      responses:
        '200':
          description: >-
            A non-null `remoteKey` acknowledges that the file is verified and
            durable. It is null when the range ends before the file does.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/UploadProgress'}
        default: {$ref: '#/components/responses/Error'}
  /media/{id}/content:
    parameters:
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/ChunkIndex'
    get:
      operationId: getMediaContent
      tags: [Officer]
      summary: Download a stored file, or one `Range` of it
      responses:
        '200': {$ref: '#/components/responses/File'}
        '206': {$ref: '#/components/responses/File'}
        default: {$ref: '#/components/responses/Error'}
  /media/{id}/thumbnail:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getMediaThumbnail
      tags: [Officer]
      summary: Download the JPEG thumbnail of an image
      responses:
        '200': {$ref: '#/components/responses/File'}
        default: {$ref: '#/components/responses/Error'}

  /back-office/officers:
    get:
      operationId: listOfficers
      tags: [Back office]
      summary: List officers by name
      security: [apiKey: []]
      parameters:
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Active'
        - $ref: '#/components/parameters/Page'
        - $ref: '#/components/parameters/PageSize'
      responses:
        '200': {$ref: '#/components/responses/UserPage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createOfficer
      tags: [Back office]
      summary: Provision an officer
      description: 'Errors: 409 `phone_taken`.'
      security: [apiKey: []]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [name, phone]
              properties:
                name: {$ref: '#/components/schemas/Name'}
                phone: {$ref: '#/components/schemas/PhoneInput'}
      responses:
        '201': {$ref: '#/components/responses/User'}
        default: {$ref: '#/components/responses/Error'}
  /back-office/officers/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: updateOfficer
      tags: [Back office]
      summary: Edit, deactivate or reactivate an officer
      description: 'Errors: 409 `phone_taken`.'
      security: [apiKey: []]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                name: {$ref: '#/components/schemas/Name'}
                phone: {$ref: '#/components/schemas/PhoneInput'}
                active: {type: boolean}
      responses:
        '200': {$ref: '#/components/responses/User'}
        default: {$ref: '#/components/responses/Error'}
  /back-office/staff:
    get:
      operationId: listStaff
      tags: [Back office]
      summary: List administrators and reviewers by name
      security: [apiKey: []]
      parameters:
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Active'
        - $ref: '#/components/parameters/Page'
        - $ref: '#/components/parameters/PageSize'
      responses:
        '200': {$ref: '#/components/responses/UserPage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createStaff
      tags: [Back office]
      summary: Provision an administrator or a reviewer
      description: 'Errors: 409 `phone_taken`.'
      security: [apiKey: []]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [name, phone, role]
              properties:
                name: {$ref: '#/components/schemas/Name'}
                phone: {$ref: '#/components/schemas/PhoneInput'}
                role: {$ref: '#/components/schemas/StaffRole'}
      responses:
        '201': {$ref: '#/components/responses/User'}
        default: {$ref: '#/components/responses/Error'}
  /back-office/staff/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: updateStaff
      tags: [Back office]
      summary: Edit, deactivate or reactivate a staff member
      description: 'Errors: 409 `phone_taken`, 409 `last_administrator`.'
      security: [apiKey: []]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                name: {$ref: '#/components/schemas/Name'}
                phone: {$ref: '#/components/schemas/PhoneInput'}
                role: {$ref: '#/components/schemas/StaffRole'}
                active: {type: boolean}
      responses:
        '200': {$ref: '#/components/responses/User'}
        default: {$ref: '#/components/responses/Error'}
  /back-office/cases:
    get:
      operationId: listCases
      tags: [Back office]
      summary: List cases with their flags
      description: >-
        With `status=forwarded` the case that has waited longest is first.
        Otherwise the newest case is first.
      security: [apiKey: []]
      parameters:
        - name: status
          in: query
          schema: {$ref: '#/components/schemas/CaseStatus'}
        - name: officerId
          in: query
          schema: {$ref: '#/components/schemas/Id'}
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Page'
        - $ref: '#/components/parameters/PageSize'
      responses:
        '200':
          description: One page of cases.
          content:
            application/json:
              schema:
                allOf:
                  - $ref: '#/components/schemas/Paging'
                  - type: object
                    required: [items]
                    properties:
                      items:
                        type: array
                        items: {$ref: '#/components/schemas/CaseSummary'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createCase
      tags: [Back office]
      summary: Create a case and assign it
      description: 'Errors: 409 `deal_number_taken`.'
      security: [apiKey: []]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CaseInput'}
      responses:
        '201': {$ref: '#/components/responses/Case'}
        default: {$ref: '#/components/responses/Error'}
  /back-office/cases/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: correctLocation
      tags: [Back office]
      summary: Correct the expected location, before the first visit
      description: >-
        Values equal to the stored ones succeed in any status.
        Errors: 409 `location_locked`.
      security: [apiKey: []]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                expectedAddress: {$ref: '#/components/schemas/Address'}
                expectedLat: {$ref: '#/components/schemas/Latitude'}
                expectedLng: {$ref: '#/components/schemas/Longitude'}
      responses:
        '200': {$ref: '#/components/responses/Case'}
        default: {$ref: '#/components/responses/Error'}
  /back-office/cases/{id}/assign:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: assignCase
      tags: [Back office]
      summary: Reassign a case, keeping its status and evidence
      description: 'Errors: 409 `invalid_status` for an accepted case.'
      security: [apiKey: []]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [officerId]
              properties:
                officerId: {$ref: '#/components/schemas/Id'}
      responses:
        '200': {$ref: '#/components/responses/Case'}
        default: {$ref: '#/components/responses/Error'}
  /back-office/cases/{id}/accept:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: acceptCase
      tags: [Back office]
      summary: Accept a forwarded case
      description: 'Errors: 409 `invalid_status`, 409 `case_changed`.'
      security: [apiKey: []]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                version: {$ref: '#/components/schemas/ReviewedVersion'}
      responses:
        '200': {$ref: '#/components/responses/Case'}
        default: {$ref: '#/components/responses/Error'}
  /back-office/cases/{id}/rework:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: returnCaseForRework
      tags: [Back office]
      summary: Return a forwarded case to its officer, with notes
      description: 'Errors: 409 `invalid_status`, 409 `case_changed`.'
      security: [apiKey: []]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [notes]
              properties:
                notes: {type: string, maxLength: 2000}
                version: {$ref: '#/components/schemas/ReviewedVersion'}
      responses:
        '200': {$ref: '#/components/responses/Case'}
        default: {$ref: '#/components/responses/Error'}
  /back-office/cases/{id}/report:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getVisitReport
      tags: [Back office]
      summary: Read a case's evidence, edits, flags and history
      security: [apiKey: []]
      responses:
        '200':
          description: The visit report.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/VisitReport'}
        default: {$ref: '#/components/responses/Error'}
  /back-office/media/{id}/content:
    parameters:
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/ChunkIndex'
    get:
      operationId: getBackOfficeMediaContent
      tags: [Back office]
      summary: Download a stored file, or one `Range` of it
      security: [apiKey: []]
      responses:
        '200': {$ref: '#/components/responses/File'}
        '206': {$ref: '#/components/responses/File'}
        default: {$ref: '#/components/responses/Error'}
  /back-office/media/{id}/thumbnail:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getBackOfficeMediaThumbnail
      tags: [Back office]
      summary: Download the JPEG thumbnail of an image
      security: [apiKey: []]
      responses:
        '200': {$ref: '#/components/responses/File'}
        default: {$ref: '#/components/responses/Error'}

components:
  securitySchemes:
    officerToken:
      type: http
      scheme: bearer
      description: The `accessToken` of a sign-in.
    apiKey:
      type: http
      scheme: bearer
      description: An API key from the server's command line.

  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: {$ref: '#/components/schemas/Id'}
    ChunkIndex:
      name: chunkIndex
      in: query
      description: Defaults to 0.
      schema: {$ref: '#/components/schemas/ChunkIndex'}
    Search:
      name: search
      in: query
      description: Part of a name or a phone number, and for cases also of a deal number or an address.
      allowReserved: true
      allowEmptyValue: true
      schema: {type: string, maxLength: 300}
    Active:
      name: active
      in: query
      schema: {type: boolean}
    Page:
      name: page
      in: query
      description: Defaults to 1.
      schema: {type: integer, minimum: 1, maximum: 1000000}
    PageSize:
      name: pageSize
      in: query
      description: Defaults to 50.
      schema: {type: integer, minimum: 1, maximum: 200}

  requestBodies:
    RefreshToken:
      required: true
      content:
        application/json:
          schema:
            type: object
            required: [refreshToken]
            properties:
              refreshToken: {type: string, maxLength: 200}

  responses:
    Error:
      description: >-
        The errors that the operation names, and: 400 `invalid_request`,
        401 `unauthorized`, 403 `forbidden`, 403 `https_required`,
        404 `not_found`, 413 `body_too_large`, 416 `range_not_satisfiable`,
        500 `internal_error`, 503 `unavailable`.
      headers:
        Retry-After:
          description: Seconds to wait, with `resend_too_soon` and `rate_limited`.
          schema: {type: integer}
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}
    Case:
      description: The case as it is now.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Case'}
    User:
      description: The officer or staff member.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/User'}
    UserPage:
      description: One page of officers or staff members.
      content:
        application/json:
          schema:
            allOf:
              - $ref: '#/components/schemas/Paging'
              - type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: {$ref: '#/components/schemas/User'}
    File:
      description: The file's bytes.
      content:
        '*/*':
          schema: {type: string, format: binary}

  schemas:
    Id:
      description: A UUID in lowercase.
      type: string
      pattern: &uuidPattern '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'
    Time:
      type: string
      format: date-time
    Name:
      type: string
      maxLength: 120
    DealNumber:
      type: string
      maxLength: 40
    Address:
      type: string
      maxLength: 300
    PhoneInput:
      description: An international number. Spaces, dashes, brackets and a leading `00` are accepted.
      type: string
      maxLength: 40
    Decimal:
      type: string
      pattern: '^\d+(\.\d+)?$'
      maxLength: 20
    Latitude:
      type: number
      minimum: -90
      maximum: 90
    Longitude:
      type: number
      minimum: -180
      maximum: 180
    ChunkIndex:
      type: integer
      minimum: 0
      maximum: 999
    Sha256:
      type: string
      pattern: '^[0-9a-f]{64}$'
    CaseStatus:
      type: string
      enum: [assigned, in_progress, completed, forwarded, rework, accepted]
    StaffRole:
      type: string
      enum: [administrator, reviewer]
    ReviewedVersion:
      description: The case `version` that was reviewed. The decision is refused when the case has changed since.
      type: integer

    Error:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code: {type: string}
        message: {type: string}
        fields:
          description: A message for each invalid field, with `invalid_request`, `phone_taken` and `deal_number_taken`.
          type: object
          additionalProperties: {type: string}
        attemptsLeft:
          description: With `code_incorrect`.
          type: integer
        retryAfterSeconds:
          description: Equal to the `Retry-After` header.
          type: integer
        missing:
          description: With `evidence_missing`.
          type: array
          items: {type: string, enum: [audio, photo]}
        receivedBytes:
          description: With `offset_mismatch`.
          type: integer

    AppConfig:
      type: object
      additionalProperties: false
      required:
        [
          minVersion,
          latestVersion,
          matchRadiusM,
          warnRadiusM,
          currencyCode,
          androidStoreUrl,
          iosStoreUrl,
        ]
      properties:
        minVersion: {type: string}
        latestVersion: {type: string}
        matchRadiusM: {type: integer}
        warnRadiusM: {type: integer}
        currencyCode: {type: string}
        androidStoreUrl: {type: string, nullable: true}
        iosStoreUrl: {type: string, nullable: true}

    OtpChallenge:
      type: object
      required: [resendAfterSeconds, expiresInSeconds]
      properties:
        resendAfterSeconds: {type: integer}
        expiresInSeconds: {type: integer}
    Tokens:
      type: object
      required: [accessToken, refreshToken]
      properties:
        accessToken: {type: string}
        refreshToken: {type: string}
    SignIn:
      allOf:
        - $ref: '#/components/schemas/Tokens'
        - type: object
          required: [officer]
          properties:
            officer: {$ref: '#/components/schemas/Officer'}
    Officer:
      type: object
      required: [id, phone, name, orgId, active]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        phone: {type: string}
        name: {type: string}
        orgId: {$ref: '#/components/schemas/Id'}
        active: {type: boolean}
    User:
      allOf:
        - $ref: '#/components/schemas/Officer'
        - type: object
          required: [role]
          properties:
            role: {type: string, enum: [officer, administrator, reviewer]}

    Case:
      type: object
      required:
        [
          id,
          dealNumber,
          officerId,
          status,
          reworkNotes,
          expectedLat,
          expectedLng,
          expectedAddress,
          borrowerName,
          borrowerPhone,
          loanAmount,
          ratePct,
          tenureMonths,
          emi,
          forwardedAt,
          updatedAt,
          version,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        dealNumber: {type: string}
        officerId: {$ref: '#/components/schemas/Id'}
        status: {$ref: '#/components/schemas/CaseStatus'}
        reworkNotes:
          description: The notes of the latest return, until the case is accepted.
          type: string
          nullable: true
        expectedLat: {type: number}
        expectedLng: {type: number}
        expectedAddress: {type: string}
        borrowerName: {type: string}
        borrowerPhone: {type: string}
        loanAmount: {$ref: '#/components/schemas/Decimal'}
        ratePct: {$ref: '#/components/schemas/Decimal'}
        tenureMonths: {type: integer}
        emi: {$ref: '#/components/schemas/Decimal'}
        forwardedAt: {type: string, format: date-time, nullable: true}
        updatedAt: {$ref: '#/components/schemas/Time'}
        version:
          description: Grows with every change to the case, its sessions or its media.
          type: integer
    CaseEdit:
      type: object
      additionalProperties: false
      properties:
        borrowerName: {$ref: '#/components/schemas/Name'}
        borrowerPhone: {$ref: '#/components/schemas/PhoneInput'}
        dealNumber: {$ref: '#/components/schemas/DealNumber'}
        loanAmount: {$ref: '#/components/schemas/Decimal'}
        ratePct: {$ref: '#/components/schemas/Decimal'}
        tenureMonths: {type: integer}
        emi:
          description: Ignored. The server derives it from the amount, rate and tenure.
          type: string
          nullable: true
    CaseInput:
      type: object
      additionalProperties: false
      required:
        [
          officerId,
          dealNumber,
          borrowerName,
          borrowerPhone,
          expectedAddress,
          expectedLat,
          expectedLng,
          loanAmount,
          ratePct,
          tenureMonths,
        ]
      properties:
        officerId: {$ref: '#/components/schemas/Id'}
        dealNumber: {$ref: '#/components/schemas/DealNumber'}
        borrowerName: {$ref: '#/components/schemas/Name'}
        borrowerPhone: {$ref: '#/components/schemas/PhoneInput'}
        expectedAddress: {$ref: '#/components/schemas/Address'}
        expectedLat: {$ref: '#/components/schemas/Latitude'}
        expectedLng: {$ref: '#/components/schemas/Longitude'}
        loanAmount: {$ref: '#/components/schemas/Decimal'}
        ratePct: {$ref: '#/components/schemas/Decimal'}
        tenureMonths: {type: integer}
    SyncedCase:
      allOf:
        - $ref: '#/components/schemas/Case'
        - type: object
          required: [sessions, media]
          properties:
            sessions:
              type: array
              items: {$ref: '#/components/schemas/Session'}
            media:
              description: Includes deleted records. Empty for an accepted case.
              type: array
              items: {$ref: '#/components/schemas/Media'}
    SyncPage:
      type: object
      required: [cases, removedCaseIds, nextSince, hasMore]
      properties:
        cases:
          type: array
          items: {$ref: '#/components/schemas/SyncedCase'}
        removedCaseIds:
          description: Cases that are now assigned to another officer.
          type: array
          items: {$ref: '#/components/schemas/Id'}
        nextSince: {type: string}
        hasMore: {type: boolean}

    AudioGap:
      type: object
      additionalProperties: false
      required: [offsetMs, durationMs, reason]
      properties:
        offsetMs: {type: number, minimum: 0}
        durationMs: {type: number, minimum: 0}
        reason: {type: string, enum: [call, silence]}
    SessionFields:
      type: object
      required: [id, caseId, startedAt, startLat, startLng, startAccuracyM]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        caseId: {$ref: '#/components/schemas/Id'}
        startedAt: {$ref: '#/components/schemas/Time'}
        startLat: {$ref: '#/components/schemas/Latitude'}
        startLng: {$ref: '#/components/schemas/Longitude'}
        startAccuracyM: {type: number, minimum: 0}
        endedAt: {type: string, format: date-time, nullable: true}
        endLat: {type: number, minimum: -90, maximum: 90, nullable: true}
        endLng: {type: number, minimum: -180, maximum: 180, nullable: true}
        endAccuracyM: {type: number, minimum: 0, nullable: true}
        durationMs:
          description: From the phone's monotonic clock.
          type: number
          minimum: 0
          nullable: true
        audioMediaId:
          description: Can name media that is not registered. Null when no audio was saved.
          type: string
          pattern: *uuidPattern
          nullable: true
        audioChunkCount: {type: integer, minimum: 0, maximum: 1000}
        audioGaps:
          type: array
          items: {$ref: '#/components/schemas/AudioGap'}
        consentConfirmedAt: {type: string, format: date-time, nullable: true}
        notes: {type: string, maxLength: 2000, nullable: true}
        isLocationMocked: {type: boolean}
        wasInterrupted: {type: boolean}
    SessionInput:
      allOf:
        - $ref: '#/components/schemas/SessionFields'
        - type: object
          required: [deviceTime]
          properties:
            deviceTime:
              description: The phone's clock when it sends the request.
              type: string
              format: date-time
    Session:
      allOf:
        - $ref: '#/components/schemas/SessionFields'
        - type: object
          required:
            [
              officerId,
              endedAt,
              endLat,
              endLng,
              endAccuracyM,
              durationMs,
              distanceStartM,
              locationCheck,
              audioMediaId,
              audioChunkCount,
              audioGaps,
              consentConfirmedAt,
              notes,
              isLocationMocked,
              wasInterrupted,
              clockSkewMs,
            ]
          properties:
            officerId: {$ref: '#/components/schemas/Id'}
            distanceStartM: {type: number}
            locationCheck: {type: string, enum: [pass, warn, fail]}
            clockSkewMs:
              description: The largest error seen in the phone's clock. Positive when it was ahead.
              type: number
    SavedSession:
      type: object
      required: [session, case]
      properties:
        session: {$ref: '#/components/schemas/Session'}
        case: {$ref: '#/components/schemas/Case'}

    MediaFields:
      type: object
      required:
        [
          id,
          caseId,
          kind,
          section,
          collateral,
          source,
          capturedAt,
          sizeBytes,
          mime,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        caseId: {$ref: '#/components/schemas/Id'}
        sessionId: {type: string, pattern: *uuidPattern, nullable: true}
        kind: {type: string, enum: [audio, photo, document]}
        section:
          {type: string, enum: [business, residence, mortgage, other, none]}
        collateral: {type: boolean}
        source: {type: string, enum: [camera, gallery, file, recorder]}
        lat: {type: number, minimum: -90, maximum: 90, nullable: true}
        lng: {type: number, minimum: -180, maximum: 180, nullable: true}
        accuracyM: {type: number, minimum: 0, nullable: true}
        isLocationMocked: {type: boolean}
        locationFixedAt: {type: string, format: date-time, nullable: true}
        capturedAt: {$ref: '#/components/schemas/Time'}
        title: {type: string, maxLength: 120, nullable: true}
        sizeBytes: {type: integer, minimum: 1}
        mime: {type: string, maxLength: 100}
        durationMs: {type: number, minimum: 0, nullable: true}
    MediaInput:
      description: '`sizeBytes`, `mime`, `sha256` and `durationMs` describe the one file.'
      allOf:
        - $ref: '#/components/schemas/MediaFields'
        - type: object
          required: [sha256]
          properties:
            sha256: {$ref: '#/components/schemas/Sha256'}
            chunkIndex: {$ref: '#/components/schemas/ChunkIndex'}
    Media:
      description: '`sizeBytes` and `durationMs` are sums. `mime` and `remoteKey` belong to the first file.'
      allOf:
        - $ref: '#/components/schemas/MediaFields'
        - type: object
          required:
            [
              sessionId,
              officerId,
              lat,
              lng,
              accuracyM,
              isLocationMocked,
              locationFixedAt,
              title,
              deleted,
              remoteKey,
              durationMs,
              files,
            ]
          properties:
            officerId: {$ref: '#/components/schemas/Id'}
            deleted: {type: boolean}
            remoteKey: {type: string, nullable: true}
            files:
              type: array
              items: {$ref: '#/components/schemas/MediaFile'}
    MediaFile:
      type: object
      additionalProperties: false
      required: [chunkIndex, sizeBytes, sha256, mime, durationMs, remoteKey]
      properties:
        chunkIndex: {$ref: '#/components/schemas/ChunkIndex'}
        sizeBytes: {type: integer}
        sha256: {$ref: '#/components/schemas/Sha256'}
        mime: {type: string}
        durationMs: {type: number, nullable: true}
        remoteKey:
          description: Null until the file is stored.
          type: string
          nullable: true
    UploadProgress:
      type: object
      required: [remoteKey, receivedBytes]
      properties:
        remoteKey: {type: string, nullable: true}
        receivedBytes:
          description: Less than `sizeBytes` whenever `remoteKey` is null.
          type: integer
    MediaRegistration:
      allOf:
        - $ref: '#/components/schemas/UploadProgress'
        - type: object
          required: [id, uploadUrl]
          properties:
            id: {$ref: '#/components/schemas/Id'}
            uploadUrl:
              description: A path relative to the API's origin.
              type: string

    Paging:
      type: object
      required: [page, pageSize, totalCount]
      properties:
        page: {type: integer}
        pageSize: {type: integer}
        totalCount: {type: integer}
    Flag:
      type: object
      additionalProperties: false
      required: [code, sessionId, mediaId]
      properties:
        code:
          type: string
          enum:
            [
              location_warn,
              location_fail,
              poor_accuracy,
              mocked_location,
              clock_skew,
              interrupted_visit,
              audio_gaps,
              photo_far,
              gallery_source,
              duplicate_file,
            ]
        sessionId: {type: string, pattern: *uuidPattern, nullable: true}
        mediaId:
          description: Null for a flag on the session itself.
          type: string
          pattern: *uuidPattern
          nullable: true
        distanceM: {type: number}
        accuracyM: {type: number}
        clockSkewMs: {type: number}
        gapCount: {type: integer}
        gapDurationMs: {type: number}
        otherCases:
          type: array
          items:
            type: object
            required: [id, dealNumber]
            properties:
              id: {$ref: '#/components/schemas/Id'}
              dealNumber: {type: string}
    CaseSummary:
      allOf:
        - $ref: '#/components/schemas/Case'
        - type: object
          required: [officerName, flags]
          properties:
            officerName: {type: string}
            flags:
              type: array
              items: {$ref: '#/components/schemas/Flag'}
    FieldEdit:
      type: object
      required: [field, oldValue, newValue, officerName, editedAt]
      properties:
        field: {type: string}
        oldValue: {type: string}
        newValue: {type: string}
        officerName: {type: string}
        editedAt: {$ref: '#/components/schemas/Time'}
    AuditEntry:
      type: object
      required: [action, actorType, actorName, details, createdAt]
      properties:
        action:
          type: string
          enum:
            - case.created
            - case.location_corrected
            - case.reassigned
            - case.edited
            - case.completed
            - case.forwarded
            - case.returned
            - case.accepted
            - session.started
            - session.ended
            - session.recorded
            - media.registered
            - media.uploaded
            - media.deleted
        actorType: {type: string, enum: [officer, staff, api_key, cli]}
        actorName: {type: string}
        details: {type: object, additionalProperties: true}
        createdAt: {$ref: '#/components/schemas/Time'}
    VisitReport:
      type: object
      required: [case, officers, edits, sessions, media, flags, history]
      properties:
        case: {$ref: '#/components/schemas/Case'}
        officers:
          description: The current assignee and the former ones.
          type: array
          items: {$ref: '#/components/schemas/User'}
        edits:
          type: array
          items: {$ref: '#/components/schemas/FieldEdit'}
        sessions:
          type: array
          items: {$ref: '#/components/schemas/Session'}
        media:
          type: array
          items: {$ref: '#/components/schemas/Media'}
        flags:
          type: array
          items: {$ref: '#/components/schemas/Flag'}
        history:
          type: array
          items: {$ref: '#/components/schemas/AuditEntry'}
