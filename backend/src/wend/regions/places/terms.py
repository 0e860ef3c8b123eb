"""The terms under which places are indexed and searched."""

import math
import re
import unicodedata
import zlib
from functools import lru_cache

# Letters that Unicode does not decompose into a base letter and an accent.
_BASE_LETTERS = str.maketrans(
    {
        "ø": "o",
        "ł": "l",
        "đ": "d",
        "ð": "d",
        "ħ": "h",
        "\u0131": "i",
        "æ": "ae",
        "œ": "oe",
        "þ": "th",
    }
)
_APOSTROPHES = "'\u2019\u02bc`"
# Scripts that are written without spaces: each character is a term.
_UNSPACED_CHARACTER = re.compile("[\u3040-\u30ff\u3400-\u9fff]")

# "ü" may be written "ue" and "å" may be written "aa", so both forms fold to the base letter.
_DIGRAPH_ENDING = re.compile(r"(?<=a)[ae]+|(?<=[ou])e+")
_ABBREVIATIONS = {
    "saint": "st", "sankt": "st", "sainte": "ste", "mount": "mt", "fort": "ft", "doctor": "dr",
    "doktor": "dr", "street": "st", "road": "rd", "avenue": "ave", "av": "ave", "drive": "dr",
    "lane": "ln", "boulevard": "blvd", "bd": "blvd", "court": "ct", "place": "pl", "platz": "pl",
    "square": "sq", "highway": "hwy", "parkway": "pkwy", "crescent": "cres", "terrace": "ter",
    "gardens": "gdns", "north": "n", "south": "s", "east": "e", "west": "w", "and": "",
    "hauptbahnhof": "hbf", "улица": "ул", "переулок": "пер", "площадь": "пл", "проспект": "пр",
    "набережная": "наб",
}  # fmt: skip
_COMPOUND_STREET_ENDING = re.compile(r"strasse$")

CELL_SIZES_DEGREES = (0.01, 0.1)
MAX_TERM_LENGTH = 40
PREFIX_FILTER_BIT_COUNT = 2**18
FILTER_PREFIX_LENGTH = 5


def split_terms(text: str) -> list[str]:
    """Return the words of `text` without case, accents or punctuation."""
    return "".join(map(_fold_character, text)).split()


@lru_cache(maxsize=65_536)
def _fold_character(character: str) -> str:
    if character in _APOSTROPHES:
        return ""
    # Normalisation would spell a symbol such as № or ™ in letters.
    if unicodedata.category(character) == "So":
        return " "
    folded = unicodedata.normalize("NFKD", character).casefold().translate(_BASE_LETTERS)
    letters = "".join(
        part if unicodedata.category(part)[0] in "LNM" else " "
        for part in folded
        if not unicodedata.combining(part)
    )
    return _UNSPACED_CHARACTER.sub(r" \g<0> ", letters)


def join_words(words: list[str]) -> str:
    """Return one term for `words` that is the same wherever their spaces were."""
    return _DIGRAPH_ENDING.sub("", "".join(words))[:MAX_TERM_LENGTH]


def abbreviate_words(words: list[str]) -> list[str]:
    abbreviations = (
        _ABBREVIATIONS.get(word, _COMPOUND_STREET_ENDING.sub("str", word)) for word in words
    )
    return [word for word in abbreviations if word]


def compute_name_keys(words: list[str]) -> set[str]:
    """Return the terms of the whole name, as written and abbreviated."""
    return {join_words(words), join_words(abbreviate_words(words))} - {""}


def compute_word_terms(words: list[str]) -> set[str]:
    """Return each word, alone and joined to all that follow it, as written and abbreviated."""
    return {
        join_words(form[start:stop])
        for form in (words, abbreviate_words(words))
        for start in range(len(form))
        for stop in (start + 1, len(form))
    }


def compute_filter_bit(term: str) -> int:
    """Return the bit that stands for the beginning of `term` in a region's prefix filter."""
    return zlib.crc32(term[:FILTER_PREFIX_LENGTH].encode()) % PREFIX_FILTER_BIT_COUNT


# The section sign keeps the following terms apart from words, since `split_terms` never returns it.


def get_key_term(name_key: str) -> str:
    return f"§k{name_key}"


def get_type_term(place_type: str) -> str:
    return f"§t{place_type.replace('_', '')}"


def get_cell_term(level: int, lat: float, lon: float) -> str:
    """Return the term of the grid cell of size CELL_SIZES_DEGREES[level] around a point."""
    size = CELL_SIZES_DEGREES[level]
    # A minus sign would split the term, so a point beyond the grid belongs to its edge.
    row, column = (math.floor(max(degrees, 0) / size) for degrees in (lat + 90, lon + 180))
    return f"§{level}y{row}x{column}"
