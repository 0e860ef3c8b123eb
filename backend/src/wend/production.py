"""Builds the production application from the environment."""

from logging.config import dictConfig

from flask import Flask
from jwt import PyJWKClient

from wend.app import AppConfig, create_app
from wend.core.database import db
from wend.core.logs import LOGGING_CONFIG
from wend.core.sqlite_write_queue import queue_sqlite_writes
from wend.regions.catalog import RegionCatalog
from wend.services.apple import HttpAppleTokenClient
from wend.services.container import Services
from wend.services.email import SmtpEmailSender
from wend.services.identity import KEY_SET_URLS, IdentityVerifier, NativeProvider, ProviderConfig
from wend.services.purchases import NoStorePurchaseVerifier
from wend.services.storage import S3FileStorage
from wend.settings import Settings, load_settings

KEY_SET_TIMEOUT_SECONDS = 4


def create_production_app() -> Flask:
    dictConfig(LOGGING_CONFIG)
    settings = load_settings()
    config = AppConfig(
        secret_key=settings.secret_key.get_secret_value(),
        database_url=settings.get_database_url(),
        redis_url=str(settings.redis_url),
        proxy_count=settings.proxy_count,
    )
    app = create_app(config, create_production_services(settings))
    with app.app_context():
        if db.engine.name == "sqlite":
            queue_sqlite_writes(db.engine)
    return app


def create_production_services(settings: Settings) -> Services:
    return Services(
        email_sender=SmtpEmailSender(settings.smtp),
        file_storage=S3FileStorage(settings.s3),
        purchase_verifier=NoStorePurchaseVerifier(),
        identity_verifier=_create_identity_verifier(settings),
        apple_token_client=HttpAppleTokenClient(settings.apple) if settings.apple else None,
        region_catalog=RegionCatalog(settings.regions_directory),
    )


def _create_identity_verifier(settings: Settings) -> IdentityVerifier:
    client_ids_by_provider = {
        NativeProvider.APPLE: [settings.apple.client_id] if settings.apple else [],
        NativeProvider.GOOGLE: settings.google_client_ids,
    }
    return IdentityVerifier(
        {
            provider: ProviderConfig(
                client_ids, PyJWKClient(KEY_SET_URLS[provider], timeout=KEY_SET_TIMEOUT_SECONDS)
            )
            for provider, client_ids in client_ids_by_provider.items()
            if client_ids
        }
    )
