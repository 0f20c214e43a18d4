import pytest

from dev.push.models import SentPush


@pytest.mark.django_db
def test_push_list_returns_the_pushes_of_one_token(anonymous_client):
    SentPush.objects.create(token="a", title="Maria", body="Hello", badge_count=1, data={"kind": "message"})
    SentPush.objects.create(token="b", data={})

    assert anonymous_client.get("/dev/pushes?token=a").json()["results"] == [
        {"title": "Maria", "body": "Hello", "badgeCount": 1, "data": {"kind": "message"}}
    ]
