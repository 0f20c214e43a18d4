from ringfolk.events.publisher import define_event
from ringfolk.notes.serializers import DeletedNoteSerializer, NoteSerializer

NOTE_NEW = define_event("note:new", NoteSerializer)
NOTE_UPDATED = define_event("note:updated", NoteSerializer)
NOTE_DELETED = define_event("note:deleted", DeletedNoteSerializer)
