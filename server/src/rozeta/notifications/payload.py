"""Keeps a notification within the 4,096 bytes that APNs and FCM accept."""

import re

from rozeta.notifications.types import PushRequest

# More than a phone displays. JSON escaping at most doubles them.
MAX_TITLE_BYTES = 250
MAX_BODY_BYTES = 500
ELLIPSIS = "…"


def truncate_text(text: str, *, max_bytes: int) -> str:
    """Return `text` as one line of at most `max_bytes` in UTF-8, cut between characters."""
    line = re.sub(r"[\x00-\x20]+", " ", text).strip()
    encoded_line = line.encode()
    if len(encoded_line) <= max_bytes:
        return line
    return encoded_line[: max_bytes - len(ELLIPSIS.encode())].decode(errors="ignore") + ELLIPSIS


def build_alert(request: PushRequest) -> dict[str, str]:
    return {
        "title": truncate_text(request.title, max_bytes=MAX_TITLE_BYTES),
        "body": truncate_text(request.body, max_bytes=MAX_BODY_BYTES),
    }
