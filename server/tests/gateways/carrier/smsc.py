"""Controls smsc.js."""

import json
import subprocess
from pathlib import Path

from tests.gateways.messaging_contract import Submission
from tests.messaging.helpers import BUSINESS_E164, CUSTOMER_E164

TON_INTERNATIONAL = 1
DATA_CODING_UCS2 = 8
ESM_DELIVERY_RECEIPT = 4
# Short enough for any segment, even if each character takes a surrogate pair.
SEGMENT_CHARACTER_COUNT = 33


class Smsc:
    def __init__(self):
        script_path = Path(__file__).with_name("smsc.js")
        self.process = subprocess.Popen(
            ["node", script_path], stdin=subprocess.PIPE, stdout=subprocess.PIPE, encoding="utf-8"
        )

    def run_command(self, name, argument=None):
        print(json.dumps({"name": name, "argument": argument}), file=self.process.stdin, flush=True)
        line = self.process.stdout.readline()
        assert line, "smsc.js exited. It needs the repository's npm packages."
        return json.loads(line)

    def get_state(self, name):
        return self.run_command("getState")[name]

    def update_config(self, **changes):
        self.run_command("updateConfig", changes)

    def send_deliveries(self, deliveries):
        self.run_command("sendDeliveries", deliveries)

    def deliver_receipt(self, message_id, state):
        dates = "submit date:2703151230 done date:2703151231"
        text = f"id:{message_id} sub:001 dlvrd:001 {dates} stat:{state} err:000"
        self.send_deliveries([build_delivery(text, esm_class=ESM_DELIVERY_RECEIPT)])

    def list_submissions(self):
        """Join the segments as a phone does. An incomplete text is omitted."""
        segments_by_text = {}
        for segment in self.get_state("segments"):
            reference, count, number = segment["concatenation"] or (segment["messageId"], 1, 1)
            key = (segment["from"], segment["to"], reference, count)
            segments_by_text.setdefault(key, []).append((number, segment["text"]))
        return [
            Submission(from_e164, (to_address,), "".join(text for _, text in sorted(segments)))
            for (from_e164, to_address, _, count), segments in segments_by_text.items()
            if len(segments) >= count
        ]


def build_delivery(text, from_address=CUSTOMER_E164, to_address=BUSINESS_E164, **fields):
    return {
        "source_addr_ton": TON_INTERNATIONAL if from_address.startswith("+") else 0,
        "source_addr": from_address.removeprefix("+"),
        "dest_addr_ton": TON_INTERNATIONAL,
        "destination_addr": to_address.removeprefix("+"),
        "data_coding": 0 if text.replace("€", "").isascii() else DATA_CODING_UCS2,
        "text": text,
        **fields,
    }


def build_segments(body, from_address=CUSTOMER_E164, to_address=BUSINESS_E164, reference=7):
    texts = [
        body[start : start + SEGMENT_CHARACTER_COUNT]
        for start in range(0, len(body), SEGMENT_CHARACTER_COUNT)
    ]
    if len(texts) == 1:
        return [build_delivery(body, from_address, to_address)]
    return [
        build_delivery(text, from_address, to_address, header=[5, 0, 3, reference, len(texts), number])
        for number, text in enumerate(texts, start=1)
    ]
