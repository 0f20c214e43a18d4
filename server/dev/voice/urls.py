from django.urls import path

from dev.voice import views

urlpatterns = [
    path("calls", views.CallListView.as_view()),
    path("calls/<uuid:call_id>", views.CallView.as_view()),
    *(
        path(f"calls/<uuid:call_id>/{action}", views.CallActionView.as_view(), {"action": action})
        for action in views.ACTIONS
    ),
]
