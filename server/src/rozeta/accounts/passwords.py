"""Password rules and Argon2id hashing."""

import threading
import unicodedata

from passlib.context import CryptContext

from rozeta.core.errors import InvalidInputError

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 200
MIN_DISTINCT_CHARACTER_COUNT = 5

password_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1
)
# Bounds the memory that a burst of sign-ins takes in one process.
verification_semaphore = threading.BoundedSemaphore(4)


def validate_password(password: str, *, login: str) -> None:
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        raise InvalidInputError(
            f"password must have {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters.",
            polish=f"Hasło musi mieć od {MIN_PASSWORD_LENGTH} do {MAX_PASSWORD_LENGTH} znaków.",
            field="password",
        )
    is_repetitive = len(set(password)) < MIN_DISTINCT_CHARACTER_COUNT
    if is_repetitive or password.isdigit() or password.lower() == login:
        raise InvalidInputError(
            "password must differ from login, contain a non-digit, "
            f"and have at least {MIN_DISTINCT_CHARACTER_COUNT} distinct characters.",
            polish="To hasło łatwo odgadnąć. Najlepiej połączyć kilka słów.",
            field="password",
        )


def encode_password(password: str) -> bytes:
    # Keyboards differ in whether they send "ż" as one code point or two.
    return unicodedata.normalize("NFC", password).encode()


def hash_password(password: str) -> str:
    """Return a PHC string, which records the salt and the cost: 19 MiB and two passes."""
    return password_context.hash(encode_password(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """A `password_hash` of None costs the same work, so response times do not reveal logins."""
    with verification_semaphore:
        return password_context.verify(encode_password(password), password_hash)
