"""Per-address request limits for routes."""

from collections.abc import Callable
from ipaddress import IPv6Address, IPv6Network, ip_address

from fastapi.requests import HTTPConnection
from limits import parse

from naklen.core.rate_counter import RateCounter

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_client_key(host: str) -> str:
    """Return `host`, or its /64 network for IPv6: a subscriber holds every address in it."""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if not isinstance(address, IPv6Address):
        return host
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


def get_connection_key(connection: HTTPConnection) -> str:
    return get_client_key(connection.client.host if connection.client else "unknown")


def count_request(connection: HTTPConnection, name: str, rate: str) -> None:
    counter: RateCounter = connection.app.state.rate_counter
    counter.count_request(parse(rate), name, get_connection_key(connection))


def count_cache_miss(connection: HTTPConnection) -> None:
    """Apply CACHE_MISS_RATE_LIMIT to a request that is about to start a database load."""
    counter: RateCounter = connection.app.state.rate_counter
    rate = parse(connection.app.state.services.settings.cache_miss_rate_limit)
    counter.count_local_request(rate, "cache-miss", get_connection_key(connection))


def limit_rate(name: str, rate: str) -> Callable[[HTTPConnection], None]:
    """Return a dependency that answers 429 past `rate`; routes with one `name` share a count.

    Use it as `dependencies=[Depends(limit_rate("sign-in", "10/minute"))]`. FastAPI runs a
    synchronous dependency in its thread pool, so Redis never blocks the event loop.
    """

    def check_rate(connection: HTTPConnection) -> None:
        count_request(connection, name, rate)

    return check_rate


def check_general_rate(connection: HTTPConnection) -> None:
    """The dependency that applies REQUEST_RATE_LIMIT to a route with no cached response."""
    count_request(connection, "general", connection.app.state.services.settings.request_rate_limit)
