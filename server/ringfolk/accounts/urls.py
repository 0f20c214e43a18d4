from django.urls import path

from ringfolk.accounts import views

urlpatterns = [
    path("auth/request", views.CodeRequestView.as_view()),
    path("auth/verify", views.CodeVerificationView.as_view()),
]
