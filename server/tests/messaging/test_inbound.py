import io

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from ringfolk.messaging.models import Message
from tests.contacts.factories import ContactFactory
from tests.helpers import assert_error, run_concurrently
from tests.messaging.helpers import (
    BUSINESS_E164,
    CUSTOMER_E164,
    OTHER_CUSTOMER_E164,
    build_picture,
    get_latest_item,
    get_thread,
    list_items,
    list_pushes,
    receive_text,
    register_device,
    send_text,
)
from tests.numbers.factories import PhoneNumberFactory


def test_inbound_text_is_published_to_every_user_with_access(admin, member, teammate, thread, events):
    receive_text()

    recipient_ids = {event.name: event.recipient_ids for event in events.emitted}
    assert (
        recipient_ids["message:new"] == recipient_ids["thread:updated"] == {admin.id, member.id, teammate.id}
    )


@pytest.mark.parametrize("prefix", ["+1", "1", ""])
def test_carrier_address_formats_reach_the_same_thread(thread, prefix):
    assert receive_text(sender=f"{prefix}2125550142", to=[f"{prefix}2125550100"])["threadId"] == str(
        thread.id
    )


@pytest.mark.parametrize("sender", ["55501", "ACME Bank"])
def test_short_code_or_sender_name_is_shown_as_the_counterpart(member_client, number, sender):
    thread_id = receive_text(sender=sender)["threadId"]

    assert get_thread(member_client, thread_id)["counterpartE164s"] == [sender]


def test_null_character_is_removed(member_client, thread):
    receive_text("Hel\0lo")

    assert get_latest_item(member_client, thread.id)["body"] == "Hello"


def test_very_long_text_is_stored_whole(member_client, thread):
    body = " ".join(f"word{index}" for index in range(20_000))

    receive_text(body)

    assert get_latest_item(member_client, thread.id)["body"] == body


def test_empty_text_is_stored(member_client, thread):
    receive_text("")

    assert len(list_items(member_client, thread.id)) == 1


def test_three_pictures_are_stored_in_order(member_client, thread):
    names = ["c.png", "a.png", "b.png"]

    receive_text(files=[build_picture(name) for name in names])

    assert [media["filename"] for media in get_latest_item(member_client, thread.id)["media"]] == names


@pytest.mark.parametrize("exif", [b"Exif\0\0II*\0", b"Exif\0\0not a TIFF header"])
def test_photo_with_malformed_exif_is_stored_as_a_picture(member_client, thread, exif):
    content = io.BytesIO()
    Image.new("RGB", (8, 4)).save(content, "JPEG", exif=exif, dpi=(72, 72))

    receive_text(files=[SimpleUploadedFile("photo.jpg", content.getvalue(), "image/jpeg")])

    assert get_latest_item(member_client, thread.id)["media"][0]["width"] == 8


def test_attachment_name_gets_a_missing_extension(member_client, thread):
    receive_text(files=[SimpleUploadedFile("estimate", b"%PDF", "application/pdf")])

    assert get_latest_item(member_client, thread.id)["media"][0]["filename"] == "estimate.pdf"


def test_attachment_beyond_the_outbound_limit_can_be_downloaded(member_client, thread):
    content = bytes(6 * 1024 * 1024)
    receive_text(files=[SimpleUploadedFile("plan.dwg", content, "application/acad")])

    key = get_latest_item(member_client, thread.id)["media"][0]["key"]

    assert member_client.get(f"/api/media/{key}").getvalue() == content


def test_repeated_provider_id_creates_nothing(member_client, thread, events):
    receive_text(providerId="1")
    events.clear()

    receive_text(providerId="1")

    assert (len(list_items(member_client, thread.id)), events.emitted) == (1, [])


def test_equal_texts_without_a_provider_id_are_both_stored(member_client, thread):
    receive_text("Yes")
    receive_text("Yes")

    assert len(list_items(member_client, thread.id)) == 2


@pytest.mark.django_db(transaction=True)
def test_concurrent_deliveries_store_one_message(number):
    results = run_concurrently([lambda: receive_text(providerId="1")] * 6)

    assert {result["id"] for result in results} == {str(Message.objects.get().id)}


def test_group_replies_share_a_thread_and_name_their_authors(member_client, number):
    receive_text(sender=CUSTOMER_E164, to=[BUSINESS_E164, OTHER_CUSTOMER_E164])
    thread_id = receive_text(sender=OTHER_CUSTOMER_E164, to=[CUSTOMER_E164, BUSINESS_E164])["threadId"]

    assert [item["fromAddress"] for item in list_items(member_client, thread_id)] == [
        OTHER_CUSTOMER_E164,
        CUSTOMER_E164,
    ]


def test_group_with_two_business_numbers_reaches_both(workspace, number):
    other_number = PhoneNumberFactory(workspace=workspace)

    receive_text(to=[BUSINESS_E164, other_number.e164], providerId="1")

    assert set(Message.objects.values_list("number_id", flat=True)) == {number.id, other_number.id}


def test_group_beyond_the_recipient_limit_is_stored_without_reply(member_client, number):
    others = [f"+171855501{line}" for line in range(10, 30)]

    thread_id = receive_text(to=[BUSINESS_E164, *others])["threadId"]

    assert get_thread(member_client, thread_id)["sendRestriction"] == "too_many_recipients"


def test_text_to_an_unknown_number_returns_404_from_the_simulator(anonymous_client):
    response = anonymous_client.post(
        "/dev/messages", {"from": CUSTOMER_E164, "to": [BUSINESS_E164], "body": "Hi"}
    )

    assert_error(response, 404, "not_found")


def test_notification_names_the_contact(workspace, member, number):
    ContactFactory(workspace=workspace, name="Maria Santos", e164s=[CUSTOMER_E164])
    register_device(member)

    receive_text("Is 10 okay?")

    assert list_pushes(member) == [("Maria Santos", "Is 10 okay?")]


def test_notification_counts_pictures_without_text(member, number):
    register_device(member)

    receive_text("", files=[build_picture(), build_picture()])

    assert list_pushes(member) == [("(212) 555-0142", "2 pictures")]


def test_member_who_missed_the_events_reads_the_reply(member_client, teammate_client, thread):
    receive_text("Are you open?")
    send_text(member_client, thread.id, "Until 6")

    assert [item["body"] for item in list_items(teammate_client, thread.id)] == ["Until 6", "Are you open?"]
