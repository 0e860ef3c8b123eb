from datetime import UTC, datetime

import pytest

from dev.identity import DevAppleTokenClient, DevIdentityProvider
from dev.inbox import DevInbox
from dev.purchases import FakePurchaseVerifier
from tests.api.support.client import ApiClient
from tests.api.support.databases import create_database
from tests.api.support.factories import create_receipt
from tests.api.support.fakes import FakeClock, MemoryFileStorage
from wend.app import AppConfig, create_app
from wend.core.database import db
from wend.services.container import Services


@pytest.fixture(scope="session")
def database_url(tmp_path_factory):
    with create_database(tmp_path_factory.mktemp("database")) as url:
        yield url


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
def anonymous_client(app, inbox):
    return ApiClient(app, inbox)


@pytest.fixture
def walker(anonymous_client):
    return anonymous_client.sign_in("walker@example.com")


@pytest.fixture
def subscriber(anonymous_client):
    client = anonymous_client.sign_in("subscriber@example.com")
    client.submit_receipt(create_receipt())
    return client
