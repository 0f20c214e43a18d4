import logging

import pytest
from django.db import IntegrityError
from django.utils.module_loading import import_string

from tests.accounts.helpers import request_code, verify_code
from tests.api.scenario import PRIVATE_TEXT, create_scenario, send_request
from tests.messaging.factories import MessageFactory


def test_logs_hold_no_message_body_code_or_token(caplog, admin, admin_client, number, member):
    caplog.set_level(logging.DEBUG, "ringfolk")
    code = request_code(member.email)
    token = verify_code(member.email, code).json()["token"]
    scenario = create_scenario(admin, admin_client, number, member)

    for operation_id in ["sendMessage", "createNote", "retryMessage", "search", "createTransfer"]:
        send_request(admin_client, operation_id, scenario)

    secrets = [PRIVATE_TEXT, code, token, admin_client.token, scenario.sync_key]
    assert [secret for secret in secrets if secret in caplog.text] == []


def test_logged_database_error_omits_the_failing_row(caplog, settings, thread):
    formatter = import_string(settings.LOGGING["formatters"]["plain"]["class"])()
    with pytest.raises(IntegrityError, match=PRIVATE_TEXT) as raised:
        MessageFactory(thread=thread, body=f"Line one\n{PRIVATE_TEXT}", status="unknown")

    logging.getLogger("ringfolk").error("The insert failed", exc_info=raised.value)

    log_text = formatter.format(caplog.records[-1])
    assert "violates check constraint" in log_text
    assert PRIVATE_TEXT not in log_text
