"""Plumbing shared by the domains' CLI commands."""

from collections.abc import Iterator
from contextlib import contextmanager

import typer
from pydantic import ValidationError
from redis import RedisError
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from naklen.core.errors import ConfigurationError, ServiceError, convert_validation_errors
from naklen.core.services import Services, create_services
from naklen.core.settings import load_settings


def exit_with_error(message: str) -> typer.Exit:
    typer.echo(f"Error: {message}", err=True)
    return typer.Exit(1)


@contextmanager
def open_command_services() -> Iterator[Services]:
    """Yield the services, and report expected errors as one line with exit status 1."""
    try:
        settings = load_settings()
    except ConfigurationError as error:
        raise exit_with_error(str(error)) from error
    services = create_services(settings)
    try:
        yield services
    except ServiceError as error:
        raise exit_with_error(str(error)) from error
    except ValidationError as error:
        details = convert_validation_errors(error.errors())
        raise exit_with_error("; ".join(map(str, details))) from error
    except OperationalError as error:
        raise exit_with_error(f"PostgreSQL at DATABASE_URL failed: {error.orig}") from error
    except RedisError as error:
        raise exit_with_error(f"Redis at REDIS_URL failed: {error}") from error
    finally:
        services.engine.dispose()


@contextmanager
def open_command_session() -> Iterator[Session]:
    with open_command_services() as services, services.begin_transaction() as session:
        yield session
