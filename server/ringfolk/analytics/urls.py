from django.urls import path

from ringfolk.analytics import views

urlpatterns = [
    path("analytics", views.AnalyticsView.as_view()),
    path("analytics/export", views.AnalyticsExportView.as_view()),
]
