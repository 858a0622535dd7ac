"""Domain errors that the API, the admin, the CLI and the importers each present."""

from typing import ClassVar


class DomainError(Exception):
    """`message` is for API clients and operators; the admin shows `polish` beside `field`."""

    status_code: ClassVar[int] = 400
    code: ClassVar[str] = "bad_request"
    default_polish: ClassVar[str] = "Nie udało się wykonać tej operacji."

    def __init__(
        self, message: str, *, polish: str | None = None, field: str | None = None
    ) -> None:
        super().__init__(message)
        self.message = message
        self.polish = polish or self.default_polish
        self.field = field


class UnauthorizedError(DomainError):
    status_code = 401
    code = "unauthorized"
    default_polish = "Zaloguj się ponownie."


class ForbiddenError(DomainError):
    status_code = 403
    code = "forbidden"
    default_polish = "Nie masz uprawnień do tej operacji."


class NotFoundError(DomainError):
    status_code = 404
    code = "not_found"
    default_polish = "Nie znaleziono takiego wpisu."


class ConflictError(DomainError):
    status_code = 409
    code = "conflict"
    default_polish = "Ta zmiana jest sprzeczna z zapisanymi danymi."


class InvalidInputError(DomainError, ValueError):
    """Also a ValueError, so that Pydantic validators can raise it."""

    status_code = 422
    code = "invalid_input"
    default_polish = "Nieprawidłowa wartość."


class RateLimitError(DomainError):
    status_code = 429
    code = "rate_limited"
    default_polish = "Zbyt wiele prób. Spróbuj ponownie za kilka minut."
