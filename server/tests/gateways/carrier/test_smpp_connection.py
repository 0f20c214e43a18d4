"""The SMPP client alone, against the SMSC."""

import shlex
import subprocess

import pytest
from smpplib import consts

from ringfolk.gateways.messaging import OutboundSms, UnconfirmedSendError
from ringfolk.gateways.smpp.config import MessageIdFormat
from tests.gateways.carrier.helpers import RecordingHandler
from tests.gateways.carrier.smsc import build_delivery
from tests.helpers import wait_until
from tests.messaging.helpers import BUSINESS_E164, CUSTOMER_E164

HELLO = OutboundSms("key", BUSINESS_E164, CUSTOMER_E164, "Hello")


@pytest.fixture
def handler():
    return RecordingHandler()


@pytest.fixture
def certificate_path(smsc, tmp_path, monkeypatch):
    """Restart the SMSC with TLS and a self-signed certificate for 127.0.0.1."""
    key_path, certificate_path = tmp_path / "key.pem", tmp_path / "certificate.pem"
    command = shlex.split(
        "openssl req -x509 -nodes -newkey ec -pkeyopt ec_paramgen_curve:P-256 -subj /CN=smsc"
    )
    options = ["-addext", "subjectAltName=IP:127.0.0.1", "-keyout", key_path, "-out", certificate_path]
    subprocess.run([*command, *options], check=True, capture_output=True)
    port = smsc.run_command(
        "startServer", {"key": key_path.read_text(), "cert": certificate_path.read_text()}
    )
    monkeypatch.setenv("SMPP_PORT", str(port))
    return str(certificate_path)


def test_delivery_is_acknowledged_only_after_it_is_stored(smsc, start_gateway):
    handler = RecordingHandler(failure_count=1)
    start_gateway(handler)

    smsc.send_deliveries([build_delivery("Hello")])

    wait_until(lambda: smsc.get_state("pendingDeliveryCount") == 0)
    assert smsc.get_state("deliveryStatuses") == [consts.SMPP_ESME_RX_T_APPN, consts.SMPP_ESME_ROK]
    assert [event.body for event in handler.events] == ["Hello"]


def test_invalid_delivery_is_rejected_and_the_next_is_stored(smsc, start_gateway, handler):
    start_gateway(handler)

    smsc.send_deliveries(
        [build_delivery("The header is longer than this", esm_class=0x40), build_delivery("Hello")]
    )

    wait_until(lambda: smsc.get_state("pendingDeliveryCount") == 0)
    assert smsc.get_state("deliveryStatuses") == [consts.SMPP_ESME_RX_P_APPN, consts.SMPP_ESME_ROK]


def test_long_text_in_message_payload_is_read(smsc, start_gateway, handler):
    start_gateway(handler)

    smsc.send_deliveries([build_delivery("", message_payload="x" * 2000)])

    assert wait_until(lambda: handler.events)[0].body == "x" * 2000


def test_unexpected_optional_parameter_is_ignored(smsc, start_gateway, handler):
    start_gateway(handler)

    smsc.send_deliveries([build_delivery("Hello", source_bearer_type=1, dest_telematics_id=2)])

    assert wait_until(lambda: handler.events)[0].body == "Hello"


@pytest.mark.parametrize(
    "fields",
    [
        {"header": [6, 8, 4, 1, 44, 3, 2]},
        {"sar_msg_ref_num": 300, "sar_total_segments": 3, "sar_segment_seqnum": 2},
    ],
    ids=["header", "options"],
)
def test_16_bit_concatenation_is_read(smsc, start_gateway, handler, fields):
    start_gateway(handler)

    smsc.send_deliveries([build_delivery("Hello", **fields)])

    [segment] = wait_until(lambda: handler.events)
    assert (segment.reference, segment.segment_count, segment.segment_number, segment.text) == (
        300,
        3,
        2,
        "Hello",
    )


