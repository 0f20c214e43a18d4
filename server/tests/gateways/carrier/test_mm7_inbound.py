import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from ringfolk.gateways.carrier import read_mm7_config
from ringfolk.gateways.messaging import CarrierRequest, DeliveryReceipt, FailureReason, ReceiptStatus
from ringfolk.gateways.mm7.inbound import handle_mm7_request
from ringfolk.messaging.models import Message
from tests.gateways.carrier.helpers import RecordingHandler, post_mm7_request
from tests.gateways.carrier.mmsc import (
    INBOUND_AUTHORIZATION,
    MULTIPART_CONTENT_TYPE,
    build_deliver_request,
    build_envelope,
    build_operation,
    build_report,
)
from tests.messaging.helpers import CUSTOMER_E164, OTHER_CUSTOMER_E164
from tests.numbers.factories import PhoneNumberFactory

HELLO_PARTS = [("text/plain", b"Hello")]
HELLO_REQUEST = build_deliver_request(HELLO_PARTS)


def handle_request(body, content_type=MULTIPART_CONTENT_TYPE, failure_count=0):
    handler = RecordingHandler(failure_count=failure_count)
    request = CarrierRequest({"content-type": content_type, "authorization": INBOUND_AUTHORIZATION}, body)
    return handle_mm7_request(read_mm7_config(), request, handler), handler.events


def test_response_confirms_the_transaction(number):
    response = post_mm7_request(HELLO_REQUEST)

    assert response.status_code == 200
    for expected_xml in [b"<DeliverRsp", b">transaction-1<", b"<StatusCode>1000<"]:
        assert expected_xml in response.content


@pytest.mark.parametrize("authorization", ["", "Basic d3Jvbmc6d3Jvbmc=", "Basic é"])
def test_request_without_the_credentials_stores_nothing(number, authorization):
    response = post_mm7_request(HELLO_REQUEST, authorization=authorization)

    assert (response.status_code, Message.objects.count()) == (401, 0)


def test_redelivery_is_stored_once(number):
    post_mm7_request(HELLO_REQUEST)
    post_mm7_request(HELLO_REQUEST)

    assert Message.objects.count() == 1


def test_reused_transaction_id_does_not_hide_another_message(number):
    post_mm7_request(HELLO_REQUEST)
    post_mm7_request(build_deliver_request([("text/plain", b"Goodbye")]))

    assert Message.objects.count() == 2


def test_group_text_opens_the_group_thread(number):
    post_mm7_request(build_deliver_request(HELLO_PARTS, sender="12125550142/TYPE=PLMN", cc=["17185550177"]))

    assert Message.objects.get().thread.counterpart_e164s == [CUSTOMER_E164, OTHER_CUSTOMER_E164]


def test_two_business_numbers_of_a_group_each_store_their_own_copy(number):
    other_number = PhoneNumberFactory(workspace=number.workspace)

    for index, (to, cc) in enumerate([(number, other_number), (other_number, number)]):
        post_mm7_request(build_deliver_request(HELLO_PARTS, to=[to.e164], cc=[cc.e164], transaction_id=index))

    assert sorted(Message.objects.values_list("number_id", flat=True)) == sorted([number.id, other_number.id])


def test_message_is_stored_if_its_only_business_number_is_display_only(number):
    post_mm7_request(build_deliver_request(HELLO_PARTS, to=[OTHER_CUSTOMER_E164], cc=[number.e164]))

    assert Message.objects.get().number_id == number.id


@pytest.mark.parametrize(
    ("subject", "expected_body"), [("Leak", "Leak\nHello"), ("NoSubject", "Hello"), ("(no subject)", "Hello")]
)
def test_subject_precedes_the_text(subject, expected_body):
    _, [message] = handle_request(build_deliver_request(HELLO_PARTS, subject=subject))

    assert message.body == expected_body


def test_text_is_decoded_with_its_charset():
    _, [message] = handle_request(
        build_deliver_request([("text/plain; charset=utf-16", "Café".encode("utf-16"))])
    )

    assert message.body == "Café"


