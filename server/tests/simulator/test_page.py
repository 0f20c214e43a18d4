import re

from ringfolk.numbers.models import NumberStatus
from tests.numbers.factories import PhoneNumberFactory


def test_page_references_only_files_that_are_served(anonymous_client):
    paths = re.findall(r'"(page/[\w.]+)"', anonymous_client.get("/dev/").content.decode())

    assert {anonymous_client.get(f"/dev/{path}").status_code for path in paths} == {200}


def test_number_list_omits_released_numbers(anonymous_client, number):
    PhoneNumberFactory(status=NumberStatus.RELEASED)

    assert anonymous_client.get("/dev/numbers").json()["results"] == [
        {
            "e164": "+12125550100",
            "name": "Main",
            "workspaceName": "Harbor Plumbing",
            "formatted": "(212) 555-0100",
        }
    ]
