"""A workspace with one of every resource, and a valid request for every operation of the OpenAPI file."""

import io
import wave
from dataclasses import dataclass, field
from functools import cache
from pathlib import Path
from types import SimpleNamespace
from urllib.parse import urlencode
from uuid import uuid4

import schemathesis
from django.core.files.uploadedfile import SimpleUploadedFile

from dev.carrier.gateway import FakeMessagingGateway
from dev.voice.simulator import process_pending_work
from ringfolk.messaging.dispatch import dispatch_pending_sends
from ringfolk.messaging.models import Message
from tests.helpers import JsonClient
from tests.team.helpers import create_ring_group_flow

CUSTOMER = "+12125550142"
PRIVATE_TEXT = "boiler"
"""Part of every text on the number, so that a test can search responses for a leak."""


@cache
def load_operations():
    schema = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.yaml")
    operations = (result.ok() for result in schema.get_all_operations())
    return {operation.definition.raw["operationId"]: operation for operation in operations}


def build_wav_file():
    content = io.BytesIO()
    with wave.open(content, "wb") as wav:
        wav.setparams((1, 2, 8000, 0, "NONE", ""))
        wav.writeframes(bytes(range(256)) * 125)
    return SimpleUploadedFile("greeting.wav", content.getvalue(), "audio/wav")


def post_json(client, path, body=None, **options):
    response = client.post(path, body, **options)
    assert response.status_code < 300, response.content
    process_pending_work()
    return response.json()


def upload_audio(client):
    return post_json(client, "/api/media", {"file": build_wav_file()}, format="multipart")["key"]


def create_calls(client, number):
    """Return the ids of a recorded call, a voicemail and a ringing call."""
    simulator = JsonClient()
    recorded_id, voicemail_id, ringing_id = (
        post_json(simulator, "/dev/calls", {"from": CUSTOMER, "to": number.e164})["id"] for _ in range(3)
    )
    post_json(client, f"/api/calls/{recorded_id}/answer")
    post_json(simulator, f"/dev/calls/{recorded_id}/hangup", {"durationSec": 45})
    post_json(client, f"/api/calls/{voicemail_id}/decline")
    post_json(simulator, f"/dev/calls/{voicemail_id}/voicemail", {"durationSec": 3})
    return recorded_id, voicemail_id, ringing_id


def fail_sent_message():
    simulator = JsonClient()
    dispatch_pending_sends(FakeMessagingGateway(), is_mms=False)
    provider_id = simulator.get("/dev/messages").json()["results"][0]["providerId"]
    simulator.post("/dev/receipts", {"providerId": provider_id, "status": "failed"})


def create_scenario(admin, client, number, member):
    """`client` is a device of `admin`. Afterwards `number` is shared with only `admin` and `member`."""
    number_path = f"/api/numbers/{number.id}"
    client.patch(number_path, {"sharedWith": [admin.id], "recordingEnabled": True})
    recorded_call_id, voicemail_call_id, ringing_call_id = create_calls(client, number)
    client.patch(number_path, {"sharedWith": [admin.id, member.id]})

    inbound = {"from": CUSTOMER, "to": [number.e164], "body": PRIVATE_TEXT, "file": build_wav_file()}
    received = post_json(JsonClient(), "/dev/messages", inbound, format="multipart")
    thread_path = f"/api/threads/{received['threadId']}"
    sent = post_json(client, f"{thread_path}/messages", {"clientId": uuid4(), "body": PRIVATE_TEXT})
    fail_sent_message()
    sync_key = post_json(client, "/api/sync-keys", {"name": "CRM"})
    contact = {"name": "José Muñoz", "e164s": [CUSTOMER], "externalId": "crm-1"}
    greeting = {"kind": "main", "mediaKey": upload_audio(client)}
    return SimpleNamespace(
        call_id=ringing_call_id,
        recorded_call_id=recorded_call_id,
        voicemail_call_id=voicemail_call_id,
        contact_id=post_json(client, "/api/contacts", contact)["id"],
        external_id="crm-1",
        flow_id=create_ring_group_flow(client, "Sales", [member]),
        greeting_id=post_json(client, "/api/greetings", greeting)["id"],
        invite_id=post_json(client, "/api/invites", {"email": "new@example.com"})["id"],
        key=Message.objects.get(id=received["id"]).media[0]["key"],
        key_id=sync_key["key"]["id"],
        kind="voicemail",
        member_id=str(member.id),
        message_id=sent["id"],
        note_id=post_json(client, f"{thread_path}/notes", {"body": PRIVATE_TEXT})["id"],
        number_id=str(number.id),
        sync_key=sync_key["secret"],
        thread_id=received["threadId"],
        upload_key=upload_audio(client),
    )


