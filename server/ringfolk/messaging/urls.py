from django.urls import path

from ringfolk.messaging import views

urlpatterns = [
    path("threads/<uuid:thread_id>/messages", views.ThreadMessagesView.as_view()),
    path("messages", views.MessagesView.as_view()),
    path("messages/<uuid:message_id>/retry", views.MessageRetryView.as_view()),
    path("carrier/mm7", views.receive_carrier_request),
]
