import threading
from contextlib import ExitStack
from dataclasses import replace

import pytest

from ringfolk.gateways.carrier import CarrierGateway, read_mm7_config, read_smpp_config
from ringfolk.messaging.handler import DatabaseInboundHandler
from tests.gateways.carrier.mmsc import INBOUND_PASSWORD, INBOUND_USERNAME, Mmsc
from tests.gateways.carrier.smsc import Smsc
from tests.helpers import wait_until


@pytest.fixture(scope="session")
def smsc_process():
    smsc = Smsc()
    with smsc.process:
        yield smsc


@pytest.fixture
def smsc(smsc_process, monkeypatch):
    monkeypatch.setenv("SMPP_PORT", str(smsc_process.run_command("startServer", {})))
    return smsc_process


@pytest.fixture
def mmsc(monkeypatch):
    with Mmsc() as server:
        monkeypatch.setenv("MM7_URL", server.url)
        yield server
        server.shutdown()


@pytest.fixture(autouse=True)
def carrier_settings(settings, monkeypatch):
    """The `smsc` and `mmsc` fixtures replace the addresses."""
    settings.MESSAGING_GATEWAY = "ringfolk.gateways.carrier.build_carrier_gateway"
    variables = {
        "SMPP_HOST": "127.0.0.1",
        "SMPP_PORT": "0",
        "SMPP_SYSTEM_ID": "ringfolk",
        "SMPP_PASSWORD": "secret",
        "SMPP_USE_TLS": "false",
        "SMPP_SEGMENTS_PER_SECOND": "1000",
        "MM7_URL": "http://127.0.0.1:0/mm7",
        "MM7_USERNAME": "ringfolk",
        "MM7_PASSWORD": "outbound-secret",
        "MM7_INBOUND_USERNAME": INBOUND_USERNAME,
        "MM7_INBOUND_PASSWORD": INBOUND_PASSWORD,
    }
    for name, value in variables.items():
        monkeypatch.setenv(name, value)


@pytest.fixture
def stop_event():
    return threading.Event()


@pytest.fixture
def start_gateway(smsc, stop_event):
    """Run a gateway's connection in a thread. Keyword arguments override `SmppConfig` fields."""

    def start_connection(handler=None, *, expects_bind=True, **changes):
        config = replace(read_smpp_config(), initial_reconnect_delay_seconds=0.01, **changes)
        gateway = CarrierGateway(config, read_mm7_config())
        thread = threading.Thread(
            target=gateway.run_connection, args=[handler or DatabaseInboundHandler(), stop_event]
        )
        thread.start()
        cleanup.callback(thread.join)
        cleanup.callback(stop_event.set)
        if expects_bind:
            wait_until(lambda: gateway.smpp_client.is_bound)
        return gateway

    with ExitStack() as cleanup:
        yield start_connection
