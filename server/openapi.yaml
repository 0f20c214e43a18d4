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
    ServerEvents:
      type: object
      properties: {}
      required: []
