from django.urls import include, path

from ringfolk.core.error_responses import respond_bad_request, respond_not_found, respond_server_error

API_APPS = [
    "core",
    "accounts",
    "team",
    "notifications",
    "media",
    "contacts",
    "threads",
    "routing",
    "messaging",
    "notes",
    "calls",
    "timeline",
    "search",
    "analytics",
]

urlpatterns = [path("api/", include(f"ringfolk.{app}.urls")) for app in API_APPS]

handler400 = respond_bad_request
handler404 = respond_not_found
handler500 = respond_server_error
