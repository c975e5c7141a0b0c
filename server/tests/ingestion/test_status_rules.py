from tests.factories import create_record, create_scored_record, get_events, get_only_event


def test_reimport_changes_nothing(ingest, client):
    record = create_scored_record("live", 1, 0, broadcasts=[{"channelId": "trt-1"}])
    ingest(record)

    report = ingest(record)

    assert (report.unchanged, get_only_event(client)["revision"]) == (1, 1)


def test_postponed_event_has_no_score(ingest, client):
    ingest(create_scored_record("postponed", 0, 0))

    assert get_only_event(client)["homeScore"] is None


def test_moved_event_keeps_its_id_and_round(ingest, client):
    ingest(create_record(id=None))
    original = get_only_event(client)

    ingest(create_record(id=None, startAt="2027-02-10T17:00:00Z"))

    moved = get_only_event(client, "2027-02-10")
    assert (moved["id"], moved["round"], get_events(client)) == (original["id"], "17", [])


def test_finished_event_does_not_return_to_scheduled(ingest, client):
    ingest(create_scored_record("finished", 0, 1))

    ingest(create_record())

    event = get_only_event(client)
    assert (event["status"], event["homeScore"], event["awayScore"]) == ("finished", 0, 1)
