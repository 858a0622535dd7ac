"""Refuses a write that would replace or confirm a change which its author has not seen."""

from typing import TypeVar

from rozeta.core.errors import ConflictError

ValueT = TypeVar("ValueT")


def validate_expected_value(
    *, expected: ValueT | None, previous: ValueT, saved: ValueT | None = None
) -> None:
    """The error rolls back the write of `saved`. None for `expected` skips the check."""
    # `previous` equals `saved` when a client repeats a request whose response was lost.
    if expected is not None and previous not in (expected, saved):
        raise ConflictError("The stored value differs from the request's expected value.")
