from django.urls import path

from ringfolk.calls import views

urlpatterns = [
    path("calls", views.CallListView.as_view()),
    path("calls/<uuid:call_id>", views.CallView.as_view()),
    path("calls/<uuid:call_id>/answer", views.AnswerView.as_view()),
    path("calls/<uuid:call_id>/decline", views.DeclineView.as_view()),
    path("calls/<uuid:call_id>/hangup", views.HangUpView.as_view()),
    path("calls/<uuid:call_id>/hold", views.HoldView.as_view()),
    path("calls/<uuid:call_id>/resume", views.ResumeView.as_view()),
    path("calls/<uuid:call_id>/recording", views.RecordingView.as_view()),
    path("calls/<uuid:call_id>/transfer/complete", views.CompleteTransferView.as_view()),
    path("calls/<uuid:call_id>/transfer/cancel", views.CancelTransferView.as_view()),
    path("calls/<uuid:call_id>/transcript", views.TranscriptView.as_view()),
    path("calls/<uuid:call_id>/summary", views.SummaryView.as_view()),
    path("calls/<uuid:call_id>/heard", views.HeardView.as_view()),
    path("voicemails/heard", views.HeardVoicemailsView.as_view()),
    path("voicemails/unheard-count", views.UnheardVoicemailCountView.as_view()),
    path("transfers", views.TransferListView.as_view()),
]
