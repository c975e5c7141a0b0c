"""Sends mail through the server that `SMTP_URL` names."""

import asyncio
from email.message import EmailMessage
from urllib.parse import unquote, urlsplit

import aiosmtplib

from naklen.core.errors import UnavailableError
from naklen.core.settings import Settings

SMTP_TIMEOUT_SECONDS = 20


def is_mail_configured(settings: Settings) -> bool:
    return settings.smtp_url is not None and settings.mail_sender is not None


def send_mail(settings: Settings, recipient: str, subject: str, text: str) -> None:
    if settings.smtp_url is None or settings.mail_sender is None:
        raise UnavailableError("Set SMTP_URL and MAIL_SENDER to send mail")
    message = EmailMessage()
    message["From"] = settings.mail_sender
    message["To"] = recipient
    message["Subject"] = subject
    message.set_content(text)
    url = urlsplit(settings.smtp_url.get_secret_value())
    uses_implicit_tls = url.scheme == "smtps"
    asyncio.run(
        aiosmtplib.send(
            message,
            hostname=url.hostname,
            port=url.port,
            username=unquote(url.username) if url.username else None,
            password=unquote(url.password) if url.password else None,
            use_tls=uses_implicit_tls,
            # Credentials are never sent in clear text.
            start_tls=True if url.username and not uses_implicit_tls else None,
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    )
