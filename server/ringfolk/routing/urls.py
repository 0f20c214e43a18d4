from django.urls import path

from ringfolk.routing import views

urlpatterns = [
    path("flows", views.FlowListView.as_view()),
    path("flows/test", views.FlowTestView.as_view()),
    path("flows/<uuid:flow_id>", views.FlowView.as_view()),
    path("hours", views.HoursView.as_view()),
    path("greetings", views.GreetingListView.as_view()),
    path("greetings/<uuid:greeting_id>", views.GreetingView.as_view()),
    path("greetings/built-in/<slug:kind>", views.BuiltInGreetingView.as_view()),
    path(
        "greetings/audio/<slug:key>/<slug:signature>.wav",
        views.SignedGreetingView.as_view(),
        name="greeting-audio",
    ),
]
