"""The Polish web page on which an e-mailed link sets a password."""

from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader

from rozeta.accounts.password_links import (
    PASSWORD_PAGE_PATH,
    get_password_link,
    redeem_password_link,
)
from rozeta.accounts.passwords import MIN_PASSWORD_LENGTH
from rozeta.core.dependencies import Database
from rozeta.core.errors import InvalidInputError, NotFoundError

PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
    ),
}

router = APIRouter(include_in_schema=False)
templates = Environment(loader=PackageLoader("rozeta.accounts"), autoescape=True)


def render_page(name: str, *, status_code: int = 200, **context: object) -> HTMLResponse:
    html = templates.get_template(name).render(min_password_length=MIN_PASSWORD_LENGTH, **context)
    return HTMLResponse(html, status_code, PAGE_HEADERS)


def require_confirmation(password: str, confirmation: str) -> None:
    if password != confirmation:
        raise InvalidInputError(
            "password and confirmation differ.", polish="Hasła nie są takie same."
        )


@router.get(PASSWORD_PAGE_PATH)
def show_password_form(database: Database, token: str = "") -> HTMLResponse:
    try:
        with database() as session:
            return render_page("form.html", link=get_password_link(session, token=token))
    except NotFoundError:
        return render_page("expired.html", status_code=410)


@router.post(PASSWORD_PAGE_PATH)
def submit_password_form(
    database: Database,
    token: str = "",
    password: Annotated[str, Form()] = "",
    confirmation: Annotated[str, Form()] = "",
) -> HTMLResponse:
    try:
        with database() as session:
            link = get_password_link(session, token=token)
        require_confirmation(password, confirmation)
        with database.begin() as session:
            redeem_password_link(session, token=token, password=password)
    except NotFoundError:
        return render_page("expired.html", status_code=410)
    except InvalidInputError as error:
        return render_page("form.html", status_code=422, link=link, error=error.polish)
    return render_page("saved.html", account=link.account)
