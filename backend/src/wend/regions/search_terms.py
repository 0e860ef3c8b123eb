"""The terms under which places are indexed and searched."""

import math
import re
import unicodedata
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

CELL_SIZES_DEGREES = (0.01, 0.1)


def split_terms(text: str) -> list[str]:
    """Return the words of `text` without case, accents or punctuation."""
    return "".join(map(_fold_character, text)).split()


@lru_cache(maxsize=65_536)
def _fold_character(character: str) -> str:
    if character in _APOSTROPHES:
        return ""
    folded = unicodedata.normalize("NFKD", character).casefold().translate(_BASE_LETTERS)
    letters = "".join(
        part if unicodedata.category(part)[0] in "LNM" else " "
        for part in folded
        if not unicodedata.combining(part)
    )
    return _UNSPACED_CHARACTER.sub(r" \g<0> ", letters)


def get_cell_term(level: int, lat: float, lon: float) -> str:
    """Return the term of the grid cell of size CELL_SIZES_DEGREES[level] around a point."""
    size = CELL_SIZES_DEGREES[level]
    # A minus sign would split the term, so a point beyond the grid belongs to its edge.
    row, column = (math.floor(max(degrees, 0) / size) for degrees in (lat + 90, lon + 180))
    # The section sign keeps cell terms apart from words, since `split_terms` never returns it.
    return f"§{level}y{row}x{column}"
