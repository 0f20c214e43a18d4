from django.urls import path

from ringfolk.core import views

urlpatterns = [
    path("health", views.HealthView.as_view()),
    path("ready", views.ReadinessView.as_view()),
]
