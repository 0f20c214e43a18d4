import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from ringfolk.accounts.models import Role, User
from tests.accounts.factories import UserFactory
from tests.accounts.helpers import sign_in
from tests.helpers import assert_error, create_client, run_concurrently
from tests.messaging.helpers import send_text, upload_file
from tests.team.helpers import create_assigned_thread, create_ring_group_flow, get_assignee_id


def list_names(client, **query):
    return [member["name"] for member in client.get("/api/members", query).json()["results"]]


def test_list_holds_only_own_workspace(admin_client, member, foreign_admin):
    assert list_names(admin_client) == ["Alex Rivera", "Dana Whitfield"]


def test_profile_change_reaches_teammates(member_client, teammate, events):
    member_client.patch("/api/me", {"status": "away"})

    assert events.get_payloads("member:updated", teammate)[0]["status"] == "away"


def test_promoted_member_sees_every_number(admin_client, unshared_member, number):
    admin_client.patch(f"/api/members/{unshared_member.id}", {"role": "admin"})

    assert len(create_client(unshared_member).get("/api/numbers").json()["results"]) == 1


def test_demoted_admin_loses_threads_on_unshared_numbers(admin_client, workspace, number):
    second_admin = UserFactory(workspace=workspace, role=Role.ADMIN)
    thread_id = create_assigned_thread(admin_client, number, second_admin)

    admin_client.patch(f"/api/members/{second_admin.id}", {"role": "member"})

    assert get_assignee_id(admin_client, thread_id) is None


def test_last_admin_cannot_be_demoted(admin_client, admin):
    assert_error(admin_client.patch(f"/api/members/{admin.id}", {"role": "member"}), 409, "last_admin")


def test_last_admin_cannot_delete_account(admin_client):
    assert_error(admin_client.delete("/api/me"), 409, "last_admin")


@pytest.mark.django_db(transaction=True)
def test_admins_who_remove_each_other_leave_one_admin(admin, admin_client, workspace):
    second_admin = UserFactory(workspace=workspace, role=Role.ADMIN)
    second_client = create_client(second_admin)

    run_concurrently(
        [
            lambda: admin_client.delete(f"/api/members/{second_admin.id}"),
            lambda: second_client.delete(f"/api/members/{admin.id}"),
        ]
    )

    assert User.objects.filter(role=Role.ADMIN, removed_at=None).count() == 1


def test_removal_revokes_tokens(admin_client, member, member_client):
    admin_client.delete(f"/api/members/{member.id}")

    assert_error(member_client.get("/api/me"), 401, "unauthenticated")


def test_removal_revokes_media_access(admin_client, member, member_client, thread):
    media_key = upload_file(member_client, SimpleUploadedFile("quote.wav", b"0123", "audio/wav"))["key"]
    send_text(member_client, thread.id, mediaKeys=[media_key])

    admin_client.delete(f"/api/members/{member.id}")

    assert_error(member_client.get(f"/api/media/{media_key}"), 401, "unauthenticated")


def test_removal_unshares_numbers(admin_client, member, teammate, number):
    admin_client.delete(f"/api/members/{member.id}")

    assert admin_client.get("/api/numbers").json()["results"][0]["sharedWith"] == [str(teammate.id)]


def test_removal_unassigns_threads(admin_client, member, number):
    thread_id = create_assigned_thread(admin_client, number, member)

    admin_client.delete(f"/api/members/{member.id}")

    assert get_assignee_id(admin_client, thread_id) is None


def test_affected_flows_are_listed(admin_client, member, teammate):
    create_ring_group_flow(admin_client, "Sales", [member])
    create_ring_group_flow(admin_client, "Service", [teammate])

    flows = admin_client.get(f"/api/members/{member.id}/flows").json()["results"]

    assert [flow["name"] for flow in flows] == ["Sales"]


def test_removal_takes_member_out_of_flows(admin_client, member, teammate):
    flow_id = create_ring_group_flow(admin_client, "Sales", [member, teammate])

    admin_client.delete(f"/api/members/{member.id}")

    steps = admin_client.get(f"/api/flows/{flow_id}").json()["steps"]
    assert steps[0]["config"]["userIds"] == [str(teammate.id)]


def test_removed_member_keeps_name_for_history(admin_client, member):
    admin_client.delete(f"/api/members/{member.id}")

    assert list_names(admin_client) == ["Alex Rivera"]
    assert list_names(admin_client, includeRemoved=True) == ["Alex Rivera", "Dana Whitfield"]


def test_removed_member_signs_in_without_workspace(admin_client, member):
    admin_client.delete(f"/api/members/{member.id}")

    assert sign_in(member.email).get("/api/me").json()["workspace"] is None


def test_account_deletion_erases_name_and_email(admin, member, member_client):
    member_client.delete("/api/me")

    member.refresh_from_db()
    assert (member.name, member.email, member.is_removed) == ("Former member", "", True)


def test_account_without_workspace_is_deleted_whole(db):
    sign_in("visitor@example.com").delete("/api/me")

    assert not User.objects.exists()
