"""The world's large cities, so that a search can say that it has no map of one.

`world_cities.csv` lists the cities of 100,000 people or more, largest first, from GeoNames
(https://www.geonames.org/, CC BY 4.0).
"""

import csv
from collections import defaultdict
from functools import cache
from pathlib import Path
from typing import NamedTuple

from wend.engine.models import Coordinate
from wend.regions.places.terms import abbreviate_words, join_words, split_terms

CITIES_PATH = Path(__file__).with_name("world_cities.csv")


class City(NamedTuple):
    name: str
    centre: Coordinate


def find_cities(words: list[str]) -> list[City]:
    """Return the cities whose whole name is `words`, largest first."""
    return _load_cities_by_key().get(_compute_key(words), [])


@cache
def _load_cities_by_key() -> dict[str, list[City]]:
    cities_by_key = defaultdict(list)
    with CITIES_PATH.open(encoding="utf-8", newline="") as file:
        for row in csv.DictReader(file):
            city = City(row["name"], Coordinate(float(row["lat"]), float(row["lon"])))
            for name in {city.name, city.name.removesuffix(" City").partition(" am ")[0]}:
                cities_by_key[_compute_key(split_terms(name))].append(city)
    return dict(cities_by_key)


def _compute_key(words: list[str]) -> str:
    return join_words(abbreviate_words(words))
