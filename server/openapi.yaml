openapi: 3.0.3
info:
  title: Ringfolk API
  version: '1'
paths:
  /api/auth/request:
    post:
      operationId: requestSignInCode
      description: Mails a six-digit code. The response is the same whether or not
        the address has an account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/auth/verify:
    post:
      operationId: verifySignInCode
      description: The base of routes that need no session token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeVerification'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignIn'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/device-tokens:
    post:
      operationId: registerDeviceToken
      description: Registers this device's push token of one kind, until the device
        signs out.
      tags:
      - device-tokens
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceToken'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/health:
    get:
      operationId: getHealth
      description: Succeeds while the process serves requests.
      tags:
      - health
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/media:
    post:
      operationId: uploadMedia
      tags:
      - media
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadMedia'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Media'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/media/{key}:
    get:
      operationId: getMedia
      parameters:
      - in: header
        name: Range
        schema:
          type: string
      - in: path
        name: key
        schema:
          type: string
        required: true
      tags:
      - media
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        '206':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/notification-settings:
    get:
      operationId: getNotificationSettings
      tags:
      - notification-settings
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationSettings'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateNotificationSettings
      tags:
      - notification-settings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedNotificationSettings'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationSettings'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/ready:
    get:
      operationId: getReadiness
      description: Succeeds while PostgreSQL and Redis answer; otherwise 503.
      tags:
      - ready
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    CodeRequest:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `from_`
        is exposed as `from`.
      properties:
        email:
          type: string
          format: email
          maxLength: 254
      required:
      - email
    CodeVerification:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `from_`
        is exposed as `from`.
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        code:
          type: string
          maxLength: 16
      required:
      - code
      - email
    ContactsChanged:
      type: object
      description: One event covers a whole write, which can be an import of 100,000
        contacts.
      properties:
        lastRevision:
          type: integer
      required:
      - lastRevision
    DeviceToken:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `from_`
        is exposed as `from`.
      properties:
        kind:
          enum:
          - apnsAlert
          - apnsVoip
          - fcm
          type: string
        token:
          type: string
          maxLength: 1024
          pattern: ^[A-Za-z0-9_:-]+$
      required:
      - kind
      - token
    Error:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `from_`
        is exposed as `from`.
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - message
    Media:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `from_`
        is exposed as `from`.
      properties:
        key:
          type: string
        mime:
          type: string
        bytes:
          type: integer
        filename:
          type: string
        width:
          type: integer
          nullable: true
          description: Null unless the file is a decodable picture.
        height:
          type: integer
          nullable: true
      required:
      - bytes
      - filename
      - height
      - key
      - mime
      - width
    Notification:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `from_`
        is exposed as `from`.
      properties:
        kind:
          enum:
          - message
          - missedCall
          - voicemail
          - assignment
          - transfer
          type: string
        title:
          type: string
        body:
          type: string
        threadId:
          type: string
          format: uuid
        callId:
          type: string
          format: uuid
          nullable: true
      required:
      - body
      - callId
      - kind
      - threadId
      - title
    NotificationSettings:
      type: object
      description: Whether each kind of notification is enabled.
      properties:
        message:
          type: boolean
        missedCall:
          type: boolean
        voicemail:
          type: boolean
        assignment:
          type: boolean
        transfer:
          type: boolean
      required:
      - assignment
      - message
      - missedCall
      - transfer
      - voicemail
    PatchedNotificationSettings:
      type: object
      description: Whether each kind of notification is enabled.
      properties:
        message:
          type: boolean
        missedCall:
          type: boolean
        voicemail:
          type: boolean
        assignment:
          type: boolean
        transfer:
          type: boolean
    ServerEvents:
      type: object
      properties:
        contacts:changed:
          $ref: '#/components/schemas/ContactsChanged'
        notification:new:
          $ref: '#/components/schemas/Notification'
      required:
      - contacts:changed
      - notification:new
    SignIn:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `from_`
        is exposed as `from`.
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    UploadMedia:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `from_`
        is exposed as `from`.
      properties:
        file:
          type: string
          format: uri
      required:
      - file
    User:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `from_`
        is exposed as `from`.
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        name:
          type: string
        role:
          enum:
          - admin
          - member
          type: string
        status:
          enum:
          - available
          - away
          type: string
        isRemoved:
          type: boolean
        workspaceId:
          type: string
          format: uuid
          nullable: true
        workspace:
          allOf:
          - $ref: '#/components/schemas/Workspace'
          nullable: true
        canCreateWorkspace:
          type: boolean
      required:
      - canCreateWorkspace
      - email
      - id
      - isRemoved
      - name
      - role
      - status
      - workspace
      - workspaceId
    Workspace:
      type: object
      description: Declares snake_case fields and exposes them in camelCase. `from_`
        is exposed as `from`.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        country:
          type: string
        timezone:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - country
      - createdAt
      - id
      - name
      - timezone
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
