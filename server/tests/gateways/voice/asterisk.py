"""A real Asterisk and two SIP telephones, started by the scripts of test/telephony."""

import json
import os
import socket
import subprocess
from contextlib import contextmanager
from pathlib import Path

import httpx

from ringfolk.gateways.asterisk.config import AsteriskConfig
from tests.helpers import wait_until

IS_AVAILABLE = "IN_TELEPHONY_NAMESPACE" in os.environ
SCRIPT_DIRECTORY = Path(__file__).resolve().parents[4] / "test" / "telephony" / "scripts"
CONFIG = AsteriskConfig(
    ari_url="http://127.0.0.1:8088/ari",
    ari_password="telephony-test",
    sip_websocket_url="ws://127.0.0.1:8088/ws",
)


@contextmanager
def run_script(name, work_directory, *arguments):
    with (work_directory / "output.log").open("w") as log:
        command = [SCRIPT_DIRECTORY / name, work_directory, *map(str, arguments)]
        process = subprocess.Popen(command, stdin=subprocess.DEVNULL, stdout=log, stderr=log)
    try:
        wait_until(lambda: "ready." in (work_directory / "output.log").read_text().lower())
        yield
    finally:
        process.kill()
        process.wait()


def request_ari(method, path, **options):
    return httpx.request(
        method, f"{CONFIG.ari_url}/{path}", auth=("ringfolk", CONFIG.ari_password), **options
    )


class Telephone:
    """Controls baresip through its netstring protocol."""

    def __init__(self, control_port):
        self._socket = socket.create_connection(("127.0.0.1", control_port), timeout=20)
        self._reader = self._socket.makefile("rb")

    def send_command(self, command, params=""):
        message = json.dumps({"command": command, "params": params})
        self._socket.sendall(f"{len(message)}:{message},".encode())
        while not (reply := self._read_message()).get("response"):
            pass
        return reply["data"]

    def has_call(self):
        return "[line" in self.send_command("listcalls")

    def _read_message(self):
        length = b"".join(iter(lambda: self._reader.read(1), b":"))
        return json.loads(self._reader.read(int(length) + 1)[:-1])


class AsteriskParties:
    """The parties outside the switch: one who calls in, and one who is dialed."""

    def __init__(self, caller, callee):
        self._caller = caller
        self._callee = callee

    def place_call(self, to_e164):
        self._caller.send_command("dial", f"sip:{to_e164}@127.0.0.1:5060")

    def press_digit(self, leg_id, digit):
        self._caller.send_command("sndcode", digit)

    def hang_up_caller(self, leg_id):
        self._caller.send_command("hangup")

    def answer_dial(self, leg_id):
        wait_until(self._callee.has_call)
        self._callee.send_command("accept")

    def reject_dial(self, leg_id):
        wait_until(self._callee.has_call)
        self._callee.send_command("hangup")

    def hang_up_all(self):
        for channel in request_ari("GET", "channels").json():
            request_ari("DELETE", f"channels/{channel['id']}")
        wait_until(lambda: not self._caller.has_call() and not self._callee.has_call())
        wait_until(lambda: not request_ari("GET", "channels").json())
