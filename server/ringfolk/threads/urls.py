from django.urls import path

from ringfolk.threads import views

urlpatterns = [
    path("threads", views.ThreadListView.as_view()),
    path("threads/unread-counts", views.UnreadCountsView.as_view()),
    path("threads/<uuid:thread_id>", views.ThreadView.as_view()),
    path("blocks", views.BlockListView.as_view()),
]
