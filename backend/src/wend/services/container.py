"""The external systems that an entry point hands to `create_app`."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime

from flask import current_app

from wend.regions.catalog import RegionCatalog
from wend.services.apple import AppleTokenClient
from wend.services.email import EmailSender
from wend.services.identity import IdentityVerifier
from wend.services.purchases import PurchaseVerifier
from wend.services.storage import FileStorage

SERVICES_EXTENSION_KEY = "wend.services"


def read_system_clock() -> datetime:
    """Return the current UTC time in whole milliseconds, the app's precision."""
    now = datetime.now(UTC)
    return now.replace(microsecond=now.microsecond // 1000 * 1000)


@dataclass(frozen=True)
class Services:
    """`apple_token_client` is None when Sign in with Apple is not configured."""

    email_sender: EmailSender
    file_storage: FileStorage
    purchase_verifier: PurchaseVerifier
    identity_verifier: IdentityVerifier
    apple_token_client: AppleTokenClient | None
    region_catalog: RegionCatalog
    clock: Callable[[], datetime] = read_system_clock


def get_services() -> Services:
    services: Services = current_app.extensions[SERVICES_EXTENSION_KEY]
    return services


def get_current_time() -> datetime:
    return get_services().clock()
