"""Bearer tokens: signed JWTs that name a session row."""

import uuid

import jwt
from pydantic import SecretStr

from rozeta.accounts.models import AccountSession
from rozeta.core.errors import UnauthorizedError

ALGORITHM = "HS256"
AUDIENCE = "rozeta-app"


def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)


def encode_token(record: AccountSession, *, secret_key: SecretStr) -> str:
    claims = {"jti": str(record.id), "aud": AUDIENCE, "exp": record.expires_at}
    return jwt.encode(claims, load_signing_key(secret_key), ALGORITHM)


def decode_session_id(token: str, *, secret_key: SecretStr) -> uuid.UUID:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(secret_key),
            algorithms=[ALGORITHM],
            audience=AUDIENCE,
            options={"require": ["jti", "exp"]},
        )
        return uuid.UUID(claims["jti"])
    except (jwt.InvalidTokenError, ValueError):
        raise UnauthorizedError("The bearer token is invalid or has expired.") from None
