from urllib.parse import urlencode

from starlette.requests import Request
from starlette.responses import RedirectResponse
from starlette_admin.flash import flash

BASE_URL = "/admin"


def build_url(path: str, /, **parameters: object) -> str:
    """Return the admin's `path` with the `parameters` that are not None."""
    query = urlencode({name: value for name, value in parameters.items() if value is not None})
    return f"{BASE_URL}{path}?{query}".removesuffix("?")


def get_relative_url(request: Request) -> str:
    return f"{request.url.path}?{request.url.query}".removesuffix("?")


def redirect_with_message(request: Request, url: str, message: str) -> RedirectResponse:
    flash(request, message, "success")
    return RedirectResponse(url, status_code=303)
