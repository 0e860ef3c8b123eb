"""Request bodies, as the app sends them."""

import json
from datetime import UTC, datetime, timedelta
from uuid import uuid4

from wend.core.schemas import format_timestamp

HELSINKI_START = {"lat": 60.1699, "lon": 24.9445}


def create_timestamp(**offset):
    """Return a time relative to an hour before the fake clock's start."""
    return format_timestamp(datetime(2026, 6, 1, 11, tzinfo=UTC) + timedelta(**offset))


def create_generation_request(**overrides):
    return {"start": HELSINKI_START, "requestedKm": 3, "loop": True, "categories": [], **overrides}


def create_preferences(**overrides):
    return {
        "categories": ["park", "cafe"],
        "units": "mi",
        "theme": "dark",
        "autoRecord": True,
        "autoStartSpeedKmh": 3.5,
        "widgetWallpaperId": "harbour",
        "voiceCuesEnabled": False,
        "updatedAt": create_timestamp(),
        **overrides,
    }


def create_route(**overrides):
    return {
        "id": str(uuid4()),
        "userId": "set by the server",
        "name": "Esplanadi loop",
        "start": HELSINKI_START,
        "loop": True,
        "requestedKm": 3,
        "actualKm": 3.04,
        "estMinutes": 38,
        "categories": ["park"],
        "geometry": [[60.1699, 24.9445], [60.167512, 24.947731], [60.1699, 24.9445]],
        "waypoints": [{"name": "Esplanadi", "category": "park", "lat": 60.1675, "lon": 24.9477}],
        "instructions": [
            {"type": "depart", "pointIndex": 0, "streetName": "Tori", "previousStreetName": None}
        ],
        "hasPreferenceMatch": True,
        "greenRatio": 0.4,
        "noveltyRatio": None,
        "seed": "seed",
        "signature": "signature",
        "createdAt": create_timestamp(),
        **overrides,
    }


def complete_route(route):
    """Return `route` from `create_route` with the defaults that the server adds."""
    instruction_fields = ("wayKind", "landmark", "crossedStreetName", "exitNumber")
    waypoint_defaults = {"kind": None, "offsetM": None, "schedule": None, "isRequired": False}
    return {
        **dict.fromkeys(("reverseInstructions", "options", "departureTime", "end")),
        **dict.fromkeys(("ascentM", "descentM", "maxGradePercent", "elevationProfile")),
        **{name: [] for name in ("sections", "scheduledRanges", "warnings", "highlights")},
        "missingCategories": [],
        "stops": [],
        "isReversible": True,
        **route,
        "instructions": [dict.fromkeys(instruction_fields) | i for i in route["instructions"]],
        "waypoints": [waypoint_defaults | waypoint for waypoint in route["waypoints"]],
    }


def create_favourite(**overrides):
    return {
        "id": str(uuid4()),
        "name": "Sunday walk",
        "savedAt": create_timestamp(),
        "lastWalkedAt": None,
        "updatedAt": create_timestamp(),
        "route": create_route(),
        **overrides,
    }


def create_point(**overrides):
    return {
        **HELSINKI_START,
        "t": create_timestamp(),
        "speed": 1.3,
        "accuracyM": 5.0,
        "segmentIndex": 0,
        **overrides,
    }


def create_points(point_count):
    return [
        create_point(lat=60.1699 + index * 1e-5, t=create_timestamp(seconds=index))
        for index in range(point_count)
    ]


def create_recording(**overrides):
    return {
        "id": str(uuid4()),
        "routeId": None,
        "mode": "manual",
        "startedAt": create_timestamp(),
        "endedAt": create_timestamp(minutes=30),
        "distanceKm": 2.4,
        "movingSeconds": 1800,
        "updatedAt": create_timestamp(),
        "notes": [],
        "points": create_points(3),
        **overrides,
    }


def create_note(recording, **overrides):
    return {
        "id": str(uuid4()),
        "recordingId": recording["id"],
        "text": "Bench by pond",
        **HELSINKI_START,
        "createdAt": create_timestamp(),
        "updatedAt": create_timestamp(),
        "deletedAt": None,
        **overrides,
    }


def edit_item(item, minutes=1, **changes):
    """Return a later version of `item`."""
    return {**item, "updatedAt": create_timestamp(minutes=minutes), **changes}


def create_receipt(**overrides):
    fields = {
        "transactionId": "transaction-1",
        "period": "monthly",
        "status": "active",
        "currentPeriodEnd": create_timestamp(days=30),
    }
    return "fake:" + json.dumps({**fields, **overrides})
