import importlib
import sys

import pytest
from django.core.exceptions import ImproperlyConfigured
from django.urls import Resolver404, resolve

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql:///ringfolk",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "SECRET_KEY": "k" * 50,
    "PUBLIC_URL": "https://phone.example",
    "MEDIA_ROOT": "/var/lib/ringfolk/media",
    "WORKSPACE_CREATORS": "acme.example",
    "EMAIL_URL": "smtp://127.0.0.1:25",
    "EMAIL_FROM": "phone@acme.example",
    "ASTERISK_ARI_URL": "http://127.0.0.1:8088/ari",
    "ASTERISK_ARI_PASSWORD": "secret",
    "ASTERISK_SIP_WEBSOCKET_URL": "wss://phone.example/ws",
    "SMPP_HOST": "127.0.0.1",
    "SMPP_PORT": "2775",
    "SMPP_SYSTEM_ID": "ringfolk",
    "SMPP_PASSWORD": "secret",
    "MM7_URL": "disabled",
    "TRANSCRIPTION_URL": "disabled",
    "SUMMARY_URL": "disabled",
    "APNS_KEY_FILE": "disabled",
    "FCM_SERVICE_ACCOUNT_FILE": "disabled",
}


@pytest.fixture
def load_settings(monkeypatch):
    """Return a function that imports the production settings, without the changes of the test settings."""

    def import_settings(**overrides):
        for name, value in (REQUIRED_VARIABLES | overrides).items():
            monkeypatch.setenv(name, value)
        monkeypatch.delitem(sys.modules, "ringfolk.config.base")
        sys.modules.pop("ringfolk.config.production", None)
        return importlib.import_module("ringfolk.config.production")

    return import_settings


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_empty_variable_is_named(load_settings, name):
    with pytest.raises(ImproperlyConfigured, match=name):
        load_settings(**{name: ""})


def test_short_secret_key_is_refused(load_settings):
    with pytest.raises(ImproperlyConfigured, match="SECRET_KEY"):
        load_settings(SECRET_KEY="development-only")


@pytest.mark.parametrize("public_url", ["phone.example", "phone.example:443", "https://phone.example/app"])
def test_public_url_that_is_not_an_origin_is_refused(load_settings, public_url):
    with pytest.raises(ImproperlyConfigured, match="PUBLIC_URL"):
        load_settings(PUBLIC_URL=public_url)


def test_enabled_service_requires_its_other_variables(load_settings):
    with pytest.raises(ImproperlyConfigured, match="TRANSCRIPTION_MODEL"):
        load_settings(TRANSCRIPTION_URL="http://127.0.0.1:9000")


def test_no_setting_names_development_module(load_settings):
    settings = load_settings()

    assert [name for name, value in vars(settings).items() if name.isupper() and "'dev." in repr(value)] == []


def test_simulator_is_not_mounted(load_settings):
    with pytest.raises(Resolver404):
        resolve("/dev/mail", load_settings().ROOT_URLCONF)
