"""Folds names, so that a search typed on a plain Latin keyboard finds them.

The app's lib/patients/search.ts applies the same rules to the patients on the phone.
"""

import re
import unicodedata

# Letters that Unicode does not decompose into a base letter and a mark.
BASE_LETTERS = str.maketrans("ɓɗɖđƙƴɛǝəɔøŋɲƒʋɣɩı", "bdddkyeeeoonnfvgii", "'`‘’ʼ")
LIGATURES = str.maketrans({"æ": "ae", "œ": "oe"})
# Whitespace, dashes, full stops, commas and the Ethiopic word space.
WORD_SEPARATORS = re.compile(r"[\s\-\u2010-\u2015.,\u1361]+")


def fold_text(text: str) -> str:
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    unmarked = "".join(letter for letter in decomposed if unicodedata.category(letter) != "Mn")
    return WORD_SEPARATORS.sub(" ", unmarked.translate(BASE_LETTERS).translate(LIGATURES)).strip()


def build_search_text(given_name: str, family_name: str) -> str:
    return fold_text(f"{given_name} {family_name}")
