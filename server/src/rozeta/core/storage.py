"""Files under MEDIA_DIRECTORY. Only its `public` subdirectory is served at /media."""

import os
import secrets
from pathlib import Path

from starlette.responses import Response
from starlette.staticfiles import StaticFiles
from starlette.types import Scope

MEDIA_URL_PREFIX = "/media"


class FileStore:
    def __init__(self, directory: Path) -> None:
        self.directory = directory
        directory.mkdir(parents=True, exist_ok=True)

    def save_file(self, content: bytes, *, suffix: str) -> str:
        """Store `content` under a random name that ends in `suffix`, and return the name."""
        file_name = secrets.token_hex(16) + suffix
        with self.get_path(file_name).open("xb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        return file_name

    def get_path(self, file_name: str) -> Path:
        return self.directory / Path(file_name).name

    def delete_file(self, file_name: str) -> None:
        self.get_path(file_name).unlink(missing_ok=True)


class MediaStorage:
    def __init__(self, media_directory: Path) -> None:
        self.public = FileStore(media_directory / "public")
        self.private = FileStore(media_directory / "private")
        # An empty marker for each public file that was uploaded before its form was saved.
        self.pending = FileStore(media_directory / "pending")


class PublicMediaFiles(StaticFiles):
    """Serves public files with Range support. A name is never reused, so they are immutable."""

    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        response.headers["Cache-Control"] = "public, max-age=31536000, immutable"
        response.headers["X-Content-Type-Options"] = "nosniff"
        return response


def get_media_url(file_name: str) -> str:
    """Return the URL of a public file, relative to the API's origin."""
    return f"{MEDIA_URL_PREFIX}/{file_name}"
