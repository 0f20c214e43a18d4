"""The timeline, and the routes of notes, which depend on the other item types."""

from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringfolk.accounts.permissions import get_user
from ringfolk.calls.selectors import get_visible_call
from ringfolk.core.pagination import Page, build_page_serializer
from ringfolk.core.serializers import parse_body, parse_query
from ringfolk.notes.serializers import CreateNoteSerializer, NoteSerializer, UpdateNoteSerializer
from ringfolk.notes.services import create_note, update_note
from ringfolk.threads.selectors import get_visible_thread
from ringfolk.timeline.selectors import get_timeline_page, get_timeline_page_around, list_call_notes
from ringfolk.timeline.serializers import TimelinePageSerializer, TimelineQuerySerializer
from ringfolk.timeline.services import remove_note

CREATE_NOTE_RESPONSES = {200: NoteSerializer, 201: NoteSerializer}
NotePageSerializer = build_page_serializer(NoteSerializer)


class TimelineView(APIView):
    @extend_schema(
        operation_id="listThreadItems", parameters=[TimelineQuerySerializer], responses=TimelinePageSerializer
    )
    def get(self, request: Request, thread_id: UUID) -> Response:
        thread = get_visible_thread(get_user(request), thread_id)
        query = parse_query(TimelineQuerySerializer, request)
        if "around" in query and "cursor" not in query:
            page = get_timeline_page_around(thread, query["around"])
        else:
            page = get_timeline_page(thread, query.get("cursor"))
        return Response(TimelinePageSerializer(page).data)


class ThreadNotesView(APIView):
    @extend_schema(operation_id="createNote", request=CreateNoteSerializer, responses=CREATE_NOTE_RESPONSES)
    def post(self, request: Request, thread_id: UUID) -> Response:
        note, is_new = create_note(get_user(request), thread_id, **parse_body(CreateNoteSerializer, request))
        return Response(NoteSerializer(note).data, status=201 if is_new else 200)


class CallNotesView(APIView):
    @extend_schema(operation_id="listCallNotes", responses=NotePageSerializer)
    def get(self, request: Request, call_id: UUID) -> Response:
        """Every note of the call on one page, oldest first."""
        notes = list_call_notes(get_visible_call(get_user(request), call_id))
        return Response(NotePageSerializer(Page(notes)).data)

    @extend_schema(
        operation_id="createCallNote", request=CreateNoteSerializer, responses=CREATE_NOTE_RESPONSES
    )
    def post(self, request: Request, call_id: UUID) -> Response:
        """The note is also an item of the call's thread."""
        user = get_user(request)
        call = get_visible_call(user, call_id)
        note, is_new = create_note(
            user, call.thread_id, call_id=call.id, **parse_body(CreateNoteSerializer, request)
        )
        return Response(NoteSerializer(note).data, status=201 if is_new else 200)


class NoteView(APIView):
    @extend_schema(operation_id="updateNote", request=UpdateNoteSerializer, responses=NoteSerializer)
    def patch(self, request: Request, note_id: UUID) -> Response:
        """Only the author can edit a note."""
        note = update_note(get_user(request), note_id, parse_body(UpdateNoteSerializer, request)["body"])
        return Response(NoteSerializer(note).data)

    @extend_schema(operation_id="deleteNote", responses={204: None})
    def delete(self, request: Request, note_id: UUID) -> Response:
        """Only the author can delete a note."""
        remove_note(get_user(request), note_id)
        return Response(status=204)