@pytest.mark.parametrize("codec", ["utf-16", "utf-16-be"])
def test_ucs2_text_is_decoded_with_or_without_a_byte_order_mark(codec):
    _, [message] = handle_request(
        build_deliver_request([("text/plain; charset=iso-10646-ucs-2", "Café".encode(codec))])
    )

    assert message.body == "Café"


@pytest.mark.parametrize("content_type", ["text/plain; charset=unknown", "text/x-vcard", "message/rfc822"])
def test_other_part_is_kept_as_an_attachment(content_type):
    _, [message] = handle_request(build_deliver_request([(content_type, b"Subject: Hi\r\n\r\nHello")]))

    assert [attachment.content for attachment in message.attachments] == [b"Subject: Hi\r\n\r\nHello"]


def test_failed_report_has_a_reason():
    _, events = handle_request(build_report("mms-1", "Expired"), "text/xml")

    assert events == [DeliveryReceipt("mms-1", ReceiptStatus.FAILED, FailureReason.EXPIRED, "12125550142")]


def test_report_may_be_labelled_multipart_without_a_boundary():
    _, [receipt] = handle_request(build_report("mms-1", "Retrieved"), 'multipart/related; type="text/xml";')

    assert receipt.provider_id == "mms-1"


def test_charset_parameter_overrides_the_xml_declaration():
    body = build_report("mms-é", "Retrieved").replace(b"UTF-8", b"utf-16")

    _, [receipt] = handle_request(body, "text/xml; charset=utf-8")

    assert receipt.provider_id == "mms-é"


def test_byte_order_mark_overrides_the_charset_parameter():
    body = build_report("mms-é", "Retrieved").decode().replace("UTF-8", "utf-16").encode("utf-16")

    _, [receipt] = handle_request(body, "text/xml; charset=utf-8")

    assert receipt.provider_id == "mms-é"


def test_message_with_bytes_outside_its_envelopes_charset_is_kept():
    body = build_deliver_request(HELLO_PARTS, subject="Café").replace(
        b"Content-Type: text/xml", b"Content-Type: text/xml; charset=us-ascii"
    )

    _, messages = handle_request(body)

    assert [message.body.splitlines()[-1] for message in messages] == ["Hello"]


def test_storage_failure_asks_the_carrier_to_retry():
    response, _ = handle_request(HELLO_REQUEST, failure_count=1)

    assert response.status_code == 503


@pytest.mark.parametrize(
    "body",
    [
        build_report("&id;", "Retrieved").replace(b"?>", b'?><!DOCTYPE a [<!ENTITY id "mms-1">]>'),
        build_report("", "Retrieved"),
        build_envelope(""),
        build_envelope(build_operation("CancelReq", "")),
        build_envelope(build_operation("DeliverReq", "")),
    ],
    ids=["entity", "no_message_id", "empty", "unsupported", "no_addresses"],
)
@pytest.mark.parametrize("content_type", ["text/xml", "text/xml; charset=utf-8"])
def test_invalid_document_is_refused(body, content_type):
    response, events = handle_request(body, content_type)

    assert (response.status_code, events) == (400, [])


def test_truncated_request_is_refused():
    statuses = {
        handle_request(HELLO_REQUEST[:length])[0].status_code
        for length in range(0, len(HELLO_REQUEST) - 2, 7)
    }

    assert statuses == {400}


@given(st.lists(st.binary(max_size=80) | st.text("\r\n-a", max_size=20).map(str.encode), max_size=3))
def test_binary_attachments_arrive_unchanged(contents):
    _, [message] = handle_request(build_deliver_request([("image/jpeg", content) for content in contents]))

    assert [attachment.content for attachment in message.attachments] == contents


@settings(max_examples=200)
@given(
    st.lists(st.tuples(st.integers(0, len(HELLO_REQUEST) - 1), st.binary(max_size=4)), max_size=4),
    st.just(MULTIPART_CONTENT_TYPE) | st.text(max_size=20).map(lambda suffix: f"multipart/related;{suffix}"),
)
def test_damaged_request_is_stored_or_refused_as_invalid(edits, content_type):
    body = bytearray(HELLO_REQUEST)
    for index, replacement in edits:
        body[index : index + 1] = replacement

    response, events = handle_request(bytes(body), content_type)

    assert (response.status_code, len(events)) in {(200, 1), (400, 0)}
