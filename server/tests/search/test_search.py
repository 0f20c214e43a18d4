import math
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from django.utils import timezone
from hypothesis import given, settings
from hypothesis import strategies as st

from ringfolk.calls.models import Recording
from ringfolk.contacts.models import Contact
from ringfolk.contacts.services import lock_contacts, save_contacts
from ringfolk.media.models import Media
from ringfolk.search_index.matching import build_match_condition
from ringfolk.search_index.models import EntryKind, SearchEntry
from ringfolk.search_index.services import index_item
from ringfolk.search_index.tokenizer import tokenize_query
from tests.helpers import assert_error, create_client
from tests.messaging.helpers import CUSTOMER_E164, count_queries, receive_text, send_text
from tests.threads.factories import ThreadFactory
from tests.timeline.factories import EndedCallFactory


def request_search(client, query, **parameters):
    response = client.get("/api/search", {"q": query, **parameters})
    assert response.status_code == 200, response.content
    return response.json()


def list_types(client, query, **parameters):
    return [result["type"] for result in request_search(client, query, **parameters)["results"]]


def create_contact(client, name, e164s=(CUSTOMER_E164,)):
    response = client.post("/api/contacts", {"name": name, "e164s": list(e164s)})
    assert response.status_code == 201, response.content
    return response.json()


def format_segments(segments):
    return "".join(f"[{segment['text']}]" if segment["isMatch"] else segment["text"] for segment in segments)


@pytest.mark.parametrize(
    ("query", "expected_excerpt"),
    [
        ("INVOICE", "Your [invoice] is ready"),
        ("ready", "Is it [ready]?! Yes, [ready]."),
        ("inv", "Your [invoice] is ready"),
        ("ready your", "[Your] invoice is [ready]"),
        ("acme", "jane@[acme].com"),
        ("jane@acme.com", "[jane]@[acme].[com]"),
        ("1042", "INV-[1042]"),
        ("inv1042", "[INV-1042]"),
        ("INV-1042", "[INV] [1042]"),
        ("1250", "$[1,250.00]"),
        ("$1,250", "Total [1250]"),
        ("obrien", "[O'Brien]"),
        ("o'brien", "[O]’[Brien]"),
        ("obrien", "Smith-[O’Brien]"),
        ("munoz", "[Muñoz]"),
        ("CAFÉ", "[cafe]"),
        ("strasse", "[Straße]"),
        ("lukasz", "[Łukasz]"),
        ("счет", "[Счёт] готов"),
        ("請求書", "明日[請求書]を送ります"),
        ("ใบแจ้ง", "ส่ง[ใบแจ้ง]หนี้"),
        ("बिल", "आपका [बिल] तैयार"),
        ("👍", "Thanks [👍]"),
        ("9175550134", "Call [(917) 555-0134] today"),
        ("+1 917 555 0134", "Call [917.555.0134]"),
        ("(917) 555-0134", "Call [+19175550134]"),
        ("555-0134", "Call [9175550134]"),
    ],
)
def test_query_finds_and_highlights_text(member_client, number, query, expected_excerpt):
    receive_text(expected_excerpt.replace("[", "").replace("]", ""))

    [result] = request_search(member_client, query)["results"]

    assert format_segments(result["excerpt"]) == expected_excerpt


@pytest.mark.parametrize(
    ("query", "body"),
    [("voice", "invoice"), ("invoice paid", "invoice"), ("बल", "बिल"), ("", "invoice"), ("&|!:*", "&|!:*")],
)
def test_query_does_not_find_text(member_client, number, query, body):
    receive_text(body)

    assert list_types(member_client, query) == []


def test_excerpt_shows_a_match_deep_in_a_long_text(member_client, number):
    receive_text(f"{'lorem ' * 100}invoice {'ipsum ' * 100}")

    excerpt = format_segments(request_search(member_client, "invoice")["results"][0]["excerpt"])

    assert excerpt.startswith("…lorem lorem lorem lorem [invoice] ipsum")
    assert excerpt.endswith("…")


def test_result_names_its_thread_item_and_sender(member_client, member, thread):
    message = send_text(member_client, thread.id, "Invoice sent")

    [result] = request_search(member_client, "invoice")["results"]

    assert (result["id"], result["threadId"], result["userId"]) == (
        message["id"],
        str(thread.id),
        str(member.id),
    )


@pytest.mark.parametrize("kind", [EntryKind.TRANSCRIPT, EntryKind.SUMMARY])
def test_call_text_is_found_with_its_duration(member_client, thread, kind):
    call = EndedCallFactory(thread=thread, duration_sec=45)
    Recording.objects.create(call=call, kind="call")
    index_item(
        kind=kind, object_id=call.id, thread=thread, text="About the invoice", occurred_at=call.started_at
    )

    [result] = request_search(member_client, "invoice")["results"]

    assert (result["type"], result["id"], result["durationSec"]) == (kind, str(call.id), 45)


def test_voicemail_is_found_with_the_duration_of_its_audio(member_client, thread):
    call = EndedCallFactory(thread=thread, state="voicemail")
    media = Media.objects.create(
        workspace=thread.workspace, number=thread.number, kind="voicemail", byte_count=0, duration_ms=12_400
    )
    Recording.objects.create(call=call, kind="voicemail", media=media)
    index_item(
        kind=EntryKind.VOICEMAIL,
        object_id=call.id,
        thread=thread,
        text="Invoice",
        occurred_at=call.started_at,
    )

    [result] = request_search(member_client, "invoice")["results"]

    assert (result["type"], result["direction"], result["durationSec"]) == ("voicemail", "in", 12)


