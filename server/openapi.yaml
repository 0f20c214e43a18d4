openapi: 3.0.3
info:
  title: Ringfolk API
  version: '1'
paths:
  /api/analytics:
    get:
      operationId: getAnalytics
      description: Days and hours are in the workspace's time zone. Blocked counterparts
        are not counted.
      parameters:
      - in: query
        name: from
        schema:
          type: string
          format: date
        description: The first day. The default gives a range of 7 days.
      - in: query
        name: numberId
        schema:
          type: string
          format: uuid
      - in: query
        name: to
        schema:
          type: string
          format: date
        description: The last day, inclusive. The default is today.
      tags:
      - analytics
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Analytics'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/analytics/export:
    get:
      operationId: exportAnalytics
      parameters:
      - in: query
        name: from
        schema:
          type: string
          format: date
        description: The first day. The default gives a range of 7 days.
      - in: query
        name: numberId
        schema:
          type: string
          format: uuid
      - in: query
        name: to
        schema:
          type: string
          format: date
        description: The last day, inclusive. The default is today.
      tags:
      - analytics
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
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
  /api/blocks:
    get:
      operationId: listBlocks
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          maxLength: 2000
          minLength: 1
      tags:
      - blocks
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BlockPage'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: blockAddress
      tags:
      - blocks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BlockAddress'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Block'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: unblockAddress
      parameters:
      - in: query
        name: address
        schema:
          type: string
          maxLength: 256
          minLength: 1
        required: true
      tags:
      - blocks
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
  /api/contacts:
    get:
      operationId: listContacts
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          maxLength: 2000
          minLength: 1
      - in: query
        name: q
        schema:
          type: string
          maxLength: 200
      tags:
      - contacts
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContactPage'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createContact
      tags:
      - contacts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ContactInput'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/contacts/{contact_id}:
    get:
      operationId: getContact
      parameters:
      - in: path
        name: contact_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateContact
      parameters:
      - in: path
        name: contact_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedContactInput'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteContact
      parameters:
      - in: path
        name: contact_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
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
  /api/contacts/export:
    get:
      operationId: exportContacts
      tags:
      - contacts
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/contacts/import:
    post:
      operationId: importContactFile
      tags:
      - contacts
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/CsvImport'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportReport'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/contacts/import/address-book:
    post:
      operationId: importAddressBook
      tags:
      - contacts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AddressBookImport'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportReport'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/contacts/lookup:
    get:
      operationId: lookUpContact
      description: Return the contact whose name is shown for a number, or null.
      parameters:
      - in: query
        name: number
        schema:
          type: string
          maxLength: 200
          minLength: 1
        required: true
      tags:
      - contacts
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContactLookup'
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
  /api/messages:
    post:
      operationId: sendAddressedMessage
      description: Queue a message by number and counterparts, and create its thread
        if there is none.
      tags:
      - messages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendAddressedMessage'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/messages/{message_id}/retry:
    post:
      operationId: retryMessage
      description: Queue a failed message again. A message in any other status is
        returned unchanged.
      parameters:
      - in: path
        name: message_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - messages
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/notes/{note_id}:
    patch:
      operationId: updateNote
      description: Only the author can edit a note.
      parameters:
      - in: path
        name: note_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateNote'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Note'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteNote
      description: Only the author can delete a note.
      parameters:
      - in: path
        name: note_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notes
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
  /api/search:
    get:
      operationId: search
      description: Match word prefixes, ignoring case and accents. Every word must
        match.
      parameters:
      - in: query
        name: from
        schema:
          type: string
          format: date
        description: The first day, in the workspace's time zone.
      - in: query
        name: page
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 1
      - in: query
        name: q
        schema:
          type: string
          maxLength: 200
        required: true
      - in: query
        name: to
        schema:
          type: string
          format: date
        description: The last day, inclusive. Dates do not restrict contacts.
      tags:
      - search
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SearchPage'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/sync-keys:
    get:
      operationId: listSyncKeys
      tags:
      - sync-keys
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncKeyPage'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createSyncKey
      tags:
      - sync-keys
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncKeyInput'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CreatedSyncKey'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/sync-keys/{key_id}:
    delete:
      operationId: revokeSyncKey
      parameters:
      - in: path
        name: key_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sync-keys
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
  /api/sync/changes:
    get:
      operationId: listContactChanges
      description: List the contacts that changed after `cursor`; without one, every
        contact.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          maxLength: 2000
          minLength: 1
      tags:
      - sync
      security:
      - syncKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContactChangePage'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/sync/contacts/{external_id}:
    put:
      operationId: upsertExternalContact
      description: Create or update a contact. An omitted `company` is kept, and null
        removes it.
      parameters:
      - in: path
        name: external_id
        schema:
          type: string
        required: true
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ContactDetails'
        required: true
      security:
      - syncKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteExternalContact
      description: Only subclasses accept a sync key; every other route treats it
        as an unknown token.
      parameters:
      - in: path
        name: external_id
        schema:
          type: string
        required: true
      tags:
      - sync
      security:
      - syncKey: []
      responses:
        '204':
          description: No response body
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/threads:
    get:
      operationId: listThreads
      parameters:
      - in: query
        name: counterpartE164
        schema:
          type: array
          items:
            type: string
            maxLength: 256
          maxItems: 50
          minItems: 1
      - in: query
        name: cursor
        schema:
          type: string
          maxLength: 2000
          minLength: 1
      - in: query
        name: filter
        schema:
          enum:
          - open
          - mine
          - unread
          - done
          type: string
          minLength: 1
        description: '`open` omits threads that have no item yet.'
      - in: query
        name: numberId
        schema:
          type: string
          format: uuid
      tags:
      - threads
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ThreadPage'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: openThread
      description: Get or create the thread of a number with a set of counterparts.
      tags:
      - threads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OpenThread'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Thread'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/threads/{thread_id}:
    get:
      operationId: getThread
      parameters:
      - in: path
        name: thread_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - threads
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Thread'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateThread
      parameters:
      - in: path
        name: thread_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - threads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateThread'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Thread'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/threads/{thread_id}/items:
    get:
      operationId: listThreadItems
      parameters:
      - in: query
        name: around
        schema:
          type: string
          format: uuid
        description: Returns the page with this item in its middle. A `cursor` takes
          precedence.
      - in: query
        name: cursor
        schema:
          type: string
          maxLength: 2000
          minLength: 1
      - in: path
        name: thread_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - threads
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimelinePage'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/threads/{thread_id}/messages:
    post:
      operationId: sendMessage
      description: Queue a message. A repeated `clientId` gives 200. A `sendRestriction`
        gives 409 with that code.
      parameters:
      - in: path
        name: thread_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - threads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendMessage'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/threads/{thread_id}/notes:
    post:
      operationId: createNote
      parameters:
      - in: path
        name: thread_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - threads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateNote'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Note'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Note'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/threads/unread-counts:
    get:
      operationId: getUnreadCounts
      tags:
      - threads
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCounts'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    AddressBookEntry:
      type: object
      properties:
        name:
          type: string
          default: ''
        company:
          type: string
          default: ''
        phoneNumbers:
          type: array
          items:
            type: string
      required:
      - phoneNumbers
    AddressBookImport:
      type: object
      properties:
        entries:
          type: array
          items:
            $ref: '#/components/schemas/AddressBookEntry'
          maxItems: 100000
        dryRun:
          type: boolean
          default: false
      required:
      - entries
    Analytics:
      type: object
      properties:
        calls:
          $ref: '#/components/schemas/CallCounts'
        messages:
          $ref: '#/components/schemas/MessageCounts'
        averageWaitSec:
          type: number
          format: double
          nullable: true
          description: Null without an answered inbound call.
        from:
          type: string
          format: date
        to:
          type: string
          format: date
        timezone:
          type: string
        days:
          type: array
          items:
            $ref: '#/components/schemas/AnalyticsDay'
          description: Every day of the range, oldest first.
        hours:
          type: array
          items:
            $ref: '#/components/schemas/AnalyticsHour'
          description: All 24 hours, summed over the range.
        members:
          type: array
          items:
            $ref: '#/components/schemas/AnalyticsMember'
          description: Current members, and removed ones with activity; most answered
            calls first.
        campaigns:
          type: array
          items:
            $ref: '#/components/schemas/AnalyticsCampaign'
          description: Tags with inbound calls; most calls first, and the null tag
            last.
      required:
      - averageWaitSec
      - calls
      - campaigns
      - days
      - from
      - hours
      - members
      - messages
      - timezone
      - to
    AnalyticsCampaign:
      type: object
      properties:
        tag:
          type: string
          nullable: true
          description: The number's tag at the time of the call.
        calls:
          $ref: '#/components/schemas/CallCounts'
      required:
      - calls
      - tag
    AnalyticsDay:
      type: object
      properties:
        calls:
          $ref: '#/components/schemas/CallCounts'
        messages:
          $ref: '#/components/schemas/MessageCounts'
        averageWaitSec:
          type: number
          format: double
          nullable: true
          description: Null without an answered inbound call.
        date:
          type: string
          format: date
      required:
      - averageWaitSec
      - calls
      - date
      - messages
    AnalyticsHour:
      type: object
      properties:
        hour:
          type: integer
          description: From 0 to 23, in the workspace's time zone.
        calls:
          $ref: '#/components/schemas/CallCounts'
      required:
      - calls
      - hour
    AnalyticsMember:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        name:
          type: string
        isRemoved:
          type: boolean
        answeredCalls:
          type: integer
        outboundCalls:
          type: integer
        sentMessages:
          type: integer
      required:
      - answeredCalls
      - isRemoved
      - name
      - outboundCalls
      - sentMessages
      - userId
    Block:
      type: object
      properties:
        address:
          type: string
        blockedAt:
          type: string
          format: date-time
      required:
      - address
      - blockedAt
    BlockAddress:
      type: object
      properties:
        address:
          type: string
          maxLength: 256
      required:
      - address
    BlockPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Block'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    CallCounts:
      type: object
      properties:
        inbound:
          type: integer
          description: Equals answered + voicemail + missed.
        answered:
          type: integer
        voicemail:
          type: integer
        missed:
          type: integer
        outbound:
          type: integer
      required:
      - answered
      - inbound
      - missed
      - outbound
      - voicemail
    CodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
      required:
      - email
    CodeVerification:
      type: object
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
    Contact:
      type: object
      properties:
        id:
          type: string
          format: uuid
        workspaceId:
          type: string
          format: uuid
        name:
          type: string
        e164s:
          type: array
          items:
            type: string
        company:
          type: string
          nullable: true
        externalId:
          type: string
          nullable: true
        source:
          enum:
          - manual
          - device
          - csv
          - external
          type: string
        updatedAt:
          type: string
          format: date-time
      required:
      - company
      - e164s
      - externalId
      - id
      - name
      - source
      - updatedAt
      - workspaceId
    ContactChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        externalId:
          type: string
          nullable: true
        contact:
          allOf:
          - $ref: '#/components/schemas/Contact'
          nullable: true
          description: Null if the contact was deleted.
      required:
      - contact
      - externalId
      - id
    ContactChangePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ContactChange'
        next:
          type: string
          nullable: true
          description: Null when no further change exists yet.
        cursor:
          type: string
          description: Store this, and pass it to receive later changes.
      required:
      - cursor
      - next
      - results
    ContactDetails:
      type: object
      properties:
        name:
          type: string
          maxLength: 200
        e164s:
          type: array
          items:
            type: string
            maxLength: 200
          description: Phone numbers in any format.
          maxItems: 50
          minItems: 1
        company:
          type: string
          nullable: true
          maxLength: 200
      required:
      - e164s
      - name
    ContactInput:
      type: object
      properties:
        name:
          type: string
          maxLength: 200
        e164s:
          type: array
          items:
            type: string
            maxLength: 200
          description: Phone numbers in any format.
          maxItems: 50
          minItems: 1
        company:
          type: string
          nullable: true
          maxLength: 200
        externalId:
          type: string
          nullable: true
          maxLength: 200
      required:
      - e164s
      - name
    ContactLookup:
      type: object
      properties:
        contact:
          allOf:
          - $ref: '#/components/schemas/Contact'
          nullable: true
      required:
      - contact
    ContactPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Contact'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    ContactsChanged:
      type: object
      description: One event covers a whole write, which can be an import of 100,000
        contacts.
      properties:
        lastRevision:
          type: integer
      required:
      - lastRevision
    Counterpart:
      type: object
      properties:
        address:
          type: string
          description: An E.164 number, a short code or a sender name.
        contactId:
          type: string
          format: uuid
          nullable: true
        name:
          type: string
          nullable: true
        company:
          type: string
          nullable: true
        isBlocked:
          type: boolean
        isOptedOut:
          type: boolean
      required:
      - address
      - company
      - contactId
      - isBlocked
      - isOptedOut
      - name
    CreateNote:
      type: object
      properties:
        body:
          type: string
          maxLength: 5000
        clientId:
          type: string
          description: A repeated value returns the note that it first created.
          maxLength: 128
      required:
      - body
    CreatedSyncKey:
      type: object
      properties:
        key:
          $ref: '#/components/schemas/SyncKey'
        secret:
          type: string
          description: Returned only once.
      required:
      - key
      - secret
    CsvImport:
      type: object
      properties:
        file:
          type: string
          format: binary
        dryRun:
          type: boolean
          default: false
        mapping:
          description: 'A JSON object from column name to field, such as {"Reach at":
            "phone"}. Other columns keep the field that their header suggests.'
      required:
      - file
    DeletedNote:
      type: object
      properties:
        id:
          type: string
          format: uuid
        threadId:
          type: string
          format: uuid
        callId:
          type: string
          format: uuid
          nullable: true
      required:
      - callId
      - id
      - threadId
    DeviceToken:
      type: object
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
    ImportColumn:
      type: object
      properties:
        name:
          type: string
        field:
          enum:
          - name
          - firstName
          - middleName
          - lastName
          - company
          - phone
          - externalId
          - ignore
          type: string
        sample:
          type: string
      required:
      - field
      - name
      - sample
    ImportReport:
      type: object
      properties:
        dryRun:
          type: boolean
        rowCount:
          type: integer
        createdCount:
          type: integer
        updatedCount:
          type: integer
        unchangedCount:
          type: integer
        mergedCount:
          type: integer
          description: Rows that repeat the contact of another row.
        skippedCount:
          type: integer
        skippedNumberCount:
          type: integer
          description: Invalid numbers in imported rows.
        skippedRows:
          type: array
          items:
            $ref: '#/components/schemas/SkippedValue'
          description: The first 1,000.
        skippedNumbers:
          type: array
          items:
            $ref: '#/components/schemas/SkippedValue'
          description: The first 1,000.
        sampleContacts:
          type: array
          items:
            $ref: '#/components/schemas/ImportSample'
        columns:
          type: array
          items:
            $ref: '#/components/schemas/ImportColumn'
        missingFields:
          type: array
          items:
            enum:
            - name
            - firstName
            - middleName
            - lastName
            - company
            - phone
            - externalId
            - ignore
            type: string
      required:
      - columns
      - createdCount
      - dryRun
      - mergedCount
      - missingFields
      - rowCount
      - sampleContacts
      - skippedCount
      - skippedNumberCount
      - skippedNumbers
      - skippedRows
      - unchangedCount
      - updatedCount
    ImportSample:
      type: object
      properties:
        name:
          type: string
        company:
          type: string
          nullable: true
        e164s:
          type: array
          items:
            type: string
      required:
      - company
      - e164s
      - name
    Media:
      type: object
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
    Message:
      type: object
      properties:
        type:
          type: string
          enum:
          - message
          readOnly: true
        id:
          type: string
          format: uuid
        threadId:
          type: string
          format: uuid
        clientId:
          type: string
          nullable: true
        direction:
          enum:
          - in
          - out
          type: string
        body:
          type: string
        media:
          type: array
          items:
            $ref: '#/components/schemas/Media'
        senderUserId:
          type: string
          format: uuid
          nullable: true
        fromAddress:
          type: string
          nullable: true
          description: The author of an inbound message.
        status:
          enum:
          - queued
          - sent
          - delivered
          - failed
          - received
          type: string
        failureReason:
          enum:
          - invalid_destination
          - unreachable
          - expired
          - too_large
          - unsupported
          - rejected
          - unconfirmed
          - carrier_unavailable
          - number_released
          - blocked
          - opted_out
          - null
          type: string
          nullable: true
        isAutoReply:
          type: boolean
        providerId:
          type: string
          nullable: true
        version:
          type: integer
          description: The higher version is newer.
        createdAt:
          type: string
          format: date-time
      required:
      - body
      - clientId
      - createdAt
      - direction
      - failureReason
      - fromAddress
      - id
      - isAutoReply
      - media
      - providerId
      - senderUserId
      - status
      - threadId
      - type
      - version
    MessageCounts:
      type: object
      properties:
        sent:
          type: integer
          description: Excludes queued and failed messages.
        received:
          type: integer
      required:
      - received
      - sent
    Note:
      type: object
      properties:
        type:
          type: string
          enum:
          - note
          readOnly: true
        id:
          type: string
          format: uuid
        threadId:
          type: string
          format: uuid
        callId:
          type: string
          format: uuid
          nullable: true
        clientId:
          type: string
          nullable: true
        authorId:
          type: string
          format: uuid
          nullable: true
        body:
          type: string
        createdAt:
          type: string
          format: date-time
        editedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - authorId
      - body
      - callId
      - clientId
      - createdAt
      - editedAt
      - id
      - threadId
      - type
    Notification:
      type: object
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
    NumberUnreadCount:
      type: object
      properties:
        numberId:
          type: string
          format: uuid
        count:
          type: integer
      required:
      - count
      - numberId
    OpenThread:
      type: object
      properties:
        numberId:
          type: string
          format: uuid
        counterpartE164s:
          type: array
          items:
            type: string
            maxLength: 256
          maxItems: 50
          minItems: 1
      required:
      - counterpartE164s
      - numberId
    PatchedContactInput:
      type: object
      properties:
        name:
          type: string
          maxLength: 200
        e164s:
          type: array
          items:
            type: string
            maxLength: 200
          description: Phone numbers in any format.
          maxItems: 50
          minItems: 1
        company:
          type: string
          nullable: true
          maxLength: 200
        externalId:
          type: string
          nullable: true
          maxLength: 200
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
    PatchedUpdateNote:
      type: object
      properties:
        body:
          type: string
          maxLength: 5000
    PatchedUpdateThread:
      type: object
      properties:
        state:
          enum:
          - open
          - done
          type: string
          description: '`done` also clears unread for everyone.'
        assigneeId:
          type: string
          format: uuid
          nullable: true
        isUnread:
          type: boolean
          description: Applies to the requesting user.
    SearchPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SearchResult'
          description: Up to 5 contacts, then the items newest first, then the other
            contacts.
        next:
          type: integer
          nullable: true
          description: The next `page`.
      required:
      - next
      - results
    SearchResult:
      type: object
      properties:
        type:
          enum:
          - message
          - note
          - transcript
          - voicemail
          - summary
          - thread
          - contact
          type: string
          description: '`voicemail` is a voicemail''s transcript. `thread` matches
            the number of a counterpart.'
        id:
          type: string
          format: uuid
          description: The id of the message, note, call, thread or contact. Unique
            together with `type`.
        threadId:
          type: string
          format: uuid
          nullable: true
          description: For a contact, its latest visible one-to-one thread, if any.
        numberId:
          type: string
          format: uuid
          nullable: true
        counterparts:
          type: array
          items:
            $ref: '#/components/schemas/Counterpart'
          description: Empty for a contact or a withheld caller.
        contactName:
          type: array
          items:
            $ref: '#/components/schemas/TextSegment'
          nullable: true
          description: Null unless `type` is `contact`.
        excerpt:
          type: array
          items:
            $ref: '#/components/schemas/TextSegment'
          description: For a contact, its company and numbers.
        direction:
          enum:
          - in
          - out
          - null
          type: string
          nullable: true
        userId:
          type: string
          format: uuid
          nullable: true
          description: The sender, the author, or the member on the call.
        durationSec:
          type: integer
          nullable: true
        occurredAt:
          type: string
          format: date-time
      required:
      - contactName
      - counterparts
      - direction
      - durationSec
      - excerpt
      - id
      - numberId
      - occurredAt
      - threadId
      - type
      - userId
    SendAddressedMessage:
      type: object
      properties:
        clientId:
          type: string
          description: A repeated value returns the message that the first request
            created.
          maxLength: 128
        body:
          type: string
          description: At most 1,600 characters.
        mediaKeys:
          type: array
          items:
            type: string
            maxLength: 64
          description: At most 10, and 5 MB in total.
        numberId:
          type: string
          format: uuid
        counterpartE164s:
          type: array
          items:
            type: string
            maxLength: 256
          maxItems: 50
          minItems: 1
      required:
      - clientId
      - counterpartE164s
      - numberId
    SendMessage:
      type: object
      properties:
        clientId:
          type: string
          description: A repeated value returns the message that the first request
            created.
          maxLength: 128
        body:
          type: string
          description: At most 1,600 characters.
        mediaKeys:
          type: array
          items:
            type: string
            maxLength: 64
          description: At most 10, and 5 MB in total.
      required:
      - clientId
    ServerEvents:
      type: object
      properties:
        contacts:changed:
          $ref: '#/components/schemas/ContactsChanged'
        message:new:
          $ref: '#/components/schemas/Message'
        message:status:
          $ref: '#/components/schemas/Message'
        note:deleted:
          $ref: '#/components/schemas/DeletedNote'
        note:new:
          $ref: '#/components/schemas/Note'
        note:updated:
          $ref: '#/components/schemas/Note'
        notification:new:
          $ref: '#/components/schemas/Notification'
        thread:assigned:
          $ref: '#/components/schemas/Thread'
        thread:updated:
          $ref: '#/components/schemas/Thread'
        transfer:new:
          $ref: '#/components/schemas/Transfer'
        typing:changed:
          $ref: '#/components/schemas/Typing'
      required:
      - contacts:changed
      - message:new
      - message:status
      - note:deleted
      - note:new
      - note:updated
      - notification:new
      - thread:assigned
      - thread:updated
      - transfer:new
      - typing:changed
    SignIn:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    SkippedValue:
      type: object
      properties:
        row:
          type: integer
          description: From 1, counting the header and blank rows.
        reason:
          enum:
          - missing_name
          - missing_phone_number
          - invalid_phone_number
          - scientific_notation
          - text_too_long
          - too_many_numbers
          - extra_cells
          type: string
        name:
          type: string
        value:
          type: string
      required:
      - name
      - reason
      - row
      - value
    Snippet:
      type: object
      properties:
        type:
          enum:
          - message
          - call
          - note
          - transfer
          type: string
        itemId:
          type: string
          format: uuid
        text:
          type: string
        direction:
          enum:
          - in
          - out
          - null
          type: string
          nullable: true
        userId:
          type: string
          format: uuid
          nullable: true
          description: The sender, the author, the member on the call, or the target
            of the transfer.
        fromAddress:
          type: string
          nullable: true
          description: The author of an inbound message.
        messageStatus:
          type: string
          nullable: true
          description: The `status` of a message.
        mediaCount:
          type: integer
        imageCount:
          type: integer
        callState:
          type: string
          nullable: true
          description: The `state` of a call.
        durationSec:
          type: integer
      required:
      - callState
      - direction
      - durationSec
      - fromAddress
      - imageCount
      - itemId
      - mediaCount
      - messageStatus
      - text
      - type
      - userId
    SyncKey:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        secretSuffix:
          type: string
        createdAt:
          type: string
          format: date-time
        lastUsedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - createdAt
      - id
      - lastUsedAt
      - name
      - secretSuffix
    SyncKeyInput:
      type: object
      properties:
        name:
          type: string
          maxLength: 60
      required:
      - name
    SyncKeyPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SyncKey'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    TextSegment:
      type: object
      properties:
        text:
          type: string
        isMatch:
          type: boolean
      required:
      - isMatch
      - text
    Thread:
      type: object
      properties:
        id:
          type: string
          format: uuid
        workspaceId:
          type: string
          format: uuid
        numberId:
          type: string
          format: uuid
        counterpartE164s:
          type: array
          items:
            type: string
          description: Empty if the caller withheld the number.
        counterparts:
          type: array
          items:
            $ref: '#/components/schemas/Counterpart'
        assigneeId:
          type: string
          format: uuid
          nullable: true
        state:
          enum:
          - open
          - done
          type: string
        lastActivityAt:
          type: string
          format: date-time
        unreadBy:
          type: array
          items:
            type: string
            format: uuid
        snippet:
          allOf:
          - $ref: '#/components/schemas/Snippet'
          nullable: true
        sendRestriction:
          enum:
          - number_released
          - withheld
          - no_reply_address
          - too_many_recipients
          - blocked
          - opted_out
          - null
          type: string
          nullable: true
        version:
          type: integer
          description: The higher version is newer.
      required:
      - assigneeId
      - counterpartE164s
      - counterparts
      - id
      - lastActivityAt
      - numberId
      - sendRestriction
      - snippet
      - state
      - unreadBy
      - version
      - workspaceId
    ThreadPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Thread'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    TimelineItem:
      oneOf:
      - $ref: '#/components/schemas/Message'
      - $ref: '#/components/schemas/Note'
      - $ref: '#/components/schemas/Transfer'
    TimelinePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TimelineItem'
          readOnly: true
          description: Newest first.
        next:
          type: string
          nullable: true
          description: The cursor of the older items.
        previous:
          type: string
          nullable: true
          description: The cursor of the newer items.
      required:
      - next
      - previous
      - results
    Transfer:
      type: object
      properties:
        type:
          type: string
          enum:
          - transfer
          readOnly: true
        id:
          type: string
          format: uuid
        threadId:
          type: string
          format: uuid
        callId:
          type: string
          format: uuid
          nullable: true
        fromUserId:
          type: string
          format: uuid
          nullable: true
        toUserId:
          type: string
          format: uuid
          nullable: true
        toE164:
          type: string
          nullable: true
        kind:
          enum:
          - warm
          - cold
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - callId
      - createdAt
      - fromUserId
      - id
      - kind
      - threadId
      - toE164
      - toUserId
      - type
    Typing:
      type: object
      properties:
        threadId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
      required:
      - threadId
      - userId
    UnreadCounts:
      type: object
      properties:
        total:
          type: integer
        numbers:
          type: array
          items:
            $ref: '#/components/schemas/NumberUnreadCount'
          description: Only numbers with an unread thread.
      required:
      - numbers
      - total
    UploadMedia:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    User:
      type: object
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
    syncKey:
      type: http
      scheme: bearer
