from contextlib import suppress

from celery import shared_task
from sqlalchemy import delete, select

from wend.auth.models import AppleRevocationRow
from wend.core.database import db
from wend.services.container import get_services
from wend.services.identity import InvalidIdentityTokenError, ProviderUnavailableError


@shared_task(autoretry_for=(ProviderUnavailableError,), retry_backoff=True)
def revoke_apple_tokens() -> None:
    """Revoke the Apple tokens of deleted accounts."""
    client = get_services().apple_token_client
    if client is None:
        return
    for revocation in db.session.scalars(select(AppleRevocationRow)).all():
        # A token that Apple no longer accepts needs no revoking.
        with suppress(InvalidIdentityTokenError):
            client.revoke_token(revocation.refresh_token)
        db.session.execute(
            delete(AppleRevocationRow).filter_by(refresh_token=revocation.refresh_token)
        )
        db.session.commit()
