import pytest

from wend.engine.models import Category
from wend.regions.feature_rules import classify_feature


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"landuse": "forest"}, Category.PARK),
        ({"natural": "beach"}, Category.WATER),
        ({"historic": "castle", "tourism": "museum"}, Category.HISTORIC),
        ({"amenity": "place_of_worship", "wikidata": "Q1"}, Category.HISTORIC),
        ({"amenity": "cafe", "historic": "building"}, Category.CAFE),
        ({"amenity": "biergarten"}, Category.RESTAURANT),
        ({"natural": "peak"}, Category.VIEWPOINT),
    ],
    ids=str,
)
def test_feature_has_the_category_of_its_tags(tags, expected):
    assert classify_feature(tags).category == expected


@pytest.mark.parametrize(
    "tags",
    [
        {"leisure": "garden", "access": "private"},
        {"leisure": "garden", "garden:type": "residential"},
        {"waterway": "river", "tunnel": "culvert"},
        {"natural": "water", "water": "wastewater"},
        {"historic": "no"},
        {"amenity": "cafe", "disused": "yes"},
    ],
    ids=str,
)
def test_feature_that_cannot_be_visited_is_ignored(tags):
    assert classify_feature(tags) is None


def test_named_place_weighs_more_than_an_unnamed_one():
    named = classify_feature({"leisure": "park", "name": "Oak Park"})

    assert named.weight > classify_feature({"leisure": "park"}).weight
