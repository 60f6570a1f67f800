"""Folds names, so that a search typed on a plain Latin keyboard finds them."""

import unicodedata

# Letters that Unicode does not decompose into a base letter and a mark.
BASE_LETTERS = str.maketrans("ɓɗɖƙƴɛǝəɔŋɲƒʋɣ", "bddkyeeeonnfvg", "'’ʼ")


def fold_text(text: str) -> str:
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    unmarked = "".join(letter for letter in decomposed if unicodedata.category(letter) != "Mn")
    return " ".join(unmarked.translate(BASE_LETTERS).split())


def build_search_text(given_name: str, family_name: str) -> str:
    return fold_text(f"{given_name} {family_name}")
