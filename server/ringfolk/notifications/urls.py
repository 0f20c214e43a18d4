from django.urls import path

from ringfolk.notifications import views

urlpatterns = [
    path("device-tokens", views.DeviceTokenView.as_view()),
    path("notification-settings", views.NotificationSettingsView.as_view()),
]
