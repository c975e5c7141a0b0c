"""Sends mail through the server that `SMTP_URL` names."""

import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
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
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message.set_content(text)
    url = urlsplit(settings.smtp_url.get_secret_value())
    uses_implicit_tls = url.scheme == "smtps"
    delivery = aiosmtplib.send(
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
    try:
        asyncio.run(delivery)
    except (aiosmtplib.SMTPException, OSError) as error:
        # The server's reply may quote the recipient, so only the error's type is reported.
        raise UnavailableError(f"The server at SMTP_URL failed: {type(error).__name__}") from None
