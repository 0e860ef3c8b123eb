from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StrictBool

from wend.core.schemas import Number, Schema, Text, Timestamp
from wend.engine.models import Category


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


class PreferencesFields(Schema):
    categories: Categories
    units: Units
    theme: ThemeChoice
    auto_record: StrictBool
    auto_start_speed_kmh: Annotated[Number, Field(gt=0, le=20)]
    widget_wallpaper_id: Annotated[Text, Field(min_length=1, max_length=60)]


class PreferencesInput(PreferencesFields):
    voice_cues_enabled: StrictBool | None = Field(
        default=None, description="Defaults to the stored value."
    )
    updated_at: Timestamp | None = Field(default=None, description="Defaults to now.")


class Preferences(PreferencesFields):
    """`updatedAt` is the Unix epoch until the first write."""

    voice_cues_enabled: bool
    updated_at: Timestamp
    user_id: UUID
