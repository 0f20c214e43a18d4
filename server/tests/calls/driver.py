"""Drives calls over HTTP, and does the work of `run_telephony` after each request."""

from uuid import uuid4

from django.utils import timezone

from dev.push.models import SentPush
from dev.voice import simulator
from dev.voice.gateway import filter_live_legs
from dev.voice.models import FakeLeg
from ringfolk.accounts.selectors import find_session
from ringfolk.calls.gateway_events import process_due_deadlines
from ringfolk.gateways.voice import LegEndCause
from ringfolk.notifications.services import register_push_token
from tests.helpers import JsonClient

CUSTOMER_E164 = "+12125550142"
SECOND_CUSTOMER_E164 = "+12125550143"
THIRD_CUSTOMER_E164 = "+12125550144"


class Clock:
    """A clock that only the test advances."""

    def __init__(self, time_machine):
        self._time_machine = time_machine
        time_machine.move_to(timezone.now().replace(microsecond=0), tick=False)

    def advance_seconds(self, seconds, *, process_deadlines=True):
        self._time_machine.shift(seconds)
        if process_deadlines:
            process_due_deadlines()
            simulator.process_pending_work()


class CallDriver:
    def __init__(self, call_id, observer_client):
        self.id = call_id
        self._observer_client = observer_client

    def get(self):
        return self._observer_client.get(f"/api/calls/{self.id}").json()

    @property
    def state(self):
        return self.get()["state"]

    @property
    def ringing_user_ids(self):
        return set(self.get()["ringingUserIds"])

    @property
    def participant_ids(self):
        return {participant["userId"] for participant in self.get()["participants"]}

    @property
    def path_types(self):
        return [entry["type"] for entry in self.get()["routingLog"]]

    def post(self, client, action, **body):
        response = client.post(f"/api/calls/{self.id}/{action}", body)
        simulator.process_pending_work()
        return response

    def perform_action(self, client, action, **body):
        response = self.post(client, action, **body)
        assert response.status_code == 200, response.json()
        return response.json()

    def transfer(self, client, kind, **target):
        response = client.post("/api/transfers", {"callId": self.id, "kind": kind, **target})
        simulator.process_pending_work()
        return response

    def simulate_action(self, action, **body):
        response = JsonClient().post(f"/dev/calls/{self.id}/{action}", body)
        assert response.status_code == 200, response.json()

    def get_party(self, e164=None):
        """Return what the customer, or the external party with `e164`, hears."""
        return JsonClient().get(f"/dev/calls/{self.id}", {"e164": e164} if e164 else {}).json()

    def get_leg(self, party):
        """Return the fake gateway's leg of a member or of a phone number."""
        if isinstance(party, str):
            return simulator.get_party_view(self.id, party).leg
        leg_ids = {participant["userId"]: participant["legId"] for participant in self.get()["participants"]}
        return FakeLeg.objects.get(id=leg_ids[str(party.id)])

    def can_talk(self, first_party, second_party):
        """Return whether the two parties are the only legs of one bridge."""
        first, second = self.get_leg(first_party), self.get_leg(second_party)
        bridged_legs = filter_live_legs().filter(bridge_id=first.bridge_id or "none")
        return set(bridged_legs) == {first, second}

    def end_leg(self, party, cause=LegEndCause.FAILURE):
        simulator.get_gateway().end_leg(self.get_leg(party), cause, timezone.now())
        simulator.process_pending_work()


class Line:
    """Starts calls on one business number."""

    def __init__(self, number, observer_client):
        self._number = number
        self._observer_client = observer_client

    def receive_call(self, from_e164=CUSTOMER_E164, **fields):
        response = JsonClient().post("/dev/calls", {"from": from_e164, "to": self._number.e164, **fields})
        assert response.status_code == 201, response.json()
        return CallDriver(response.json()["id"], self._observer_client)

    def receive_answered_call(self, client, from_e164=CUSTOMER_E164):
        call = self.receive_call(from_e164)
        call.perform_action(client, "answer")
        return call

    def post_call(self, client, to_e164=CUSTOMER_E164, client_id=None):
        body = {"clientId": client_id or str(uuid4()), "numberId": self._number.id, "toE164": to_e164}
        response = client.post("/api/calls", body)
        simulator.process_pending_work()
        return response

    def place_call(self, client, to_e164=CUSTOMER_E164):
        response = self.post_call(client, to_e164)
        assert response.status_code == 201, response.json()
        return CallDriver(response.json()["id"], self._observer_client)


class PushInbox:
    """The pushes that one device receives."""

    def __init__(self, client):
        self._token = str(uuid4())
        register_push_token(find_session(client.token), "fcm", self._token)

    def get_pushes(self, *push_types):
        return list(SentPush.objects.filter(token=self._token, data__type__in=push_types).order_by("id"))


def get_ids(*users):
    return {str(user.id) for user in users}


def update_row(row, **fields):
    type(row).objects.filter(pk=row.pk).update(**fields)
    row.refresh_from_db()


def raise_error(error_type):
    """Return a function that always raises `error_type`."""

    def raise_injected_error(*_):
        raise error_type("injected failure")

    return raise_injected_error
