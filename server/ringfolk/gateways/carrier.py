"""The production `MessagingGateway`: SMPP for texts, and MM7 for pictures and groups."""

import threading
from collections.abc import Iterator

import environ

from ringfolk.gateways.messaging import (
    AcceptedPart,
    CarrierRequest,
    CarrierResponse,
    FailureReason,
    InboundHandler,
    OutboundMms,
    OutboundSms,
    PermanentSendError,
)
from ringfolk.gateways.mm7.client import Mm7Client
from ringfolk.gateways.mm7.config import Authentication, GroupMode, Mm7Config, Mm7Version
from ringfolk.gateways.mm7.inbound import handle_mm7_request
from ringfolk.gateways.smpp.client import SmppClient
from ringfolk.gateways.smpp.config import Alphabet, MessageIdFormat, SmppConfig

DISABLED = "disabled"

env = environ.Env()


class CarrierGateway:
    def __init__(self, smpp_config: SmppConfig, mm7_config: Mm7Config | None) -> None:
        self.smpp_client = SmppClient(smpp_config)
        self._mm7_config = mm7_config

    def send_sms(self, message: OutboundSms) -> Iterator[AcceptedPart]:
        return self.smpp_client.send_sms(message)

    def send_mms(self, message: OutboundMms) -> Iterator[AcceptedPart]:
        if self._mm7_config is None:
            raise PermanentSendError(f"MM7_URL is {DISABLED!r}", reason=FailureReason.UNSUPPORTED)
        yield from Mm7Client(self._mm7_config).send_mms(message)

    def run_connection(self, handler: InboundHandler, stop_event: threading.Event) -> None:
        self.smpp_client.run_connection(handler, stop_event)

    def handle_http_request(self, request: CarrierRequest, handler: InboundHandler) -> CarrierResponse:
        if self._mm7_config is None:
            return CarrierResponse(404, b"MM7 is disabled", "text/plain")
        return handle_mm7_request(self._mm7_config, request, handler)


def build_carrier_gateway() -> CarrierGateway:
    """Build the gateway from the environment variables that docs/carriers.md lists."""
    return CarrierGateway(read_smpp_config(), read_mm7_config())


def read_smpp_config() -> SmppConfig:
    return SmppConfig(
        host=env.str("SMPP_HOST"),
        port=env.int("SMPP_PORT"),
        system_id=env.str("SMPP_SYSTEM_ID"),
        password=env.str("SMPP_PASSWORD"),
        system_type=env.str("SMPP_SYSTEM_TYPE", SmppConfig.system_type),
        use_tls=env.bool("SMPP_USE_TLS", SmppConfig.use_tls),
        tls_ca_file=env.str("SMPP_TLS_CA_FILE", "") or None,
        default_alphabet=Alphabet(env.str("SMPP_DEFAULT_ALPHABET", SmppConfig.default_alphabet)),
        message_id_format=MessageIdFormat(env.str("SMPP_MESSAGE_ID_FORMAT", SmppConfig.message_id_format)),
        segments_per_second=env.float("SMPP_SEGMENTS_PER_SECOND", SmppConfig.segments_per_second),
        enquire_link_interval_seconds=env.float(
            "SMPP_ENQUIRE_LINK_SECONDS", SmppConfig.enquire_link_interval_seconds
        ),
    )


def read_mm7_config() -> Mm7Config | None:
    if env.str("MM7_URL") == DISABLED:
        return None
    return Mm7Config(
        url=env.str("MM7_URL"),
        inbound_username=env.str("MM7_INBOUND_USERNAME"),
        inbound_password=env.str("MM7_INBOUND_PASSWORD"),
        authentication=Authentication(env.str("MM7_AUTHENTICATION", Mm7Config.authentication)),
        username=env.str("MM7_USERNAME", ""),
        password=env.str("MM7_PASSWORD", ""),
        vasp_id=env.str("MM7_VASP_ID", ""),
        vas_id=env.str("MM7_VAS_ID", ""),
        version=Mm7Version(env.str("MM7_VERSION", Mm7Config.version)),
        group_mode=GroupMode(env.str("MM7_GROUP_MODE", Mm7Config.group_mode)),
        use_plus_prefix=env.bool("MM7_USE_PLUS_PREFIX", Mm7Config.use_plus_prefix),
    )
