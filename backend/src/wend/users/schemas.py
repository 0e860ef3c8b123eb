from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StrictBool

from wend.core.schemas import Number, Schema, Text, Timestamp
from wend.engine.models import Category, HillPreference, LightingPreference


class Units(StrEnum):
    KM = "km"
    MI = "mi"


class ThemeChoice(StrEnum):
    SYSTEM = "system"
    LIGHT = "light"
    DARK = "dark"


def _remove_duplicates(categories: list[Category]) -> list[Category]:
    return list(dict.fromkeys(categories))


Categories = Annotated[list[Category], Field(max_length=20), AfterValidator(_remove_duplicates)]


WeeklyGoalKm = Annotated[Number, Field(gt=0, le=1_000)]

# The settings that merge separately. Each walk option is one.
PreferenceName = Literal[
    "categories",
    "units",
    "theme",
    "autoRecord",
    "autoStartSpeedKmh",
    "widgetWallpaperId",
    "voiceCuesEnabled",
    "weeklyGoalKm",
    "stepFree",
    "firmGround",
    "lighting",
    "hills",
]
PreferenceTimes = dict[PreferenceName, Timestamp]


class PreferredWalkOptions(Schema):
    step_free: StrictBool
    firm_ground: StrictBool
    lighting: LightingPreference
    hills: HillPreference


class PreferencesFields(Schema):
    categories: Categories
    units: Units
    theme: ThemeChoice
    auto_record: StrictBool
    auto_start_speed_kmh: Annotated[Number, Field(gt=0, le=20)]
    widget_wallpaper_id: Annotated[Text, Field(min_length=1, max_length=60)]


class PreferencesInput(PreferencesFields):
    """An omitted setting keeps its stored value."""

    voice_cues_enabled: StrictBool | None = None
    walk_options: PreferredWalkOptions | None = None
    weekly_goal_km: WeeklyGoalKm | None = Field(default=None, description="Null clears the goal.")
    edited_at: PreferenceTimes | None = Field(
        default=None,
        description="The settings to apply, each with the time of its edit. Without it, the body "
        "is one version, which applies if `updatedAt` is newer than the stored one.",
    )
    updated_at: Timestamp | None = Field(default=None, description="Defaults to now.")
    setting_updated_at: PreferenceTimes | None = Field(
        default=None,
        description="Marks a body copied from a response. Without `editedAt`, its `walkOptions` "
        "and `weeklyGoalKm` are ignored, since they may be stale.",
    )


class Preferences(PreferencesFields):
    """`updatedAt` is the Unix epoch until the first write."""

    voice_cues_enabled: bool
    walk_options: PreferredWalkOptions
    weekly_goal_km: WeeklyGoalKm | None
    setting_updated_at: PreferenceTimes = Field(
        description="The time of each setting's last edit. A setting never edited is absent."
    )
    updated_at: Timestamp
    user_id: UUID
