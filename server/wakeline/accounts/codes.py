"""Link and recovery codes, in Crockford's Base32 so that they are easy to read and type."""

import hashlib
import secrets
import textwrap

ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
GROUP_LENGTH = 4
LINK_CODE_LENGTH = 8
RECOVERY_CODE_LENGTH = 24
AMBIGUOUS_CHARACTERS = str.maketrans("OIL", "011")


def generate_code(length: int) -> str:
    """Return `length` random characters in hyphenated groups, such as `7K2M-9QXD`."""
    characters = "".join(secrets.choice(ALPHABET) for _ in range(length))
    return "-".join(textwrap.wrap(characters, GROUP_LENGTH))


def hash_code(code: str) -> str:
    """Hash a code, ignoring case and separators. Codes are random, so they need no salt."""
    characters = "".join(filter(str.isalnum, code.upper())).translate(AMBIGUOUS_CHARACTERS)
    return hashlib.sha256(characters.encode()).hexdigest()
