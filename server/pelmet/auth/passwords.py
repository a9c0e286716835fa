import unicodedata

from passlib.hash import bcrypt_sha256


def normalize_password(password: str) -> str:
    """Keyboards differ in whether they compose accents; NFKC makes both forms equal."""
    return unicodedata.normalize("NFKC", password)


def hash_password(password: str, rounds: int) -> str:
    password_hash: str = bcrypt_sha256.using(rounds=rounds).hash(normalize_password(password))
    return password_hash


def verify_password(password: str, password_hash: str) -> bool:
    is_match: bool = bcrypt_sha256.verify(normalize_password(password), password_hash)
    return is_match
