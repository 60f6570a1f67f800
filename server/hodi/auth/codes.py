"""Invite and password reset codes."""

import hmac
import re
import secrets
import textwrap
import unicodedata

from hodi.config import get_settings

# No 0, O, 1, I, L or U, which are misread when a code is copied by hand.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_LENGTH = 12
GROUP_LENGTH = 4


def generate_code() -> str:
    """Return about 59 random bits in the form XXXX-XXXX-XXXX."""
    characters = "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
    return "-".join(textwrap.wrap(characters, GROUP_LENGTH))


def hash_code(code: str) -> str:
    """Hash the letters and digits of `code`, ignoring case, spaces and dashes.

    The hash is keyed, so a copy of the database is not enough to search for a code.
    """
    characters = re.sub("[^0-9A-Z]", "", unicodedata.normalize("NFKC", code).upper())
    key = get_settings().secret_key.get_secret_value()
    return hmac.new(key.encode(), characters.encode(), "sha256").hexdigest()
