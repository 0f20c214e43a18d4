openapi: 3.0.3
info:
  title: Ringfolk API
  version: '1'
paths:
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
    ServerEvents:
      type: object
      properties: {}
      required: []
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
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
