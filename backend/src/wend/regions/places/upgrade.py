"""Rebuilds the place index of a format 6 region, which has no source data."""

import json
import sqlite3

from wend.engine.models import Category
from wend.engine.network.geodesy import Projection
from wend.regions.places import place_rules
from wend.regions.places.models import PlaceKind, PlaceType
from wend.regions.places.terms import split_terms
from wend.regions.places.writer import PendingPlace, PlaceWriter

# Format 6 stored neither the class of a locality nor the tags of a POI.
LOCALITY_RULE = place_rules.LOCALITY_RULES["suburb"]
IMPORTANCE_BY_KIND = {
    PlaceKind.LOCALITY: LOCALITY_RULE.importance,
    PlaceKind.STREET: place_rules.STREET_IMPORTANCE,
}
TYPE_BY_CATEGORY = {
    Category.PARK: PlaceType.PARK,
    Category.CAFE: PlaceType.CAFE,
    Category.RESTAURANT: PlaceType.RESTAURANT,
    Category.VIEWPOINT: PlaceType.VIEWPOINT,
}

# Names in other languages exist only as terms of the full-text tables.
READ_TERMS_SQL = """
    CREATE VIRTUAL TABLE temp.name_instances USING fts5vocab(main, name_terms, instance);
    CREATE VIRTUAL TABLE temp.locality_instances USING fts5vocab(main, locality_terms, instance);
    CREATE TEMP TABLE place_terms (id INTEGER PRIMARY KEY, terms);
    INSERT INTO place_terms
        SELECT doc, group_concat(term, ' ')
        FROM (SELECT * FROM name_instances UNION ALL SELECT * FROM locality_instances)
        WHERE term NOT LIKE '§%' GROUP BY doc;
"""
DROP_TABLES_SQL = """
    DROP TABLE places; DROP TABLE locality_terms; DROP TABLE name_terms; DROP TABLE address_terms;
"""


def upgrade_place_index(connection: sqlite3.Connection, projection: Projection) -> None:
    """Replace the format 6 place tables of `connection` with current ones, and commit."""
    writer = PlaceWriter(connection)
    connection.executescript(READ_TERMS_SQL)
    for name, detail, kind, category, lat, lon, terms in connection.execute(
        "SELECT name, detail, kind, category, lat, lon, terms "
        "FROM places LEFT JOIN place_terms USING (id)"
    ):
        place_type = TYPE_BY_CATEGORY.get(category)
        type_importance = place_rules.TYPE_RULES[place_type].importance if place_type else 0.0
        writer.add_place(
            PendingPlace(
                name,
                PlaceKind(kind),
                lat,
                lon,
                IMPORTANCE_BY_KIND.get(kind, type_importance),
                aliases=json.dumps(sorted(set((terms or "").split()) - set(split_terms(name)))),
                address=(detail or "").rpartition(", ")[0] or None,
                category=category,
                place_type=place_type,
                radius_m=LOCALITY_RULE.radius_m if kind == PlaceKind.LOCALITY else None,
            )
        )
    connection.executescript(DROP_TABLES_SQL)
    writer.write_index(projection)
    connection.commit()
