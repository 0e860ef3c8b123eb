import os
from datetime import UTC, datetime
from uuid import uuid4

import pytest
from sqlalchemy import create_engine, make_url, text

from dev.identity import DevAppleTokenClient, DevIdentityProvider
from dev.inbox import DevInbox
from dev.purchases import FakePurchaseVerifier
from tests.api.support.client import ApiClient
from tests.api.support.factories import create_receipt
from tests.api.support.fakes import FakeClock, MemoryFileStorage
from wend.app import AppConfig, create_app
from wend.core.database import db
from wend.migration import upgrade_database
from wend.services.container import Services


@pytest.fixture(scope="session")
def database_url(tmp_path_factory):
    """A migrated database: SQLite, or a new one on the PostgreSQL server at TEST_DATABASE_URL."""
    server_url = os.environ.get("TEST_DATABASE_URL")
    if not server_url:
        url = f"sqlite:///{tmp_path_factory.mktemp('database') / 'wend.sqlite3'}"
        upgrade_database(url)
        yield url
        return

    name = f"wend_test_{uuid4().hex}"
    url = make_url(server_url).set(database=name).render_as_string(hide_password=False)
    with create_engine(server_url, isolation_level="AUTOCOMMIT").connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name}"))
        upgrade_database(url)
        yield url
        connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


@pytest.fixture(scope="session")
def region_catalog(helsinki):
    return helsinki


@pytest.fixture(scope="session")
def identity_provider():
    return DevIdentityProvider()


@pytest.fixture
def clock():
    return FakeClock(datetime(2026, 6, 1, 12, tzinfo=UTC))


@pytest.fixture
def inbox():
    return DevInbox()


@pytest.fixture
def storage():
    return MemoryFileStorage()


@pytest.fixture
def apple_client():
    return DevAppleTokenClient()


@pytest.fixture
def services(inbox, storage, apple_client, clock, identity_provider, region_catalog):
    return Services(
        email_sender=inbox,
        file_storage=storage,
        purchase_verifier=FakePurchaseVerifier(),
        identity_verifier=identity_provider.create_verifier(),
        apple_token_client=apple_client,
        region_catalog=region_catalog,
        clock=clock,
    )


@pytest.fixture
def config(database_url):
    return AppConfig(
        secret_key="a secret key that only the tests use",
        database_url=database_url,
        redis_url=None,
        has_rate_limits=False,
    )


@pytest.fixture
def app(config, services):
    app = create_app(config, services)
    yield app
    with app.app_context():
        for table in reversed(db.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
        db.session.close()
        db.engine.dispose()


@pytest.fixture
def guest(app, inbox):
    return ApiClient(app, inbox)


@pytest.fixture
def walker(guest):
    return guest.sign_in("walker@example.com")


@pytest.fixture
def subscriber(guest):
    client = guest.sign_in("subscriber@example.com")
    client.submit_receipt(create_receipt())
    return client
