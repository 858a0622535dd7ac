"""SMTP delivery of the mail outbox."""

import asyncio
from typing import Literal

from aiosmtplib import SMTPException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import EmailStr, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

from rozeta.core.outbox import MailDeliveryError, MailSender, OutboxMail

SMTP_TIMEOUT_SECONDS = 10


class MailSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: EmailStr | None = None
    mail_from_name: str = "Rozeta"


def create_smtp_sender(settings: MailSettings) -> MailSender:
    def send_mail(mail: OutboxMail) -> None:
        if settings.smtp_host is None or settings.mail_from is None:
            raise MailDeliveryError("SMTP_HOST or MAIL_FROM is not set.")
        config = ConnectionConfig(
            MAIL_SERVER=settings.smtp_host,
            MAIL_PORT=settings.smtp_port,
            MAIL_STARTTLS=settings.smtp_security == "starttls",
            MAIL_SSL_TLS=settings.smtp_security == "tls",
            USE_CREDENTIALS=bool(settings.smtp_username),
            MAIL_USERNAME=settings.smtp_username,
            MAIL_PASSWORD=settings.smtp_password,
            MAIL_FROM=settings.mail_from,
            MAIL_FROM_NAME=settings.mail_from_name,
            TIMEOUT=SMTP_TIMEOUT_SECONDS,
        )
        try:
            message = MessageSchema(
                recipients=[mail.recipient],
                subject=mail.subject,
                body=mail.body,
                subtype=MessageType.plain,
            )
            asyncio.run(FastMail(config).send_message(message))
        except (ConnectionErrors, SMTPException, OSError, ValidationError) as error:
            raise MailDeliveryError(str(error)) from error

    return send_mail
