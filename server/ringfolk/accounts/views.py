from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from ringfolk.accounts.serializers import CodeRequestSerializer, CodeVerificationSerializer, SignInSerializer
from ringfolk.accounts.sign_in import request_sign_in_code, verify_sign_in_code
from ringfolk.core.rate_limits import get_client_address
from ringfolk.core.serializers import parse_body
from ringfolk.core.views import PublicView


class CodeRequestView(PublicView):
    @extend_schema(operation_id="requestSignInCode", request=CodeRequestSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Mails a six-digit code. The response is the same whether or not the address has an account."""
        body = parse_body(CodeRequestSerializer, request)
        request_sign_in_code(body["email"], get_client_address(request))
        return Response(status=204)


class CodeVerificationView(PublicView):
    @extend_schema(
        operation_id="verifySignInCode", request=CodeVerificationSerializer, responses=SignInSerializer
    )
    def post(self, request: Request) -> Response:
        body = parse_body(CodeVerificationSerializer, request)
        token, user = verify_sign_in_code(
            body["email"], body["code"], body.get("client_id"), get_client_address(request)
        )
        return Response(SignInSerializer({"token": token, "user": user}).data)
