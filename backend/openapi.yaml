openapi: 3.0.3
info:
  title: Yardmark API
  version: 1.1.0
  description: Amounts are numbers in major units, and dates are `YYYY-MM-DD`.
    Another company's record is 404. A `PUT` without `version` creates a record;
    a stale `version` gets 409 `version_conflict` with the stored record in
    `current`. Media addresses are relative to the server's address. Operations
    with `x-required-role` answer 403 to other roles.
security:
  - bearerToken: []

paths:
  /health:
    get:
      operationId: getHealth
      tags: [Health]
      summary: Check that the database answers
      security: []
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string, enum: [ok] }
        default: { $ref: '#/components/responses/Problem' }

  /auth/sign-up:
    post:
      operationId: signUp
      tags: [Account]
      summary: Create an account
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, password]
              properties:
                email: { type: string, maxLength: 254 }
                password: { type: string, maxLength: 200 }
                displayName: { type: string, maxLength: 200 }
      responses:
        '201':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }

  /auth/sign-in:
    post:
      operationId: signIn
      tags: [Account]
      summary: Start a session
      description: Wrong credentials give 401 `invalid_credentials`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, password]
              properties:
                email: { type: string, maxLength: 254 }
                password: { type: string, maxLength: 200 }
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }

  /auth/sign-out:
    post:
      operationId: signOut
      tags: [Account]
      summary: End this session
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }

  /auth/password-resets:
    post:
      operationId: requestPasswordReset
      tags: [Account]
      summary: Email a single-use reset link, if the address is registered
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { type: string, maxLength: 254 }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }

  /reset-password/{token}:
    get:
      operationId: showPasswordResetPage
      tags: [Account]
      summary: Show the new password form
      security: []
      parameters:
        - $ref: '#/components/parameters/Token'
      responses:
        default: { $ref: '#/components/responses/Page' }
    post:
      operationId: resetPassword
      tags: [Account]
      summary: Set the new password and end every session
      security: []
      parameters:
        - $ref: '#/components/parameters/Token'
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              required: [password]
              properties:
                password: { type: string, maxLength: 200 }
      responses:
        default: { $ref: '#/components/responses/Page' }

  /account:
    get:
      operationId: getAccount
      tags: [Account]
      summary: Read the signed-in user
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateAccount
      tags: [Account]
      summary: Change the display name
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [displayName]
              properties:
                displayName: { type: string, maxLength: 200 }
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }

  /account/password:
    post:
      operationId: changePassword
      tags: [Account]
      summary: Change the password and end every other session
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [currentPassword, newPassword]
              properties:
                currentPassword: { type: string, maxLength: 200 }
                newPassword: { type: string, maxLength: 200 }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }

  /account/deletion:
    post:
      operationId: deleteAccount
      tags: [Account]
      summary: Delete the account
      description: The company and all of its records are deleted with its only
        member. The last owner of a team gets 409 `last_owner`.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [password]
              properties:
                password: { type: string, maxLength: 200 }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }

  /companies:
    post:
      operationId: createCompany
      tags: [Company]
      summary: Create a company with the starter price list, as its owner
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [name]
              properties:
                name: { type: string, maxLength: 200 }
                currency: { type: string, maxLength: 3, default: USD }
                taxRatePct:
                  type: number
                  description: 0 to 30.
                  default: 0
                timeZone:
                  type: string
                  maxLength: 64
                  description: IANA name.
                  default: UTC
      responses:
        '201':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Company' }
        default: { $ref: '#/components/responses/Problem' }

  /company:
    get:
      operationId: getCompany
      tags: [Company]
      summary: Read the company
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Company' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateCompany
      tags: [Company]
      summary: Change the given settings
      x-required-role: owner
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CompanySettings' }
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Company' }
        default: { $ref: '#/components/responses/Problem' }

  /members:
    get:
      operationId: listMembers
      tags: [Team]
      summary: List the team
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }

  /members/{id}:
    patch:
      operationId: updateMember
      tags: [Team]
      summary: Change a member's role
      x-required-role: owner
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [role]
              properties:
                role: { $ref: '#/components/schemas/Role' }
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: removeMember
      tags: [Team]
      summary: Remove a member
      description: Their sessions then answer 401 `membership_ended`.
      x-required-role: owner
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }

  /invites:
    get:
      operationId: listInvites
      tags: [Team]
      summary: List the invites that can still be used
      x-required-role: owner
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Invite' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createInvite
      tags: [Team]
      summary: Create an invite code, and email it if an address is given
      x-required-role: owner
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              properties:
                email: { type: string, maxLength: 254, nullable: true }
                role: { $ref: '#/components/schemas/Role' }
      responses:
        '201':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invite' }
        default: { $ref: '#/components/responses/Problem' }

  /invites/accept:
    post:
      operationId: acceptInvite
      tags: [Team]
      summary: Join a company
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [inviteCode]
              properties:
                inviteCode: { type: string, maxLength: 64 }
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Company' }
        default: { $ref: '#/components/responses/Problem' }

  /invites/{id}:
    delete:
      operationId: revokeInvite
      tags: [Team]
      summary: Revoke an invite
      x-required-role: owner
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }

  /sync:
    get:
      operationId: getSyncPage
      tags: [Sync]
      summary: Read a page of changes
      description:
        A sync that starts without a cursor leaves out closed documents,
        their payments and timeline entries older than 90 days. Repeat with
        `nextCursor` while `hasMore` is true, and keep it for the next sync.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SyncPage' }
        default: { $ref: '#/components/responses/Problem' }

  /clients:
    get:
      operationId: listClients
      tags: [Records]
      summary: List clients, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Search'
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Client' }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Problem' }

  /clients/{id}:
    get:
      operationId: getClient
      tags: [Records]
      summary: Read a client
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Client' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: saveClient
      tags: [Records]
      summary: Create or replace a client
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ClientInput' }
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Client' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteClient
      tags: [Records]
      summary: Delete a client
      description:
        A client with invoices is kept with `deletedAt` set. Any other is
        removed with its properties, proposals and notes.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
        - $ref: '#/components/parameters/Version'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }

  /properties:
    get:
      operationId: listProperties
      tags: [Records]
      summary: List properties, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/ClientId'
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Property' }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Problem' }

  /properties/{id}:
    get:
      operationId: getProperty
      tags: [Records]
      summary: Read a property
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Property' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: saveProperty
      tags: [Records]
      summary: Create or replace a property
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PropertyInput' }
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Property' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteProperty
      tags: [Records]
      summary: Delete a property
      description:
        Removes its measurements too. A property with proposals or invoices
        gets 409 `property_in_use`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
        - $ref: '#/components/parameters/Version'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }

  /measurements:
    get:
      operationId: listMeasurements
      tags: [Records]
      summary: List measurements, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - name: propertyId
          in: query
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Measurement' }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Problem' }

  /measurements/{id}:
    get:
      operationId: getMeasurement
      tags: [Records]
      summary: Read a measurement
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Measurement' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: saveMeasurement
      tags: [Records]
      summary: Create or replace a measurement
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MeasurementInput' }
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Measurement' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteMeasurement
      tags: [Records]
      summary: Delete a measurement
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
        - $ref: '#/components/parameters/Version'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }

  /price-items:
    get:
      operationId: listPriceItems
      tags: [Records]
      summary: List price items, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/PriceItem' }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Problem' }

  /price-items/{id}:
    get:
      operationId: getPriceItem
      tags: [Records]
      summary: Read a price item
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PriceItem' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: savePriceItem
      tags: [Records]
      summary: Create or replace a price item
      x-required-role: owner
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PriceItemInput' }
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PriceItem' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deletePriceItem
      tags: [Records]
      summary: Delete a price item
      x-required-role: owner
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
        - $ref: '#/components/parameters/Version'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }

  /line-item-templates:
    get:
      operationId: listLineItemTemplates
      tags: [Records]
      summary: List line item templates, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/LineItemTemplate' }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Problem' }

  /line-item-templates/{id}:
    get:
      operationId: getLineItemTemplate
      tags: [Records]
      summary: Read a line item template
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LineItemTemplate' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: saveLineItemTemplate
      tags: [Records]
      summary: Create or replace a line item template
      x-required-role: owner
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LineItemTemplateInput' }
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LineItemTemplate' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteLineItemTemplate
      tags: [Records]
      summary: Delete a line item template
      x-required-role: owner
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
        - $ref: '#/components/parameters/Version'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }

  /proposals:
    get:
      operationId: listProposals
      tags: [Records]
      summary: List proposals, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/ClientId'
        - name: status
          in: query
          description: Repeat the parameter for several statuses.
          schema:
            type: array
            items: { $ref: '#/components/schemas/ProposalStatus' }
        - $ref: '#/components/parameters/Search'
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Proposal' }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Problem' }

  /proposals/{id}:
    get:
      operationId: getProposal
      tags: [Records]
      summary: Read a proposal
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Proposal' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: saveProposal
      tags: [Records]
      summary: Create or replace a proposal
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProposalInput' }
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Proposal' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteProposal
      tags: [Records]
      summary: Delete a proposal
      description: Drafts only. Any other gets 409 `document_frozen`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
        - $ref: '#/components/parameters/Version'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }

  /invoices:
    get:
      operationId: listInvoices
      tags: [Records]
      summary: List invoices, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/ClientId'
        - name: status
          in: query
          description: Repeat the parameter for several statuses.
          schema:
            type: array
            items: { $ref: '#/components/schemas/InvoiceStatus' }
        - $ref: '#/components/parameters/Search'
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Invoice' }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Problem' }

  /invoices/{id}:
    get:
      operationId: getInvoice
      tags: [Records]
      summary: Read an invoice
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invoice' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: saveInvoice
      tags: [Records]
      summary: Create or replace an invoice
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InvoiceInput' }
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invoice' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteInvoice
      tags: [Records]
      summary: Delete an invoice
      description: Drafts only. Any other gets 409 `document_frozen`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
        - $ref: '#/components/parameters/Version'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }

  /activities:
    get:
      operationId: listActivities
      tags: [Records]
      summary: List activities, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/ClientId'
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Activity' }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Problem' }

  /activities/{id}:
    get:
      operationId: getActivity
      tags: [Records]
      summary: Read a timeline entry
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Activity' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: saveActivity
      tags: [Records]
      summary: Create or replace a timeline entry
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ActivityInput' }
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Activity' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteActivity
      tags: [Records]
      summary: Delete a timeline entry
      description: System entries get 409 `system_activity`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
        - $ref: '#/components/parameters/Version'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }

  /payments:
    get:
      operationId: listPayments
      tags: [Records]
      summary: List payments, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/ClientId'
        - name: invoiceId
          in: query
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Payment' }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Problem' }

  /proposals/{id}/send:
    post:
      operationId: sendProposal
      tags: [Documents]
      summary: Freeze and email a draft, or email a sent proposal again
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SendRequest' }
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Proposal' }
        default: { $ref: '#/components/responses/Problem' }

  /proposals/{id}/revisions:
    post:
      operationId: createRevision
      tags: [Documents]
      summary: Start a draft revision, or return the existing one
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '201':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Proposal' }
        default: { $ref: '#/components/responses/Problem' }

  /proposals/{id}/invoice:
    post:
      operationId: convertProposal
      tags: [Documents]
      summary: Create the invoice of an accepted proposal, or return the existing one
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invoice' }
        default: { $ref: '#/components/responses/Problem' }

  /proposals/{id}/pdf:
    get:
      operationId: getProposalPdf
      tags: [Documents]
      summary: Render a proposal
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: snapshotUrl
          in: query
          description: An uploaded snapshot to print on a draft.
          allowReserved: true
          schema: { type: string, maxLength: 200 }
      responses:
        '200':
          description: The result.
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }

  /invoices/{id}/send:
    post:
      operationId: sendInvoice
      tags: [Documents]
      summary: Issue and email an invoice
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SendRequest' }
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invoice' }
        default: { $ref: '#/components/responses/Problem' }

  /invoices/{id}/pay-link:
    post:
      operationId: createPayLink
      tags: [Documents]
      summary: Issue an invoice and return the address of its page
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema:
                type: object
                required: [url, invoice]
                properties:
                  url: { type: string }
                  invoice: { $ref: '#/components/schemas/Invoice' }
        default: { $ref: '#/components/responses/Problem' }

  /invoices/{id}/void:
    post:
      operationId: voidInvoice
      tags: [Documents]
      summary: Void an invoice that has no card payment
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invoice' }
        default: { $ref: '#/components/responses/Problem' }

  /invoices/{id}/pdf:
    get:
      operationId: getInvoicePdf
      tags: [Documents]
      summary: Render an invoice
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The result.
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }

  /media:
    post:
      operationId: uploadMedia
      tags: [Documents]
      summary: Store a logo or snapshot
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              properties:
                file: { type: string, format: binary }
      responses:
        '201':
          description: The result.
          content:
            application/json:
              schema:
                type: object
                required: [url]
                properties:
                  url:
                    type: string
                    description: Relative to the server's address.
        default: { $ref: '#/components/responses/Problem' }

  /media/{fileName}:
    get:
      operationId: getMedia
      tags: [Documents]
      summary: Read a stored image by its unguessable name
      security: []
      parameters:
        - name: fileName
          in: path
          required: true
          schema: { type: string, maxLength: 100 }
      responses:
        '200':
          description: The result.
          content:
            image/*:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }

  /invoices/{id}/payments:
    post:
      operationId: recordPayment
      tags: [Payments]
      summary: Record a cash or check payment
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [amount, method]
              properties:
                amount:
                  type: number
                  description: Above 0, in whole cents, and at most the balance.
                method: { type: string, enum: [cash, check] }
                paidAt:
                  type: string
                  format: date-time
                  description: In place of `paidOn`, an instant on that day.
                paidOn:
                  type: string
                  format: date
                  description: Defaults to today in the company's time zone.
                reference:
                  type: string
                  maxLength: 100
                  nullable: true
                  default: null
                shouldEmailReceipt: { type: boolean, default: true }
                expectedBalance:
                  type: number
                  description:
                    The balance that the user saw. Another one gives 409
                    `balance_changed`, so a repeat cannot record the payment
                    twice.
      responses:
        '201':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invoice' }
        default: { $ref: '#/components/responses/Problem' }

  /payments/{id}/reversal:
    post:
      operationId: reversePayment
      tags: [Payments]
      summary: Reverse a cash or check payment
      x-required-role: owner
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [reason]
              properties:
                reason: { type: string, maxLength: 500 }
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invoice' }
        default: { $ref: '#/components/responses/Problem' }

  /summaries/jobs:
    get:
      operationId: getJobsSummary
      tags: [Payments]
      summary: Sum the proposals awaiting a reply and those won this month
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobsSummary' }
        default: { $ref: '#/components/responses/Problem' }

  /summaries/invoices:
    get:
      operationId: getInvoicesSummary
      tags: [Payments]
      summary: Sum the receivables and the money collected by month
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvoicesSummary' }
        default: { $ref: '#/components/responses/Problem' }

  /payment-account:
    get:
      operationId: getPaymentAccount
      tags: [Payments]
      summary: Retrieve the account's status from the card processor
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema:
                type: object
                required: [status, isProcessorConfigured]
                properties:
                  status: { $ref: '#/components/schemas/PaymentAccountStatus' }
                  isProcessorConfigured: { type: boolean }
        default: { $ref: '#/components/responses/Problem' }

  /payment-account/onboarding-link:
    post:
      operationId: createOnboardingLink
      tags: [Payments]
      summary: Return the address of the card processor's onboarding
      x-required-role: owner
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              properties:
                country:
                  type: string
                  maxLength: 2
                  description: ISO 3166 code. Defaults to US.
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema:
                type: object
                required: [url]
                properties:
                  url: { type: string }
        default: { $ref: '#/components/responses/Problem' }

  /payment-account/refresh/{token}:
    get:
      operationId: refreshOnboardingLink
      tags: [Payments]
      summary: Replace a stale onboarding link
      security: []
      parameters:
        - $ref: '#/components/parameters/Token'
      responses:
        default: { $ref: '#/components/responses/Page' }

  /payment-account/return:
    get:
      operationId: showOnboardingReturnPage
      tags: [Payments]
      summary: Lead back to the app after onboarding
      security: []
      responses:
        default: { $ref: '#/components/responses/Page' }

  /webhooks/stripe:
    post:
      operationId: receiveStripeWebhook
      tags: [Payments]
      summary: Receive a signed event from the card processor
      security: []
      parameters:
        - name: Stripe-Signature
          in: header
          required: true
          schema: { type: string }
      requestBody:
        required: true
        content:
          application/json:
            schema: { type: object }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }

  /p/{token}:
    get:
      operationId: showProposalPage
      tags: [Client pages]
      summary: Show a proposal
      security: []
      parameters:
        - $ref: '#/components/parameters/Token'
      responses:
        default: { $ref: '#/components/responses/Page' }

  /p/{token}/pdf:
    get:
      operationId: getPublicProposalPdf
      tags: [Client pages]
      summary: Render a proposal
      security: []
      parameters:
        - $ref: '#/components/parameters/Token'
      responses:
        '200':
          description: The result.
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }

  /p/{token}/viewed:
    post:
      operationId: markProposalViewed
      tags: [Client pages]
      summary: Record that the page was displayed
      security: []
      parameters:
        - $ref: '#/components/parameters/Token'
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }

  /p/{token}/accept:
    post:
      operationId: acceptProposal
      tags: [Client pages]
      summary: Accept a proposal
      security: []
      parameters:
        - $ref: '#/components/parameters/Token'
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              required: [acceptedName]
              properties:
                acceptedName: { type: string, maxLength: 200 }
                selectedItemIds:
                  type: array
                  items: { type: string, maxLength: 64 }
      responses:
        default: { $ref: '#/components/responses/Page' }

  /p/{token}/decline:
    post:
      operationId: declineProposal
      tags: [Client pages]
      summary: Decline a proposal
      security: []
      parameters:
        - $ref: '#/components/parameters/Token'
      requestBody:
        required: false
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              properties:
                declineReason: { type: string, maxLength: 2000 }
      responses:
        default: { $ref: '#/components/responses/Page' }

  /i/{token}:
    get:
      operationId: showInvoicePage
      tags: [Client pages]
      summary: Show an invoice
      security: []
      parameters:
        - $ref: '#/components/parameters/Token'
      responses:
        default: { $ref: '#/components/responses/Page' }

  /i/{token}/pdf:
    get:
      operationId: getPublicInvoicePdf
      tags: [Client pages]
      summary: Render an invoice
      security: []
      parameters:
        - $ref: '#/components/parameters/Token'
      responses:
        '200':
          description: The result.
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }

  /i/{token}/pay:
    post:
      operationId: startCheckout
      tags: [Client pages]
      summary: Redirect to the card processor's checkout
      security: []
      parameters:
        - $ref: '#/components/parameters/Token'
      requestBody:
        required: false
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              properties:
                portion:
                  type: string
                  enum: [balance, deposit]
                  default: balance
      responses:
        default: { $ref: '#/components/responses/Page' }

  /imports/clients:
    post:
      operationId: importClients
      tags: [Import and export]
      summary: Import clients from CSV
      x-required-role: owner
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
        - name: dryRun
          in: query
          description: Preview without saving.
          schema: { type: boolean, default: false }
      requestBody:
        required: true
        content:
          text/csv:
            schema: { type: string, format: binary }
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportResult' }
        default: { $ref: '#/components/responses/Problem' }

  /imports/price-items:
    post:
      operationId: importPriceItems
      tags: [Import and export]
      summary: Import price items from CSV
      x-required-role: owner
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
        - name: dryRun
          in: query
          description: Preview without saving.
          schema: { type: boolean, default: false }
      requestBody:
        required: true
        content:
          text/csv:
            schema: { type: string, format: binary }
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportResult' }
        default: { $ref: '#/components/responses/Problem' }

  /exports/{exportType}:
    get:
      operationId: exportRecords
      tags: [Import and export]
      summary: Export records as CSV
      x-required-role: owner
      parameters:
        - name: exportType
          in: path
          required: true
          schema:
            type: string
            enum: [clients, price-items, invoices, payments]
      responses:
        '200':
          description: The result.
          content:
            text/csv:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }

  /places:
    get:
      operationId: searchPlaces
      tags: [Geodata]
      summary: Complete an address, nearest first
      parameters:
        - name: q
          in: query
          allowEmptyValue: true
          required: true
          allowReserved: true
          schema: { type: string, maxLength: 200 }
        - name: lat
          in: query
          allowEmptyValue: true
          schema: { type: number, nullable: true, minimum: -85, maximum: 85 }
        - name: lng
          in: query
          allowEmptyValue: true
          schema: { type: number, nullable: true, minimum: -180, maximum: 180 }
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Place' }
        default: { $ref: '#/components/responses/Problem' }

  /imagery/access:
    get:
      operationId: getImageryAccess
      tags: [Geodata]
      summary: Return a signed token for tile and image addresses
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema:
                type: object
                required: [token, expiresAt]
                properties:
                  token: { type: string }
                  expiresAt: { type: string, format: date-time }
        default: { $ref: '#/components/responses/Problem' }

  /imagery/coverage:
    get:
      operationId: getImageryCoverage
      tags: [Geodata]
      summary: Describe the sharpest imagery at a point
      parameters:
        - name: lat
          in: query
          required: true
          schema: { type: number, minimum: -85, maximum: 85 }
        - name: lng
          in: query
          required: true
          schema: { type: number, minimum: -180, maximum: 180 }
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema:
                type: object
                required: [imageryMetadata]
                properties:
                  imageryMetadata:
                    $ref: '#/components/schemas/ImageryMetadata'
        default: { $ref: '#/components/responses/Problem' }

  /imagery/tiles/{z}/{x}/{y}:
    get:
      operationId: getImageryTile
      tags: [Geodata]
      summary: Render an XYZ tile
      security: []
      parameters:
        - name: z
          in: path
          required: true
          schema: { type: integer, minimum: 0, maximum: 24 }
        - name: x
          in: path
          required: true
          schema: { type: integer, minimum: 0, maximum: 16777215 }
        - name: y
          in: path
          required: true
          schema: { type: integer, minimum: 0, maximum: 16777215 }
        - name: token
          in: query
          required: true
          description: From `GET /imagery/access`.
          allowReserved: true
          schema: { type: string, maxLength: 500 }
      responses:
        '200':
          description: Transparent where there is no imagery.
          content:
            image/*:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }

  /imagery/image:
    get:
      operationId: getImageryImage
      tags: [Geodata]
      summary: Render a bounding box, linear in Web Mercator
      security: []
      parameters:
        - name: west
          in: query
          required: true
          schema: { type: number, minimum: -180, maximum: 180 }
        - name: south
          in: query
          required: true
          schema: { type: number, minimum: -85, maximum: 85 }
        - name: east
          in: query
          required: true
          schema: { type: number, minimum: -180, maximum: 180 }
        - name: north
          in: query
          required: true
          schema: { type: number, minimum: -85, maximum: 85 }
        - name: width
          in: query
          required: true
          schema: { type: integer, minimum: 1, maximum: 2048 }
        - name: height
          in: query
          required: true
          schema: { type: integer, minimum: 1, maximum: 2048 }
        - name: token
          in: query
          required: true
          description: From `GET /imagery/access`.
          allowReserved: true
          schema: { type: string, maxLength: 500 }
      responses:
        '200':
          description: Transparent where there is no imagery.
          content:
            image/*:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }

  /measure:
    post:
      operationId: measureLot
      tags: [Geodata]
      summary: Detect a lot's areas in the imagery
      description: With no imagery at the point, `features` is empty and
        `imageryMetadata` is null. A boundary above 50 acres gets 422, and a
        full queue 503 with `Retry-After`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [lat, lng]
              properties:
                lat: { type: number, minimum: -85, maximum: 85 }
                lng: { type: number, minimum: -180, maximum: 180 }
                boundary: { $ref: '#/components/schemas/Boundary' }
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MeasureResult' }
        default: { $ref: '#/components/responses/Problem' }

components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer }
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    Token:
      name: token
      in: path
      required: true
      schema: { type: string, maxLength: 500 }
    Cursor:
      name: cursor
      in: query
      allowEmptyValue: true
      description: The `nextCursor` of the previous page.
      allowReserved: true
      schema: { type: string, maxLength: 500 }
    Limit:
      name: limit
      in: query
      description: A page of very large records can be shorter; follow `nextCursor`.
      schema: { type: integer, minimum: 1, maximum: 500, default: 50 }
    Search:
      name: q
      in: query
      allowEmptyValue: true
      description: Words to find, ignoring case and accents.
      allowReserved: true
      schema: { type: string, maxLength: 200 }
    ClientId:
      name: clientId
      in: query
      schema: { type: string, format: uuid }
    Version:
      name: version
      in: query
      description: When given, a record that was edited since gets 409.
      schema: { type: integer, minimum: 1 }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description:
        A repeat of the same user's request with the same key returns the
        first result.
      schema: { type: string, maxLength: 255 }
  responses:
    Problem:
      description: An RFC 9457 problem document.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }

    Page:
      description: A web page, or a redirect to one.
      content:
        text/html:
          schema: { type: string }
  schemas:
    Problem:
      type: object
      required: [title, status, code, detail]
      properties:
        type: { type: string }
        title: { type: string }
        status: { type: integer }
        code:
          type: string
          description: Stable identifier, such as `version_conflict` or `document_frozen`.
        detail: { type: string, description: A sentence for the user. }
        errors:
          type: array
          items:
            type: object
            required: [field, message]
            properties:
              field:
                type: string
                description: A path such as `items[0].qty`.
              message: { type: string }
          description: With 422.
        current:
          type: object
          additionalProperties: true
          description: With 409, the stored record.
    Role: { type: string, enum: [owner, estimator] }

    User:
      type: object
      required: [id, companyId, email, role, displayName]
      properties:
        id: { type: string, format: uuid }
        companyId: { type: string, format: uuid, nullable: true }
        email: { type: string }
        role:
          type: string
          enum: [owner, estimator, null]
          nullable: true
        displayName: { type: string }

    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }

    Invite:
      type: object
      required: [id, inviteCode, email, role, expiresAt]
      properties:
        id: { type: string, format: uuid }
        inviteCode: { type: string }
        email: { type: string, nullable: true }
        role: { $ref: '#/components/schemas/Role' }
        expiresAt: { type: string, format: date-time }

    PaymentAccountStatus:
      type: string
      enum: [not_connected, needs_details, connected]

    CompanySettings:
      type: object
      properties:
        name: { type: string, maxLength: 200 }
        logoUrl:
          type: string
          maxLength: 200
          description: A `url` from `POST /media`.
          nullable: true
        brandColor: { type: string, maxLength: 7, description: '`#RRGGBB`.' }
        currency:
          type: string
          maxLength: 3
          description: An ISO 4217 code with two decimals. Locked at the first send.
        taxRatePct: { type: number, description: 0 to 30. }
        timeZone: { type: string, maxLength: 64 }
        terms: { type: string, maxLength: 20000 }
        paymentInstructions: { type: string, maxLength: 2000 }
        email: { type: string, maxLength: 254, nullable: true }
        phone: { type: string, maxLength: 50, nullable: true }
        address: { type: string, maxLength: 500, nullable: true }
        remindersEnabled:
          type: boolean
          description: The default for documents that are sent from now on.

    Company:
      allOf:
        - $ref: '#/components/schemas/CompanySettings'
        - type: object
          required:
            [
              id,
              isCurrencyLocked,
              paymentAccountId,
              paymentAccountStatus,
              nextProposalNumber,
              nextInvoiceNumber,
              changeSequence,
            ]
          properties:
            id: { type: string, format: uuid }
            isCurrencyLocked: { type: boolean }
            paymentAccountId: { type: string, nullable: true }
            paymentAccountStatus:
              $ref: '#/components/schemas/PaymentAccountStatus'
            nextProposalNumber: { type: integer }
            nextInvoiceNumber: { type: integer }
            restoredSequence:
              type: integer
              description: The `changeSequence` at the last restore from a backup, or 0.
            changeSequence: { type: integer }

    RecordStamp:
      type: object
      required: [id, companyId, version, changeSequence, createdAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        companyId: { type: string, format: uuid }
        version:
          type: integer
          description: Counts edits. Values that the server derives leave it unchanged.
        changeSequence:
          type: integer
          description: Of two copies of a record, the higher one is newer.
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }

    BaseVersion:
      type: integer
      minimum: 1
      maximum: 2147483647
      description: The version that this update is based on. Omit it to create the record.

    Position:
      type: array
      minItems: 2
      maxItems: 3
      items: { type: number }
      description: Longitude, then latitude.

    Rings:
      type: array
      minItems: 1
      maxItems: 1700
      items:
        type: array
        items: { $ref: '#/components/schemas/Position' }
      description: The outer ring, then one ring for each cut-out.

    Polygon:
      type: object
      additionalProperties: false
      required: [type, coordinates]
      properties:
        type: { type: string, enum: [Polygon] }
        coordinates: { $ref: '#/components/schemas/Rings' }

    LineString:
      type: object
      additionalProperties: false
      required: [type, coordinates]
      properties:
        type: { type: string, enum: [LineString] }
        coordinates:
          type: array
          items: { $ref: '#/components/schemas/Position' }

    Boundary:
      description: A lot line, as a GeoJSON Polygon.
      nullable: true
      type: object
      additionalProperties: false
      required: [type, coordinates]
      properties:
        type: { type: string, enum: [Polygon] }
        coordinates: { $ref: '#/components/schemas/Rings' }

    ClientInput:
      type: object
      required: [name]
      properties:
        version: { $ref: '#/components/schemas/BaseVersion' }
        name: { type: string, maxLength: 200 }
        email: { type: string, maxLength: 254, nullable: true, default: null }
        phone: { type: string, maxLength: 50, nullable: true, default: null }
        billingAddress:
          type: string
          maxLength: 500
          nullable: true
          default: null
        notes: { type: string, maxLength: 20000, default: '' }
        isTaxExempt: { type: boolean, default: false }

    Client:
      allOf:
        - $ref: '#/components/schemas/RecordStamp'
        - $ref: '#/components/schemas/ClientInput'
        - type: object
          required: [deletedAt]
          properties:
            deletedAt: { type: string, format: date-time, nullable: true }

    PropertyInput:
      type: object
      required: [clientId, address]
      properties:
        version: { $ref: '#/components/schemas/BaseVersion' }
        clientId: { type: string, format: uuid }
        address: { type: string, maxLength: 500 }
        lat:
          type: number
          minimum: -85
          maximum: 85
          nullable: true
          default: null
        lng:
          type: number
          minimum: -180
          maximum: 180
          nullable: true
          default: null
        placeId:
          type: string
          maxLength: 200
          nullable: true
          default: null
        boundary: { $ref: '#/components/schemas/Boundary' }
        boundarySource:
          type: string
          enum: [user, parcel, estimated, null]
          nullable: true
          default: null

    Property:
      allOf:
        - $ref: '#/components/schemas/RecordStamp'
        - $ref: '#/components/schemas/PropertyInput'

    MeasurementInput:
      type: object
      required: [propertyId, label, geometry]
      properties:
        version: { $ref: '#/components/schemas/BaseVersion' }
        propertyId: { type: string, format: uuid }
        label:
          type: string
          maxLength: 60
          description:
            '`turf`, `bed`, `hardscape`, `building`, `water`, `canopy`,
            `edging`, `fence`, or a custom label.'
        name: { type: string, maxLength: 100, nullable: true, default: null }
        kind:
          type: string
          enum: [area, length]
          description: Follows from the type of `geometry`.
        geometry:
          oneOf:
            - $ref: '#/components/schemas/Polygon'
            - $ref: '#/components/schemas/LineString'
          discriminator: { propertyName: type }
        source: { type: string, enum: [auto, drawn], default: drawn }
        edited: { type: boolean, default: false }
        needsReview:
          type: boolean
          description: The model was unsure of this shape.
          default: false
        areaUnderCanopy:
          type: number
          minimum: 0
          maximum: 10000000000
          description: Square feet of the shape that are assumed under trees.
          default: 0

    Measurement:
      allOf:
        - $ref: '#/components/schemas/RecordStamp'
        - $ref: '#/components/schemas/MeasurementInput'
        - type: object
          required: [value]
          properties:
            value:
              type: number
              description: Square feet or feet, computed from `geometry`.

    Unit:
      type: string
      enum: [sqft, ft, each, hour, yd3, ton, lb, visit]

    QuantityRule:
      type: object
      nullable: true
      additionalProperties: false
      description: Converts a measured value to a quantity.
      properties:
        measurementBasis:
          type: string
          enum: [area, perimeter, length, null]
          nullable: true
        depthInches: { type: number, nullable: true }
        wastePct: { type: number, nullable: true }
        tonsPerCubicYard: { type: number, nullable: true }
        spacingInches: { type: number, nullable: true }
        coverageSquareFeet: { type: number, nullable: true }
        roundingIncrement: { type: number, nullable: true }

    VisitPricing:
      type: object
      nullable: true
      additionalProperties: false
      description: Derives the price of one visit from the measured area.
      required: [pricePerRateArea, rateAreaSquareFeet]
      properties:
        pricePerRateArea: { type: number }
        rateAreaSquareFeet: { type: number }
        minimumCharge: { type: number, default: 0 }

    PriceItemInput:
      type: object
      required: [name, unit]
      properties:
        version: { $ref: '#/components/schemas/BaseVersion' }
        name: { type: string, maxLength: 200 }
        unit: { $ref: '#/components/schemas/Unit' }
        unitPrice:
          type: number
          description: Up to four decimals.
          default: 0
        unitCost:
          type: number
          description: Never shown to clients.
          nullable: true
          default: null
        isTaxable: { type: boolean, default: true }
        quantityRule: { $ref: '#/components/schemas/QuantityRule' }
        visitPricing: { $ref: '#/components/schemas/VisitPricing' }
        active: { type: boolean, default: true }
        label:
          type: string
          maxLength: 60
          description: The measurement label that this service is offered for.
          nullable: true
          default: null
        defaultQty:
          type: number
          description: The quantity of a new unmeasured line, or the visit count.
          default: 1

    PriceItem:
      allOf:
        - $ref: '#/components/schemas/RecordStamp'
        - $ref: '#/components/schemas/PriceItemInput'

    LineItem:
      type: object
      required: [description, unit]
      properties:
        id:
          type: string
          maxLength: 64
          description: Unique within the document. Assigned when omitted.
        description: { type: string, maxLength: 2000 }
        qty:
          type: number
          description: Above 0. Derived on a linked line, except for a visit count.
        unit: { $ref: '#/components/schemas/Unit' }
        unitPrice:
          type: number
          description: Up to four decimals.
          default: 0
        unitCost:
          type: number
          description: Never shown to clients.
          nullable: true
          default: null
        isTaxable: { type: boolean, default: true }
        quantityRule: { $ref: '#/components/schemas/QuantityRule' }
        visitPricing: { $ref: '#/components/schemas/VisitPricing' }
        markupPct:
          type: number
          description: Never shown to clients.
          default: 0
        measurementIds:
          type: array
          maxItems: 2000
          items: { type: string, format: uuid }
          default: []
        priceItemId:
          type: string
          format: uuid
          nullable: true
          default: null
        isOptional: { type: boolean, default: false }
        isSelected:
          type: boolean
          description: An optional line counts only when selected.
          default: false
        hasDeletedShapes:
          type: boolean
          description: Its last linked shape was deleted, and the quantity was kept.
          default: false
        measuredValue:
          type: number
          description: Derived. Square feet or feet of the linked shapes.
          nullable: true
        measurementLabel:
          type: string
          maxLength: 60
          description: Derived. The label of the first linked shape.
          nullable: true
        lineTotal: { type: number, description: Derived. }

    LineItemTemplateInput:
      type: object
      required: [name, items]
      properties:
        version: { $ref: '#/components/schemas/BaseVersion' }
        name: { type: string, maxLength: 200 }
        label: { type: string, maxLength: 60, nullable: true, default: null }
        items:
          type: array
          maxItems: 500
          items: { $ref: '#/components/schemas/LineItem' }

    LineItemTemplate:
      allOf:
        - $ref: '#/components/schemas/RecordStamp'
        - $ref: '#/components/schemas/LineItemTemplateInput'

    FrozenDetails:
      type: object
      nullable: true
      description: What a sent or issued document prints besides its lines. Null on a draft.
      required: [company, client, propertyAddress, labelTotals]
      properties:
        company:
          type: object
          required:
            [
              name,
              email,
              phone,
              address,
              logoUrl,
              brandColor,
              terms,
              paymentInstructions,
            ]
          properties:
            name: { type: string }
            email: { type: string, nullable: true }
            phone: { type: string, nullable: true }
            address: { type: string, nullable: true }
            logoUrl: { type: string, nullable: true }
            brandColor: { type: string }
            terms: { type: string }
            paymentInstructions: { type: string }
        client:
          type: object
          required: [name, email, phone, billingAddress]
          properties:
            name: { type: string }
            email: { type: string, nullable: true }
            phone: { type: string, nullable: true }
            billingAddress: { type: string, nullable: true }
        propertyAddress: { type: string, nullable: true }
        labelTotals:
          type: array
          items:
            type: object
            required: [label, kind, value, shapeCount]
            properties:
              label: { type: string }
              kind: { type: string, enum: [area, length] }
              value: { type: number }
              shapeCount: { type: integer }
          description: The priced shapes, by label.

    DocumentState:
      type: object
      required:
        [
          number,
          currency,
          taxRatePct,
          itemsTotal,
          subtotal,
          tax,
          total,
          depositAmount,
          snapshotUrl,
          pdfUrl,
          publicToken,
          frozenDetails,
          recipientEmail,
          sentAt,
          deliveryStatus,
          remindersEnabled,
        ]
      properties:
        number: { type: string, description: Such as P-0001 or INV-0001. }
        currency: { type: string }
        taxRatePct: { type: number, description: 0 for a tax-exempt client. }
        itemsTotal: { type: number }
        subtotal: { type: number }
        tax: { type: number }
        total: { type: number }
        depositAmount: { type: number }
        snapshotUrl: { type: string, nullable: true }
        pdfUrl: { type: string }
        publicToken: { type: string }
        frozenDetails: { $ref: '#/components/schemas/FrozenDetails' }
        recipientEmail: { type: string, nullable: true }
        sentAt: { type: string, format: date-time, nullable: true }
        deliveryStatus:
          type: string
          enum: [queued, sent, failed, null]
          nullable: true
        remindersEnabled: { type: boolean }

    ProposalStatus:
      type: string
      enum: [draft, sent, viewed, accepted, declined, expired]

    ProposalInput:
      type: object
      required: [clientId, propertyId]
      properties:
        version: { $ref: '#/components/schemas/BaseVersion' }
        clientId: { type: string, format: uuid }
        items:
          type: array
          maxItems: 500
          items: { $ref: '#/components/schemas/LineItem' }
          default: []
        discount:
          type: number
          description: An amount, at most the sum of the required lines.
          default: 0
        notes: { type: string, maxLength: 20000, default: '' }
        propertyId: { type: string, format: uuid }
        depositPct: { type: number, description: 0 to 100., default: 0 }
        validUntil:
          type: string
          format: date
          pattern: ^(19|20|21)
          description: Defaults to 30 days from today.

    Proposal:
      allOf:
        - $ref: '#/components/schemas/RecordStamp'
        - $ref: '#/components/schemas/ProposalInput'
        - $ref: '#/components/schemas/DocumentState'
        - type: object
          required:
            [
              revision,
              status,
              statusHistory,
              acceptedName,
              declineReason,
              answeredAt,
              supersededById,
              invoiceId,
            ]
          properties:
            revision: { type: integer }
            status: { $ref: '#/components/schemas/ProposalStatus' }
            statusHistory:
              type: array
              items:
                type: object
                required: [status, at]
                properties:
                  status: { $ref: '#/components/schemas/ProposalStatus' }
                  at: { type: string, format: date-time }
            acceptedName: { type: string, nullable: true }
            declineReason: { type: string, nullable: true }
            answeredAt: { type: string, format: date-time, nullable: true }
            supersededById: { type: string, format: uuid, nullable: true }
            invoiceId:
              type: string
              format: uuid
              description: Its invoice, unless that one is void.
              nullable: true

    InvoiceStatus:
      type: string
      enum: [draft, sent, partially_paid, paid, overdue, void]

    InvoiceInput:
      type: object
      description: On a draft made from a proposal, only `notes` and `dueDate` can change.
      required: [clientId]
      properties:
        version: { $ref: '#/components/schemas/BaseVersion' }
        clientId: { type: string, format: uuid }
        items:
          type: array
          maxItems: 500
          items: { $ref: '#/components/schemas/LineItem' }
          default: []
        discount:
          type: number
          description: An amount, at most the sum of the required lines.
          default: 0
        notes: { type: string, maxLength: 20000, default: '' }
        propertyId:
          type: string
          format: uuid
          nullable: true
          default: null
        dueDate:
          type: string
          format: date
          pattern: ^(19|20|21)
          description:
            Defaults to 30 days from today. Null on a deposit invoice until
            staff send it.
          nullable: true

    Invoice:
      allOf:
        - $ref: '#/components/schemas/RecordStamp'
        - $ref: '#/components/schemas/InvoiceInput'
        - $ref: '#/components/schemas/DocumentState'
        - type: object
          required:
            [proposalId, status, amountPaid, balance, issuedAt, voidedAt]
          properties:
            proposalId: { type: string, format: uuid, nullable: true }
            status: { $ref: '#/components/schemas/InvoiceStatus' }
            amountPaid: { type: number }
            balance: { type: number }
            issuedAt: { type: string, format: date-time, nullable: true }
            voidedAt: { type: string, format: date-time, nullable: true }

    SendRequest:
      type: object
      required: [version, expectedTotal]
      properties:
        recipientEmail:
          type: string
          maxLength: 254
          description:
            Defaults to the client's email, and is saved on a client who has
            none.
          nullable: true
        message: { type: string, maxLength: 5000, default: '' }
        version:
          type: integer
          description: The version that the user previewed. Another one gives 409.
        expectedTotal:
          type: number
          description: The total that the user previewed. Another one gives 409.
        expectedSentAt:
          type: string
          format: date-time
          nullable: true
          description:
            The `sentAt` that the user saw, or null if unsent. Another one gives
            409 `already_sent`.
        snapshotUrl: { type: string, maxLength: 200, nullable: true }
        remindersEnabled:
          type: boolean
          description: Defaults to the company's setting.

    Payment:
      allOf:
        - $ref: '#/components/schemas/RecordStamp'
        - type: object
          required:
            [
              invoiceId,
              clientId,
              amount,
              method,
              externalId,
              paidAt,
              reference,
              refundedAmount,
              reversedAt,
              reversalReason,
              disputeStatus,
            ]
          properties:
            invoiceId: { type: string, format: uuid }
            clientId: { type: string, format: uuid }
            amount: { type: number }
            method: { type: string, enum: [card, cash, check] }
            externalId:
              type: string
              description: The processor's PaymentIntent id.
              nullable: true
            paidAt: { type: string, format: date-time }
            reference: { type: string, nullable: true }
            refundedAmount: { type: number }
            reversedAt: { type: string, format: date-time, nullable: true }
            reversalReason: { type: string, nullable: true }
            disputeStatus: { type: string, nullable: true }
            chargebackAmount:
              type: number
              description: What the bank returned to the client after a lost dispute.

    ActivityInput:
      type: object
      required: [clientId, text]
      properties:
        version: { $ref: '#/components/schemas/BaseVersion' }
        clientId: { type: string, format: uuid }
        type:
          type: string
          enum: [call, visit, email, note, system]
          description: Only the server writes `system` entries.
          default: note
        text: { type: string, maxLength: 20000 }
        at:
          type: string
          format: date-time
          pattern: ^(19|20|21)
          description: Defaults to now.

    Activity:
      allOf:
        - $ref: '#/components/schemas/RecordStamp'
        - $ref: '#/components/schemas/ActivityInput'
        - type: object
          required: [userId, userName, event, proposalId, invoiceId]
          properties:
            userId: { type: string, format: uuid, nullable: true }
            userName: { type: string, nullable: true }
            event:
              type: string
              enum:
                [
                  proposal_sent,
                  proposal_viewed,
                  proposal_accepted,
                  proposal_declined,
                  invoice_created,
                  invoice_sent,
                  invoice_voided,
                  payment_recorded,
                  payment_reversed,
                  payment_refunded,
                  payment_disputed,
                  reminder_sent,
                  delivery_failed,
                  null,
                ]
              nullable: true
            proposalId: { type: string, format: uuid, nullable: true }
            invoiceId: { type: string, format: uuid, nullable: true }

    RecordType:
      type: string
      enum:
        [
          clients,
          properties,
          measurements,
          priceItems,
          lineItemTemplates,
          proposals,
          invoices,
          payments,
          activities,
        ]

    SyncPage:
      type: object
      required: [user, company, records, deletions, nextCursor, hasMore]
      properties:
        user: { $ref: '#/components/schemas/User' }
        company: { $ref: '#/components/schemas/Company' }
        records:
          type: object
          required:
            [
              clients,
              properties,
              measurements,
              priceItems,
              lineItemTemplates,
              proposals,
              invoices,
              payments,
              activities,
            ]
          properties:
            clients:
              type: array
              items: { $ref: '#/components/schemas/Client' }
            properties:
              type: array
              items: { $ref: '#/components/schemas/Property' }
            measurements:
              type: array
              items: { $ref: '#/components/schemas/Measurement' }
            priceItems:
              type: array
              items: { $ref: '#/components/schemas/PriceItem' }
            lineItemTemplates:
              type: array
              items: { $ref: '#/components/schemas/LineItemTemplate' }
            proposals:
              type: array
              items: { $ref: '#/components/schemas/Proposal' }
            invoices:
              type: array
              items: { $ref: '#/components/schemas/Invoice' }
            payments:
              type: array
              items: { $ref: '#/components/schemas/Payment' }
            activities:
              type: array
              items: { $ref: '#/components/schemas/Activity' }
        deletions:
          type: array
          items:
            type: object
            required: [recordType, id, changeSequence]
            properties:
              recordType: { $ref: '#/components/schemas/RecordType' }
              id: { type: string, format: uuid }
              changeSequence: { type: integer }
        nextCursor: { type: string }
        hasMore: { type: boolean }

    JobsSummary:
      type: object
      required:
        [
          awaitingReplyTotal,
          awaitingReplyCount,
          wonThisMonthTotal,
          wonThisMonthCount,
          answeredThisMonthCount,
        ]
      properties:
        awaitingReplyTotal: { type: number }
        awaitingReplyCount: { type: integer }
        wonThisMonthTotal: { type: number }
        wonThisMonthCount: { type: integer }
        answeredThisMonthCount: { type: integer }

    InvoicesSummary:
      type: object
      required:
        [
          outstandingTotal,
          outstandingCount,
          overdueTotal,
          overdueCount,
          collectedByMonth,
        ]
      properties:
        outstandingTotal: { type: number }
        outstandingCount: { type: integer }
        overdueTotal: { type: number }
        overdueCount: { type: integer }
        collectedByMonth:
          type: array
          items:
            type: object
            required: [month, amount]
            properties:
              month: { type: string, description: '`YYYY-MM`.' }
              amount: { type: number }
          description: The last six months, oldest first.

    ImportResult:
      type: object
      required:
        [
          columns,
          rowCount,
          createdCount,
          updatedCount,
          unchangedCount,
          unlocatedCount,
          errorCount,
          errors,
          ignoredCount,
          ignoredRows,
        ]
      properties:
        columns:
          type: array
          items:
            type: object
            required: [header, field, sampleValue]
            properties:
              header: { type: string }
              field:
                type: string
                nullable: true
                description: The display name of the field that the column fills.
              sampleValue: { type: string, nullable: true }
        rowCount: { type: integer }
        createdCount: { type: integer }
        updatedCount: { type: integer }
        unchangedCount: { type: integer }
        unlocatedCount:
          type: integer
          description: New properties whose address is not in the address table; 0 in a dry run.
        errorCount:
          type: integer
          description: Rows that were skipped; `errors` describes the first 200.
        errors:
          type: array
          items:
            type: object
            required: [row, field, message]
            properties:
              row: { type: integer }
              field: { type: string, nullable: true }
              message: { type: string }
        ignoredCount:
          type: integer
          description:
            Rows that add no record, such as titles, totals and duplicates;
            `ignoredRows` describes the first 200.
        ignoredRows:
          type: array
          items:
            type: object
            required: [row, message]
            properties:
              row: { type: integer }
              message: { type: string }

    Place:
      type: object
      required: [address, lat, lng, placeId]
      properties:
        address: { type: string }
        lat: { type: number }
        lng: { type: number }
        placeId: { type: string }

    ImageryMetadata:
      type: object
      nullable: true
      required: [source, capturedOn, metersPerPixel]
      properties:
        source: { type: string }
        capturedOn:
          type: string
          description: '`YYYY` or `YYYY-MM-DD`.'
          nullable: true
        metersPerPixel: { type: number }

    MeasureResult:
      type: object
      required: [type, features, boundary, boundarySource, imageryMetadata]
      properties:
        type: { type: string, enum: [FeatureCollection] }
        features:
          type: array
          items:
            type: object
            required: [type, geometry, properties]
            properties:
              type: { type: string, enum: [Feature] }
              geometry: { $ref: '#/components/schemas/Polygon' }
              properties:
                type: object
                required:
                  [label, value, confidence, needsReview, areaUnderCanopy]
                properties:
                  label:
                    type: string
                    enum: [turf, bed, hardscape, building, water, canopy]
                  value: { type: number, description: Square feet. }
                  confidence: { type: number, description: 0 to 1. }
                  needsReview: { type: boolean }
                  areaUnderCanopy:
                    type: number
                    description: Square feet that are assumed under trees.
        boundary: { $ref: '#/components/schemas/Boundary' }
        boundarySource:
          type: string
          enum: [user, parcel, estimated, null]
          nullable: true
        hasImageryGap:
          type: boolean
          description: True when the imagery covers only part of the lot, so that areas are missing.
        imageryMetadata: { $ref: '#/components/schemas/ImageryMetadata' }
