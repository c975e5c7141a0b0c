"""Creates, migrates and drops the development, test and benchmark databases."""

import os
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql:///naklen"
DEFAULT_REDIS_URL = "redis://127.0.0.1:6379/0"
ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"


def get_redis_url() -> str:
    return os.environ.get("REDIS_URL") or DEFAULT_REDIS_URL


def get_database_url(name_suffix: str = "") -> str:
    """Return DATABASE_URL with `name_suffix` appended to its database name."""
    url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    name = f"{url.database or 'naklen'}{name_suffix}"
    return url.set(database=name).render_as_string(hide_password=False)


def execute_database_statement(database_url: str, template: str) -> None:
    """Run `template`, whose `{}` is the database's name, from the maintenance database."""
    name = sql.Identifier(make_url(database_url).database or "")
    with psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=5
    ) as connection:
        connection.execute(sql.SQL(template).format(name))


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it."""
    try:
        psycopg.connect(database_url, connect_timeout=5).close()
    except psycopg.OperationalError:
        execute_database_statement(
            database_url, "CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0"
        )
    command.upgrade(create_alembic_config(database_url), "head")


def drop_database(database_url: str) -> None:
    execute_database_statement(database_url, "DROP DATABASE IF EXISTS {} WITH (FORCE)")
