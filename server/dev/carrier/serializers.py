from rest_framework import serializers

from dev.carrier.models import AcceptedAttachment
from ringfolk.core.serializers import ApiSerializer
from ringfolk.gateways.messaging import FailureReason


class CarrierTextField(serializers.CharField):
    """Accepts everything that a carrier can deliver, including U+0000."""

    def run_validators(self, value: str) -> None:
        pass


class InboundMessageSerializer(ApiSerializer):
    from_ = serializers.CharField()
    to = serializers.ListField(child=serializers.CharField(), min_length=1)
    body = CarrierTextField(default="", allow_blank=True, trim_whitespace=False)
    provider_id = serializers.CharField(required=False)
    received_at = serializers.DateTimeField(required=False)
    file = serializers.ListField(child=serializers.FileField(allow_empty_file=True), default=list)


class ReceiptSerializer(ApiSerializer):
    provider_id = serializers.CharField()
    status = serializers.ChoiceField(["sent", "delivered", "failed"])
    reason = serializers.ChoiceField([reason.value for reason in FailureReason], default="unreachable")
    to = serializers.CharField(required=False)


class AcceptedMessageQuerySerializer(ApiSerializer):
    to = serializers.CharField(required=False)


class AcceptedAttachmentSerializer(ApiSerializer):
    mime = serializers.CharField()
    url = serializers.SerializerMethodField()

    def get_url(self, attachment: AcceptedAttachment) -> str:
        return f"/dev/attachments/{attachment.id}"


class AcceptedMessageSerializer(ApiSerializer):
    provider_id = serializers.CharField()
    from_ = serializers.CharField(source="from_e164")
    to = serializers.ListField(source="to_addresses")
    body = serializers.CharField()
    media = AcceptedAttachmentSerializer(source="attachments", many=True)
    created_at = serializers.DateTimeField()
