from django.urls import path

from ringfolk.media import views

urlpatterns = [
    path("media", views.MediaUploadView.as_view()),
    path("media/<slug:key>", views.MediaContentView.as_view()),
]
