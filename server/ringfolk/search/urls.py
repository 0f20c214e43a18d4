from django.urls import path

from ringfolk.search.views import SearchView

urlpatterns = [path("search", SearchView.as_view())]
