"""Validates uploaded recordings of the readings."""

from rozeta.core.errors import InvalidInputError
from rozeta.core.storage import MediaStorage

MAX_AUDIO_BYTES = 50 * 1024 * 1024
ID3_HEADER_LENGTH = 10


def skip_id3_tag(content: bytes) -> bytes:
    if not content.startswith(b"ID3"):
        return content
    # The tag's length is stored in four bytes of seven bits each.
    tag_length = sum(byte << 7 * index for index, byte in enumerate(reversed(content[6:10])))
    return content[ID3_HEADER_LENGTH + tag_length :].lstrip(b"\0")


def is_mp3(content: bytes) -> bool:
    """Test for a frame header: eleven sync bits, any version, and layer III."""
    return int.from_bytes(skip_id3_tag(content)[:2]) & 0xFFE6 == 0xFFE2


def is_m4a(content: bytes) -> bool:
    """Test for an MP4 container with an AAC track."""
    return content[4:8] == b"ftyp" and b"mp4a" in content


def save_audio(storage: MediaStorage, *, content: bytes) -> str:
    """Validate and store `content`, and return its `file_name`."""
    if len(content) > MAX_AUDIO_BYTES or not (is_mp3(content) or is_m4a(content)):
        raise InvalidInputError(
            f"content must be MP3 or M4A audio of at most {MAX_AUDIO_BYTES} bytes.",
            polish=f"Wybierz nagranie MP3 albo M4A o wielkości do {MAX_AUDIO_BYTES // 2**20} MB.",
        )
    return storage.public.save_file(content, suffix=".m4a" if is_m4a(content) else ".mp3")
