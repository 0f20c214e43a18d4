from datetime import datetime
from types import SimpleNamespace
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest
from rest_framework import serializers

from ringfolk.core.serializers import ApiSerializer


class OwnerSerializer(ApiSerializer):
    user_id = serializers.UUIDField()


class SampleSerializer(ApiSerializer):
    created_at = serializers.DateTimeField()
    owner = OwnerSerializer(allow_null=True)
    owner_id = serializers.UUIDField(source="owner.user_id", allow_null=True)
    label = serializers.CharField(required=False)
    counts = serializers.ListField(child=serializers.IntegerField(), required=False)
    secret = serializers.CharField(write_only=True)


CREATED_AT = datetime(2027, 1, 1, tzinfo=ZoneInfo("America/New_York"))


@pytest.mark.parametrize("build_instance", [dict, SimpleNamespace])
@pytest.mark.parametrize(
    "values",
    [
        {"owner": None},
        {"owner": None, "counts": [1, None, "2"]},
        {"owner": {"user_id": uuid4()}, "label": "Main", "secret": "hidden"},
        {"owner": SimpleNamespace(user_id=uuid4()), "label": lambda: "Computed"},
    ],
)
def test_output_equals_that_of_drf(build_instance, values):
    instance = build_instance(created_at=CREATED_AT, **values)

    assert SampleSerializer(instance).data == serializers.Serializer.to_representation(
        SampleSerializer(), instance
    )


def test_missing_required_attribute_raises():
    with pytest.raises(KeyError, match="created_at"):
        SampleSerializer().to_representation({"owner": None})
