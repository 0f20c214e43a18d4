from django.urls import path

from ringfolk.timeline import views

urlpatterns = [
    path("threads/<uuid:thread_id>/items", views.TimelineView.as_view()),
    path("threads/<uuid:thread_id>/notes", views.ThreadNotesView.as_view()),
    path("calls/<uuid:call_id>/notes", views.CallNotesView.as_view()),
    path("notes/<uuid:note_id>", views.NoteView.as_view()),
]
