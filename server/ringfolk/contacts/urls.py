from django.urls import path

from ringfolk.contacts.importing.views import AddressBookImportView, CsvImportView
from ringfolk.contacts.sync.views import (
    ContactChangeListView,
    ExternalContactView,
    SyncKeyListView,
    SyncKeyView,
)
from ringfolk.contacts.views import ContactExportView, ContactListView, ContactLookupView, ContactView

urlpatterns = [
    path("contacts", ContactListView.as_view()),
    path("contacts/<uuid:contact_id>", ContactView.as_view()),
    path("contacts/lookup", ContactLookupView.as_view()),
    path("contacts/export", ContactExportView.as_view()),
    path("contacts/import", CsvImportView.as_view()),
    path("contacts/import/address-book", AddressBookImportView.as_view()),
    path("sync-keys", SyncKeyListView.as_view()),
    path("sync-keys/<uuid:key_id>", SyncKeyView.as_view()),
    path("sync/contacts/<path:external_id>", ExternalContactView.as_view()),
    path("sync/changes", ContactChangeListView.as_view()),
]
