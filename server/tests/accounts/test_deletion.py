from datetime import timedelta

import pytest
import time_machine
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox
from pydantic import SecretStr
from sqlalchemy import func, select

from naklen.accounts.deletion import MAX_ATTEMPT_COUNT, run_due_deletion_steps
from naklen.accounts.models import PendingDeletionStep
from naklen.core.clock import get_current_time
from naklen.models import metadata
from tests.accounts.factories import create_session_headers, create_user, sign_in
from tests.sync.factories import create_favorite, create_preference, post_sync


def count_rows(services, table):
    with services.begin_transaction() as session:
        return session.scalar(select(func.count()).select_from(table))


def run_steps_after(services, delay):
    with time_machine.travel(get_current_time() + delay):
        run_due_deletion_steps(services)


def test_deletion_leaves_no_row_of_the_user(client, services):
    initial_counts = {table: count_rows(services, table) for table in metadata.sorted_tables}
    headers = sign_in(client, authorizationCode="code-1")
    post_sync(
        client, headers, favorites=[create_favorite()], alertPreferences=[create_preference()]
    )

    client.delete("/me", headers=headers)
    run_due_deletion_steps(services)

    assert {table: count_rows(services, table) for table in initial_counts} == initial_counts


def test_deletion_keeps_the_records_of_other_users(client, services):
    other_headers = create_session_headers(services, create_user(services))
    post_sync(client, other_headers, favorites=[create_favorite()])

    client.delete("/me", headers=sign_in(client))

    assert post_sync(client, other_headers)["favorites"] == [create_favorite()]


def test_session_from_before_the_deletion_gets_401_even_after_a_new_sign_in(client):
    other_device_headers = sign_in(client)
    client.delete("/me", headers=sign_in(client))

    sign_in(client)

    assert client.get("/me", headers=other_device_headers).status_code == 401


def test_deletion_revokes_the_apple_refresh_token_once(client, services, provider_server):
    client.delete("/me", headers=sign_in(client, authorizationCode="code-1"))

    run_due_deletion_steps(services)
    run_steps_after(services, timedelta(days=1))

    (form,) = provider_server.forms["/auth/revoke"]
    assert (form["token"], form["token_type_hint"]) == ("apple-refresh-token", "refresh_token")


def test_failing_revocation_is_retried_and_then_erased(client, services, provider_server):
    provider_server.responses["/auth/revoke"] = (500, {})
    client.delete("/me", headers=sign_in(client, authorizationCode="code-1"))

    for day_count in range(MAX_ATTEMPT_COUNT + 2):
        run_steps_after(services, timedelta(days=day_count))

    assert len(provider_server.forms["/auth/revoke"]) == MAX_ATTEMPT_COUNT
    assert count_rows(services, PendingDeletionStep) == 0


class TestConfirmationMail:
    @pytest.fixture
    def inbox(self, free_tcp_port, tmp_path):
        handler = Mailbox(tmp_path / "inbox")
        controller = Controller(handler, hostname="127.0.0.1", port=free_tcp_port)
        controller.start()
        yield handler.mailbox
        controller.stop()

    @pytest.fixture
    def settings(self, settings, free_tcp_port):
        smtp_url = SecretStr(f"smtp://127.0.0.1:{free_tcp_port}")
        return settings.model_copy(update={"smtp_url": smtp_url, "mail_sender": "app@example.com"})

    @pytest.mark.parametrize(
        ("language", "expected_text"),
        [("tr", "Apple ile giriş yaptığın"), ("en", "signed in to with Apple")],
    )
    def test_user_with_an_email_gets_one_mail_in_the_apps_language(
        self, client, services, inbox, language, expected_text
    ):
        client.delete("/me", params={"language": language}, headers=sign_in(client))

        run_due_deletion_steps(services)

        (message,) = inbox
        assert message["To"] == "fan@example.com"
        assert expected_text in message.get_payload(decode=True).decode()

    def test_user_without_an_email_gets_no_mail(self, client, services, inbox):
        client.delete("/me", headers=create_session_headers(services, create_user(services)))

        run_due_deletion_steps(services)

        assert len(inbox) == 0
