"""Plumbing shared by the domains' CLI commands."""

from collections.abc import Iterator
from contextlib import contextmanager

import typer
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from naklen.core.errors import ServiceError, convert_validation_errors
from naklen.core.services import Services, create_services
from naklen.core.settings import Settings


def exit_with_error(message: str) -> typer.Exit:
    typer.echo(f"Error: {message}", err=True)
    return typer.Exit(1)


@contextmanager
def open_command_services() -> Iterator[Services]:
    """Yield the services, and report expected errors as one line with exit status 1."""
    try:
        settings = Settings()
    except ValidationError as error:
        problems = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        raise exit_with_error("; ".join(problems)) from error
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
    finally:
        services.engine.dispose()


@contextmanager
def open_command_session() -> Iterator[Session]:
    with open_command_services() as services, services.begin_transaction() as session:
        yield session
