openapi: 3.0.3
info:
  title: Kalitka records API
  version: 1.0.0
  description: "The API through which a board's records platform writes. The key alone selects the
    association. A PUT upserts up to 1,000 items by `externalId` in one transaction: one invalid
    item stores nothing, and a replay changes nothing. Money is whole kopecks. A null field equals
    an omitted one."
security:
  - associationKey: []
paths:
  /records/association:
    put:
      operationId: putAssociation
      summary: Replace the association's details
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AssociationDetails' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /records/plots:
    put:
      operationId: putPlots
      summary: Upsert plots
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PlotBatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BatchResult' }
        default: { $ref: '#/components/responses/Failure' }
  /records/plots/{externalId}:
    delete:
      operationId: deletePlot
      summary: Delete one record, or answer 409 and name what depends on it
      parameters:
        - { $ref: '#/components/parameters/ExternalId' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /records/members:
    put:
      operationId: putMembers
      summary: Upsert members
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MemberBatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BatchResult' }
        default: { $ref: '#/components/responses/Failure' }
  /records/members/{externalId}:
    delete:
      operationId: deleteMember
      summary: Delete one record, or answer 409 and name what depends on it
      parameters:
        - { $ref: '#/components/parameters/ExternalId' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /records/accruals:
    put:
      operationId: putAccruals
      summary: Upsert accruals
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccrualBatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BatchResult' }
        default: { $ref: '#/components/responses/Failure' }
  /records/accruals/{externalId}:
    delete:
      operationId: deleteAccrual
      summary: Delete one record, or answer 409 and name what depends on it
      parameters:
        - { $ref: '#/components/parameters/ExternalId' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /records/payments:
    put:
      operationId: putPayments
      summary: Upsert payments
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PaymentBatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BatchResult' }
        default: { $ref: '#/components/responses/Failure' }
  /records/payments/{externalId}:
    delete:
      operationId: deletePayment
      summary: Delete one record, or answer 409 and name what depends on it
      parameters:
        - { $ref: '#/components/parameters/ExternalId' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /records/documents:
    put:
      operationId: putDocuments
      summary: Upsert documents
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DocumentBatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BatchResult' }
        default: { $ref: '#/components/responses/Failure' }
  /records/documents/{externalId}:
    delete:
      operationId: deleteDocument
      summary: Delete one record, or answer 409 and name what depends on it
      parameters:
        - { $ref: '#/components/parameters/ExternalId' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /records/meters:
    put:
      operationId: putMeters
      summary: Upsert meters
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MeterBatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BatchResult' }
        default: { $ref: '#/components/responses/Failure' }
  /records/meters/{externalId}:
    delete:
      operationId: deleteMeter
      summary: Delete one record, or answer 409 and name what depends on it
      parameters:
        - { $ref: '#/components/parameters/ExternalId' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /records/readings:
    put:
      operationId: putReadings
      summary: Upsert readings
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReadingBatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BatchResult' }
        default: { $ref: '#/components/responses/Failure' }
    get:
      operationId: listReadings
      summary: List members' readings, newest first
      parameters:
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/ReadingStatus' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReadingList' }
        default: { $ref: '#/components/responses/Failure' }
  /records/readings/{externalId}:
    delete:
      operationId: deleteReading
      summary: Delete one record, or answer 409 and name what depends on it
      parameters:
        - { $ref: '#/components/parameters/ExternalId' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /records/news:
    put:
      operationId: putNews
      summary: Upsert news
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewsItemBatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BatchResult' }
        default: { $ref: '#/components/responses/Failure' }
  /records/news/{externalId}:
    delete:
      operationId: deleteNewsItem
      summary: Delete one record, or answer 409 and name what depends on it
      parameters:
        - { $ref: '#/components/parameters/ExternalId' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /records/votes:
    put:
      operationId: putVotes
      summary: Upsert votes
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VoteBatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BatchResult' }
        default: { $ref: '#/components/responses/Failure' }
  /records/votes/{externalId}:
    delete:
      operationId: deleteVote
      summary: Delete one record, or answer 409 and name what depends on it
      parameters:
        - { $ref: '#/components/parameters/ExternalId' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /records/applications:
    get:
      operationId: listApplications
      summary: List applications, newest first
      parameters:
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/ApplicationStatus' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApplicationList' }
        default: { $ref: '#/components/responses/Failure' }
  /records/applications/{id}/decision:
    post:
      operationId: decideApplication
      summary: Approve or reject an application
      description: Before approving, PUT the member with the plots.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ApplicationDecision' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
        default: { $ref: '#/components/responses/Failure' }
  /records/readings/{id}/decision:
    post:
      operationId: decideReading
      summary: Accept or reject a reading; 409 if the member has replaced it
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReadingDecision' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Reading' }
        default: { $ref: '#/components/responses/Failure' }
  /records/votes/{externalId}/ballots:
    get:
      operationId: listBallots
      summary: List who voted, with the answers once the vote is closed
      parameters:
        - { $ref: '#/components/parameters/ExternalId' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BallotList' }
        default: { $ref: '#/components/responses/Failure' }
  /records/threads:
    get:
      operationId: listThreads
      summary: List threads, latest message first
      parameters:
        - name: unread
          in: query
          schema: { type: boolean }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ThreadList' }
        default: { $ref: '#/components/responses/Failure' }
  /records/threads/{id}/messages:
    get:
      operationId: listMessages
      summary: List a thread's messages, newest first
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessageList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createReply
      summary: Reply in a thread
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReplyRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        default: { $ref: '#/components/responses/Failure' }
  /records/threads/{id}/read:
    post:
      operationId: markThreadRead
      summary: Mark the member's messages as read
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ThreadReadRequest' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /records/uploads:
    post:
      operationId: createUpload
      summary: Upload a JPEG, PNG or PDF of at most 10,485,760 bytes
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
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Upload' }
        default: { $ref: '#/components/responses/Failure' }
  /records/uploads/{id}/url:
    get:
      operationId: getUploadUrl
      summary: Get a signed link to an attachment or a meter photo
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UploadUrl' }
        default: { $ref: '#/components/responses/Failure' }
components:
  securitySchemes:
    associationKey: { type: http, scheme: bearer }
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    ExternalId:
      name: externalId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/ExternalId' }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, minLength: 1, maxLength: 200 }
    Limit:
      name: limit
      in: query
      description: Page size; 50 when omitted.
      schema: { type: integer, minimum: 1, maximum: 200 }
  responses:
    Failure:
      description: An error. A broken rule is 422; a record outside the caller's reach is 404.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string, description: Stable identifier of the cause. }
        message: { type: string }
        fields:
          type: object
          description: A message for each refused field, keyed by its path, such as `items/1/dueDate`.
          additionalProperties: { type: string }
    PeriodKind:
      type: string
      enum: [month, quarter, year]
    AccrualCategory:
      type: string
      enum: [membership, target, electricity, water, other]
    ApplicationKind:
      type: string
      enum: [join, extra_plot]
    ApplicationStatus:
      type: string
      enum: [pending, approved, rejected]
    MeterType:
      type: string
      enum: [electricity_single, electricity_day, electricity_night, water]
    ReadingStatus:
      type: string
      enum: [sent, accepted, rejected]
    Choice:
      type: string
      enum: [for, against, abstain]
    NewsType:
      type: string
      enum: [announcement, event, about]
    MessageAuthor:
      type: string
      enum: [member, board]
    Upload:
      type: object
      required: [id, name, contentType, sizeBytes]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        contentType:
          type: string
          enum: [image/jpeg, image/png, application/pdf]
        sizeBytes: { type: integer, format: int64 }
    UploadUrl:
      type: object
      required: [url]
      properties:
        url:
          type: string
          description: Signed link that a browser opens without a token for 10 minutes.
    Message:
      type: object
      required: [id, threadId, author, text, createdAt]
      properties:
        id: { type: string, format: uuid }
        threadId: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/MessageAuthor' }
        text: { type: string }
        attachment: { $ref: '#/components/schemas/Upload' }
        createdAt: { type: string, format: date-time }
    MessageList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Message' }
        nextCursor: { type: string }
    PlotBatch:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          type: array
          maxItems: 1000
          items: { $ref: '#/components/schemas/PlotRecord' }
    MemberBatch:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          type: array
          maxItems: 1000
          items: { $ref: '#/components/schemas/MemberRecord' }
          x-oapi-codegen-extra-tags: { validate: dive }
    AccrualBatch:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          type: array
          maxItems: 1000
          items: { $ref: '#/components/schemas/AccrualRecord' }
    PaymentBatch:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          type: array
          maxItems: 1000
          items: { $ref: '#/components/schemas/PaymentRecord' }
    DocumentBatch:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          type: array
          maxItems: 1000
          items: { $ref: '#/components/schemas/DocumentRecord' }
    MeterBatch:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          type: array
          maxItems: 1000
          items: { $ref: '#/components/schemas/MeterRecord' }
    ReadingBatch:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          type: array
          maxItems: 1000
          items: { $ref: '#/components/schemas/ReadingRecord' }
    NewsItemBatch:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          type: array
          maxItems: 1000
          items: { $ref: '#/components/schemas/NewsItemRecord' }
    VoteBatch:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          type: array
          maxItems: 1000
          items: { $ref: '#/components/schemas/VoteRecord' }
    ExternalId:
      type: string
      minLength: 1
      maxLength: 200
      description: The platform's own identifier, unique within the association and kind.
    BatchResult:
      type: object
      required: [createdCount, updatedCount, unchangedCount]
      properties:
        createdCount: { type: integer }
        updatedCount: { type: integer }
        unchangedCount: { type: integer }
    AssociationDetails:
      type: object
      description:
        Omitted fields are cleared. `inn`, `account` and `corrAccount` must pass their check
        digits; spaces in them are ignored.
      additionalProperties: false
      required: [name, region, timeZone]
      properties:
        name: { type: string, minLength: 1, maxLength: 200 }
        region: { type: string, minLength: 1, maxLength: 200 }
        timeZone:
          type: string
          minLength: 1
          maxLength: 100
          description: IANA name, such as Europe/Moscow.
        inn: { type: string, maxLength: 50 }
        payeeName: { type: string, maxLength: 160 }
        account: { type: string, maxLength: 50 }
        bic: { type: string, maxLength: 50 }
        bankName: { type: string, maxLength: 200 }
        corrAccount: { type: string, maxLength: 50 }
        aboutText: { type: string, maxLength: 20000 }
        phone: { type: string, maxLength: 50 }
        paymentsCutoffDate: { type: string, format: date }
    PlotRecord:
      type: object
      additionalProperties: false
      required: [externalId, number, areaM2]
      properties:
        externalId: { $ref: '#/components/schemas/ExternalId' }
        number: { type: string, minLength: 1, maxLength: 50 }
        areaM2:
          type: string
          pattern: ^[0-9]{1,7}([.,][0-9]{1,2})?$
          description: a decimal string with at most 7 whole digits and 2 decimals
    MemberRecord:
      type: object
      additionalProperties: false
      required: [externalId, fullName, plotExternalIds]
      properties:
        externalId: { $ref: '#/components/schemas/ExternalId' }
        email:
          type: string
          maxLength: 254
          x-oapi-codegen-extra-tags: { validate: 'omitzero,email_address' }
        fullName: { type: string, minLength: 1, maxLength: 200 }
        phone: { type: string, maxLength: 50 }
        canVote: { type: boolean, description: True when omitted. }
        plotExternalIds:
          type: array
          maxItems: 1000
          items: { $ref: '#/components/schemas/ExternalId' }
          uniqueItems: true
    FormulaInput:
      type: object
      additionalProperties: false
      required: [label, value]
      properties:
        label: { type: string, minLength: 1, maxLength: 200 }
        value: { type: string, minLength: 1, maxLength: 200 }
        unit: { type: string, maxLength: 50 }
    PenaltyRecord:
      type: object
      additionalProperties: false
      required: [from, to, days, ratePct, amountKop]
      properties:
        from: { type: string, format: date }
        to: { type: string, format: date }
        days: { type: integer, minimum: 1, maximum: 36600 }
        ratePct:
          type: string
          pattern: ^[0-9]{1,2}([.,][0-9]{1,8})?$
          description: a decimal string with at most 2 whole digits and 8 decimals
        baseKop: { type: integer, format: int64, minimum: 0, maximum: 100000000000 }
        amountKop: { type: integer, format: int64, minimum: 0, maximum: 100000000000 }
    AccrualRecord:
      type: object
      description: '`periodKind` defaults to month and `category` to other.'
      additionalProperties: false
      required: [externalId, plotExternalId, period, item, amountKop, dueDate, formulaText]
      properties:
        externalId: { $ref: '#/components/schemas/ExternalId' }
        plotExternalId: { $ref: '#/components/schemas/ExternalId' }
        period: { type: string, format: date, description: Any day of the period. }
        periodKind: { $ref: '#/components/schemas/PeriodKind' }
        item: { type: string, minLength: 1, maxLength: 500 }
        category: { $ref: '#/components/schemas/AccrualCategory' }
        amountKop:
          type: integer
          format: int64
          minimum: -100000000000
          maximum: 100000000000
          description: Negative for a recalculation.
        dueDate: { type: string, format: date }
        formulaText: { type: string, maxLength: 1000 }
        formulaInputs:
          type: array
          maxItems: 20
          items: { $ref: '#/components/schemas/FormulaInput' }
        penalties:
          type: array
          maxItems: 200
          items: { $ref: '#/components/schemas/PenaltyRecord' }
    AllocationRecord:
      type: object
      additionalProperties: false
      required: [accrualExternalId, amountKop]
      properties:
        accrualExternalId: { $ref: '#/components/schemas/ExternalId' }
        amountKop: { type: integer, format: int64, minimum: 1, maximum: 100000000000 }
    PaymentRecord:
      type: object
      description:
        Allocations may not exceed the payment or name another plot's accrual. The rest is an
        advance.
      additionalProperties: false
      required: [externalId, plotExternalId, date, amountKop, source]
      properties:
        externalId: { $ref: '#/components/schemas/ExternalId' }
        plotExternalId: { $ref: '#/components/schemas/ExternalId' }
        date: { type: string, format: date }
        amountKop: { type: integer, format: int64, minimum: 1, maximum: 100000000000 }
        source: { type: string, minLength: 1, maxLength: 200 }
        allocations:
          type: array
          maxItems: 1000
          items: { $ref: '#/components/schemas/AllocationRecord' }
    DocumentRecord:
      type: object
      additionalProperties: false
      required: [externalId, plotExternalId, title]
      properties:
        externalId: { $ref: '#/components/schemas/ExternalId' }
        plotExternalId: { $ref: '#/components/schemas/ExternalId' }
        title: { type: string, minLength: 1, maxLength: 200 }
        receivedAt: { type: string, format: date }
    MeterRecord:
      type: object
      additionalProperties: false
      required: [externalId, plotExternalId, type, serial]
      properties:
        externalId: { $ref: '#/components/schemas/ExternalId' }
        plotExternalId: { $ref: '#/components/schemas/ExternalId' }
        type: { $ref: '#/components/schemas/MeterType' }
        serial: { type: string, minLength: 1, maxLength: 100 }
        archived: { type: boolean }
    ReadingRecord:
      type: object
      description: An accepted reading that the board entered. It may be lower than the previous one.
      additionalProperties: false
      required: [externalId, meterExternalId, value, date]
      properties:
        externalId: { $ref: '#/components/schemas/ExternalId' }
        meterExternalId: { $ref: '#/components/schemas/ExternalId' }
        value:
          type: string
          pattern: ^[0-9]{1,7}([.,][0-9]{1,3})?$
          description: a decimal string with at most 7 whole digits and 3 decimals
        date: { type: string, format: date }
    NewsItemRecord:
      type: object
      additionalProperties: false
      required: [externalId, type, title, body, publishedAt]
      properties:
        externalId: { $ref: '#/components/schemas/ExternalId' }
        type: { $ref: '#/components/schemas/NewsType' }
        title: { type: string, minLength: 1, maxLength: 200 }
        body: { type: string, minLength: 1, maxLength: 20000 }
        eventAt: { type: string, format: date-time }
        place: { type: string, maxLength: 200 }
        publishedAt: { type: string, format: date-time }
    VoteQuestionRecord:
      type: object
      additionalProperties: false
      required: [externalId, text]
      properties:
        externalId: { $ref: '#/components/schemas/ExternalId' }
        text: { type: string, minLength: 1, maxLength: 4000 }
        paperForCount: { type: integer, minimum: 0, maximum: 1000000 }
        paperAgainstCount: { type: integer, minimum: 0, maximum: 1000000 }
        paperAbstainCount: { type: integer, minimum: 0, maximum: 1000000 }
    VoteStatus:
      type: string
      enum: [draft, open, closed]
    VoteRecord:
      type: object
      description: Questions freeze on opening; paper counts stay writable. A closed vote never reopens.
      additionalProperties: false
      required: [externalId, title, opensAt, closesAt, quorumPct, eligibleCount, status, questions]
      properties:
        externalId: { $ref: '#/components/schemas/ExternalId' }
        title: { type: string, minLength: 1, maxLength: 200 }
        opensAt: { type: string, format: date-time }
        closesAt: { type: string, format: date-time }
        quorumPct: { type: integer, minimum: 0, maximum: 100 }
        eligibleCount: { type: integer, minimum: 1, maximum: 1000000 }
        status: { $ref: '#/components/schemas/VoteStatus' }
        paperBallotCount: { type: integer, minimum: 0, maximum: 1000000 }
        questions:
          type: array
          minItems: 1
          maxItems: 100
          items: { $ref: '#/components/schemas/VoteQuestionRecord' }
    Author:
      type: object
      description: The account behind a submission. Absent where the account has been deleted.
      required: [email, emailConfirmed]
      properties:
        email: { type: string }
        emailConfirmed: { type: boolean }
        memberExternalId: { type: string }
        fullName: { type: string }
    Application:
      type: object
      required: [id, kind, author, plotNumbers, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ApplicationKind' }
        author: { $ref: '#/components/schemas/Author' }
        fullName: { type: string }
        plotNumbers: { type: string }
        phone: { type: string }
        comment: { type: string }
        status: { $ref: '#/components/schemas/ApplicationStatus' }
        reason: { type: string }
        createdAt: { type: string, format: date-time }
        decidedAt: { type: string, format: date-time }
    ApplicationList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Application' }
        nextCursor: { type: string }
    ApplicationDecision:
      type: object
      description: Approval needs `memberExternalId`; rejection needs `reason`.
      additionalProperties: false
      required: [status]
      properties:
        status:
          type: string
          enum: [approved, rejected]
        memberExternalId: { $ref: '#/components/schemas/ExternalId' }
        reason: { type: string, minLength: 1, maxLength: 4000 }
    Reading:
      type: object
      required: [id, meterExternalId, plotExternalId, value, date, status, submittedAt]
      properties:
        id: { type: string, format: uuid }
        meterExternalId: { type: string }
        plotExternalId: { type: string }
        value: { type: string, description: Decimal string. }
        date: { type: string, format: date }
        status: { $ref: '#/components/schemas/ReadingStatus' }
        photoId: { type: string, format: uuid }
        reason: { type: string }
        submittedAt: { type: string, format: date-time }
        author: { $ref: '#/components/schemas/Author' }
    ReadingList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Reading' }
        nextCursor: { type: string }
    ReadingDecision:
      type: object
      description: Rejection needs `reason`.
      additionalProperties: false
      required: [status]
      properties:
        status:
          type: string
          enum: [accepted, rejected]
        reason: { type: string, minLength: 1, maxLength: 4000 }
    BallotAnswer:
      type: object
      required: [questionExternalId, choice]
      properties:
        questionExternalId: { type: string }
        choice: { $ref: '#/components/schemas/Choice' }
    Ballot:
      type: object
      required: [id, memberExternalId, fullName, castAt]
      properties:
        id: { type: string, format: uuid }
        memberExternalId: { type: string }
        fullName: { type: string }
        castAt: { type: string, format: date-time }
        answers:
          type: array
          items: { $ref: '#/components/schemas/BallotAnswer' }
    BallotList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Ballot' }
        nextCursor: { type: string }
    Thread:
      type: object
      required: [id, subject, author, updatedAt, unreadCount, lastMessage]
      properties:
        id: { type: string, format: uuid }
        subject: { type: string }
        author: { $ref: '#/components/schemas/Author' }
        updatedAt: { type: string, format: date-time }
        unreadCount: { type: integer }
        lastMessage: { $ref: '#/components/schemas/Message' }
    ThreadList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Thread' }
        nextCursor: { type: string }
    ReplyRequest:
      type: object
      description: Needs text, an attachment, or both.
      additionalProperties: false
      properties:
        id:
          type: string
          format: uuid
          description:
            Client-generated. A repeat returns the first result; the same id with other content is
            409.
        text: { type: string, maxLength: 4000 }
        attachmentId: { type: string, format: uuid }
    ThreadReadRequest:
      type: object
      additionalProperties: false
      required: [lastMessageId]
      properties:
        lastMessageId: { type: string, format: uuid }
