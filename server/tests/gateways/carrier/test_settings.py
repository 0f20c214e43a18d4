import pytest
from django.core.exceptions import ImproperlyConfigured

from ringfolk.gateways.carrier import build_carrier_gateway
from ringfolk.gateways.messaging import OutboundMms, PermanentSendError
from tests.gateways.carrier.helpers import post_mm7_request


@pytest.mark.parametrize("name", ["SMPP_HOST", "SMPP_PORT", "MM7_URL", "MM7_INBOUND_PASSWORD"])
def test_missing_variable_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ImproperlyConfigured, match=name):
        build_carrier_gateway()


def test_empty_inbound_password_is_refused(monkeypatch):
    monkeypatch.setenv("MM7_INBOUND_PASSWORD", "")

    with pytest.raises(ValueError, match="inbound_password"):
        build_carrier_gateway()


def test_password_that_smpp_would_truncate_is_refused(monkeypatch):
    monkeypatch.setenv("SMPP_PASSWORD", "123456789")

    with pytest.raises(ValueError, match="at most 8"):
        build_carrier_gateway()


def test_disabled_mm7_refuses_outbound_messages(monkeypatch):
    monkeypatch.setenv("MM7_URL", "disabled")

    with pytest.raises(PermanentSendError):
        list(build_carrier_gateway().send_mms(OutboundMms("key", "+12125550100", ("+12125550142",), "Hello")))


def test_disabled_mm7_has_no_inbound_route(monkeypatch):
    monkeypatch.setenv("MM7_URL", "disabled")

    assert post_mm7_request(b"x").status_code == 404
