"""Response headers, cookie flags, upload limits and error pages."""

import logging
from urllib.parse import urlsplit

from sqlalchemy import exc
from starlette.exceptions import HTTPException
from starlette.middleware.base import BaseHTTPMiddleware, RequestResponseEndpoint
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.requests import Request
from starlette.responses import Response
from starlette.templating import Jinja2Templates
from starlette.types import ASGIApp, Receive, Scope, Send

from rozeta.admin.urls import BASE_URL
from rozeta.core.errors import DomainError

logger = logging.getLogger(__name__)

MAX_UPLOAD_BYTES = 64 * 1024 * 1024
LOGIN_PATH = f"{BASE_URL}/login"
LOGOUT_PATH = f"{BASE_URL}/logout"
LOOPBACK_HOSTNAMES = ("localhost", "127.0.0.1", "::1")
SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'self'; img-src 'self' data: blob:; style-src 'self' 'unsafe-inline'; "
        "object-src 'none'; base-uri 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}
STATUS_MESSAGES = {
    400: "Adres strony albo wysłane dane są nieprawidłowe.",
    403: "Twoje konto nie ma dostępu do tej strony.",
    404: "Nie ma takiej strony.",
    413: f"Wysłane pliki mają razem ponad {MAX_UPLOAD_BYTES // 2**20} MB. Dodaj je po kilka.",
    500: "Wystąpił błąd serwera. Jeśli się powtarza, zawiadom administratora.",
    503: "Baza danych jest chwilowo niedostępna. Odśwież stronę za chwilę.",
}
CSRF_ERROR_MESSAGE = "Formularz wygasł. Wróć do niego, odśwież stronę i wyślij go ponownie."


def is_static_request(request: Request) -> bool:
    return request.url.path.startswith(f"{BASE_URL}/static/")


def render_error_page(request: Request, status_code: int, message: str | None = None) -> Response:
    templates: Jinja2Templates = request.app.state.templates
    context = {"message": message or STATUS_MESSAGES.get(status_code, STATUS_MESSAGES[400])}
    return templates.TemplateResponse(request, "error.html", context, status_code)


def render_exception(request: Request, error: Exception) -> Response:
    match error:
        case DomainError():
            return render_error_page(request, error.status_code, error.polish)
        case HTTPException():
            return render_error_page(request, error.status_code)
        case exc.DataError():
            return render_error_page(request, 400)
        case exc.OperationalError() | exc.TimeoutError():
            logger.error("Database unavailable: %s", error)
            return render_error_page(request, 503)
    logger.error("%s %s failed.", request.method, request.url.path, exc_info=error)
    return render_error_page(request, 500)


def is_expired_submission(request: Request, response: Response) -> bool:
    """Following the redirect to the sign-in page would discard the submitted form."""
    return (
        request.method == "POST"
        and request.url.path not in (LOGIN_PATH, LOGOUT_PATH)
        and urlsplit(response.headers.get("Location", "")).path == LOGIN_PATH
    )


class ErrorPageMiddleware(BaseHTTPMiddleware):
    """Unlike an exception handler, it also covers the library's CSRF and sign-in middleware."""

    async def dispatch(self, request: Request, call_next: RequestResponseEndpoint) -> Response:
        try:
            response = await call_next(request)
        except Exception as error:
            return render_exception(request, error)
        # Only the CSRF middleware refuses in plain text.
        is_plain_text = response.headers.get("Content-Type", "").startswith("text/plain")
        if response.status_code == 403 and is_plain_text:
            return render_error_page(request, 403, CSRF_ERROR_MESSAGE)
        if is_expired_submission(request, response):
            templates: Jinja2Templates = request.app.state.templates
            return templates.TemplateResponse(request, "session_expired.html", status_code=401)
        return response


class SecurityHeadersMiddleware(BaseHTTPMiddleware):
    async def dispatch(self, request: Request, call_next: RequestResponseEndpoint) -> Response:
        response = await call_next(request)
        response.headers.update(SECURITY_HEADERS)
        response.headers["Cache-Control"] = "no-cache" if is_static_request(request) else "no-store"
        if request.url.scheme == "https" or request.url.hostname not in LOOPBACK_HOSTNAMES:
            cookies = response.headers.getlist("Set-Cookie")
            del response.headers["Set-Cookie"]
            for cookie in cookies:
                response.headers.append("Set-Cookie", f"{cookie.removesuffix('; Secure')}; Secure")
        return response


class UploadLimitMiddleware:
    """Raises the API's body limit for requests with a validly signed session cookie."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app
        self.upload_app = RequestBodyLimitMiddleware(app, max_body_size=MAX_UPLOAD_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        app = self.select_upload_app(Request(scope)) if scope.get("session") else self.app
        await app(scope, receive, send)

    def select_upload_app(self, request: Request) -> ASGIApp:
        content_length = int(request.headers.get("Content-Length", 0))
        if content_length <= MAX_UPLOAD_BYTES:
            return self.upload_app
        # The page reads no body. Under a lower limit, Starlette replaces it with English text.
        page = render_error_page(request, 413)
        return RequestBodyLimitMiddleware(page, max_body_size=content_length)