def test_decimal_receipt_matches_the_hexadecimal_message_id(smsc, start_gateway, handler):
    gateway = start_gateway(handler, message_id_format=MessageIdFormat.HEX_TO_DECIMAL)
    [part] = gateway.send_sms(HELLO)

    smsc.deliver_receipt(f"{int(smsc.get_state('segments')[0]['messageId'], 16):010}", "DELIVRD")

    assert wait_until(lambda: handler.events)[0].provider_id == part.provider_id


def test_submission_requests_a_receipt(smsc, start_gateway, handler):
    list(start_gateway(handler).send_sms(HELLO))

    assert smsc.get_state("segments")[0]["isReceiptRequested"]


def test_response_timeout_is_unconfirmed(smsc, start_gateway, handler):
    gateway = start_gateway(handler, response_timeout_seconds=0.5)
    smsc.update_config(submitOutcomes=["silence"])

    with pytest.raises(UnconfirmedSendError):
        list(gateway.send_sms(HELLO))


def test_submissions_wait_for_the_configured_rate(start_gateway, handler, monkeypatch):
    gateway = start_gateway(handler, segments_per_second=0.001)
    delays = []
    monkeypatch.setattr("ringfolk.gateways.smpp.client.time.sleep", delays.append)

    list(gateway.send_sms(OutboundSms("key", BUSINESS_E164, CUSTOMER_E164, "x" * 200)))

    assert delays == [0, pytest.approx(1000, abs=100)]


def test_enquire_link_is_answered(smsc, start_gateway, handler):
    start_gateway(handler)

    assert smsc.run_command("sendRequest", "enquire_link") == "enquire_link_resp"


def test_unsupported_request_gets_generic_nack(smsc, start_gateway, handler):
    start_gateway(handler)

    assert smsc.run_command("sendRequest", "cancel_sm") == "generic_nack"


def test_unanswered_enquire_link_causes_a_reconnection(smsc, start_gateway, handler):
    smsc.update_config(answersEnquireLink=False)

    start_gateway(
        handler, expects_bind=False, enquire_link_interval_seconds=0.01, response_timeout_seconds=0.5
    )

    assert wait_until(lambda: smsc.get_state("bindCount") >= 2)


@pytest.mark.parametrize(
    "command",
    [("dropConnection",), ("sendRequest", "unbind"), ("writeBytes", [255] * 16)],
    ids=lambda c: c[0],
)
def test_ended_session_is_replaced(smsc, start_gateway, handler, command):
    start_gateway(handler)

    smsc.run_command(*command)

    assert wait_until(lambda: smsc.get_state("bindCount") == 2)


def test_refused_bind_is_logged_and_retried(smsc, start_gateway, handler, caplog):
    start_gateway(handler, expects_bind=False, password="wrong")

    wait_until(lambda: smsc.get_state("refusedBindCount") >= 2)
    assert "Invalid Password" in caplog.text


def test_stop_unbinds(smsc, start_gateway, handler, stop_event):
    start_gateway(handler)

    stop_event.set()

    assert wait_until(lambda: smsc.get_state("unbindCount") == 1)


def test_text_is_sent_over_tls(smsc, certificate_path, start_gateway, handler):
    list(start_gateway(handler, use_tls=True, tls_ca_file=certificate_path).send_sms(HELLO))

    assert [submission.body for submission in smsc.list_submissions()] == ["Hello"]


def test_untrusted_certificate_is_refused(smsc, certificate_path, start_gateway, handler, caplog):
    start_gateway(handler, expects_bind=False, use_tls=True)

    wait_until(lambda: "CERTIFICATE_VERIFY_FAILED" in caplog.text)
    assert smsc.get_state("bindCount") == 0


def test_certificate_of_another_host_name_is_refused(smsc, certificate_path, start_gateway, handler, caplog):
    start_gateway(handler, expects_bind=False, host="localhost", use_tls=True, tls_ca_file=certificate_path)

    wait_until(lambda: "Hostname mismatch" in caplog.text)
    assert smsc.get_state("bindCount") == 0
