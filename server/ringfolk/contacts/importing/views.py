from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringfolk.accounts.permissions import get_user
from ringfolk.accounts.selectors import get_workspace
from ringfolk.contacts.importing.serializers import (
    AddressBookImportSerializer,
    CsvImportSerializer,
    ImportReportSerializer,
)
from ringfolk.contacts.importing.services import import_address_book, import_csv
from ringfolk.core.serializers import parse_body


class CsvImportView(APIView):
    parser_classes = [MultiPartParser]

    @extend_schema(
        operation_id="importContactFile", request=CsvImportSerializer, responses=ImportReportSerializer
    )
    def post(self, request: Request) -> Response:
        body = parse_body(CsvImportSerializer, request)
        workspace = get_workspace(get_user(request))
        report = import_csv(workspace, body["file"], mapping=body["mapping"], dry_run=body["dry_run"])
        return Response(ImportReportSerializer(report).data)


class AddressBookImportView(APIView):
    @extend_schema(
        operation_id="importAddressBook",
        request=AddressBookImportSerializer,
        responses=ImportReportSerializer,
    )
    def post(self, request: Request) -> Response:
        body = parse_body(AddressBookImportSerializer, request)
        report = import_address_book(
            get_workspace(get_user(request)), body["entries"], dry_run=body["dry_run"]
        )
        return Response(ImportReportSerializer(report).data)
