"""Assembles starlette-admin."""

import logging
from dataclasses import replace
from pathlib import Path

from fastapi import FastAPI
from starlette.exceptions import HTTPException
from starlette.middleware import Middleware
from starlette.middleware.sessions import SessionMiddleware
from starlette_admin.base import BaseAdmin

from rozeta.accounts.models import ROLE_LABELS
from rozeta.admin import formatting, middleware
from rozeta.admin.auth import AccountAuthProvider
from rozeta.admin.menu import create_menu, list_tabs
from rozeta.admin.records.routes import RecordRoutes
from rozeta.admin.translations import register_polish_locale
from rozeta.admin.urls import BASE_URL, build_url, get_relative_url
from rozeta.admin.views.dashboard import DashboardPage
from rozeta.admin.views.form_support import FormSupportRoutes
from rozeta.admin.views.password_reset import PasswordResetPage
from rozeta.core.database import create_database_engine, create_session_factory
from rozeta.core.dependencies import AppContext
from rozeta.core.plain_text_errors import PlainTextErrorMiddleware
from rozeta.core.storage import get_media_url

PACKAGE_DIRECTORY = Path(__file__).parent
POOL_SIZE = 4
# The library's own actions, imports and lookups would bypass the services and the audit log.
UNUSED_ROUTE_PREFIXES = ("/_api/", "/_files/", "/{key}/detail")
TEMPLATE_GLOBALS = {
    "build_url": build_url,
    "get_relative_url": get_relative_url,
    "get_media_url": get_media_url,
    "format_value": formatting.format_value,
    "format_weekday_date": formatting.format_weekday_date,
    "list_tabs": list_tabs,
    "ROLE_LABELS": ROLE_LABELS,
    "MAX_UPLOAD_BYTES": middleware.MAX_UPLOAD_BYTES,
}


def create_admin(context: AppContext) -> BaseAdmin:
    # Below this level, the library logs typed logins and search terms with client addresses.
    logging.getLogger("starlette_admin").setLevel(logging.ERROR)
    secret_key = context.settings.secret_key.get_secret_value()
    admin = BaseAdmin(
        title="Rozeta",
        base_url=BASE_URL,
        templates_dir=str(PACKAGE_DIRECTORY / "templates"),
        static_dir=str(PACKAGE_DIRECTORY / "static"),
        index_view=DashboardPage(),
        auth_provider=AccountAuthProvider(),
        secret_key=secret_key,
        i18n_config=register_polish_locale(),
        timezone_config=None,
        middlewares=[
            Middleware(middleware.SecurityHeadersMiddleware),
            Middleware(
                SessionMiddleware,
                secret_key=secret_key,
                session_cookie="rozeta_admin",
                path=BASE_URL,
                max_age=None,
            ),
            Middleware(PlainTextErrorMiddleware, render_error=middleware.render_refusal),
            Middleware(middleware.UploadLimitMiddleware),
            Middleware(middleware.ErrorPageMiddleware),
        ],
    )
    admin.routes = [
        route for route in admin.routes if not route.path.startswith(UNUSED_ROUTE_PREFIXES)
    ]
    menu = create_menu(context)
    record_routes = RecordRoutes(view for group in menu for view in group.views)
    for view in (record_routes, FormSupportRoutes(), PasswordResetPage(), *menu):
        admin.add_view(view)
    admin.templates.env.globals.update(TEMPLATE_GLOBALS, menu=menu)
    return admin


def mount_admin(app: FastAPI, context: AppContext) -> None:
    """Mount the admin at /admin. Its own pool keeps a long import from delaying the API."""
    engine = create_database_engine(context.settings.database_url, pool_size=POOL_SIZE)
    app.router.add_event_handler("shutdown", engine.dispose)
    admin = create_admin(context)
    admin.mount_to(app)
    admin.app.add_exception_handler(HTTPException, middleware.render_exception)
    admin.app.state.context = replace(context, session_factory=create_session_factory(engine))
    admin.app.state.templates = admin.templates
