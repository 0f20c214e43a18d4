from tempfile import TemporaryFile
from uuid import UUID

from django.http import StreamingHttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringfolk.accounts.permissions import get_user
from ringfolk.accounts.selectors import get_workspace
from ringfolk.contacts.export import export_contacts
from ringfolk.contacts.selectors import CONTACT_ORDERING, filter_contacts, get_contact, get_contacts_by_e164
from ringfolk.contacts.serializers import (
    ContactInputSerializer,
    ContactLookupQuerySerializer,
    ContactLookupSerializer,
    ContactQuerySerializer,
    ContactSerializer,
)
from ringfolk.contacts.services import create_contact, delete_contact, update_contact
from ringfolk.core.pagination import build_page_serializer, paginate_by_keyset
from ringfolk.core.phone_numbers import normalize_inbound_address
from ringfolk.core.serializers import parse_body, parse_query
from ringfolk.core.streaming import build_streaming_response, read_file_chunks

ContactPageSerializer = build_page_serializer(ContactSerializer)


class ContactListView(APIView):
    @extend_schema(
        operation_id="listContacts", parameters=[ContactQuerySerializer], responses=ContactPageSerializer
    )
    def get(self, request: Request) -> Response:
        query = parse_query(ContactQuerySerializer, request)
        contacts = filter_contacts(get_workspace(get_user(request)), query.get("q", ""))
        page = paginate_by_keyset(contacts, CONTACT_ORDERING, query.get("cursor"))
        return Response(ContactPageSerializer(page).data)

    @extend_schema(
        operation_id="createContact", request=ContactInputSerializer, responses={201: ContactSerializer}
    )
    def post(self, request: Request) -> Response:
        contact = create_contact(get_user(request), **parse_body(ContactInputSerializer, request))
        return Response(ContactSerializer(contact).data, 201)


class ContactView(APIView):
    @extend_schema(operation_id="getContact", responses=ContactSerializer)
    def get(self, request: Request, contact_id: UUID) -> Response:
        return Response(ContactSerializer(get_contact(get_user(request), contact_id)).data)

    @extend_schema(operation_id="updateContact", request=ContactInputSerializer, responses=ContactSerializer)
    def patch(self, request: Request, contact_id: UUID) -> Response:
        serializer = ContactInputSerializer(data=request.data, partial=True)
        serializer.is_valid(raise_exception=True)
        contact = update_contact(get_user(request), contact_id, **serializer.validated_data)
        return Response(ContactSerializer(contact).data)

    @extend_schema(operation_id="deleteContact", responses={204: None})
    def delete(self, request: Request, contact_id: UUID) -> Response:
        delete_contact(get_user(request), contact_id)
        return Response(status=204)


class ContactLookupView(APIView):
    @extend_schema(
        operation_id="lookUpContact",
        parameters=[ContactLookupQuerySerializer],
        responses=ContactLookupSerializer,
    )
    def get(self, request: Request) -> Response:
        """Return the contact whose name is shown for a number, or null."""
        workspace = get_workspace(get_user(request))
        number = parse_query(ContactLookupQuerySerializer, request)["number"]
        e164 = normalize_inbound_address(number, workspace.country)
        label = get_contacts_by_e164(workspace.id, [e164]).get(e164)
        contact = workspace.contacts.filter(id=label.id).first() if label else None
        return Response(ContactLookupSerializer({"contact": contact}).data)


class ContactExportView(APIView):
    @extend_schema(operation_id="exportContacts", responses={(200, "text/csv"): OpenApiTypes.STR})
    def get(self, request: Request) -> StreamingHttpResponse:
        workspace = get_workspace(get_user(request))
        # A file, so that a slow download holds neither memory nor a database connection.
        file = TemporaryFile()  # noqa: SIM115 (`read_file_chunks` closes it)
        export_contacts(workspace, file)
        return build_streaming_response(
            request,
            read_file_chunks(file),
            content_type="text/csv; charset=utf-8",
            headers={
                "Content-Disposition": 'attachment; filename="contacts.csv"',
                "Content-Length": file.tell(),
            },
        )
