"""Reads and merges a user's preferences. The newest edit of each setting wins."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select

from wend.auth.sockets import publish_event
from wend.core.clock_skew import MAX_CLOCK_SKEW, check_clock_skew, compute_next_updated_at, is_later
from wend.core.database import db
from wend.core.events import Event
from wend.core.schemas import EPOCH
from wend.engine.models import WalkOptions
from wend.services.container import get_current_time
from wend.users.models import PreferencesRow
from wend.users.schemas import (
    PreferenceName,
    Preferences,
    PreferencesInput,
    PreferredWalkOptions,
    ThemeChoice,
    Units,
)
from wend.users.service import begin_user_write

_SELECT_PREFERENCES = select(PreferencesRow).filter_by(user_id=bindparam("user_id"))
_METADATA_FIELDS = {"user_id", "edited_at", "updated_at", "setting_updated_at"}

_Settings = dict[PreferenceName, Any]


def get_preferences(user_id: UUID) -> Preferences:
    row = db.session.scalar(_SELECT_PREFERENCES, {"user_id": user_id})
    if row is not None:
        return Preferences.model_validate(row)
    return Preferences(
        user_id=user_id,
        categories=[],
        units=Units.KM,
        theme=ThemeChoice.SYSTEM,
        auto_record=False,
        auto_start_speed_kmh=2.5,
        widget_wallpaper_id="meadow",
        voice_cues_enabled=True,
        walk_options=PreferredWalkOptions.model_validate(WalkOptions()),
        weekly_goal_km=None,
        setting_updated_at={},
        updated_at=EPOCH,
    )


def save_preferences(user_id: UUID, upload: PreferencesInput) -> Preferences:
    now = get_current_time()
    begin_user_write(user_id)
    stored = get_preferences(user_id)
    upload = _redate_if_ahead(stored, upload, now)
    times = [upload.updated_at or now] if upload.edited_at is None else upload.edited_at.values()
    check_clock_skew(max(times, default=now), now)

    if upload.edited_at is None:
        updated_at = upload.updated_at or compute_next_updated_at(stored.updated_at, now)
        if updated_at <= stored.updated_at:
            return stored
        edit_times = dict.fromkeys(_list_changed_settings(stored, upload), updated_at)
    else:
        edit_times = {
            name: time
            for name, time in upload.edited_at.items()
            if is_later(time, stored.setting_updated_at.get(name))
        }
        if not edit_times:
            return stored
        updated_at = max(stored.updated_at, *edit_times.values())

    merged = _apply_edits(stored, _flatten_settings(upload), edit_times, updated_at)
    json_columns = merged.model_dump(mode="json", include={"walk_options", "setting_updated_at"})
    db.session.merge(PreferencesRow(**dict(merged) | json_columns))
    db.session.commit()
    publish_event(user_id, Event.SYNC)
    return merged


def _redate_if_ahead(
    stored: Preferences, upload: PreferencesInput, now: datetime
) -> PreferencesInput:
    """Convert a copied response that is dated over `MAX_CLOCK_SKEW` ahead into edits made `now`.

    App version 1.0 cannot sign in while its version is rejected. It repeats the upload at each
    sync, so a setting that has changed since the copied response is left out.
    """
    base_times = upload.setting_updated_at
    is_ahead = is_later(upload.updated_at, now + MAX_CLOCK_SKEW)
    if not is_ahead or base_times is None or upload.edited_at is not None:
        return upload
    edited_at = {
        name: now
        for name in _list_changed_settings(stored, upload)
        if stored.setting_updated_at.get(name) == base_times.get(name)
    }
    return upload.model_copy(update={"edited_at": edited_at})


def _flatten_settings(preferences: Preferences | PreferencesInput) -> _Settings:
    """Return the settings that `preferences` specifies, with each walk option at the top level."""
    fields: dict[Any, Any] = preferences.model_dump(
        by_alias=True, exclude_none=True, exclude=_METADATA_FIELDS
    )
    if "weekly_goal_km" in preferences.model_fields_set:
        fields["weeklyGoalKm"] = preferences.weekly_goal_km
    walk_options: _Settings = fields.pop("walkOptions", {})
    return fields | walk_options


def _list_changed_settings(stored: Preferences, upload: PreferencesInput) -> list[PreferenceName]:
    """Return the settings in which a whole version differs from `stored`."""
    if upload.setting_updated_at is not None:
        # App version 1.0 returns the fields that it does not know as it last received them.
        upload = upload.model_copy(
            update={"walk_options": stored.walk_options, "weekly_goal_km": stored.weekly_goal_km}
        )
    stored_settings = _flatten_settings(stored)
    settings = _flatten_settings(upload)
    return [name for name, value in settings.items() if value != stored_settings[name]]


def _apply_edits(
    stored: Preferences,
    uploaded_settings: _Settings,
    edit_times: dict[PreferenceName, datetime],
    updated_at: datetime,
) -> Preferences:
    edits = {name: value for name, value in uploaded_settings.items() if name in edit_times}
    settings = _flatten_settings(stored) | edits
    return Preferences.model_validate(
        {
            **settings,
            "walkOptions": PreferredWalkOptions.model_validate(settings),
            "settingUpdatedAt": stored.setting_updated_at
            | {name: edit_times[name] for name in edits},
            "updatedAt": updated_at,
            "userId": stored.user_id,
        }
    )
