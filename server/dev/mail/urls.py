from django.urls import path

from dev.mail.views import MailListView

urlpatterns = [path("mail", MailListView.as_view())]
