from django.urls import include, path

from ringfolk.config import urls as api_urls

SIMULATOR_APPS = ["simulator", "mail", "push", "carrier", "voice"]

urlpatterns = [
    *api_urls.urlpatterns,
    *(path("dev/", include(f"dev.{app}.urls")) for app in SIMULATOR_APPS),
]

handler400 = api_urls.handler400
handler404 = api_urls.handler404
handler500 = api_urls.handler500
