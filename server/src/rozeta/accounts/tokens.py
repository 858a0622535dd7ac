"""Bearer tokens: signed JWTs that name a session row."""

import uuid

import jwt
from pydantic import SecretStr

from rozeta.accounts.models import AccountSession
from rozeta.core.errors import UnauthorizedError

ALGORITHM = "HS256"
AUDIENCE = "rozeta-app"


def encode_token(record: AccountSession, *, secret_key: SecretStr) -> str:
    claims = {"jti": str(record.id), "aud": AUDIENCE, "exp": record.expires_at}
    return jwt.encode(claims, secret_key.get_secret_value(), ALGORITHM)


def decode_session_id(token: str, *, secret_key: SecretStr) -> uuid.UUID:
    try:
        claims = jwt.decode(
            token,
            secret_key.get_secret_value(),
            algorithms=[ALGORITHM],
            audience=AUDIENCE,
            options={"require": ["jti", "exp"]},
        )
        return uuid.UUID(claims["jti"])
    except (jwt.InvalidTokenError, ValueError):
        raise UnauthorizedError("The bearer token is invalid or has expired.") from None
