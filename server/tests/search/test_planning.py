from datetime import UTC, datetime, timedelta

from ringfolk.search.planning import Sample, choose_indexed_terms, choose_scan_limit, iterate_week_ranges

NEWEST_AT = datetime(2027, 1, 1, tzinfo=UTC)


def build_sample(**shares_by_word):
    """Return the sample of a scope that has had 1,000 entries a day for 1,000 days."""
    return Sample(
        match_share=0,
        term_shares={((word,),): share for word, share in shares_by_word.items()},
        newest_at=NEWEST_AT,
        oldest_at=NEWEST_AT - timedelta(days=1),
        history_start=NEWEST_AT - timedelta(days=1000),
        scope_share=1,
    )


def test_frequent_word_is_scanned():
    assert choose_scan_limit(build_sample(thanks=0.1), 50) == 1000


def test_rare_word_is_not_scanned():
    assert choose_scan_limit(build_sample(valve=0.005), 50) is None


def test_frequent_word_is_not_indexed_beside_a_rare_one():
    assert choose_indexed_terms(build_sample(the=0.5, valve=0.001), 50) == [(("valve",),)]


def test_second_word_is_indexed_if_the_first_leaves_many_candidates():
    assert len(choose_indexed_terms(build_sample(invoice=0.02, paid=0.03), 50)) == 2


def test_week_ranges_grow_until_unrestricted():
    ranges = iterate_week_ranges(build_sample(valve=0.005), 50, has_dates=False)

    assert [weeks and len(weeks) for weeks in ranges] == [4, 13, 47, None]


def test_word_missing_from_the_sample_is_read_in_one_query():
    assert list(iterate_week_ranges(build_sample(valve=0), 50, has_dates=False)) == [None]
