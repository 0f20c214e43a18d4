from uuid import uuid4

import pytest

from ringfolk.routing.selectors import filter_flows_with_user
from ringfolk.routing.services import remove_user_from_flows
from tests.helpers import assert_error, create_client
from tests.routing.helpers import (
    EXTERNAL_E164,
    build_menu,
    build_ring_group,
    build_steps,
    create_flow,
    post_flow,
    put_hours,
)

VOICEMAIL = ("voicemail", "voicemail", {})


def build_forward(step_id="forward", e164=EXTERNAL_E164, **config):
    return step_id, "forward", {"e164": e164, **config}


def get_configs(flow):
    return {step["id"]: step["config"] for step in flow["steps"]}


def test_saved_flow_is_listed_with_its_numbers(admin_client, number, member):
    flow = create_flow(admin_client, build_ring_group("team", member), VOICEMAIL, number=number)

    assert admin_client.get("/api/flows").json()["results"] == [flow]
    assert flow["numberIds"] == [str(number.id)]
    assert get_configs(flow)["team"]["timeoutSec"] == 20


def test_steps_are_sorted_by_order(admin_client):
    steps = build_steps(build_forward(), VOICEMAIL)[::-1]

    flow = admin_client.post("/api/flows", {"name": "Reversed", "steps": steps}).json()

    assert [step["id"] for step in flow["steps"]] == ["forward", "voicemail"]


def test_response_can_be_saved_again_unchanged(admin_client, member):
    flow = create_flow(
        admin_client,
        ("hours", "hours", {"openStep": "menu"}),
        build_menu("menu", {"1": "team", "2": "order"}),
        build_ring_group("team", member),
        ("order", "traversal", {"targets": [{"userId": member.id}, {"e164": EXTERNAL_E164}]}),
        build_forward(),
        VOICEMAIL,
    )

    assert admin_client.put(f"/api/flows/{flow['id']}", flow).json()["steps"] == flow["steps"]


def test_external_number_is_stored_in_e164(admin_client):
    flow = create_flow(admin_client, build_forward(e164="(917) 555-0199"))

    assert get_configs(flow)["forward"]["e164"] == EXTERNAL_E164


def test_traversal_config_may_be_the_list_of_targets(admin_client, member):
    flow = create_flow(admin_client, ("order", "traversal", [{"userId": member.id, "timeoutSec": 10}]))

    assert get_configs(flow)["order"]["targets"] == [
        {"userId": str(member.id), "e164": None, "timeoutSec": 10}
    ]


def test_omitted_next_step_skips_the_other_branches(admin_client, member):
    menu = build_menu("menu", {"1": "sales", "2": "support"})

    flow = create_flow(
        admin_client, menu, build_ring_group("sales", member), build_ring_group("support", member), VOICEMAIL
    )

    assert get_configs(flow)["sales"]["nextStep"] == "voicemail"


@pytest.mark.parametrize(
    ("steps", "expected_fields"),
    [
        ([("hours", "hours", {"openStep": "absent"})], {"steps.0.config.openStep": ["missing_target"]}),
        ([build_menu("menu", {"1": "absent"})], {"steps.0.config.options.0.targetStep": ["missing_target"]}),
        (
            [build_menu("menu", {"1": "voicemail"}, defaultDigit="2"), VOICEMAIL],
            {"steps.0.config.defaultDigit": ["missing_target"]},
        ),
        ([VOICEMAIL, VOICEMAIL], {"steps.1.id": ["duplicate_step_id"]}),
        (
            [build_forward("a", nextStep="b"), build_forward("b", nextStep="a")],
            {
                "steps.0.config.nextStep": ["cycle_without_input"],
                "steps.1.config.nextStep": ["cycle_without_input"],
            },
        ),
        ([build_menu("menu", {"1": "menu"})], {"steps.0.config.defaultDigit": ["cycle_without_input"]}),
        (
            [("menu", "ivr", {"options": [{"digit": "1", "targetStep": "voicemail"}] * 2}), VOICEMAIL],
            {"steps.0.config.options.1.digit": ["repeated_digit"]},
        ),
        ([build_menu("menu", {"12": "menu"})], {"steps.0.config.options.0.digit": ["invalid_digit"]}),
        ([build_forward(e164="212 555 0100")], {"steps.0.config.e164": ["forward_to_same_number"]}),
        ([build_forward(e164="911")], {"steps.0.config.e164": ["emergency_number"]}),
        ([build_forward(timeoutSec=9)], {"steps.0.config.timeoutSec": ["min_value"]}),
        ([build_forward(timeoutSec=61)], {"steps.0.config.timeoutSec": ["max_value"]}),
        (
            [("order", "traversal", [{"e164": "555"}])],
            {"steps.0.config.targets.0.e164": ["invalid_phone_number"]},
        ),
        ([("order", "traversal", [{}])], {"steps.0.config.targets.0.userId": ["one_target_required"]}),
        ([VOICEMAIL, build_ring_group("team")], {"steps.1.config.userIds": ["empty"]}),
        ([("team", "ringGroup", {"userIds": [uuid4()]})], {"steps.0.config.userIds.0": ["unknown_member"]}),
        ([("a", "voicemail", {"greetingId": uuid4()})], {"steps.0.config.greetingId": ["unknown_greeting"]}),
        ([("a", "queue", {})], {"steps.0.type": ["invalid_choice"]}),
        ([], {"steps": ["empty"]}),
    ],
)
def test_invalid_flow_is_rejected_at_its_step(admin_client, number, steps, expected_fields):
    response = post_flow(admin_client, *steps, number=number)

    assert (response.status_code, response.json()["fields"]) == (422, expected_fields)
    assert admin_client.get("/api/flows").json()["results"] == []


