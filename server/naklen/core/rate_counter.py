"""Counts requests in Redis, and in this process while Redis is unavailable."""

import math
import time

import structlog
from limits import RateLimitItem
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import Redis, RedisError

from naklen.core.errors import RateLimitedError

logger = structlog.get_logger()

# After a failure Redis is skipped for this long, so that requests do not wait for its timeout.
REDIS_RETRY_DELAY_SECONDS = 5


class RateCounter:
    def __init__(self, redis: Redis, deployment_name: str) -> None:
        storage = RedisStorage(
            "redis://", redis.connection_pool, key_prefix=f"{deployment_name}:rate-limit"
        )
        self._shared_limiter = FixedWindowRateLimiter(storage)
        self._local_limiter = FixedWindowRateLimiter(MemoryStorage())
        self._redis_retry_time = 0.0

    def count_request(self, rate: RateLimitItem, name: str, client_key: str) -> None:
        """Raise `RateLimitedError` past `rate`. It blocks on Redis, so call it from a thread."""
        if time.monotonic() >= self._redis_retry_time:
            try:
                return enforce_rate(self._shared_limiter, rate, name, client_key)
            except RedisError as error:
                logger.warning("rate_limit_not_shared", error_type=type(error).__name__)
                self._redis_retry_time = time.monotonic() + REDIS_RETRY_DELAY_SECONDS
        return self.count_local_request(rate, name, client_key)

    def count_local_request(self, rate: RateLimitItem, name: str, client_key: str) -> None:
        """Count in this process only. It does not block, so the event loop can call it."""
        enforce_rate(self._local_limiter, rate, name, client_key)


def enforce_rate(limiter: FixedWindowRateLimiter, rate: RateLimitItem, *key_parts: str) -> None:
    if not limiter.hit(rate, *key_parts):
        reset_time = limiter.get_window_stats(rate, *key_parts).reset_time
        delay_seconds = max(1, math.ceil(reset_time - time.time()))
        raise RateLimitedError(
            f"The limit of {rate} is exceeded; retry in {delay_seconds} s",
            headers={"Retry-After": str(delay_seconds)},
        )