def test_note_result_names_its_author(member_client, member, thread):
    member_client.post(f"/api/threads/{thread.id}/notes", {"body": "Bring a valve"})

    assert request_search(member_client, "valve")["results"][0]["userId"] == str(member.id)


def test_digits_find_the_thread_of_an_unsaved_number(member_client, number):
    receive_text()

    assert list_types(member_client, "212-555-0142") == ["thread"]


def test_contact_result_opens_its_latest_thread(member_client, thread):
    create_contact(member_client, "Maria Santos")

    [result] = request_search(member_client, "santos")["results"]

    assert (format_segments(result["contactName"]), result["threadId"]) == ("Maria [Santos]", str(thread.id))


def test_contact_result_hides_an_unshared_thread(member_client, unshared_member, thread):
    create_contact(member_client, "Maria Santos")

    assert request_search(create_client(unshared_member), "santos")["results"][0]["threadId"] is None


def test_index_follows_a_contact_edit(member_client):
    member_client.patch(
        f"/api/contacts/{create_contact(member_client, 'Maria Santos')['id']}", {"name": "Maria Lopez"}
    )

    assert (list_types(member_client, "santos"), list_types(member_client, "lopez")) == ([], ["contact"])


def test_contact_list_finds_a_frequent_prefix(monkeypatch, member_client):
    monkeypatch.setattr("ringfolk.contacts.selectors.MAX_SORTED_MATCHES", 1)
    for index, name in enumerate(["Mark", "Ben", "Maria"]):
        create_contact(member_client, name, [f"+1718555011{index}"])

    contacts = member_client.get("/api/contacts", {"q": "mar"}).json()["results"]

    assert [contact["name"] for contact in contacts] == ["Maria", "Mark"]


def test_index_follows_a_contact_deletion(member_client):
    member_client.delete(f"/api/contacts/{create_contact(member_client, 'Maria Santos')['id']}")

    assert list_types(member_client, "santos") == []


def test_index_follows_a_note_edit(member_client, thread):
    note = member_client.post(f"/api/threads/{thread.id}/notes", {"body": "Bring a valve"}).json()

    member_client.patch(f"/api/notes/{note['id']}", {"body": "Bring a ladder"})

    assert (list_types(member_client, "valve"), list_types(member_client, "ladder")) == ([], ["note"])


def test_index_follows_a_note_deletion(member_client, thread):
    note = member_client.post(f"/api/threads/{thread.id}/notes", {"body": "Bring a valve"}).json()

    member_client.delete(f"/api/notes/{note['id']}")

    assert list_types(member_client, "valve") == []


def test_unshared_member_and_other_workspace_find_nothing(unshared_member, foreign_admin, number):
    receive_text("invoice")

    assert [list_types(create_client(user), "invoice") for user in (unshared_member, foreign_admin)] == [
        [],
        [],
    ]


def test_dates_are_days_in_the_workspace_time_zone(member_client, number):
    midnight = datetime(2026, 11, 1, 4, tzinfo=UTC)
    # November 1 has 25 hours in New York.
    offsets = {"before": -1, "first": 0, "last": 25 * 3600 - 1, "after": 25 * 3600}
    for name, seconds in offsets.items():
        receive_text(f"invoice {name}", receivedAt=midnight + timedelta(seconds=seconds))

    results = request_search(member_client, "invoice", **{"from": "2026-11-01", "to": "2026-11-01"})[
        "results"
    ]

    assert [format_segments(result["excerpt"]) for result in results] == ["[invoice] last", "[invoice] first"]


def test_reversed_dates_return_422(member_client):
    response = member_client.get("/api/search", {"q": "a", "from": "2027-01-02", "to": "2027-01-01"})

    assert_error(response, 422, "invalid_date_range")


def index_texts(thread, text, count):
    for _ in range(count):
        index_item(
            kind=EntryKind.MESSAGE, object_id=uuid4(), thread=thread, text=text, occurred_at=timezone.now()
        )


@pytest.mark.parametrize(
    ("contact_count", "message_count"), [(0, 100), (3, 48), (5, 45), (7, 95), (60, 0), (60, 10)]
)
def test_pages_hold_leading_contacts_then_items_then_other_contacts(
    member_client, workspace, thread, contact_count, message_count
):
    save_contacts(
        lock_contacts(workspace.id),
        [Contact(workspace=workspace, name="Smith", e164s=[]) for _ in range(contact_count)],
    )
    index_texts(thread, "Smith", message_count)

    pages = [request_search(member_client, "smith")]
    while pages[-1]["next"]:
        pages.append(request_search(member_client, "smith", page=pages[-1]["next"]))

    results = [result for page in pages for result in page["results"]]
    expected_types = (
        ["contact"] * min(contact_count, 5) + ["message"] * message_count + ["contact"] * (contact_count - 5)
    )
    assert [result["type"] for result in results] == expected_types
    assert len({result["id"] for result in results}) == len(results)
    assert len(pages) == math.ceil(len(results) / 50)


@pytest.mark.parametrize("thread_count", [1, 20])
def test_search_query_count_is_constant(member_client, number, thread_count):
    for thread in ThreadFactory.create_batch(thread_count, number=number):
        index_texts(thread, "invoice", 2)

    assert count_queries(lambda: member_client.get("/api/search", {"q": "invoice"})) == 7


@settings(max_examples=150)
@given(st.text(st.characters(codec="utf-8", exclude_characters="\0"), max_size=40))
def test_any_text_with_a_term_finds_itself(thread, text):
    object_id = uuid4()
    index_item(
        kind=EntryKind.MESSAGE, object_id=object_id, thread=thread, text=text, occurred_at=timezone.now()
    )

    if terms := tokenize_query(text, "US"):
        assert SearchEntry.objects.filter(build_match_condition(terms), object_id=object_id).exists()
