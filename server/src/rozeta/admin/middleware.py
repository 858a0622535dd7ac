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
from rozeta.core.schemas import MAX_BODY_BYTES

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
STATUS_TITLES = {
    403: "Brak dostępu",
    404: "Nie znaleziono",
    413: "Za duże pliki",
    503: "Chwilowa przerwa",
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


def render_expired_session_page(request: Request, status_code: int) -> Response:
    templates: Jinja2Templates = request.app.state.templates
    return templates.TemplateResponse(request, "session_expired.html", status_code=status_code)


def render_error_page(request: Request, status_code: int, message: str | None = None) -> Response:
    if status_code == 413 and not request.session:
        # Signing in raises the body limit, so the same form can then be sent again.
        return render_expired_session_page(request, status_code)
    templates: Jinja2Templates = request.app.state.templates
    context = {
        "title": STATUS_TITLES.get(status_code, "Nie udało się"),
        "message": message or STATUS_MESSAGES.get(status_code, STATUS_MESSAGES[400]),
    }
    return templates.TemplateResponse(request, "error.html", context, status_code)


def render_refusal(request: Request, status_code: int) -> Response:
    """Render a plain-text refusal: a 403 of the CSRF middleware, or a 413 of the body limit."""
    message = CSRF_ERROR_MESSAGE if status_code == 403 else None
    return render_error_page(request, status_code, message)


def render_exception(request: Request, error: Exception) -> Response:
    match error:
        # BaseHTTPMiddleware wraps an exception from reading the body in a group.
        case ExceptionGroup(exceptions=[cause]):
            return render_exception(request, cause)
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
        if is_expired_submission(request, response):
            return render_expired_session_page(request, 401)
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
    """Allows a body above the API's limit only with a validly signed session cookie."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        max_body_bytes = MAX_UPLOAD_BYTES if scope.get("session") else MAX_BODY_BYTES
        await RequestBodyLimitMiddleware(self.app, max_body_bytes)(scope, receive, send)
