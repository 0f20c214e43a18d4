from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringfolk.accounts.permissions import IsAdmin, get_user
from ringfolk.accounts.selectors import get_workspace
from ringfolk.contacts.selectors import list_changes
from ringfolk.contacts.serializers import ContactDetailsSerializer, ContactSerializer
from ringfolk.contacts.sync.authentication import HasSyncKey, SyncKeyAuthentication, get_key_workspace
from ringfolk.contacts.sync.serializers import (
    ContactChangePageSerializer,
    CreatedSyncKeySerializer,
    ExternalIdSerializer,
    SyncKeyInputSerializer,
    SyncKeySerializer,
)
from ringfolk.contacts.sync.services import (
    create_sync_key,
    delete_external_contact,
    revoke_sync_key,
    upsert_external_contact,
)
from ringfolk.core.pagination import (
    Page,
    PageQuerySerializer,
    build_cursor_error,
    build_page_serializer,
    decode_cursor,
    encode_cursor,
)
from ringfolk.core.serializers import parse_body, parse_data, parse_query

CHANGE_PAGE_SIZE = 500

SyncKeyPageSerializer = build_page_serializer(SyncKeySerializer)


class SyncKeyListView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(operation_id="listSyncKeys", responses=SyncKeyPageSerializer)
    def get(self, request: Request) -> Response:
        keys = get_workspace(get_user(request)).sync_keys.order_by("-created_at")
        return Response(SyncKeyPageSerializer(Page(list(keys))).data)

    @extend_schema(
        operation_id="createSyncKey",
        request=SyncKeyInputSerializer,
        responses={201: CreatedSyncKeySerializer},
    )
    def post(self, request: Request) -> Response:
        name = parse_body(SyncKeyInputSerializer, request)["name"]
        return Response(
            CreatedSyncKeySerializer(create_sync_key(get_workspace(get_user(request)), name)).data, 201
        )


class SyncKeyView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(operation_id="revokeSyncKey", responses={204: None})
    def delete(self, request: Request, key_id: UUID) -> Response:
        revoke_sync_key(get_workspace(get_user(request)), key_id)
        return Response(status=204)


class KeyAuthenticatedView(APIView):
    """Only subclasses accept a sync key; every other route treats it as an unknown token."""

    authentication_classes = [SyncKeyAuthentication]
    permission_classes = [HasSyncKey]


class ExternalContactView(KeyAuthenticatedView):
    @extend_schema(
        operation_id="upsertExternalContact",
        request=ContactDetailsSerializer,
        responses={200: ContactSerializer, 201: ContactSerializer},
    )
    def put(self, request: Request, external_id: str) -> Response:
        """Create or update a contact. An omitted `company` is kept, and null removes it."""
        body = parse_body(ContactDetailsSerializer, request)
        if "company" in body:
            body["company"] = body["company"] or ""
        contact, is_new = upsert_external_contact(
            get_key_workspace(request), parse_external_id(external_id), **body
        )
        return Response(ContactSerializer(contact).data, 201 if is_new else 200)

    @extend_schema(operation_id="deleteExternalContact", responses={204: None})
    def delete(self, request: Request, external_id: str) -> Response:
        delete_external_contact(get_key_workspace(request), parse_external_id(external_id))
        return Response(status=204)


class ContactChangeListView(KeyAuthenticatedView):
    @extend_schema(
        operation_id="listContactChanges",
        parameters=[PageQuerySerializer],
        responses=ContactChangePageSerializer,
    )
    def get(self, request: Request) -> Response:
        """List the contacts that changed after `cursor`; without one, every contact."""
        after_revision = parse_revision_cursor(parse_query(PageQuerySerializer, request).get("cursor"))
        changes = list_changes(get_key_workspace(request).id, after_revision, CHANGE_PAGE_SIZE)
        cursor = encode_cursor([changes[-1].revision if changes else after_revision])
        page = {
            "results": changes,
            "next": cursor if len(changes) == CHANGE_PAGE_SIZE else None,
            "cursor": cursor,
        }
        return Response(ContactChangePageSerializer(page).data)


def parse_external_id(path_value: str) -> str:
    return str(parse_data(ExternalIdSerializer, {"externalId": path_value})["external_id"])


def parse_revision_cursor(cursor: str | None) -> int:
    match [0] if cursor is None else decode_cursor(cursor):
        case [int(revision)]:
            return revision
    raise build_cursor_error()
