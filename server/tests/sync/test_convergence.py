"""Three devices edit and sync in generated orders, against the real service and database."""

from dataclasses import dataclass, field
from datetime import timedelta

from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from naklen.accounts.models import User
from naklen.core.clock import get_current_time
from naklen.sync.merge import TIMESTAMP_STEP
from naklen.sync.schemas import Favorite, FavoriteMove, SyncRequest
from naklen.sync.service import synchronize_records
from tests.accounts.factories import create_user

CLOCK_OFFSETS = [timedelta(0), timedelta(days=1), timedelta(hours=-1)]
TEAM_IDS = ["besiktas", "galatasaray"]
OPERATIONS = ["star", "remove", "move", "sync", "lose_response", "delay_request", "redeliver"]

operation_lists = st.lists(
    st.tuples(st.sampled_from(OPERATIONS), st.integers(0, 2), st.sampled_from(TEAM_IDS)),
    min_size=8,
    max_size=30,
)
property_settings = settings(
    max_examples=40,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)


@dataclass
class Device:
    clock_offset: timedelta
    cursor: int | None = None
    favorites: dict = field(default_factory=dict)
    queue: list = field(default_factory=list)

    def get_timestamp(self, team_id):
        now = get_current_time() + self.clock_offset
        known = self.favorites.get(team_id)
        return max(now, known.updated_at + TIMESTAMP_STEP) if known else now

    def enqueue_edit(self, model, team_id, **fields):
        timestamp = self.get_timestamp(team_id)
        edit = model(
            target_type="team",
            target_id=team_id,
            sort_index=len(self.queue),
            created_at=timestamp,
            updated_at=timestamp,
            **fields,
        )
        self.queue.append(edit)
        return edit

    def write_favorite(self, team_id, deleted):
        self.favorites[team_id] = self.enqueue_edit(Favorite, team_id, deleted=deleted)

    def create_request(self):
        return SyncRequest(
            cursor=self.cursor,
            favorites=[edit for edit in self.queue if isinstance(edit, Favorite)],
            favorite_moves=[edit for edit in self.queue if isinstance(edit, FavoriteMove)],
        )

    def apply_response(self, response):
        self.cursor, self.queue = response.cursor, []
        self.favorites |= {favorite.target_id: favorite for favorite in response.favorites}


class Account:
    def __init__(self, services):
        self.services = services
        self.user_id = create_user(services).id
        self.devices = [Device(offset) for offset in CLOCK_OFFSETS]
        self.requests = []

    def deliver_request(self, request):
        with self.services.begin_transaction() as session:
            return synchronize_records(session, session.get(User, self.user_id), request)

    def run_operations(self, operations):
        for name, device_index, team_id in operations:
            device = self.devices[device_index]
            if name in ("star", "remove"):
                device.write_favorite(team_id, deleted=name == "remove")
            elif name == "move":
                device.enqueue_edit(FavoriteMove, team_id)
            elif name == "redeliver":
                for request in reversed(self.requests[device_index::3]):
                    self.deliver_request(request)
            else:
                self.requests.append(device.create_request())
                if name == "lose_response":
                    self.deliver_request(self.requests[-1])
                elif name == "sync":
                    device.apply_response(self.deliver_request(self.requests[-1]))

    def sync_all_devices(self):
        """The first round uploads every queue, and the second distributes the result."""
        self.run_operations([("sync", index, None) for index in [0, 1, 2, 0, 1]])


@seed(20270117)
@property_settings
@given(operations=operation_lists)
def test_devices_converge_on_the_servers_records(services, operations):
    account = Account(services)

    account.run_operations(operations)
    account.sync_all_devices()

    stored = account.deliver_request(SyncRequest()).favorites
    expected_favorites = {favorite.target_id: favorite for favorite in stored}
    assert [device.favorites for device in account.devices] == [expected_favorites] * 3


@seed(20270117)
@property_settings
@given(earlier=operation_lists, later=operation_lists, remover_index=st.integers(0, 2))
def test_removed_favorite_returns_only_when_starred_again(services, earlier, later, remover_index):
    account = Account(services)
    account.run_operations(earlier)
    account.sync_all_devices()

    account.devices[remover_index].write_favorite("galatasaray", deleted=True)
    account.run_operations(
        [item for item in later if (item[0], item[2]) != ("star", "galatasaray")]
    )
    account.run_operations([("redeliver", index, None) for index in range(3)])
    account.sync_all_devices()

    assert all(device.favorites["galatasaray"].deleted for device in account.devices)
