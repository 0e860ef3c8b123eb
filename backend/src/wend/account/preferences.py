from uuid import UUID

from sqlalchemy import bindparam, select

from wend.auth.sockets import publish_event
from wend.core.clock_skew import check_clock_skew, compute_next_updated_at
from wend.core.database import db
from wend.core.events import Event
from wend.core.schemas import EPOCH
from wend.services.container import get_current_time
from wend.users.models import PreferencesRow
from wend.users.schemas import Preferences, PreferencesInput, ThemeChoice, Units
from wend.users.service import begin_user_write

DEFAULT_PREFERENCES = PreferencesInput(
    categories=[],
    units=Units.KM,
    theme=ThemeChoice.SYSTEM,
    auto_record=False,
    auto_start_speed_kmh=2.5,
    widget_wallpaper_id="meadow",
    voice_cues_enabled=True,
    updated_at=EPOCH,
)

_SELECT_PREFERENCES = select(PreferencesRow).filter_by(user_id=bindparam("user_id"))


def get_preferences(user_id: UUID) -> Preferences:
    row = db.session.scalar(_SELECT_PREFERENCES, {"user_id": user_id})
    if row is None:
        return Preferences(user_id=user_id, **dict(DEFAULT_PREFERENCES))
    return Preferences.model_validate(row)


def save_preferences(user_id: UUID, preferences: PreferencesInput) -> Preferences:
    now = get_current_time()
    check_clock_skew(preferences.updated_at or now, now)
    begin_user_write(user_id)
    stored = get_preferences(user_id)
    updated_at = preferences.updated_at or compute_next_updated_at(stored.updated_at, now)
    if updated_at <= stored.updated_at:
        return stored
    values = dict(stored) | preferences.model_dump(exclude_none=True) | {"updated_at": updated_at}
    row = db.session.merge(PreferencesRow(**values))
    db.session.commit()
    publish_event(user_id, Event.SYNC)
    return Preferences.model_validate(row)
