"""The parties outside the fake gateway, acting as the simulator does."""

from uuid import uuid4

from django.utils import timezone

from dev.voice.models import FakeLeg
from ringfolk.gateways.voice import DigitPressed, InboundLegArrived, LegEndCause, LegJoined
from tests.gateways.voice.addresses import CALLER_E164


class FakeParties:
    def __init__(self, gateway):
        self._gateway = gateway

    def place_call(self, to_e164):
        leg = FakeLeg.objects.create(id=str(uuid4()), party_address=CALLER_E164, business_address=to_e164)
        self._gateway.handle_event(InboundLegArrived(leg.id, CALLER_E164, to_e164, timezone.now()))

    def press_digit(self, leg_id, digit):
        self._gateway.handle_event(DigitPressed(leg_id, digit, timezone.now()))

    def hang_up_caller(self, leg_id):
        self._gateway.end_leg(FakeLeg.objects.get(id=leg_id), LegEndCause.HANGUP, timezone.now())

    def answer_dial(self, leg_id):
        self._gateway.answer(leg_id)
        self._gateway.handle_event(LegJoined(leg_id, timezone.now()))

    def reject_dial(self, leg_id):
        self._gateway.end_leg(FakeLeg.objects.get(id=leg_id), LegEndCause.BUSY, timezone.now())
