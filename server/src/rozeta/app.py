"""The FastAPI application factory."""

from importlib.metadata import version

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import Receive, Scope, Send

from rozeta.admin.app import mount_admin
from rozeta.admin.urls import BASE_URL as ADMIN_URL
from rozeta.core.cached_route import CacheHitMiddleware
from rozeta.core.database import SessionFactory, create_database_engine, create_session_factory
from rozeta.core.dependencies import AppContext
from rozeta.core.error_handlers import add_error_handlers, render_status_error
from rozeta.core.garbage_collection import reduce_garbage_collection
from rozeta.core.plain_text_errors import PlainTextErrorMiddleware
from rozeta.core.response_cache import ResponseCache
from rozeta.core.schemas import MAX_BODY_BYTES, ErrorResponse
from rozeta.core.storage import MEDIA_URL_PREFIX, MediaStorage, PublicMediaFiles
from rozeta.routers import ROUTERS
from rozeta.settings import Settings, load_settings

# Without `content`, a route that returns a file would document its errors as that file type.
ERROR_RESPONSE = {
    "model": ErrorResponse,
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}},
}


class ApiBodyLimitMiddleware(RequestBodyLimitMiddleware):
    """Skips the admin, whose own limit depends on its session."""

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope.get("path", "").startswith(f"{ADMIN_URL}/"):
            await self.app(scope, receive, send)
        else:
            await super().__call__(scope, receive, send)


def get_operation_id(route: APIRoute) -> str:
    """Name the generated client's function after the route function."""
    return to_camel(route.name)


def create_api() -> FastAPI:
    """Create the routes without their collaborators, which suffices for the OpenAPI export."""
    app = FastAPI(
        title="Rozeta",
        version=version("rozeta"),
        generate_unique_id_function=get_operation_id,
        responses={"4XX": ERROR_RESPONSE, 503: ERROR_RESPONSE},
        # Both documentation pages load their scripts from other hosts.
        docs_url=None,
        redoc_url=None,
        # FastAPI would otherwise look for OpenTelemetry providers on every request.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    add_error_handlers(app)
    app.add_middleware(ApiBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.add_middleware(PlainTextErrorMiddleware, render_error=render_status_error)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(
    settings: Settings,
    *,
    session_factory: SessionFactory,
    response_cache: ResponseCache | None = None,
) -> FastAPI:
    context = AppContext(
        settings=settings,
        session_factory=session_factory,
        storage=MediaStorage(settings.media_directory),
        response_cache=response_cache or ResponseCache(session_factory),
    )
    app = create_api()
    app.state.context = context
    app.add_middleware(CacheHitMiddleware, cache=context.response_cache)
    app.mount(MEDIA_URL_PREFIX, PublicMediaFiles(directory=context.storage.public.directory))
    mount_admin(app, context)
    return app


def create_production_app() -> FastAPI:
    reduce_garbage_collection()
    settings = load_settings(Settings)
    engine = create_database_engine(settings.database_url)
    return create_app(settings, session_factory=create_session_factory(engine))
