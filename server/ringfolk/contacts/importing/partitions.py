"""Splits a large import into partitions, so that only one is in memory at a time.

Records are related if they share a key (an external id or a number), or match the same contact.
Related records stay in one partition and in order, so the result equals that of a single merge.
"""

from collections.abc import Iterable, Iterator, Sequence

from ringfolk.contacts.importing.records import ContactRecord, RecordFile

PARTITION_SIZE = 5_000

# The external id and the numbers of an existing contact.
ContactKeys = tuple[str | None, Sequence[str]]


def partition_records(
    records: RecordFile | list[ContactRecord], contact_keys: Iterable[ContactKeys]
) -> Iterator[list[ContactRecord]]:
    """`contact_keys` is read only if there are several partitions, and before the first is yielded."""
    if len(records) <= PARTITION_SIZE:
        yield list(records)
        return
    first_indexes = find_first_related_indexes(records, contact_keys)
    for start in range(0, len(records), PARTITION_SIZE):
        end = start + PARTITION_SIZE
        yield [record for record, index in zip(records, first_indexes, strict=True) if start <= index < end]


def find_first_related_indexes(
    records: RecordFile | list[ContactRecord], contact_keys: Iterable[ContactKeys]
) -> list[int]:
    """Return, for each record, the index of the first one that it is directly or indirectly related to."""
    groups = DisjointSets(len(records))
    # A hash takes half the memory of its key. A collision only puts unrelated records in one partition.
    indexes_by_hash: dict[int, int] = {}
    for index, record in enumerate(records):
        hashes = hash_keys(record.external_id, record.e164s)
        groups.join_sets([index, *(indexes_by_hash.setdefault(key_hash, index) for key_hash in hashes)])
    for external_id, e164s in contact_keys:
        hashes = hash_keys(external_id, e164s)
        groups.join_sets([indexes_by_hash[key_hash] for key_hash in hashes if key_hash in indexes_by_hash])
    return [groups.find_root(index) for index in range(len(records))]


def hash_keys(external_id: str | None, e164s: Sequence[str]) -> list[int]:
    return [hash(key) for key in [external_id, *e164s] if key]


class DisjointSets:
    """Union-find over the integers below `size`. The root of a set is its smallest member."""

    def __init__(self, size: int) -> None:
        self._parents = list(range(size))

    def find_root(self, member: int) -> int:
        while self._parents[member] != member:
            self._parents[member] = self._parents[self._parents[member]]
            member = self._parents[member]
        return member

    def join_sets(self, members: list[int]) -> None:
        roots = sorted({self.find_root(member) for member in members})
        for root in roots[1:]:
            self._parents[root] = roots[0]
