"""A real worker on a Redis of its own."""

import json
from subprocess import DEVNULL
from threading import Event

from redis import Redis

from benchmarks.faults.deployment import create_redis_process
from benchmarks.json_server import JsonServer
from benchmarks.processes import (
    WORKER_OPTIONS,
    create_celery_process,
    create_environment,
    wait_until,
)
from naklen.core.task_queue import create_task_queue

TIMEOUT_SECONDS = 90


def enqueue_pull(settings, source_index):
    with create_task_queue(settings) as celery:
        celery.send_task("ingestion.pull_feed", (source_index,))


def test_worker_that_holds_a_prefetched_task_resumes_after_a_redis_restart(services, tmp_path):
    may_respond, is_probe_pulled = Event(), Event()

    def respond_late(_request):
        may_respond.wait(TIMEOUT_SECONDS)
        return {"source": "slow"}

    def record_pull(_request):
        is_probe_pulled.set()
        return {"source": "probe"}

    with (
        create_redis_process(tmp_path, stdout=DEVNULL) as redis,
        JsonServer(respond_late) as slow_feed,
        JsonServer(record_pull) as probe_feed,
    ):
        redis_url = f"redis://127.0.0.1:{redis.port}/0"
        settings = services.settings.model_copy(update={"redis_url": redis_url})
        feed_urls = json.dumps([f"{slow_feed.url}/a", f"{slow_feed.url}/b", probe_feed.url])
        environment = create_environment(settings, FEED_URLS=feed_urls, TMPDIR=str(tmp_path))
        with create_celery_process("worker", "--concurrency=2", *WORKER_OPTIONS, env=environment):
            # Two pulls occupy the slots. The third stays unacknowledged while the worker polls.
            for source_index in (0, 1, 0):
                enqueue_pull(settings, source_index)
            client, queue_key = Redis.from_url(redis_url), f"{settings.deployment_name}:celery"
            wait_until(lambda: client.llen(queue_key) == 0, TIMEOUT_SECONDS, "the prefetch")
            wait_until(lambda: client.info()["blocked_clients"], TIMEOUT_SECONDS, "the next poll")
            redis.kill()
            redis.start()
            wait_until(redis.is_listening, TIMEOUT_SECONDS, "Redis")
            may_respond.set()
            enqueue_pull(settings, 2)

            assert is_probe_pulled.wait(TIMEOUT_SECONDS)
