"""Builds the dev application, and prepares its data directory."""

import secrets
from contextlib import suppress
from pathlib import Path

from flask import Flask
from flask_cors import CORS

from dev.identity import DevAppleTokenClient, DevIdentityProvider
from dev.inbox import DevInbox
from dev.logins import seed_test_logins
from dev.purchases import FakePurchaseVerifier
from dev.storage import DirectoryFileStorage
from dev.views import create_dev_blueprint
from wend.app import AppConfig, create_app
from wend.migration import upgrade_database
from wend.regions.catalog import RegionCatalog
from wend.regions.errors import OtherAreaError
from wend.regions.importer import import_region
from wend.services.container import Services
from wend.settings import BACKEND_DIRECTORY, DataSettings
from wend.sync.server_time import SERVER_TIME_HEADER

BUNDLED_EXTRACT_PATH = BACKEND_DIRECTORY / "data" / "Helsinki.osm.pbf"
BUNDLED_REGION_ID = "helsinki"


def create_dev_app(settings: DataSettings) -> Flask:
    settings.data_directory.mkdir(parents=True, exist_ok=True)
    config = AppConfig(
        secret_key=_load_secret_key(settings.data_directory / "dev-secret-key"),
        # Never DATABASE_URL: test logins must not reach a real database.
        database_url=settings.sqlite_url,
        redis_url=None,
        has_rate_limits=False,
        socket_origins="*",
    )
    upgrade_database(config.database_url)

    inbox = DevInbox()
    identity_provider = DevIdentityProvider()
    services = Services(
        email_sender=inbox,
        file_storage=DirectoryFileStorage(settings.data_directory / "files"),
        purchase_verifier=FakePurchaseVerifier(),
        identity_verifier=identity_provider.create_verifier(),
        apple_token_client=DevAppleTokenClient(),
        region_catalog=open_region_catalog(settings.regions_directory),
    )
    app = create_app(config, services)
    app.register_blueprint(create_dev_blueprint(inbox, identity_provider))
    CORS(app, max_age=3600, expose_headers=[SERVER_TIME_HEADER])
    with app.app_context():
        seed_test_logins()
    return app


def _load_secret_key(path: Path) -> str:
    """Return the data directory's own key, so that sessions survive a restart."""
    if not path.exists():
        path.write_text(secrets.token_hex(32))
    return path.read_text()


def open_region_catalog(directory: Path) -> RegionCatalog:
    catalog = RegionCatalog(directory)
    if not any(
        region.id == BUNDLED_REGION_ID and region.has_way_attributes
        for region in catalog.list_regions()
    ):
        print("Importing the bundled region. This start takes longer.", flush=True)
        # The import fails where a developer has given that name to a larger extract.
        with suppress(OtherAreaError):
            import_region(BUNDLED_EXTRACT_PATH, directory)
    catalog.warm_up()
    return catalog
