"""Sends requests that Schemathesis generates from the OpenAPI file, both valid and invalid ones."""

import pytest
import requests
from hypothesis import given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from tests.api.access_rules import RULE_BY_OPERATION, Rule
from tests.api.helpers import roll_back_afterwards, validate_response
from tests.api.scenario import load_operations
from tests.helpers import JsonClient

EXAMPLE_COUNT = 30
SCENARIO_ID_BY_FIELD = {
    "numberId": "number_id",
    "threadId": "thread_id",
    "callId": "call_id",
    "toUserId": "member_id",
    "mediaKey": "upload_key",
}


def has_input(operation):
    return bool(list(operation.body) or list(operation.query))


def use_scenario_ids(case, scenario):
    """Random ids would stop nearly every request at 404."""
    case.path_parameters = {name: getattr(scenario, name) for name in case.path_parameters}
    if isinstance(case.body, dict):
        for field_name in case.body.keys() & SCENARIO_ID_BY_FIELD.keys():
            case.body[field_name] = getattr(scenario, SCENARIO_ID_BY_FIELD[field_name])


def send_case(client, case):
    options = case.as_transport_kwargs(base_url="http://testserver")
    request = requests.Request(**options).prepare()
    return client.generic(
        request.method, request.path_url, request.body or b"", request.headers.get("Content-Type", "")
    )


@pytest.mark.parametrize(
    "operation_id", [name for name, operation in load_operations().items() if has_input(operation)]
)
def test_request_gets_documented_response_and_never_500(operation_id, admin_client, scenario):
    operation = load_operations()[operation_id]
    client = (
        JsonClient(scenario.sync_key) if RULE_BY_OPERATION[operation_id] == Rule.SYNC_KEY else admin_client
    )

    @settings(max_examples=EXAMPLE_COUNT)
    @given(st.one_of(operation.as_strategy(generation_mode=mode) for mode in GenerationMode))
    def check_case(case):
        case.headers = {}
        use_scenario_ids(case, scenario)
        with roll_back_afterwards():
            response = send_case(client, case)

        assert response.status_code < 500
        validate_response(operation, response)

    check_case()
