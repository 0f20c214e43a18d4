import base64
from dataclasses import replace
from xml.dom import minidom

import pytest

from ringfolk.gateways.carrier import build_carrier_gateway
from ringfolk.gateways.messaging import (
    Attachment,
    FailureReason,
    OutboundMms,
    PermanentSendError,
    RetryableSendError,
    UnconfirmedSendError,
)
from tests.gateways.carrier.helpers import post_mm7_request
from tests.gateways.carrier.mmsc import build_fault, build_report, split_parts
from tests.gateways.messaging_contract import Submission
from tests.messaging.helpers import (
    BUSINESS_E164,
    CUSTOMER_E164,
    OTHER_CUSTOMER_E164,
    dispatch_messages,
    get_latest_item,
    send_text,
)
from tests.threads.factories import ThreadFactory

RECIPIENTS = (CUSTOMER_E164, OTHER_CUSTOMER_E164)
GROUP_MESSAGE = OutboundMms("key", BUSINESS_E164, RECIPIENTS, "Thursday <10> & 🙏")


def send_mms(message=GROUP_MESSAGE):
    return list(build_carrier_gateway().send_mms(message))


def test_text_and_binary_content_arrive_unchanged(mmsc):
    content = bytes(range(256)) * 50

    send_mms(replace(GROUP_MESSAGE, attachments=(Attachment("image/jpeg", content),)))

    assert mmsc.list_submissions() == [Submission(BUSINESS_E164, RECIPIENTS, GROUP_MESSAGE.body, (content,))]


def test_presentation_has_a_slide_for_each_picture_and_then_the_text(mmsc):
    attachments = tuple(
        Attachment(mime, b"content") for mime in ["image/png", "application/pdf", "image/gif"]
    )

    send_mms(replace(GROUP_MESSAGE, attachments=attachments))

    (_, smil), *parts = mmsc.requests[0].parse_parts()[1]
    mimes = {headers["content-location"]: headers["content-type"].split(";")[0] for headers, _ in parts}
    slides = minidom.parseString(base64.b64decode(smil)).getElementsByTagName("par")
    assert [(slide.firstChild.tagName, mimes[slide.firstChild.getAttribute("src")]) for slide in slides] == [
        ("img", "image/png"),
        ("img", "image/gif"),
        ("text", "text/plain"),
    ]


def test_presentation_is_the_root_of_the_content(mmsc):
    send_mms()

    request = mmsc.requests[0]
    _, (content_headers, _) = split_parts(request.headers["Content-Type"], request.body)
    smil_headers, _ = request.parse_parts()[1][0]
    assert content_headers["content-type"].startswith(
        f'multipart/related; type="application/smil"; start="{smil_headers["content-id"]}"'
    )


def test_lines_fit_the_mime_limit(mmsc):
    send_mms(replace(GROUP_MESSAGE, attachments=(Attachment("image/jpeg", bytes(5000)),)))

    _, parts = mmsc.requests[0].parse_parts()
    assert max(len(line) for _, content in parts for line in content.splitlines()) <= 78


def test_per_recipient_mode_lists_the_others_as_display_only(mmsc, monkeypatch):
    monkeypatch.setenv("MM7_GROUP_MODE", "per_recipient")

    send_mms()

    assert [request.list_recipients() for request in mmsc.requests] == [
        [("12125550142", False), ("17185550177", True)],
        [("12125550142", True), ("17185550177", False)],
    ]


def test_recipient_of_an_earlier_attempt_is_display_only(mmsc):
    send_mms(replace(GROUP_MESSAGE, accepted_addresses=(CUSTOMER_E164,)))

    assert [request.list_recipients() for request in mmsc.requests] == [
        [("12125550142", True), ("17185550177", False)]
    ]


def test_refused_recipient_does_not_block_the_next(mmsc, monkeypatch):
    monkeypatch.setenv("MM7_GROUP_MODE", "per_recipient")
    mmsc.responses = [(500, build_fault(2002)), "accept"]
    parts = build_carrier_gateway().send_mms(GROUP_MESSAGE)

    assert next(parts).to_addresses == (OTHER_CUSTOMER_E164,)
    with pytest.raises(PermanentSendError):
        next(parts)


