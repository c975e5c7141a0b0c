"""Valid and invalid requests that schemathesis generates from the OpenAPI document."""

import pytest
import schemathesis
from hypothesis import given, note
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.python.asgi import shutdown_lifespans

from naklen.api import create_api, create_routes
from tests.accounts.factories import create_session_headers, create_user
from tests.factories import MATCH_DATE, OPERATOR_HEADERS, create_record
from tests.generated.helpers import assert_success_or_client_error, generation_settings

STORED_VALUE_PROBABILITY = 0.8
SCORE = {"homeScore": 1, "awayScore": 0}
# The operator's routes name every path parameter `id`.
ID_NAMES_BY_RESOURCE = {
    "events": "eventid",
    "channels": "channelid",
    "rights-rules": "ruleid",
    "images": "targetid",
}

config = schemathesis.Config.from_dict({"max-stream-events": 1})
schema = schemathesis.openapi.from_dict(create_routes().openapi(), config=config)
OPERATIONS = [result.ok() for result in schema.get_all_operations()]


@pytest.fixture
def app(services):
    """schemathesis starts the application's lifespan and leaves it running."""
    yield create_api(services)
    shutdown_lifespans()


def insert_stored_values(value, stored_values, random, name=""):
    """Replace most generated identifiers, which would otherwise all fail their lookup."""
    if isinstance(value, dict):
        return {
            key: insert_stored_values(item, stored_values, random, key)
            for key, item in value.items()
        }
    if isinstance(value, list):
        item_name = name.removesuffix("s")
        return [insert_stored_values(item, stored_values, random, item_name) for item in value]
    candidates = stored_values.get(name.replace("_", "").lower())
    if candidates and isinstance(value, str) and random.random() < STORED_VALUE_PROBABILITY:
        return random.choice(candidates)
    return value


def create_case_strategy(operation):
    has_input = operation.body or any(operation.iter_parameters())
    modes = list(GenerationMode) if has_input else [GenerationMode.POSITIVE]
    return st.one_of([operation.as_strategy(mode) for mode in modes])


def create_feed_record_strategy():
    document = create_routes().openapi()
    operation = document["paths"]["/operator/feed"]["post"]
    body_schema = operation["requestBody"]["content"]["application/json"]["schema"]
    body_schema["$ref"] = body_schema["$ref"].replace("FeedDocument", "FeedEvent")
    cases = schemathesis.openapi.from_dict(document)["/operator/feed"]["POST"].as_strategy()
    return cases.map(lambda case: case.body)


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_generated_request_succeeds_or_gets_a_client_error_in_the_usual_shape(
    services, app, stored_values, operation
):
    if operation.path.startswith("/operator/"):
        headers = OPERATOR_HEADERS
        id_name = ID_NAMES_BY_RESOURCE.get(operation.path.split("/")[2])
        stored_values["id"] = stored_values.get(id_name)
    else:
        headers = create_session_headers(services, create_user(services))

    @generation_settings
    @given(case=create_case_strategy(operation), random=st.randoms(use_true_random=True))
    def send_request(case, random):
        case.path_parameters = insert_stored_values(case.path_parameters, stored_values, random)
        case.query = insert_stored_values(case.query, stored_values, random)
        case.body = insert_stored_values(case.body, stored_values, random)
        note(f"{case.path_parameters=} {case.query=} {case.body=}")

        response = case.call(app=app, base_url="http://testserver", headers=headers)

        assert_success_or_client_error(response)

    send_request()


def test_generated_fields_of_a_known_event_are_stored_or_reported_and_stay_readable(
    client, stored_values
):
    """A wholly generated record seldom passes validation, so it would not reach ingestion."""

    @generation_settings
    @given(record=create_feed_record_strategy(), random=st.randoms(use_true_random=True))
    def post_record(record, random):
        record = insert_stored_values(record, stored_values, random)
        fields = {name: value for name, value in record.items() if random.random() < 0.5}
        identity = create_record(id=str(random.random()), round=str(random.randrange(5)))
        document = {"source": "provider", "events": [SCORE | fields | identity]}

        report = client.post("/operator/feed", json=document, headers=OPERATOR_HEADERS)

        assert report.status_code == 200
        for event_id in report.json()["eventIds"].values():
            for path in (f"/events/{event_id}", f"/events?date={MATCH_DATE}", "/teams/galatasaray"):
                assert client.get(path).status_code == 200

    post_record()
