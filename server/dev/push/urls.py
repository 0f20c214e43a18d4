from django.urls import path

from dev.push.views import PushListView

urlpatterns = [path("pushes", PushListView.as_view())]
