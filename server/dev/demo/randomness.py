"""Seeded random choices: the same keys give the same values in every process."""

from random import Random
from zlib import crc32


def create_random(*keys: object) -> Random:
    return Random("|".join(map(str, keys)))


def get_bucket(key: str, bucket_count: int) -> int:
    """Return a stable number from 0 to `bucket_count - 1`."""
    return crc32(key.encode()) % bucket_count
