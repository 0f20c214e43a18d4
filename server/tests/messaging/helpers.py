"""Drives messaging through the API and the simulator's routes."""

import io
from uuid import uuid4

from django.core.files.uploadedfile import SimpleUploadedFile
from django.db import connection
from django.test.utils import CaptureQueriesContext
from PIL import Image

from dev.carrier.gateway import FakeMessagingGateway
from dev.push.models import SentPush
from ringfolk.accounts.models import Session
from ringfolk.gateways.push import PushTokenKind
from ringfolk.messaging.dispatch import dispatch_pending_sends
from ringfolk.messaging.models import PendingSend
from ringfolk.notifications.services import register_push_token
from tests.helpers import JsonClient, create_client

BUSINESS_E164 = "+12125550100"
CUSTOMER_E164 = "+12125550142"
OTHER_CUSTOMER_E164 = "+17185550177"


def receive_text(body="Hello", *, sender=CUSTOMER_E164, to=(BUSINESS_E164,), files=(), **fields):
    """Deliver an inbound message and return `{id, threadId}`."""
    payload = {"from": sender, "to": list(to), "body": body, **fields}
    if files:
        response = JsonClient().post("/dev/messages", {**payload, "file": list(files)}, format="multipart")
    else:
        response = JsonClient().post("/dev/messages", payload)
    assert response.status_code == 201, response.content
    return response.json()


def post_message(client, thread_id, body="Hello", **fields):
    return client.post(
        f"/api/threads/{thread_id}/messages", {"clientId": str(uuid4()), "body": body, **fields}
    )


def send_text(client, thread_id, body="Hello", **fields):
    response = post_message(client, thread_id, body, **fields)
    assert response.status_code == 201, response.content
    return response.json()


def dispatch_messages(gateway=None):
    """Run both dispatchers until neither makes progress."""
    previous_count = None
    while (pending_count := PendingSend.objects.count()) != previous_count:
        previous_count = pending_count
        for is_mms in (False, True):
            dispatch_pending_sends(gateway or FakeMessagingGateway(), is_mms=is_mms)


def list_accepted_messages():
    return JsonClient().get("/dev/messages").json()["results"]


def list_accepted_bodies():
    return [message["body"] for message in list_accepted_messages()]


def post_receipt(provider_id, status, **fields):
    response = JsonClient().post("/dev/receipts", {"providerId": provider_id, "status": status, **fields})
    assert response.status_code == 204, response.content


def get_thread(client, thread_id):
    return client.get(f"/api/threads/{thread_id}").json()


def list_items(client, thread_id):
    return client.get(f"/api/threads/{thread_id}/items").json()["results"]


def get_latest_item(client, thread_id):
    return list_items(client, thread_id)[0]


def build_picture(name="picture.png", size=(4, 3)):
    content = io.BytesIO()
    Image.new("RGB", size).save(content, "PNG")
    return SimpleUploadedFile(name, content.getvalue(), "image/png")


def upload_file(client, file=None):
    response = client.post("/api/media", {"file": file or build_picture()}, format="multipart")
    assert response.status_code == 201, response.content
    return response.json()


def register_device(user):
    create_client(user)
    register_push_token(Session.objects.filter(user=user).first(), PushTokenKind.FCM, str(user.id))


def list_pushes(user):
    """Return the title and body of each push to the device from `register_device`."""
    return list(SentPush.objects.filter(token=str(user.id)).order_by("id").values_list("title", "body"))


def count_queries(send_request):
    with CaptureQueriesContext(connection) as queries:
        response = send_request()
    assert response.status_code < 300, response.content
    return sum("SAVEPOINT" not in query["sql"] for query in queries)