@dataclass
class Request:
    """Path parameters that `path` does not override come from the scenario's attribute of that name."""

    body: dict | None = None
    query: dict = field(default_factory=dict)
    path: dict = field(default_factory=dict)
    is_multipart: bool = False


def build_requests(scenario):
    """Return the request of each operation that needs more than its path."""
    text = {"clientId": uuid4(), "body": PRIVATE_TEXT}
    address = {"numberId": scenario.number_id, "counterpartE164s": [CUSTOMER]}
    contact = {"name": "Priya Nair", "e164s": ["+17185550177"]}
    flow = {"name": "Closed", "steps": [{"id": "end", "order": 0, "type": "voicemail", "config": {}}]}
    recorded_call = {"call_id": scenario.recorded_call_id}
    csv_file = SimpleUploadedFile("contacts.csv", b"Name,Phone\nPriya Nair,718-555-0177\n")
    return {
        "acceptInvite": Request({"inviteId": scenario.invite_id}),
        "blockAddress": Request({"address": CUSTOMER}),
        "buyNumber": Request({"e164": "+17185550100", "label": "Second"}),
        "createCallNote": Request(text),
        "createContact": Request(contact),
        "createFlow": Request(flow),
        "createGreeting": Request({"kind": "closed", "mediaKey": scenario.upload_key}),
        "createInvite": Request({"email": "second@example.com"}),
        "createNote": Request(text),
        "createSyncKey": Request({"name": "Second CRM"}),
        "createTransfer": Request({"threadId": scenario.thread_id, "toUserId": scenario.member_id}),
        "createWorkspace": Request({"name": "Second", "country": "US"}),
        "deleteRecording": Request(path=recorded_call),
        "importAddressBook": Request({"entries": [{"name": "Priya Nair", "phoneNumbers": ["718-555-0177"]}]}),
        "importContactFile": Request({"file": csv_file}, is_multipart=True),
        "listAvailableNumbers": Request(query={"areaCode": "718"}),
        "lookUpContact": Request(query={"number": CUSTOMER}),
        "openThread": Request(address),
        "placeCall": Request({"clientId": uuid4(), "numberId": scenario.number_id, "toE164": CUSTOMER}),
        "registerDeviceToken": Request({"kind": "fcm", "token": "a1"}),
        "replaceFlow": Request(flow),
        "replaceHours": Request({"timezone": "UTC", "weekly": [], "holidays": []}),
        "requestSignInCode": Request({"email": "visitor@example.com"}),
        "retrySummary": Request(path=recorded_call),
        "retryTranscript": Request(path=recorded_call),
        "search": Request(query={"q": PRIVATE_TEXT}),
        "sendAddressedMessage": Request(text | address),
        "sendMessage": Request(text),
        "setRecording": Request({"isRecording": True}),
        "setVoicemailHeard": Request(path={"call_id": scenario.voicemail_call_id}),
        "testFlow": Request({"steps": flow["steps"], "numberId": scenario.number_id}),
        "unblockAddress": Request(query={"address": CUSTOMER}),
        "updateMember": Request({"role": "admin"}),
        "updateNote": Request({"body": f"{PRIVATE_TEXT} fixed"}),
        "updateThread": Request({"assigneeId": scenario.member_id}),
        "uploadMedia": Request({"file": build_wav_file()}, is_multipart=True),
        "upsertExternalContact": Request(contact),
        "verifySignInCode": Request({"email": "visitor@example.com", "code": "000000"}),
    }


def send_request(client, operation_id, scenario):
    operation = load_operations()[operation_id]
    request = build_requests(scenario).get(operation_id, Request())
    path = operation.path.format(**vars(scenario) | request.path)
    send = getattr(client, operation.method.lower())
    if operation.method.lower() == "get":
        return send(path, request.query)
    return send(
        f"{path}?{urlencode(request.query)}",
        request.body,
        format="multipart" if request.is_multipart else "json",
    )
