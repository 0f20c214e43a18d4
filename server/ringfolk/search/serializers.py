from rest_framework import serializers

from ringfolk.core.dates import DayField
from ringfolk.core.serializers import ApiSerializer
from ringfolk.search.highlighting import Segment
from ringfolk.search_index.models import EntryKind
from ringfolk.threads.models import Direction
from ringfolk.threads.serializers import CounterpartSerializer

MAX_QUERY_LENGTH = 200
MAX_PAGE = 200


class SearchQuerySerializer(ApiSerializer):
    q = serializers.CharField(max_length=MAX_QUERY_LENGTH, allow_blank=True)
    from_ = DayField(required=False, help_text="The first day, in the workspace's time zone.")
    to = DayField(required=False, help_text="The last day, inclusive. Dates do not restrict contacts.")
    page = serializers.IntegerField(min_value=1, max_value=MAX_PAGE, default=1)


class TextSegmentSerializer(ApiSerializer):
    text = serializers.CharField()
    is_match = serializers.BooleanField()

    def to_representation(self, instance: Segment) -> dict[str, object]:
        """A page has hundreds of segments, and their values need no conversion."""
        return {"text": instance.text, "isMatch": instance.is_match}


class SearchResultSerializer(ApiSerializer):
    type = serializers.ChoiceField(
        EntryKind.choices,
        help_text="`voicemail` is a voicemail's transcript. `thread` matches the number of a counterpart.",
    )
    id = serializers.UUIDField(
        help_text="The id of the message, note, call, thread or contact. Unique together with `type`."
    )
    thread_id = serializers.UUIDField(
        allow_null=True, help_text="For a contact, its latest visible one-to-one thread, if any."
    )
    number_id = serializers.UUIDField(allow_null=True)
    counterparts = CounterpartSerializer(many=True, help_text="Empty for a contact or a withheld caller.")
    contact_name = TextSegmentSerializer(
        many=True, allow_null=True, help_text="Null unless `type` is `contact`."
    )
    excerpt = TextSegmentSerializer(many=True, help_text="For a contact, its company and numbers.")
    direction = serializers.ChoiceField(Direction.choices, allow_null=True)
    user_id = serializers.UUIDField(
        allow_null=True,
        help_text="The sender, the author, or the member on the call.",
    )
    duration_sec = serializers.IntegerField(allow_null=True)
    occurred_at = serializers.DateTimeField()


class SearchPageSerializer(ApiSerializer):
    results = SearchResultSerializer(
        many=True, help_text="Up to 5 contacts, then the items newest first, then the other contacts."
    )
    next = serializers.IntegerField(allow_null=True, help_text="The next `page`.")
