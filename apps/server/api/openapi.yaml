openapi: 3.0.3
info:
  title: Kalitka member API
  version: 1.0.0
  description:
    The API of the phone app. Money is whole kopecks; readings, areas and rates are decimal
    strings. Error messages follow `Accept-Language` (`ru` or `en`). An applicant reaches only
    operations marked `x-applicant-access` and gets 403 elsewhere.
security:
  - sessionToken: []
paths:
  /auth/signup:
    post:
      operationId: signUp
      summary: Create an account and look its e-mail up in the register
      description: Repeating the request with the same password signs in.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/signin:
    post:
      operationId: signIn
      summary: Start a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/signout:
    post:
      operationId: signOut
      summary: Revoke the current session
      x-applicant-access: true
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /auth/reset:
    post:
      operationId: requestPasswordReset
      summary: Mail a reset link; the answer is the same for unknown addresses
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetRequest' }
      responses:
        '202': { description: Accepted }
        default: { $ref: '#/components/responses/Failure' }
  /auth/confirmation:
    post:
      operationId: resendConfirmation
      summary: Mail the confirmation link again
      x-applicant-access: true
      responses:
        '202': { description: Accepted }
        default: { $ref: '#/components/responses/Failure' }
  /me:
    get:
      operationId: getAccount
      summary: Read the account and its association
      x-applicant-access: true
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateAccount
      summary: Change preferences
      x-applicant-access: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteAccount
      summary: Delete the login with its applications, threads and their files
      x-applicant-access: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountDeletion' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /associations:
    get:
      operationId: searchAssociations
      summary: Find associations by name or region
      x-applicant-access: true
      parameters:
        - name: q
          in: query
          required: true
          schema: { type: string, minLength: 2, maxLength: 200 }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssociationSummaryList' }
        default: { $ref: '#/components/responses/Failure' }
  /applications:
    get:
      operationId: listApplications
      summary: List own applications, newest first
      x-applicant-access: true
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApplicationList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createApplication
      summary: Apply to join an association, or for another plot
      x-applicant-access: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ApplicationRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
        default: { $ref: '#/components/responses/Failure' }
  /applications/{id}:
    delete:
      operationId: withdrawApplication
      summary: Withdraw an own pending application
      description: The application is deleted, so a repeat is 404. A decided one is 409 `application_not_pending`.
      x-applicant-access: true
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /plots:
    get:
      operationId: listPlots
      summary: List own plots in natural order
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlotList' }
        default: { $ref: '#/components/responses/Failure' }
  /accruals:
    get:
      operationId: listAccruals
      summary: List a plot's accruals, newest period first
      parameters:
        - name: plotId
          in: query
          required: true
          schema: { type: string, format: uuid }
        - name: status
          in: query
          description: Returns every accrual whose `outstandingKop` is not 0, unpaged.
          schema:
            type: string
            enum: [outstanding]
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccrualList' }
        default: { $ref: '#/components/responses/Failure' }
  /accruals/{id}/breakdown:
    get:
      operationId: getAccrualBreakdown
      summary: Explain an accrual's outstanding sum
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccrualBreakdown' }
        default: { $ref: '#/components/responses/Failure' }
  /payments:
    get:
      operationId: listPayments
      summary: List posted payments, newest first
      parameters:
        - name: plotId
          in: query
          schema: { type: string, format: uuid }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PaymentList' }
        default: { $ref: '#/components/responses/Failure' }
  /meters:
    get:
      operationId: listMeters
      summary: List the meters of own plots, day register before night
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MeterList' }
        default: { $ref: '#/components/responses/Failure' }
  /readings:
    get:
      operationId: listReadings
      summary: List a meter's readings, newest first
      parameters:
        - name: meterId
          in: query
          required: true
          schema: { type: string, format: uuid }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReadingList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: submitReading
      summary: Submit today's reading, replacing one that is still sent
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReadingRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Reading' }
        default: { $ref: '#/components/responses/Failure' }
  /votes:
    get:
      operationId: listVotes
      summary: List votes, latest closing time first
      parameters:
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/VoteStatus' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VoteList' }
        default: { $ref: '#/components/responses/Failure' }
  /votes/{id}:
    get:
      operationId: getVote
      summary: Read a vote
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Vote' }
        default: { $ref: '#/components/responses/Failure' }
  /ballots:
    post:
      operationId: castBallot
      summary: Cast the member's one ballot; an identical repeat succeeds
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BallotRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Ballot' }
        default: { $ref: '#/components/responses/Failure' }
  /news:
    get:
      operationId: listNews
      summary: List published news, newest first
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NewsList' }
        default: { $ref: '#/components/responses/Failure' }
  /news/{id}:
    get:
      operationId: getNewsItem
      summary: Read a news item
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NewsItem' }
        default: { $ref: '#/components/responses/Failure' }
  /threads:
    get:
      operationId: listThreads
      summary: List own threads, latest message first
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ThreadList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createThread
      summary: Ask the board a question
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ThreadRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Thread' }
        default: { $ref: '#/components/responses/Failure' }
  /threads/{id}:
    get:
      operationId: getThread
      summary: Read a thread
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Thread' }
        default: { $ref: '#/components/responses/Failure' }
  /threads/{id}/read:
    post:
      operationId: markThreadRead
      summary: Mark the board's messages as read
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ThreadReadRequest' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /messages:
    get:
      operationId: listMessages
      summary: List a thread's messages, newest first
      parameters:
        - name: threadId
          in: query
          required: true
          schema: { type: string, format: uuid }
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
      operationId: createMessage
      summary: Add a message to a thread
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MessageRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        default: { $ref: '#/components/responses/Failure' }
  /uploads:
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
  /uploads/{id}/url:
    get:
      operationId: getUploadUrl
      summary: Get a signed link to a file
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
    sessionToken: { type: http, scheme: bearer }
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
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
    Locale:
      type: string
      enum: [en, ru]
    SignUpRequest:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 254
          x-oapi-codegen-extra-tags: { validate: email_address }
        password:
          type: string
          minLength: 8
          description: At most 72 bytes of UTF-8. Never trimmed.
          x-oapi-codegen-extra-tags: { validate: password_bytes }
    SignInRequest:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 254
          x-oapi-codegen-extra-tags: { validate: email_address }
        password: { type: string, minLength: 1, maxLength: 1000 }
    PasswordResetRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 254
          x-oapi-codegen-extra-tags: { validate: email_address }
    Session:
      type: object
      required: [token, registerMatch]
      properties:
        token: { type: string }
        registerMatch:
          type: boolean
          description: Whether the account is linked to a register entry.
    Account:
      type: object
      required: [id, email, emailConfirmed, status, canVote, notificationsEnabled, locale]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        emailConfirmed: { type: boolean }
        fullName:
          type: string
          description: The register's name, withheld until the e-mail is confirmed.
        status:
          type: string
          enum: [applicant, member]
        canVote: { type: boolean }
        notificationsEnabled: { type: boolean }
        locale: { $ref: '#/components/schemas/Locale' }
        association: { $ref: '#/components/schemas/Association' }
    AccountUpdate:
      type: object
      additionalProperties: false
      properties:
        notificationsEnabled: { type: boolean }
        locale: { $ref: '#/components/schemas/Locale' }
    AccountDeletion:
      type: object
      additionalProperties: false
      required: [password]
      properties:
        password: { type: string, minLength: 1, maxLength: 1000 }
    Association:
      type: object
      required: [id, name, region, timeZone, utcOffsetMinutes]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        region: { type: string }
        timeZone: { type: string }
        utcOffsetMinutes:
          type: integer
          description: Current offset of `timeZone`, from which a client derives the association's day.
        inn: { type: string }
        payeeName: { type: string }
        account: { type: string }
        bic: { type: string }
        bankName: { type: string }
        corrAccount: { type: string }
        phone: { type: string }
        paymentsCutoffDate:
          type: string
          format: date
          description: Last day whose payments the board has posted.
    AssociationSummary:
      type: object
      required: [id, name, region]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        region: { type: string }
        inn: { type: string }
    AssociationSummaryList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/AssociationSummary' }
        nextCursor: { type: string }
    ApplicationRequest:
      type: object
      description: '`join` also needs `associationId`, `fullName` and `phone`.'
      additionalProperties: false
      required: [kind, plotNumbers]
      properties:
        id:
          type: string
          format: uuid
          description:
            Client-generated. A repeat returns the first result; the same id with other content is
            409.
        kind: { $ref: '#/components/schemas/ApplicationKind' }
        associationId: { type: string, format: uuid }
        fullName: { type: string, maxLength: 200 }
        plotNumbers: { type: string, minLength: 1, maxLength: 200 }
        phone: { type: string, maxLength: 50 }
        comment: { type: string, maxLength: 4000 }
    Application:
      type: object
      required: [id, kind, association, plotNumbers, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ApplicationKind' }
        association: { $ref: '#/components/schemas/AssociationSummary' }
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
    Plot:
      type: object
      required: [id, number, areaM2, debtKop, overdueKop, advanceKop, documents]
      properties:
        id: { type: string, format: uuid }
        number: { type: string }
        areaM2: { type: string, description: Decimal string. }
        debtKop:
          type: integer
          format: int64
          description: Sum of the accruals' `outstandingKop`; negative when overpaid.
        overdueKop:
          type: integer
          format: int64
          description: Outstanding sum of accruals due before today, between 0 and the debt.
        advanceKop:
          type: integer
          format: int64
          description: Unallocated part of the payments. It does not change the debt.
        documents:
          type: array
          items: { $ref: '#/components/schemas/PaperDocument' }
    PlotList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Plot' }
    PaperDocument:
      type: object
      required: [id, title, received]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        received: { type: boolean }
        receivedAt: { type: string, format: date }
    FormulaInput:
      type: object
      required: [label, value, unit]
      properties:
        label: { type: string }
        value: { type: string }
        unit: { type: string }
    Accrual:
      type: object
      required:
        [
          id,
          plotId,
          period,
          periodKind,
          item,
          category,
          amountKop,
          dueDate,
          formulaText,
          formulaInputs,
          penaltyKop,
          paidKop,
          outstandingKop,
        ]
      properties:
        id: { type: string, format: uuid }
        plotId: { type: string, format: uuid }
        period: { type: string, format: date, description: First day of the period. }
        periodKind: { $ref: '#/components/schemas/PeriodKind' }
        item: { type: string }
        category: { $ref: '#/components/schemas/AccrualCategory' }
        amountKop:
          type: integer
          format: int64
          description: Negative for a recalculation.
        dueDate: { type: string, format: date }
        formulaText: { type: string }
        formulaInputs:
          type: array
          items: { $ref: '#/components/schemas/FormulaInput' }
        penaltyKop: { type: integer, format: int64 }
        paidKop: { type: integer, format: int64 }
        outstandingKop:
          type: integer
          format: int64
          description: amountKop + penaltyKop - paidKop
    AccrualList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Accrual' }
        nextCursor: { type: string }
    Penalty:
      type: object
      required: [from, to, days, ratePct, amountKop]
      properties:
        from: { type: string, format: date }
        to: { type: string, format: date }
        days: { type: integer }
        ratePct: { type: string, description: Decimal string. }
        baseKop: { type: integer, format: int64 }
        amountKop: { type: integer, format: int64 }
    Allocation:
      type: object
      required: [paymentId, date, source, amountKop]
      properties:
        paymentId: { type: string, format: uuid }
        date: { type: string, format: date }
        source: { type: string }
        amountKop: { type: integer, format: int64 }
    AccrualBreakdown:
      type: object
      required: [accrual, penalties, allocations, outstandingKop]
      properties:
        accrual: { $ref: '#/components/schemas/Accrual' }
        penalties:
          type: array
          items: { $ref: '#/components/schemas/Penalty' }
        allocations:
          type: array
          items: { $ref: '#/components/schemas/Allocation' }
        outstandingKop: { type: integer, format: int64 }
    Payment:
      type: object
      required: [id, plotId, date, amountKop, source]
      properties:
        id: { type: string, format: uuid }
        plotId: { type: string, format: uuid }
        date: { type: string, format: date }
        amountKop: { type: integer, format: int64 }
        source: { type: string }
    YearTotal:
      type: object
      required: [year, amountKop]
      properties:
        year: { type: integer }
        amountKop: { type: integer, format: int64 }
    PaymentList:
      type: object
      required: [items, yearTotals]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Payment' }
        nextCursor: { type: string }
        yearTotals:
          type: array
          items: { $ref: '#/components/schemas/YearTotal' }
          description: Totals of all pages.
    Meter:
      type: object
      description: '`latestReading` is the newest reading of any status.'
      required: [id, plotId, type, serial, archived]
      properties:
        id: { type: string, format: uuid }
        plotId: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/MeterType' }
        serial: { type: string }
        archived: { type: boolean }
        lastAcceptedReading: { $ref: '#/components/schemas/Reading' }
        latestReading: { $ref: '#/components/schemas/Reading' }
    MeterList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Meter' }
    Reading:
      type: object
      required: [id, meterId, value, date, status, submittedAt]
      properties:
        id: { type: string, format: uuid }
        meterId: { type: string, format: uuid }
        value: { type: string, description: Decimal string. }
        date:
          type: string
          format: date
          description: Day in the association's time zone.
        status: { $ref: '#/components/schemas/ReadingStatus' }
        consumption:
          type: string
          description:
            Increase over the previous accepted reading; absent for a first, lower or rejected
            reading.
        photoId: { type: string, format: uuid }
        reason: { type: string }
        submittedAt: { type: string, format: date-time }
    ReadingList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Reading' }
        nextCursor: { type: string }
    ReadingRequest:
      type: object
      additionalProperties: false
      required: [meterId, value]
      properties:
        id:
          type: string
          format: uuid
          description:
            Client-generated. A repeat returns the first result; the same id with other content is
            409.
        meterId: { type: string, format: uuid }
        value:
          type: string
          minLength: 1
          maxLength: 50
          description: At most 7 whole digits and 3 decimals, after a point or a comma.
        photoId: { type: string, format: uuid }
    VoteStatus:
      type: string
      enum: [open, closed]
    Vote:
      type: object
      description: Counts and `quorumMet` are present only once the vote is closed, and include paper ballots.
      required: [id, title, opensAt, closesAt, quorumPct, eligibleCount, status, questions]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        opensAt: { type: string, format: date-time }
        closesAt: { type: string, format: date-time }
        quorumPct: { type: integer }
        eligibleCount: { type: integer }
        status: { $ref: '#/components/schemas/VoteStatus' }
        questions:
          type: array
          items: { $ref: '#/components/schemas/VoteQuestion' }
        ownBallot: { $ref: '#/components/schemas/Ballot' }
        ballotCount: { type: integer }
        quorumMet: { type: boolean }
    VoteList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Vote' }
        nextCursor: { type: string }
    VoteQuestion:
      type: object
      required: [id, text]
      properties:
        id: { type: string, format: uuid }
        text: { type: string }
        forCount: { type: integer }
        againstCount: { type: integer }
        abstainCount: { type: integer }
    BallotAnswer:
      type: object
      additionalProperties: false
      required: [questionId, choice]
      properties:
        questionId: { type: string, format: uuid }
        choice: { $ref: '#/components/schemas/Choice' }
    BallotRequest:
      type: object
      additionalProperties: false
      required: [voteId, answers]
      properties:
        id:
          type: string
          format: uuid
          description:
            Client-generated. A repeat returns the first result; the same id with other content is
            409.
        voteId: { type: string, format: uuid }
        answers:
          type: array
          minItems: 1
          maxItems: 100
          items: { $ref: '#/components/schemas/BallotAnswer' }
    Ballot:
      type: object
      required: [id, voteId, answers, castAt]
      properties:
        id: { type: string, format: uuid }
        voteId: { type: string, format: uuid }
        answers:
          type: array
          items: { $ref: '#/components/schemas/BallotAnswer' }
        castAt: { type: string, format: date-time }
    NewsItem:
      type: object
      required: [id, type, title, body, publishedAt]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/NewsType' }
        title: { type: string }
        body: { type: string }
        eventAt: { type: string, format: date-time }
        place: { type: string }
        publishedAt: { type: string, format: date-time }
    NewsList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/NewsItem' }
        nextCursor: { type: string }
    Thread:
      type: object
      required: [id, subject, updatedAt, unreadCount, lastMessage]
      properties:
        id: { type: string, format: uuid }
        subject: { type: string }
        updatedAt: { type: string, format: date-time }
        unreadCount: { type: integer }
        lastMessage: { $ref: '#/components/schemas/Message' }
    ThreadList:
      type: object
      required: [items, unreadCount]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Thread' }
        nextCursor: { type: string }
        unreadCount: { type: integer, description: Unread messages in all threads. }
    ThreadRequest:
      type: object
      additionalProperties: false
      required: [subject, text]
      properties:
        id:
          type: string
          format: uuid
          description:
            Client-generated. A repeat returns the first result; the same id with other content is
            409.
        subject: { type: string, minLength: 1, maxLength: 200 }
        text: { type: string, minLength: 1, maxLength: 4000 }
        attachmentId: { type: string, format: uuid }
    ThreadReadRequest:
      type: object
      additionalProperties: false
      properties:
        lastMessageId:
          type: string
          format: uuid
          description: Last message seen; the newest when omitted.
    MessageRequest:
      type: object
      description: Needs text, an attachment, or both.
      additionalProperties: false
      required: [threadId]
      properties:
        id:
          type: string
          format: uuid
          description:
            Client-generated. A repeat returns the first result; the same id with other content is
            409.
        threadId: { type: string, format: uuid }
        text: { type: string, maxLength: 4000 }
        attachmentId: { type: string, format: uuid }
    ServerEvent:
      type: object
      description:
        'A frame from the `/ws` socket. The client first sends `{"type": "auth", "token"}`; the
        server answers `ready` or closes with code 4401. It answers each later `{"type": "ping"}`
        with `ready` too.'
      required: [type]
      properties:
        type:
          type: string
          enum:
            [
              ready,
              message.created,
              vote.changed,
              accrual.created,
              application.changed,
              resource.changed,
            ]
        id: { type: string, format: uuid }
        record:
          description: The Message, Vote (without `ownBallot`), Accrual or Application that `id` names.
        resource: { $ref: '#/components/schemas/Resource' }
    Resource:
      type: string
      enum: [me, plots, accruals, payments, applications, meters, votes, news, threads]
      description: What to refetch. `plots` means that ownership may have changed, `meters` includes
        readings, and `threads` includes messages.
