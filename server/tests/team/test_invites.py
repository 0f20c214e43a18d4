from datetime import timedelta
from uuid import UUID

import pytest
from django.utils import timezone

from dev.mail.models import SentMail
from tests.accounts.helpers import sign_in
from tests.helpers import assert_error

EMAIL = "new@example.com"


@pytest.fixture
def invite_id(admin_client):
    return admin_client.post("/api/invites", {"email": "New@Example.com", "role": "member"}).json()["id"]


def accept_invite(client, invite_id):
    return client.post("/api/invites/accept", {"inviteId": invite_id})


def test_invite_mail_names_workspace(invite_id):
    assert SentMail.objects.get(to=EMAIL).subject == "Join Harbor Plumbing on Ringfolk"


def test_line_break_in_workspace_name_stays_out_of_mail_headers(admin_client):
    admin_client.patch("/api/workspace", {"name": "A&B\nBcc: x@example.com"})

    admin_client.post("/api/invites", {"email": EMAIL})

    assert SentMail.objects.get().subject == "Join A&B Bcc: x@example.com on Ringfolk"


def test_invitee_sees_invite_after_sign_in(invite_id):
    invites = sign_in(EMAIL).get("/api/me/invites").json()["results"]

    assert [(invite["id"], invite["inviterName"]) for invite in invites] == [(invite_id, "Alex Rivera")]


def test_accepting_joins_workspace_with_invited_role(invite_id, workspace):
    user = accept_invite(sign_in(EMAIL), invite_id).json()

    assert (user["workspaceId"], user["role"]) == (str(workspace.id), "member")


def test_accepted_invite_leaves_list(invite_id, admin_client):
    accept_invite(sign_in(EMAIL), invite_id)

    assert admin_client.get("/api/invites").json()["results"] == []


def test_other_address_cannot_accept(invite_id):
    assert_error(accept_invite(sign_in("other@example.com"), invite_id), 404, "invite_not_found")


def test_revoked_invite_cannot_be_accepted(invite_id, admin_client):
    admin_client.delete(f"/api/invites/{invite_id}")

    assert_error(accept_invite(sign_in(EMAIL), invite_id), 404, "invite_not_found")


def test_expired_invite_cannot_be_accepted(invite_id, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=15))

    assert_error(accept_invite(sign_in(EMAIL), invite_id), 404, "invite_not_found")


def test_resend_renews_expired_invite(invite_id, admin_client, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=15))

    admin_client.post(f"/api/invites/{invite_id}/resend")

    assert accept_invite(sign_in(EMAIL), invite_id).status_code == 200


def test_resend_mails_again(invite_id, admin_client):
    admin_client.post(f"/api/invites/{invite_id}/resend")

    assert SentMail.objects.filter(to=EMAIL).count() == 2


def test_member_cannot_be_invited_again(admin_client, member):
    assert_error(admin_client.post("/api/invites", {"email": member.email}), 409, "already_member")


def test_member_of_other_workspace_cannot_accept(admin_client, foreign_admin):
    invite_id = admin_client.post("/api/invites", {"email": foreign_admin.email}).json()["id"]

    assert_error(accept_invite(sign_in(foreign_admin.email), invite_id), 409, "already_in_workspace")


@pytest.fixture
def number_invite_id(admin_client, number):
    return admin_client.post("/api/invites", {"email": EMAIL, "numberIds": [number.id]}).json()["id"]


def list_number_ids_after_accepting(invite_id):
    client = sign_in(EMAIL)
    accept_invite(client, invite_id)
    return [number["id"] for number in client.get("/api/numbers").json()["results"]]


def test_accepting_shares_the_invited_numbers(number_invite_id, number):
    assert list_number_ids_after_accepting(number_invite_id) == [str(number.id)]


def test_accepting_keeps_a_number_shared_with_its_members(number_invite_id, number):
    previous_user_ids = list(number.shared_with)

    user = accept_invite(sign_in(EMAIL), number_invite_id).json()

    number.refresh_from_db()
    assert number.shared_with == [*previous_user_ids, UUID(user["id"])]


@pytest.mark.usefixtures("number")
def test_invite_without_numbers_shares_none(invite_id):
    assert list_number_ids_after_accepting(invite_id) == []


def test_resend_keeps_the_invited_numbers(number_invite_id, admin_client, number):
    admin_client.post(f"/api/invites/{number_invite_id}/resend")

    assert list_number_ids_after_accepting(number_invite_id) == [str(number.id)]


def test_number_released_since_the_invite_is_not_shared(number_invite_id, admin_client, number):
    admin_client.delete(f"/api/numbers/{number.id}")

    assert list_number_ids_after_accepting(number_invite_id) == []


def test_invite_rejects_a_number_of_another_workspace(foreign_admin, number):
    response = sign_in(foreign_admin.email).post("/api/invites", {"email": EMAIL, "numberIds": [number.id]})

    assert_error(response, 404, "not_found")
