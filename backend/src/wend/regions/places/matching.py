"""Finds the rows of one region that match the words of a name, and says how closely.

Terms hold only letters and digits, so quoting them in a full-text expression is safe.
"""

from collections.abc import Iterable
from enum import Enum
from typing import NamedTuple

from wend.engine.models import Coordinate
from wend.regions.places import terms
from wend.regions.places.index import PlaceReader, PlaceRow, TermTable
from wend.regions.places.place_rules import TYPE_RULES

MIN_CORRECTED_LENGTH = 4
MAX_CORRECTED_WORD_COUNT = 5
_TYPE_BY_NOUN_KEY = {
    terms.join_words([*noun.split(), ending]): place_type
    for place_type, rule in TYPE_RULES.items()
    for noun in rule.nouns
    for ending in ("", "s")
}


class MatchQuality(float, Enum):
    """The value is added to a result's rank, in the unit of importance; lower comes first."""

    TYPE = -4.0
    WHOLE_NAME = -2.5
    CORRECTED_NAME = -0.5
    PREFIX = 0.0
    NUMBER_PREFIX = 2.5
    CORRECTED_WORDS = 3.0


class Match(NamedTuple):
    row: PlaceRow
    quality: MatchQuality


def is_type_noun(words: list[str]) -> bool:
    return terms.join_words(words) in _TYPE_BY_NOUN_KEY


def find_matches(reader: PlaceReader, words: list[str], near: Coordinate) -> list[Match]:
    """Return the places of the type that `words` name, and those whose name they spell."""
    expressions = {
        MatchQuality.WHOLE_NAME: _build_name_expression(terms.compute_name_keys(words)),
        MatchQuality.PREFIX: _build_prefix_expression(words, has_whole_numbers=True),
    }
    if place_type := _TYPE_BY_NOUN_KEY.get(terms.join_words(words)):
        expressions[MatchQuality.TYPE] = f'"{terms.get_type_term(place_type)}"'
    if any(word.isdigit() for word in words):
        expressions[MatchQuality.NUMBER_PREFIX] = _build_prefix_expression(
            words, has_whole_numbers=False
        )
    return _run_expressions(reader, words, expressions, near)


def find_corrected_matches(reader: PlaceReader, words: list[str], near: Coordinate) -> list[Match]:
    """Return the places that match `words` but for one edit in the name, or one in each word."""
    joined_words = "".join(words)
    if len(joined_words) < MIN_CORRECTED_LENGTH:
        return []
    expressions = {}
    if corrections := reader.find_corrections(joined_words):
        expressions[MatchQuality.CORRECTED_NAME] = _build_name_expression(
            terms.join_words([correction]) for correction in corrections
        )
    if len(words) <= MAX_CORRECTED_WORD_COUNT:
        expressions[MatchQuality.CORRECTED_WORDS] = " AND ".join(
            _build_corrected_word_expression(reader, word) for word in words
        )
    return _run_expressions(reader, words, expressions, near)


def _run_expressions(
    reader: PlaceReader, words: list[str], expressions: dict[MatchQuality, str], near: Coordinate
) -> list[Match]:
    tables: list[TermTable] = ["name_terms"]
    if len(words) > 1 and any(word[0].isdigit() for word in words):
        tables.append("address_terms")
    return [
        Match(row, quality)
        for quality, expression in expressions.items()
        for table in tables
        for row in reader.find_rows(table, expression, near)
    ]


def _build_name_expression(name_keys: Iterable[str]) -> str:
    return " OR ".join(f'"{terms.get_key_term(key)}"' for key in name_keys)


def _build_prefix_expression(words: list[str], *, has_whole_numbers: bool) -> str:
    """Match each word as a prefix, or all of them joined, as typed or abbreviated."""
    forms = [words, terms.abbreviate_words(words)] if len(words) > 1 else [words]
    joined_forms = [
        [
            "".join(word for word in form if not word[0].isdigit()),
            *(word for word in form if word[0].isdigit()),
        ]
        for form in forms
    ]
    alternatives = {
        " ".join(
            f'"{word}"'
            if has_whole_numbers and word.isdigit()
            else f'"{terms.join_words([word])}"*'
            for word in form
            if word
        )
        for form in (*forms, *joined_forms)
    }
    return " OR ".join(f"({alternative})" for alternative in alternatives if alternative)


def _build_corrected_word_expression(reader: PlaceReader, word: str) -> str:
    if word.isdigit():
        return f'"{word}"'
    corrections = reader.find_corrections(word) if len(word) >= MIN_CORRECTED_LENGTH else []
    alternatives = [f'"{terms.join_words([correction])}"' for correction in corrections]
    return "(" + " OR ".join([f'"{terms.join_words([word])}"*', *alternatives]) + ")"
