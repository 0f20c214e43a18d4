import phonenumbers
from rest_framework import serializers

from ringfolk.accounts.models import Role, UserStatus
from ringfolk.core.serializers import ApiSerializer, TimezoneField


class EmailAddressField(serializers.EmailField):
    def __init__(self) -> None:
        super().__init__(max_length=254)

    def to_internal_value(self, data: str) -> str:
        return super().to_internal_value(data).lower()


class CodeRequestSerializer(ApiSerializer):
    email = EmailAddressField()


class CodeVerificationSerializer(ApiSerializer):
    email = EmailAddressField()
    code = serializers.CharField(max_length=16)
    client_id = serializers.CharField(
        min_length=32,
        max_length=128,
        required=False,
        help_text="A random secret. A repeat with the same code and value returns the same token.",
    )


class WorkspaceSerializer(ApiSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    country = serializers.CharField()
    timezone = serializers.CharField()
    created_at = serializers.DateTimeField()


class WorkspaceCreateSerializer(ApiSerializer):
    name = serializers.CharField(max_length=80)
    country = serializers.RegexField(r"^[A-Za-z]{2}$", help_text="ISO 3166-1 alpha-2")
    timezone = TimezoneField(default="UTC")

    def validate_country(self, country: str) -> str:
        if country.upper() not in phonenumbers.SUPPORTED_REGIONS:
            raise serializers.ValidationError(f"{country} has no telephone numbering plan.")
        return country.upper()


class WorkspaceUpdateSerializer(ApiSerializer):
    name = serializers.CharField(max_length=80)


class MemberSerializer(ApiSerializer):
    id = serializers.UUIDField()
    email = serializers.CharField()
    name = serializers.CharField()
    role = serializers.ChoiceField(Role.choices)
    status = serializers.ChoiceField(UserStatus.choices)
    is_removed = serializers.BooleanField()


class UserSerializer(MemberSerializer):
    workspace_id = serializers.UUIDField(allow_null=True)
    workspace = WorkspaceSerializer(allow_null=True)
    can_create_workspace = serializers.BooleanField()


class ProfileUpdateSerializer(ApiSerializer):
    name = serializers.CharField(max_length=80)
    status = serializers.ChoiceField(UserStatus.choices)


class PresenceSerializer(ApiSerializer):
    status = serializers.ChoiceField(UserStatus.choices)


class SignInSerializer(ApiSerializer):
    token = serializers.CharField()
    user = UserSerializer()


class InviteCreateSerializer(ApiSerializer):
    email = EmailAddressField()
    role = serializers.ChoiceField(Role.choices, default=Role.MEMBER.value)
    number_ids = serializers.ListField(
        child=serializers.UUIDField(),
        max_length=500,
        required=False,
        help_text="The numbers to share with the invitee on acceptance. None by default.",
    )


class InviteAcceptSerializer(ApiSerializer):
    invite_id = serializers.UUIDField()


class InviteSerializer(ApiSerializer):
    id = serializers.UUIDField()
    email = serializers.CharField()
    role = serializers.ChoiceField(Role.choices)
    number_ids = serializers.ListField(child=serializers.UUIDField())
    workspace_name = serializers.CharField(source="workspace.name")
    inviter_name = serializers.CharField(source="invited_by.name")
    created_at = serializers.DateTimeField()
    expires_at = serializers.DateTimeField()
