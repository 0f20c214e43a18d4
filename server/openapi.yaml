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
  /api/auth/sign-out:
    post:
      operationId: signOut
      description: Revokes this device's token, its sockets and its push tokens.
      tags:
      - auth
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
  /api/calls:
    get:
      operationId: listCalls
      description: Newest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          maxLength: 2000
          minLength: 1
      - in: query
        name: direction
        schema:
          enum:
          - in
          - out
          type: string
          minLength: 1
      - in: query
        name: numberId
        schema:
          type: string
          format: uuid
      - in: query
        name: state
        schema:
          type: string
          minLength: 1
        description: States separated by commas; `live` is those not ended.
      tags:
      - calls
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CallPage'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: placeCall
      description: The customer is dialed once the device has joined. A repeated `clientId`
        rejoins.
      tags:
      - calls
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CallRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CallJoin'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/calls/{call_id}:
    get:
      operationId: getCall
      parameters:
      - in: path
        name: call_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Call'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/calls/{call_id}/answer:
    post:
      operationId: answerCall
      description: |-
        The first answer succeeds; the others get 409. It holds the member's other call.

        The device that has the call answers again to rejoin it with new credentials.
      parameters:
      - in: path
        name: call_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CallJoin'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/calls/{call_id}/decline:
    post:
      operationId: declineCall
      description: Stop ringing this member, or refuse a transfer during its consultation.
      parameters:
      - in: path
        name: call_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Call'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/calls/{call_id}/hangup:
    post:
      operationId: hangUpCall
      description: End the call. During a transfer, leave the call to the other member.
      parameters:
      - in: path
        name: call_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Call'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/calls/{call_id}/heard:
    post:
      operationId: setVoicemailHeard
      parameters:
      - in: path
        name: call_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HeardRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Call'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/calls/{call_id}/hold:
    post:
      operationId: holdCall
      parameters:
      - in: path
        name: call_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Call'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/calls/{call_id}/notes:
    get:
      operationId: listCallNotes
      description: Every note of the call on one page, oldest first.
      parameters:
      - in: path
        name: call_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotePage'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createCallNote
      description: The note is also an item of the call's thread.
      parameters:
      - in: path
        name: call_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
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
  /api/calls/{call_id}/recording:
    post:
      operationId: setRecording
      description: Start, pause or resume the call's one recording.
      parameters:
      - in: path
        name: call_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordingRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Call'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteRecording
      description: Admins only. Also deletes the transcript and the summary.
      parameters:
      - in: path
        name: call_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Call'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/calls/{call_id}/resume:
    post:
      operationId: resumeCall
      description: Resume this call, and hold the member's other call.
      parameters:
      - in: path
        name: call_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Call'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/calls/{call_id}/summary:
    post:
      operationId: retrySummary
      description: Retry a failed summary, and its transcript if that failed.
      parameters:
      - in: path
        name: call_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Call'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/calls/{call_id}/transcript:
    post:
      operationId: retryTranscript
      description: Retry the failed transcript of the recording or the voicemail.
      parameters:
      - in: path
        name: call_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Call'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/calls/{call_id}/transfer/cancel:
    post:
      operationId: cancelTransfer
      description: Return the call to the member who started a warm transfer.
      parameters:
      - in: path
        name: call_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Call'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/calls/{call_id}/transfer/complete:
    post:
      operationId: completeTransfer
      description: The target accepts a warm transfer, or its initiator hands the
        call over.
      parameters:
      - in: path
        name: call_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Call'
          description: ''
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
  /api/flows:
    get:
      operationId: listFlows
      tags:
      - flows
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FlowPage'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createFlow
      tags:
      - flows
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FlowRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Flow'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/flows/{flow_id}:
    get:
      operationId: getFlow
      parameters:
      - in: path
        name: flow_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - flows
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Flow'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: replaceFlow
      parameters:
      - in: path
        name: flow_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - flows
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FlowReplaceRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Flow'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateFlow
      parameters:
      - in: path
        name: flow_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - flows
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedFlowUpdateRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Flow'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteFlow
      parameters:
      - in: path
        name: flow_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - flows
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
  /api/flows/test:
    post:
      operationId: testFlow
      tags:
      - flows
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FlowTestRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FlowTest'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/greetings:
    get:
      operationId: listGreetings
      tags:
      - greetings
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GreetingPage'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createGreeting
      tags:
      - greetings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GreetingRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Greeting'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/greetings/{greeting_id}:
    get:
      operationId: getGreeting
      parameters:
      - in: path
        name: greeting_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - greetings
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Greeting'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateGreeting
      parameters:
      - in: path
        name: greeting_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - greetings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedGreetingUpdateRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Greeting'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteGreeting
      parameters:
      - in: path
        name: greeting_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - greetings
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
  /api/greetings/built-in/{kind}:
    get:
      operationId: getBuiltInGreeting
      parameters:
      - in: path
        name: kind
        schema:
          type: string
          enum:
          - closed
          - ivr
          - main
          - voicemail
        required: true
      tags:
      - greetings
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            audio/wav:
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
  /api/hours:
    get:
      operationId: getHours
      tags:
      - hours
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Hours'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: replaceHours
      tags:
      - hours
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HoursRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Hours'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/invites:
    get:
      operationId: listInvites
      tags:
      - invites
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvitePage'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createInvite
      tags:
      - invites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteCreate'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invite'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/invites/{invite_id}:
    delete:
      operationId: revokeInvite
      parameters:
      - in: path
        name: invite_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invites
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
  /api/invites/{invite_id}/resend:
    post:
      operationId: resendInvite
      parameters:
      - in: path
        name: invite_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invites
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invite'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/invites/accept:
    post:
      operationId: acceptInvite
      tags:
      - invites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteAccept'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/me:
    get:
      operationId: getCurrentUser
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateProfile
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileUpdate'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteAccount
      description: The only admin gets 409 `last_admin`, and deletes the workspace
        instead.
      tags:
      - me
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
  /api/me/invites:
    get:
      operationId: listReceivedInvites
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvitePage'
          description: ''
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
  /api/members:
    get:
      operationId: listMembers
      parameters:
      - in: query
        name: includeRemoved
        schema:
          type: boolean
          default: false
        description: History refers to removed members.
      tags:
      - members
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemberPage'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/members/{member_id}:
    patch:
      operationId: updateMember
      parameters:
      - in: path
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMemberUpdate'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: removeMember
      parameters:
      - in: path
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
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
  /api/members/{member_id}/flows:
    get:
      operationId: listMemberFlows
      description: The routing flows that removing this member would change.
      parameters:
      - in: path
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AffectedFlowPage'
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
      description: Queue a failed message again, or a group message for its `failedAddresses`.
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
  /api/numbers:
    get:
      operationId: listNumbers
      description: The visible numbers, released ones included, oldest first.
      tags:
      - numbers
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhoneNumberPage'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: buyNumber
      tags:
      - numbers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NumberCreate'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhoneNumber'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/numbers/{number_id}:
    patch:
      operationId: updateNumber
      parameters:
      - in: path
        name: number_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - numbers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedNumberUpdate'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhoneNumber'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: releaseNumber
      parameters:
      - in: path
        name: number_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - numbers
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
  /api/numbers/available:
    get:
      operationId: listAvailableNumbers
      parameters:
      - in: query
        name: areaCode
        schema:
          type: string
          pattern: ^[0-9]{1,6}$
          minLength: 1
        required: true
      tags:
      - numbers
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AvailableNumberPage'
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
  /api/transfers:
    post:
      operationId: createTransfer
      tags:
      - transfers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TransferRequest'
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TransferResult'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/voicemails/heard:
    post:
      operationId: markVoicemailsHeard
      description: Marks the voicemails that `countUnheardVoicemails` counts. Other
        devices get no event.
      parameters:
      - in: query
        name: numberId
        schema:
          type: string
          format: uuid
      tags:
      - voicemails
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
  /api/voicemails/unheard-count:
    get:
      operationId: countUnheardVoicemails
      description: Counts among the newest 200 voicemails.
      parameters:
      - in: query
        name: numberId
        schema:
          type: string
          format: uuid
      tags:
      - voicemails
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VoicemailCount'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /api/workspace:
    patch:
      operationId: updateWorkspace
      tags:
      - workspace
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedWorkspaceUpdate'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Workspace'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteWorkspace
      description: Deletes the workspace with every member's account, the history
        and the media.
      tags:
      - workspace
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
  /api/workspaces:
    post:
      operationId: createWorkspace
      tags:
      - workspaces
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WorkspaceCreate'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Workspace'
          description: ''
        default:
          description: An error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    AccessChange:
      type: object
      description: The user's role or visible numbers changed, so the device must
        discard and refetch its cache.
      properties:
        userId:
          type: string
          format: uuid
      required:
      - userId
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
    AffectedFlow:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
      required:
      - id
      - name
    AffectedFlowPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AffectedFlow'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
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
    AvailableNumber:
      type: object
      properties:
        e164:
          type: string
      required:
      - e164
    AvailableNumberPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AvailableNumber'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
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
    Call:
      type: object
      description: The whole state of a call. Of two copies, the one with the higher
        `version` is the newer.
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
        clientId:
          type: string
          nullable: true
        threadId:
          type: string
          format: uuid
        numberId:
          type: string
          format: uuid
        numberLabel:
          type: string
        numberE164:
          type: string
        campaignTag:
          type: string
          nullable: true
        direction:
          enum:
          - in
          - out
          type: string
        fromE164:
          type: string
          nullable: true
        toE164:
          type: string
        counterpart:
          $ref: '#/components/schemas/CallCounterpart'
        isBlocked:
          type: boolean
        state:
          enum:
          - ringing
          - active
          - onHold
          - transferring
          - completed
          - missed
          - voicemail
          - failed
          type: string
        placedByUserId:
          type: string
          format: uuid
          nullable: true
        answeredByUserId:
          type: string
          format: uuid
          nullable: true
        startedAt:
          type: string
          format: date-time
        answeredAt:
          type: string
          format: date-time
          nullable: true
        endedAt:
          type: string
          format: date-time
          nullable: true
        durationSec:
          type: integer
          description: From the answer to the end; 0 until the call ends.
        endReason:
          enum:
          - customerHangup
          - memberHangup
          - busy
          - noAnswer
          - failure
          - connectionLost
          - blocked
          - null
          type: string
          nullable: true
        routingPath:
          type: string
          nullable: true
          description: The flow's and the ring step's names.
        routingLog:
          type: array
          items:
            $ref: '#/components/schemas/RoutingLogEntry'
        ringingUserIds:
          type: array
          items:
            type: string
            format: uuid
        ringExpiresAt:
          type: string
          format: date-time
          nullable: true
        participants:
          type: array
          items:
            $ref: '#/components/schemas/CallParticipant'
        transfer:
          allOf:
          - $ref: '#/components/schemas/LiveTransfer'
          nullable: true
        recordingEnabled:
          type: boolean
        isRecording:
          type: boolean
          description: The toggle. Holds and consultations are never recorded.
        recordingKey:
          type: string
          nullable: true
        recording:
          allOf:
          - $ref: '#/components/schemas/Recording'
          nullable: true
        transcript:
          type: string
          nullable: true
          description: 'Empty: no speech.'
        transcriptSegments:
          type: array
          items:
            $ref: '#/components/schemas/TranscriptSegment'
        transcriptState:
          enum:
          - none
          - pending
          - ready
          - failed
          type: string
        summary:
          type: string
          nullable: true
        summaryState:
          enum:
          - none
          - pending
          - ready
          - failed
          type: string
        voicemail:
          allOf:
          - $ref: '#/components/schemas/Voicemail'
          nullable: true
      required:
      - answeredAt
      - answeredByUserId
      - campaignTag
      - clientId
      - counterpart
      - direction
      - durationSec
      - endReason
      - endedAt
      - fromE164
      - id
      - isBlocked
      - isRecording
      - numberE164
      - numberId
      - numberLabel
      - participants
      - placedByUserId
      - recording
      - recordingEnabled
      - recordingKey
      - ringExpiresAt
      - ringingUserIds
      - routingLog
      - routingPath
      - startedAt
      - state
      - summary
      - summaryState
      - threadId
      - toE164
      - transcript
      - transcriptSegments
      - transcriptState
      - transfer
      - version
      - voicemail
    CallCounterpart:
      type: object
      properties:
        e164:
          type: string
          nullable: true
          description: Null if withheld.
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
      required:
      - company
      - contactId
      - e164
      - name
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
    CallItem:
      type: object
      description: The whole state of a call. Of two copies, the one with the higher
        `version` is the newer.
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
        clientId:
          type: string
          nullable: true
        threadId:
          type: string
          format: uuid
        numberId:
          type: string
          format: uuid
        numberLabel:
          type: string
        numberE164:
          type: string
        campaignTag:
          type: string
          nullable: true
        direction:
          enum:
          - in
          - out
          type: string
        fromE164:
          type: string
          nullable: true
        toE164:
          type: string
        counterpart:
          $ref: '#/components/schemas/CallCounterpart'
        isBlocked:
          type: boolean
        state:
          enum:
          - ringing
          - active
          - onHold
          - transferring
          - completed
          - missed
          - voicemail
          - failed
          type: string
        placedByUserId:
          type: string
          format: uuid
          nullable: true
        answeredByUserId:
          type: string
          format: uuid
          nullable: true
        startedAt:
          type: string
          format: date-time
        answeredAt:
          type: string
          format: date-time
          nullable: true
        endedAt:
          type: string
          format: date-time
          nullable: true
        durationSec:
          type: integer
          description: From the answer to the end; 0 until the call ends.
        endReason:
          enum:
          - customerHangup
          - memberHangup
          - busy
          - noAnswer
          - failure
          - connectionLost
          - blocked
          - null
          type: string
          nullable: true
        routingPath:
          type: string
          nullable: true
          description: The flow's and the ring step's names.
        routingLog:
          type: array
          items:
            $ref: '#/components/schemas/RoutingLogEntry'
        ringingUserIds:
          type: array
          items:
            type: string
            format: uuid
        ringExpiresAt:
          type: string
          format: date-time
          nullable: true
        participants:
          type: array
          items:
            $ref: '#/components/schemas/CallParticipant'
        transfer:
          allOf:
          - $ref: '#/components/schemas/LiveTransfer'
          nullable: true
        recordingEnabled:
          type: boolean
        isRecording:
          type: boolean
          description: The toggle. Holds and consultations are never recorded.
        recordingKey:
          type: string
          nullable: true
        recording:
          allOf:
          - $ref: '#/components/schemas/Recording'
          nullable: true
        transcript:
          type: string
          nullable: true
          description: 'Empty: no speech.'
        transcriptSegments:
          type: array
          items:
            $ref: '#/components/schemas/TranscriptSegment'
        transcriptState:
          enum:
          - none
          - pending
          - ready
          - failed
          type: string
        summary:
          type: string
          nullable: true
        summaryState:
          enum:
          - none
          - pending
          - ready
          - failed
          type: string
        voicemail:
          allOf:
          - $ref: '#/components/schemas/Voicemail'
          nullable: true
        type:
          type: string
          enum:
          - call
          readOnly: true
        createdAt:
          type: string
          format: date-time
      required:
      - answeredAt
      - answeredByUserId
      - campaignTag
      - clientId
      - counterpart
      - createdAt
      - direction
      - durationSec
      - endReason
      - endedAt
      - fromE164
      - id
      - isBlocked
      - isRecording
      - numberE164
      - numberId
      - numberLabel
      - participants
      - placedByUserId
      - recording
      - recordingEnabled
      - recordingKey
      - ringExpiresAt
      - ringingUserIds
      - routingLog
      - routingPath
      - startedAt
      - state
      - summary
      - summaryState
      - threadId
      - toE164
      - transcript
      - transcriptSegments
      - transcriptState
      - transfer
      - type
      - version
      - voicemail
    CallJoin:
      type: object
      description: The call, and what this device needs to join it. `id` is the call's.
      properties:
        id:
          type: string
          format: uuid
        call:
          $ref: '#/components/schemas/Call'
        legId:
          type: string
        credentials:
          $ref: '#/components/schemas/LegCredentials'
      required:
      - call
      - credentials
      - id
      - legId
    CallPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Call'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    CallParticipant:
      type: object
      description: A member's device. `legId` is the one that the device's latest
        answer returned.
      properties:
        legId:
          type: string
        userId:
          type: string
          format: uuid
        sessionId:
          type: string
          format: uuid
        state:
          enum:
          - joining
          - joined
          - reconnecting
          type: string
      required:
      - legId
      - sessionId
      - state
      - userId
    CallRequest:
      type: object
      properties:
        clientId:
          type: string
          maxLength: 100
        numberId:
          type: string
          format: uuid
        toE164:
          type: string
          maxLength: 64
      required:
      - clientId
      - numberId
      - toE164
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
        clientId:
          type: string
          description: A random secret. A repeat with the same code and value returns
            the same token.
          maxLength: 128
          minLength: 32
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
      description: One event covers a whole write, which can be thousands of imported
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
    Flow:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        steps:
          type: array
          items:
            $ref: '#/components/schemas/RoutingStep'
        numberIds:
          type: array
          items:
            type: string
            format: uuid
        updatedAt:
          type: string
          format: date-time
        version:
          type: string
      required:
      - id
      - name
      - numberIds
      - steps
      - updatedAt
      - version
    FlowPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Flow'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    FlowReplaceRequest:
      type: object
      description: A step's error is in `fields` under `steps.<index in this request>.config.<field>`.
      properties:
        name:
          type: string
          maxLength: 80
        steps:
          type: array
          items:
            $ref: '#/components/schemas/RoutingStep'
          maxItems: 50
        numberIds:
          type: array
          items:
            type: string
            format: uuid
          description: Replaces the numbers that use the flow.
        version:
          type: string
          description: The version that the edit started from. An outdated one gives
            409 stale_version.
          maxLength: 64
      required:
      - name
      - steps
    FlowRequest:
      type: object
      description: A step's error is in `fields` under `steps.<index in this request>.config.<field>`.
      properties:
        name:
          type: string
          maxLength: 80
        steps:
          type: array
          items:
            $ref: '#/components/schemas/RoutingStep'
          maxItems: 50
        numberIds:
          type: array
          items:
            type: string
            format: uuid
          description: Replaces the numbers that use the flow.
      required:
      - name
      - steps
    FlowTest:
      type: object
      description: The path of an unanswered call.
      properties:
        isOpen:
          type: boolean
        path:
          type: array
          items:
            $ref: '#/components/schemas/PathEntry'
      required:
      - isOpen
      - path
    FlowTestRequest:
      type: object
      properties:
        steps:
          type: array
          items:
            $ref: '#/components/schemas/RoutingStep'
          maxItems: 50
        at:
          type: string
          format: date-time
          description: The call's start; now if omitted.
        digits:
          oneOf:
          - type: string
            maxLength: 50
            pattern: ^[0-9*#]*$
          - type: string
            maxLength: 0
        numberId:
          type: string
          format: uuid
          description: Skips members without access to it.
      required:
      - steps
    ForwardConfig:
      type: object
      properties:
        name:
          type: string
          default: ''
          maxLength: 40
        playsGreeting:
          type: boolean
          default: false
          description: Play a main greeting before ringing.
        greetingId:
          type: string
          format: uuid
          nullable: true
          description: Null plays the default greeting of the step's kind.
        nextStep:
          type: string
          nullable: true
          description: Where an unanswered call goes; null is voicemail. If omitted,
            the next step by order that starts no branch. Always present in responses.
          maxLength: 64
        e164:
          type: string
          maxLength: 64
        timeoutSec:
          type: integer
          maximum: 60
          minimum: 10
          default: 20
      required:
      - e164
    ForwardStep:
      type: object
      properties:
        id:
          type: string
          maxLength: 64
        order:
          type: integer
          description: The step with the lowest order is the first.
        type:
          enum:
          - forward
          type: string
        config:
          $ref: '#/components/schemas/ForwardConfig'
      required:
      - config
      - id
      - order
      - type
    Greeting:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - main
          - closed
          - voicemail
          - ivr
          type: string
        name:
          type: string
        mediaKey:
          type: string
        durationSec:
          type: integer
        peaks:
          type: array
          items:
            type: integer
        isDefault:
          type: boolean
          description: Steps without a greetingId play it instead of the built-in.
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - durationSec
      - id
      - isDefault
      - kind
      - mediaKey
      - name
      - peaks
    GreetingPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Greeting'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    GreetingRequest:
      type: object
      properties:
        kind:
          enum:
          - main
          - closed
          - voicemail
          - ivr
          type: string
        mediaKey:
          type: string
          description: An upload in any common audio format.
          maxLength: 64
        name:
          type: string
          maxLength: 80
        isDefault:
          type: boolean
          description: If omitted, true when the workspace has no default of this
            kind.
      required:
      - kind
      - mediaKey
    HeardRequest:
      type: object
      properties:
        isHeard:
          type: boolean
          description: True if omitted.
    Hours:
      type: object
      properties:
        timezone:
          type: string
        weekly:
          type: array
          items:
            $ref: '#/components/schemas/WeeklyInterval'
          maxItems: 70
        holidays:
          type: array
          items:
            type: string
            format: date
          maxItems: 500
        version:
          type: string
        isOpen:
          type: boolean
        nextChangeAt:
          type: string
          format: date-time
          nullable: true
      required:
      - holidays
      - isOpen
      - nextChangeAt
      - timezone
      - version
      - weekly
    HoursConfig:
      type: object
      properties:
        openStep:
          type: string
          nullable: true
          description: Null is voicemail.
          maxLength: 64
        closedStep:
          type: string
          nullable: true
          description: Null is voicemail.
          maxLength: 64
    HoursRequest:
      type: object
      properties:
        timezone:
          type: string
        weekly:
          type: array
          items:
            $ref: '#/components/schemas/WeeklyInterval'
          maxItems: 70
        holidays:
          type: array
          items:
            type: string
            format: date
          maxItems: 500
        version:
          type: string
          description: The version that the edit started from. An outdated one gives
            409 stale_version.
          maxLength: 64
      required:
      - holidays
      - timezone
      - weekly
    HoursStep:
      type: object
      properties:
        id:
          type: string
          maxLength: 64
        order:
          type: integer
          description: The step with the lowest order is the first.
        type:
          enum:
          - hours
          type: string
        config:
          $ref: '#/components/schemas/HoursConfig'
      required:
      - config
      - id
      - order
      - type
    IceServer:
      type: object
      properties:
        urls:
          type: array
          items:
            type: string
        username:
          type: string
          nullable: true
        credential:
          type: string
          nullable: true
      required:
      - credential
      - urls
      - username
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
    Invite:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        role:
          enum:
          - admin
          - member
          type: string
        numberIds:
          type: array
          items:
            type: string
            format: uuid
        workspaceName:
          type: string
        inviterName:
          type: string
        createdAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
      required:
      - createdAt
      - email
      - expiresAt
      - id
      - inviterName
      - numberIds
      - role
      - workspaceName
    InviteAccept:
      type: object
      properties:
        inviteId:
          type: string
          format: uuid
      required:
      - inviteId
    InviteCreate:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        role:
          enum:
          - admin
          - member
          type: string
          default: member
        numberIds:
          type: array
          items:
            type: string
            format: uuid
          description: The numbers to share with the invitee on acceptance. None by
            default.
          maxItems: 500
      required:
      - email
    InvitePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Invite'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    IvrConfig:
      type: object
      properties:
        options:
          type: array
          items:
            $ref: '#/components/schemas/MenuOption'
          maxItems: 12
        defaultDigit:
          type: string
          nullable: true
          description: Null takes the first option.
        greetingId:
          type: string
          format: uuid
          nullable: true
          description: Null plays the default greeting of the step's kind.
      required:
      - options
    IvrStep:
      type: object
      properties:
        id:
          type: string
          maxLength: 64
        order:
          type: integer
          description: The step with the lowest order is the first.
        type:
          enum:
          - ivr
          type: string
        config:
          $ref: '#/components/schemas/IvrConfig'
      required:
      - config
      - id
      - order
      - type
    LegCredentials:
      type: object
      description: 'Valid for one SIP call: connect to `websocketUrl` as `sipUri`,
        and call `targetUri`.'
      properties:
        websocketUrl:
          type: string
        sipUri:
          type: string
        username:
          type: string
        password:
          type: string
        targetUri:
          type: string
        iceServers:
          type: array
          items:
            $ref: '#/components/schemas/IceServer'
      required:
      - iceServers
      - password
      - sipUri
      - targetUri
      - username
      - websocketUrl
    LiveTransfer:
      type: object
      properties:
        kind:
          enum:
          - warm
          - cold
          type: string
        state:
          enum:
          - ringing
          - consulting
          type: string
        fromUserId:
          type: string
          format: uuid
        toUserId:
          type: string
          format: uuid
          nullable: true
        toE164:
          type: string
          nullable: true
      required:
      - fromUserId
      - kind
      - state
      - toE164
      - toUserId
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
    Member:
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
      required:
      - email
      - id
      - isRemoved
      - name
      - role
      - status
    MemberPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Member'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    MenuOption:
      type: object
      properties:
        digit:
          type: string
        targetStep:
          type: string
          maxLength: 64
      required:
      - digit
      - targetStep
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
        failedAddresses:
          type: array
          items:
            type: string
          description: The recipients that a partly sent group message did not reach.
            A retry goes only to them.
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
    NotePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Note'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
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
    NumberCreate:
      type: object
      properties:
        e164:
          type: string
          maxLength: 40
        label:
          type: string
          maxLength: 60
      required:
      - e164
      - label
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
    PatchedFlowUpdateRequest:
      type: object
      description: A step's error is in `fields` under `steps.<index in this request>.config.<field>`.
      properties:
        name:
          type: string
          maxLength: 80
        steps:
          type: array
          items:
            $ref: '#/components/schemas/RoutingStep'
          maxItems: 50
        numberIds:
          type: array
          items:
            type: string
            format: uuid
          description: Replaces the numbers that use the flow.
        version:
          type: string
          description: The version that the edit started from. An outdated one gives
            409 stale_version.
          maxLength: 64
    PatchedGreetingUpdateRequest:
      type: object
      properties:
        mediaKey:
          type: string
          maxLength: 64
        name:
          type: string
          maxLength: 80
        isDefault:
          type: boolean
    PatchedMemberUpdate:
      type: object
      properties:
        role:
          enum:
          - admin
          - member
          type: string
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
    PatchedNumberUpdate:
      type: object
      properties:
        label:
          type: string
          maxLength: 60
        campaignTag:
          type: string
          nullable: true
          maxLength: 40
        routingFlowId:
          type: string
          format: uuid
          nullable: true
        sharedWith:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
        recordingEnabled:
          type: boolean
        recordEveryCall:
          type: boolean
        autoReplyEnabled:
          type: boolean
        autoReplyText:
          type: string
          maxLength: 320
    PatchedProfileUpdate:
      type: object
      properties:
        name:
          type: string
          maxLength: 80
        status:
          enum:
          - available
          - away
          type: string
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
          description: '`done` also clears unread for every user.'
        assigneeId:
          type: string
          format: uuid
          nullable: true
        isUnread:
          type: boolean
          description: Applies to the requesting user.
    PatchedWorkspaceUpdate:
      type: object
      properties:
        name:
          type: string
          maxLength: 80
    PathEntry:
      type: object
      properties:
        type:
          enum:
          - open
          - closed
          - greeting
          - menu
          - menuChoice
          - menuInvalid
          - menuDefault
          - rang
          - skipped
          - limitReached
          - noAnswer
          - voicemail
          - declined
          - answered
          - connectionLost
          - transferStarted
          - transferred
          - transferReturned
          type: string
        stepId:
          type: string
          nullable: true
        userIds:
          type: array
          items:
            type: string
            format: uuid
        e164:
          type: string
          nullable: true
        digit:
          type: string
          nullable: true
        name:
          type: string
          nullable: true
          description: The name of the step that rang.
        greetingKind:
          enum:
          - main
          - closed
          - voicemail
          - ivr
          - null
          type: string
          nullable: true
        timeoutSec:
          type: integer
          nullable: true
      required:
      - digit
      - e164
      - greetingKind
      - name
      - stepId
      - timeoutSec
      - type
      - userIds
    PhoneNumber:
      type: object
      properties:
        label:
          type: string
          maxLength: 60
        campaignTag:
          type: string
          nullable: true
          maxLength: 40
        routingFlowId:
          type: string
          format: uuid
          nullable: true
        sharedWith:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
        recordingEnabled:
          type: boolean
        recordEveryCall:
          type: boolean
        autoReplyEnabled:
          type: boolean
        autoReplyText:
          type: string
          maxLength: 320
        id:
          type: string
          format: uuid
        workspaceId:
          type: string
          format: uuid
        e164:
          type: string
        status:
          enum:
          - active
          - releasing
          - released
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - autoReplyEnabled
      - autoReplyText
      - campaignTag
      - createdAt
      - e164
      - id
      - label
      - recordEveryCall
      - recordingEnabled
      - routingFlowId
      - sharedWith
      - status
      - workspaceId
    PhoneNumberPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PhoneNumber'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    Recording:
      type: object
      properties:
        mediaKey:
          type: string
        durationSec:
          type: integer
        peaks:
          type: array
          items:
            type: integer
      required:
      - durationSec
      - mediaKey
      - peaks
    RecordingRequest:
      type: object
      properties:
        isRecording:
          type: boolean
      required:
      - isRecording
    RingGroupConfig:
      type: object
      properties:
        name:
          type: string
          default: ''
          maxLength: 40
        playsGreeting:
          type: boolean
          default: false
          description: Play a main greeting before ringing.
        greetingId:
          type: string
          format: uuid
          nullable: true
          description: Null plays the default greeting of the step's kind.
        nextStep:
          type: string
          nullable: true
          description: Where an unanswered call goes; null is voicemail. If omitted,
            the next step by order that starts no branch. Always present in responses.
          maxLength: 64
        userIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
        timeoutSec:
          type: integer
          maximum: 60
          minimum: 10
          default: 20
      required:
      - userIds
    RingGroupStep:
      type: object
      properties:
        id:
          type: string
          maxLength: 64
        order:
          type: integer
          description: The step with the lowest order is the first.
        type:
          enum:
          - ringGroup
          type: string
        config:
          $ref: '#/components/schemas/RingGroupConfig'
      required:
      - config
      - id
      - order
      - type
    RoutingChange:
      type: object
      properties:
        resource:
          enum:
          - flows
          - greetings
          - hours
          type: string
      required:
      - resource
    RoutingLogEntry:
      type: object
      properties:
        type:
          enum:
          - open
          - closed
          - greeting
          - menu
          - menuChoice
          - menuInvalid
          - menuDefault
          - rang
          - skipped
          - limitReached
          - noAnswer
          - voicemail
          - declined
          - answered
          - connectionLost
          - transferStarted
          - transferred
          - transferReturned
          type: string
        stepId:
          type: string
          nullable: true
        userIds:
          type: array
          items:
            type: string
            format: uuid
        e164:
          type: string
          nullable: true
        digit:
          type: string
          nullable: true
        name:
          type: string
          nullable: true
          description: The name of the step that rang.
        greetingKind:
          enum:
          - main
          - closed
          - voicemail
          - ivr
          - null
          type: string
          nullable: true
        timeoutSec:
          type: integer
          nullable: true
        at:
          type: string
          format: date-time
      required:
      - at
      - digit
      - e164
      - greetingKind
      - name
      - stepId
      - timeoutSec
      - type
      - userIds
    RoutingStep:
      oneOf:
      - $ref: '#/components/schemas/HoursStep'
      - $ref: '#/components/schemas/IvrStep'
      - $ref: '#/components/schemas/RingGroupStep'
      - $ref: '#/components/schemas/TraversalStep'
      - $ref: '#/components/schemas/ForwardStep'
      - $ref: '#/components/schemas/VoicemailStep'
      discriminator:
        propertyName: type
        mapping:
          hours: '#/components/schemas/HoursStep'
          ivr: '#/components/schemas/IvrStep'
          ringGroup: '#/components/schemas/RingGroupStep'
          traversal: '#/components/schemas/TraversalStep'
          forward: '#/components/schemas/ForwardStep'
          voicemail: '#/components/schemas/VoicemailStep'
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
        access:changed:
          $ref: '#/components/schemas/AccessChange'
        call:answered:
          $ref: '#/components/schemas/Call'
        call:ended:
          $ref: '#/components/schemas/Call'
        call:ringing:
          $ref: '#/components/schemas/Call'
        call:updated:
          $ref: '#/components/schemas/Call'
        contacts:changed:
          $ref: '#/components/schemas/ContactsChanged'
        invites:changed:
          $ref: '#/components/schemas/TeamChange'
        member:updated:
          $ref: '#/components/schemas/Member'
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
        number:updated:
          $ref: '#/components/schemas/PhoneNumber'
        routing:changed:
          $ref: '#/components/schemas/RoutingChange'
        summary:ready:
          $ref: '#/components/schemas/Call'
        thread:assigned:
          $ref: '#/components/schemas/Thread'
        thread:updated:
          $ref: '#/components/schemas/Thread'
        transcript:ready:
          $ref: '#/components/schemas/Call'
        transfer:new:
          $ref: '#/components/schemas/Transfer'
        typing:changed:
          $ref: '#/components/schemas/Typing'
        voicemails:heard:
          $ref: '#/components/schemas/VoicemailsHeard'
        workspace:updated:
          $ref: '#/components/schemas/Workspace'
      required:
      - access:changed
      - call:answered
      - call:ended
      - call:ringing
      - call:updated
      - contacts:changed
      - invites:changed
      - member:updated
      - message:new
      - message:status
      - note:deleted
      - note:new
      - note:updated
      - notification:new
      - number:updated
      - routing:changed
      - summary:ready
      - thread:assigned
      - thread:updated
      - transcript:ready
      - transfer:new
      - typing:changed
      - voicemails:heard
      - workspace:updated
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
    TeamChange:
      type: object
      properties:
        workspaceId:
          type: string
          format: uuid
      required:
      - workspaceId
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
      - $ref: '#/components/schemas/CallItem'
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
    TranscriptSegment:
      type: object
      properties:
        startSec:
          type: number
          format: double
        text:
          type: string
      required:
      - startSec
      - text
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
    TransferRequest:
      type: object
      description: Exactly one of `callId` and `threadId`, and one of `toUserId` and,
        for a call, `toE164`.
      properties:
        callId:
          type: string
          format: uuid
          nullable: true
        threadId:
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
          maxLength: 64
        kind:
          enum:
          - warm
          - cold
          type: string
          description: Cold if omitted.
    TransferResult:
      type: object
      description: '`call` is set for a call. `transfer` is the record, which a warm
        transfer gets on completion.'
      properties:
        transfer:
          allOf:
          - $ref: '#/components/schemas/Transfer'
          nullable: true
        call:
          allOf:
          - $ref: '#/components/schemas/Call'
          nullable: true
      required:
      - call
      - transfer
    TraversalConfig:
      type: object
      properties:
        name:
          type: string
          default: ''
          maxLength: 40
        playsGreeting:
          type: boolean
          default: false
          description: Play a main greeting before ringing.
        greetingId:
          type: string
          format: uuid
          nullable: true
          description: Null plays the default greeting of the step's kind.
        nextStep:
          type: string
          nullable: true
          description: Where an unanswered call goes; null is voicemail. If omitted,
            the next step by order that starts no branch. Always present in responses.
          maxLength: 64
        targets:
          type: array
          items:
            $ref: '#/components/schemas/TraversalTarget'
          maxItems: 20
      required:
      - targets
    TraversalStep:
      type: object
      properties:
        id:
          type: string
          maxLength: 64
        order:
          type: integer
          description: The step with the lowest order is the first.
        type:
          enum:
          - traversal
          type: string
        config:
          $ref: '#/components/schemas/TraversalConfig'
      required:
      - config
      - id
      - order
      - type
    TraversalTarget:
      type: object
      description: Exactly one of `userId` and `e164` is set.
      properties:
        userId:
          type: string
          format: uuid
          nullable: true
        e164:
          type: string
          nullable: true
          maxLength: 64
        timeoutSec:
          type: integer
          maximum: 60
          minimum: 10
          default: 20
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
    Voicemail:
      type: object
      properties:
        mediaKey:
          type: string
        durationSec:
          type: integer
        peaks:
          type: array
          items:
            type: integer
        id:
          type: string
          format: uuid
        callId:
          type: string
          format: uuid
        transcript:
          type: string
          nullable: true
          description: 'Empty: no speech.'
        transcriptSegments:
          type: array
          items:
            $ref: '#/components/schemas/TranscriptSegment'
        transcriptState:
          enum:
          - none
          - pending
          - ready
          - failed
          type: string
        heardBy:
          type: array
          items:
            type: string
            format: uuid
      required:
      - callId
      - durationSec
      - heardBy
      - id
      - mediaKey
      - peaks
      - transcript
      - transcriptSegments
      - transcriptState
    VoicemailConfig:
      type: object
      properties:
        greetingId:
          type: string
          format: uuid
          nullable: true
          description: Null plays the default greeting of the step's kind.
    VoicemailCount:
      type: object
      properties:
        count:
          type: integer
      required:
      - count
    VoicemailStep:
      type: object
      properties:
        id:
          type: string
          maxLength: 64
        order:
          type: integer
          description: The step with the lowest order is the first.
        type:
          enum:
          - voicemail
          type: string
        config:
          $ref: '#/components/schemas/VoicemailConfig'
      required:
      - config
      - id
      - order
      - type
    VoicemailsHeard:
      type: object
      description: The user marked all voicemails as heard, so the device must refetch
        its calls.
      properties:
        userId:
          type: string
          format: uuid
      required:
      - userId
    WeeklyInterval:
      type: object
      description: Day 0 is Sunday. Times are HH:mm. A `close` at or before `open`
        is on the next day.
      properties:
        day:
          type: integer
          maximum: 6
          minimum: 0
        open:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        close:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      required:
      - close
      - day
      - open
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
    WorkspaceCreate:
      type: object
      properties:
        name:
          type: string
          maxLength: 80
        country:
          type: string
          description: ISO 3166-1 alpha-2
          pattern: ^[A-Za-z]{2}$
        timezone:
          type: string
          default: UTC
      required:
      - country
      - name
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
    syncKey:
      type: http
      scheme: bearer
