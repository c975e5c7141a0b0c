"""Empties the end-to-end tests' database, except for the catalog: `python -m dev.reset`."""

import psycopg
from psycopg import sql
from redis import Redis

from dev.databases import get_database_url, get_redis_url
from naklen.live.changes import Changes, publish_changes
from naklen.models import metadata

CATALOG_TABLES = {"competitions", "channels", "rights_rules", "teams", "team_aliases"}


def main() -> None:
    with psycopg.connect(get_database_url()) as connection:
        name = connection.info.dbname
        if not name.endswith("_e2e"):
            raise SystemExit(f"Refusing to empty {name}: its name does not end in _e2e")
        for table in reversed(metadata.sorted_tables):
            if table.name not in CATALOG_TABLES:
                connection.execute(sql.SQL("DELETE FROM {}").format(sql.Identifier(table.name)))
    redis = Redis.from_url(get_redis_url())
    for key in redis.scan_iter(f"{name}:rate*"):
        redis.delete(key)
    publish_changes(redis, name, Changes(events=[]))


if __name__ == "__main__":
    main()
