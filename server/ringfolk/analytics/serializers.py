from rest_framework import serializers

from ringfolk.core.dates import DayField
from ringfolk.core.serializers import ApiSerializer


class AnalyticsQuerySerializer(ApiSerializer):
    from_ = DayField(required=False, help_text="The first day. The default gives a range of 7 days.")
    to = DayField(required=False, help_text="The last day, inclusive. The default is today.")
    number_id = serializers.UUIDField(required=False)


class CallCountsSerializer(ApiSerializer):
    inbound = serializers.IntegerField(help_text="Equals answered + voicemail + missed.")
    answered = serializers.IntegerField()
    voicemail = serializers.IntegerField()
    missed = serializers.IntegerField()
    outbound = serializers.IntegerField()


class MessageCountsSerializer(ApiSerializer):
    sent = serializers.IntegerField(help_text="Excludes queued and failed messages.")
    received = serializers.IntegerField()


class AnalyticsTotalsSerializer(ApiSerializer):
    calls = CallCountsSerializer()
    messages = MessageCountsSerializer()
    average_wait_sec = serializers.FloatField(
        source="calls.average_wait_seconds",
        allow_null=True,
        help_text="Null without an answered inbound call.",
    )


class AnalyticsDaySerializer(AnalyticsTotalsSerializer):
    date = serializers.DateField()


class AnalyticsHourSerializer(ApiSerializer):
    hour = serializers.IntegerField(help_text="From 0 to 23, in the workspace's time zone.")
    calls = CallCountsSerializer()


class AnalyticsMemberSerializer(ApiSerializer):
    user_id = serializers.UUIDField()
    name = serializers.CharField()
    is_removed = serializers.BooleanField()
    answered_calls = serializers.IntegerField()
    outbound_calls = serializers.IntegerField()
    sent_messages = serializers.IntegerField()


class AnalyticsCampaignSerializer(ApiSerializer):
    tag = serializers.CharField(allow_null=True, help_text="The number's tag at the time of the call.")
    calls = CallCountsSerializer()


class AnalyticsSerializer(AnalyticsTotalsSerializer):
    from_ = serializers.DateField(source="scope.first_day")
    to = serializers.DateField(source="scope.last_day")
    timezone = serializers.CharField(source="scope.workspace.timezone")
    days = AnalyticsDaySerializer(many=True, help_text="Every day of the range, oldest first.")
    hours = AnalyticsHourSerializer(many=True, help_text="All 24 hours, summed over the range.")
    members = AnalyticsMemberSerializer(
        many=True, help_text="Current members, and removed ones with activity; most answered calls first."
    )
    campaigns = AnalyticsCampaignSerializer(
        many=True, help_text="Tags with inbound calls; most calls first, and the null tag last."
    )
