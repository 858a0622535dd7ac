"""Field rules that models, importers and forms share."""

import re

from rozeta.core.errors import InvalidInputError

MAX_NAME_LENGTH = 200
TIME_OF_DAY = re.compile(r"([01]?[0-9]|2[0-3])[:.]([0-5][0-9])|(24)[:.](00)")
PHONE_NUMBER = re.compile(r"\+?(?:[ ()./-]*[0-9]){7,15}")
EMAIL_ADDRESS = re.compile(r"[\w.+-]+@[\w-]+(?:\.[\w-]+)+")
WEB_ADDRESS = re.compile(r"(https?://)?[\w-]+(?:\.[\w-]+)+(?::\d{1,5})?(?:[/?#]\S*)?", re.I)


def validate_optional_text(
    value: str | None, *, field: str, max_length: int = MAX_NAME_LENGTH
) -> str | None:
    """Return the stripped `value`, or None when it is blank."""
    text = (value or "").strip()
    if len(text) > max_length:
        raise InvalidInputError(
            f"{field} has {len(text)} characters; the limit is {max_length}.",
            polish=f"Skróć tekst do {max_length} znaków.",
            field=field,
        )
    return text or None


def validate_required_text(
    value: str | None, *, field: str, max_length: int = MAX_NAME_LENGTH
) -> str:
    text = validate_optional_text(value, field=field, max_length=max_length)
    if text is None:
        raise InvalidInputError(f"{field} is required.", polish="Uzupełnij to pole.", field=field)
    return text


def validate_range(value: float | None, *, field: str, minimum: int, maximum: int) -> None:
    if value is not None and not minimum <= value <= maximum:
        raise InvalidInputError(
            f"{field}={value} is outside the range {minimum} to {maximum}.",
            polish=f"Podaj wartość od {minimum} do {maximum}.",
            field=field,
        )


def validate_coordinate(value: float | None, *, field: str) -> None:
    """Require a point in Poland, which also catches a swapped latitude and longitude."""
    minimum, maximum = (49, 55) if field == "latitude" else (14, 25)
    validate_range(value, field=field, minimum=minimum, maximum=maximum)


def validate_coordinate_pair(**coordinates: float | None) -> None:
    """Require both or neither of the two `coordinates`, which are keyed by field name."""
    empty_fields = [field for field, value in coordinates.items() if value is None]
    if len(empty_fields) == 1:
        raise InvalidInputError(
            f"{' and '.join(coordinates)} must both be set or both be empty.",
            polish="Podaj obie współrzędne albo zostaw obie puste.",
            field=empty_fields[0],
        )


def normalize_time(value: str, *, field: str = "time") -> str:
    """Return "7.00" or "7:00" as "07:00". "24:00" is the midnight that ends the day."""
    match = TIME_OF_DAY.fullmatch(value.strip())
    if match is None:
        raise InvalidInputError(
            f"{field}={value!r} is not a time from 0:00 to 24:00.",
            polish="Podaj godzinę od 0:00 do 24:00, np. 7:30.",
            field=field,
        )
    hour, minute = filter(None, match.groups())
    return f"{int(hour):02}:{minute}"


def validate_phone(value: str | None, *, field: str = "phone") -> str | None:
    text = validate_optional_text(value, field=field)
    if text and not PHONE_NUMBER.fullmatch(" ".join(text.split())):
        raise InvalidInputError(
            f"{field} must be one phone number of 7 to 15 digits.",
            polish="Podaj jeden numer telefonu, np. 84 664 00 00.",
            field=field,
        )
    return text and " ".join(text.split())


def validate_email(value: str | None, *, field: str = "email") -> str | None:
    text = validate_optional_text(value, field=field)
    if text and not EMAIL_ADDRESS.fullmatch(text):
        raise InvalidInputError(
            f"{field} must be one e-mail address.", polish="Podaj jeden adres e-mail.", field=field
        )
    return text


def normalize_web_address(value: str | None, *, field: str) -> str | None:
    """Return an HTTP(S) URL. An address without a scheme gets "https://"."""
    text = validate_optional_text(value, field=field, max_length=500)
    if text is None:
        return None
    match = WEB_ADDRESS.fullmatch(text)
    if match is None:
        raise InvalidInputError(
            f"{field} must be an HTTP or HTTPS URL.",
            polish="Podaj adres strony, np. https://parafia.example.org.",
            field=field,
        )
    return text if match[1] else f"https://{text}"
