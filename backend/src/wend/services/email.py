"""Outgoing e-mail."""

import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Annotated, Literal, Protocol

from pydantic import BaseModel, Field, SecretStr

SMTP_TIMEOUT_SECONDS = 5


class EmailDeliveryError(Exception):
    """The mail server was unreachable or rejected the message."""


class EmailSender(Protocol):
    def send_email(self, recipient: str, subject: str, body: str) -> None:
        """Send a plain-text message, or raise `EmailDeliveryError`."""


class SmtpSettings(BaseModel):
    host: Annotated[str, Field(min_length=1)]
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str = ""
    password: SecretStr = SecretStr("")
    sender: Annotated[str, Field(pattern="@")]


class SmtpEmailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    def send_email(self, recipient: str, subject: str, body: str) -> None:
        settings = self._settings
        message = EmailMessage()
        message["From"] = settings.sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=parseaddr(settings.sender)[1].partition("@")[2])
        message.set_content(body)
        try:
            with self._open_connection() as connection:
                if settings.security == "starttls":
                    connection.starttls(context=ssl.create_default_context())
                if settings.username:
                    connection.login(settings.username, settings.password.get_secret_value())
                connection.send_message(message, to_addrs=[recipient])
        except OSError as error:
            raise EmailDeliveryError(f"delivery through {settings.host} failed") from error

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.host, self._settings.port
        if self._settings.security == "tls":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
