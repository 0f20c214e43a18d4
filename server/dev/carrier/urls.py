from django.urls import path

from dev.carrier import views

urlpatterns = [
    path("messages", views.MessagesView.as_view()),
    path("receipts", views.ReceiptsView.as_view()),
    path("attachments/<int:attachment_id>", views.AttachmentView.as_view()),
]
