import logging

from tests.accounts.helpers import request_code, verify_code
from tests.api.scenario import PRIVATE_TEXT, create_scenario, send_request


def test_logs_hold_no_message_body_code_or_token(caplog, admin, admin_client, number, member):
    caplog.set_level(logging.DEBUG, "ringfolk")
    code = request_code(member.email)
    token = verify_code(member.email, code).json()["token"]
    scenario = create_scenario(admin, admin_client, number, member)

    for operation_id in ["sendMessage", "createNote", "retryMessage", "search", "createTransfer"]:
        send_request(admin_client, operation_id, scenario)

    secrets = [PRIVATE_TEXT, code, token, admin_client.token, scenario.sync_key]
    assert [secret for secret in secrets if secret in caplog.text] == []