def test_retry_resumes_at_the_refused_recipient_with_the_same_transaction_id(mmsc, monkeypatch):
    monkeypatch.setenv("MM7_GROUP_MODE", "per_recipient")
    mmsc.responses = ["accept", (503, b"")]
    with pytest.raises(RetryableSendError):
        send_mms()

    [part] = send_mms(replace(GROUP_MESSAGE, accepted_addresses=(CUSTOMER_E164,)))

    first_id, refused_id, retried_id = (request.get_text("TransactionID") for request in mmsc.requests)
    assert part.to_addresses == (OTHER_CUSTOMER_E164,)
    assert first_id != refused_id == retried_id


@pytest.mark.parametrize(
    ("authentication", "expected_header"),
    [
        ("basic", "Basic " + base64.b64encode(b"ringfolk:outbound-secret").decode()),
        ("bearer", "Bearer outbound-secret"),
        ("vasp_id", None),
    ],
)
def test_authentication_is_configurable(mmsc, monkeypatch, authentication, expected_header):
    monkeypatch.setenv("MM7_AUTHENTICATION", authentication)
    monkeypatch.setenv("MM7_VASP_ID", "account-7")

    send_mms()

    assert (mmsc.requests[0].headers["Authorization"], mmsc.requests[0].get_text("VASPID")) == (
        expected_header,
        "account-7",
    )


@pytest.mark.parametrize(
    ("response", "expected_error"),
    [
        ((429, b""), RetryableSendError),
        ((500, build_fault(4006)), RetryableSendError),
        ("drop", UnconfirmedSendError),
        ((504, b"<html>Gateway timeout</html>"), UnconfirmedSendError),
        ((200, b"OK"), UnconfirmedSendError),
        ((401, b""), PermanentSendError),
    ],
    ids=["throttled", "unavailable", "dropped", "proxy_timeout", "unreadable", "unauthorized"],
)
def test_failure_is_classified(mmsc, response, expected_error):
    mmsc.responses = [response]

    with pytest.raises(expected_error):
        send_mms()


@pytest.mark.parametrize(
    ("status_code", "expected_error"),
    [(3100, RetryableSendError), (3001, PermanentSendError), (3500, UnconfirmedSendError)],
    ids=["throughput_exceeded", "not_possible", "upstream_timeout"],
)
def test_server_error_status_is_classified(mmsc, status_code, expected_error):
    mmsc.responses = [(200, build_fault(status_code))]

    with pytest.raises(expected_error):
        send_mms()


@pytest.mark.parametrize(
    ("response", "expected_reason"),
    [
        ((500, build_fault(2002)), FailureReason.INVALID_DESTINATION),
        ((500, build_fault(2400)), FailureReason.TOO_LARGE),
        ((413, b""), FailureReason.TOO_LARGE),
    ],
    ids=["address", "content_size", "request_size"],
)
def test_refusal_has_a_reason(mmsc, response, expected_reason):
    mmsc.responses = [response]

    with pytest.raises(PermanentSendError) as error:
        send_mms()
    assert error.value.reason == expected_reason


def test_refused_connection_is_retryable(mmsc):
    mmsc.shutdown()
    mmsc.server_close()

    with pytest.raises(RetryableSendError):
        send_mms()


def test_group_text_is_delivered_when_every_recipient_has_a_report(mmsc, member_client, number):
    thread = ThreadFactory(number=number, counterpart_e164s=list(RECIPIENTS))
    send_text(member_client, thread.id)
    dispatch_messages(build_carrier_gateway())
    statuses = []

    for recipient, status in [
        ("12125550142", "Retrieved"),
        ("17185550177", "Deferred"),
        ("17185550177", "Retrieved"),
    ]:
        post_mm7_request(build_report("mms-1", status, recipient), "text/xml")
        statuses.append(get_latest_item(member_client, thread.id)["status"])

    assert statuses == ["sent", "sent", "delivered"]