@pytest.mark.parametrize("step", [None, 1, "a", [], {"id": "a", "order": 0, "type": "ivr", "config": []}])
def test_malformed_step_returns_422(admin_client, step):
    assert_error(admin_client.post("/api/flows", {"name": "Flow", "steps": [step]}), 422, "invalid_input")


def test_cycle_through_a_key_press_is_allowed(admin_client):
    assert (
        post_flow(admin_client, build_menu("menu", {"1": "voicemail", "9": "menu"}), VOICEMAIL).status_code
        == 201
    )


def test_member_without_access_to_the_number_is_rejected(admin_client, number, member, unshared_member):
    response = post_flow(admin_client, build_ring_group("team", member, unshared_member), number=number)

    assert response.json()["fields"] == {"steps.0.config.userIds.1": ["member_without_access"]}


def test_assigning_a_number_checks_the_saved_steps(admin_client, number, unshared_member):
    flow = create_flow(admin_client, build_ring_group("team", unshared_member))

    response = admin_client.patch(f"/api/flows/{flow['id']}", {"numberIds": [number.id]})

    assert_error(response, 422, "invalid_flow")


def test_number_moves_from_its_previous_flow(admin_client, number):
    first_flow = create_flow(admin_client, VOICEMAIL, number=number)

    create_flow(admin_client, VOICEMAIL, number=number)

    assert admin_client.get(f"/api/flows/{first_flow['id']}").json()["numberIds"] == []


def test_repeated_number_id_adds_no_queries(admin_client, number, django_assert_max_num_queries):
    flow = create_flow(admin_client, VOICEMAIL)

    with django_assert_max_num_queries(50):
        response = admin_client.patch(f"/api/flows/{flow['id']}", {"numberIds": [number.id] * 100})

    assert response.json()["numberIds"] == [str(number.id)]


def test_deleted_flow_leaves_its_number_without_one(admin_client, number):
    flow = create_flow(admin_client, VOICEMAIL, number=number)

    admin_client.delete(f"/api/flows/{flow['id']}")

    assert admin_client.get("/api/numbers").json()["results"][0]["routingFlowId"] is None


def test_removed_user_leaves_every_step(admin_client, member, teammate):
    flow = create_flow(
        admin_client,
        build_ring_group("team", member, teammate),
        ("order", "traversal", [{"userId": member.id}]),
    )
    assert filter_flows_with_user(member).count() == 1

    remove_user_from_flows(member)

    configs = get_configs(admin_client.get(f"/api/flows/{flow['id']}").json())
    assert (configs["team"]["userIds"], configs["order"]["targets"]) == ([str(teammate.id)], [])


def test_change_is_published_to_admins_only(admin_client, admin, member, events):
    create_flow(admin_client, VOICEMAIL)

    assert events.get_payloads("routing:changed", admin) == [{"resource": "flows"}]
    assert events.get_names(member) == []


@pytest.mark.parametrize("path", ["/api/flows", "/api/hours", "/api/greetings"])
def test_member_cannot_read_routing(member_client, path):
    assert_error(member_client.get(path), 403, "admin_required")


@pytest.mark.parametrize("method", ["get", "patch", "delete"])
def test_another_workspaces_flow_is_not_found(admin_client, foreign_admin, method):
    flow = create_flow(admin_client, VOICEMAIL)

    assert_error(getattr(create_client(foreign_admin), method)(f"/api/flows/{flow['id']}"), 404, "not_found")


class TestRoutingTest:
    @pytest.fixture
    def trace(self, admin_client, member, teammate):
        put_hours(admin_client, (1, "08:00", "17:00"))
        steps = build_steps(
            ("hours", "hours", {"openStep": "menu"}),
            build_menu("menu", {"1": "sales", "2": "support"}),
            build_ring_group("sales", member),
            build_ring_group("support", teammate),
        )
        body = {"steps": steps, "at": "2027-01-11T15:00:00Z"}
        return lambda **fields: admin_client.post("/api/flows/test", body | fields).json()["path"]

    def test_path_follows_the_key_press(self, trace, teammate):
        path = trace(digits="2")

        assert [entry["type"] for entry in path] == [
            "open",
            "menu",
            "menuChoice",
            "rang",
            "noAnswer",
            "voicemail",
        ]
        assert (path[3]["stepId"], path[3]["userIds"]) == ("support", [str(teammate.id)])

    def test_path_takes_the_default_without_a_key_press(self, trace):
        assert [(entry["type"], entry["digit"]) for entry in trace()][2] == ("menuDefault", "1")

    def test_path_follows_the_time(self, trace):
        path = trace(at="2027-01-10T15:00:00Z")

        assert [(entry["type"], entry["greetingKind"]) for entry in path] == [
            ("closed", None),
            ("voicemail", "closed"),
        ]

    def test_path_skips_an_away_member(self, trace, member):
        member.status = "away"
        member.save()

        assert [entry["type"] for entry in trace(digits="1")][3:] == ["skipped", "voicemail"]


@pytest.mark.parametrize("at", ["0001-01-01T00:00:00Z", "9999-12-31T23:00:00Z"])
def test_routing_test_rejects_a_time_at_the_limit_of_the_calendar(admin_client, at):
    response = admin_client.post("/api/flows/test", {"steps": build_steps(("hours", "hours", {})), "at": at})

    assert_error(response, 422, "invalid_input")
