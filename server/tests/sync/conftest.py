from functools import partial

import pytest

from tests.accounts.factories import create_session_headers, create_user
from tests.sync.factories import post_sync


@pytest.fixture
def user(services):
    return create_user(services)


@pytest.fixture
def headers(services, user):
    return create_session_headers(services, user)


@pytest.fixture
def sync_records(client, headers):
    """Post a sync request as `user`, and return the response's body."""
    return partial(post_sync, client, headers)
