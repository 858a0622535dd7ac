"""Maps exceptions to `{code, message}` responses."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from rozeta.core.errors import DomainError, InvalidInputError, UnauthorizedError

logger = logging.getLogger(__name__)

# Python 3.13 renamed these statuses, and a code must not depend on the interpreter.
RENAMED_STATUS_CODES = {413: "content_too_large", 416: "range_not_satisfiable"}


def create_error_response(
    status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse({"code": code, "message": message}, status_code, headers)


def get_error_code(status_code: int) -> str:
    return RENAMED_STATUS_CODES.get(status_code, HTTPStatus(status_code).name.lower())


def render_status_error(_: Request, status_code: int) -> JSONResponse:
    code = get_error_code(status_code)
    return create_error_response(status_code, code, code.replace("_", " ").title())


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_: Request, error: DomainError) -> JSONResponse:
        headers = {"WWW-Authenticate": "Bearer"} if isinstance(error, UnauthorizedError) else None
        return create_error_response(error.status_code, error.code, error.message, headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        message = "; ".join(
            f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}" for detail in error.errors()
        )
        return create_error_response(422, InvalidInputError.code, message)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = get_error_code(error.status_code)
        return create_error_response(error.status_code, code, error.detail, error.headers)

    @app.exception_handler(exc.DataError)
    async def handle_data_error(_: Request, error: exc.DataError) -> JSONResponse:
        logger.warning("PostgreSQL rejected a value: %s", error.orig)
        message = "A value is out of range or contains a NUL character."
        return create_error_response(422, InvalidInputError.code, message)

    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(exc.TimeoutError)
    async def handle_database_outage(_: Request, error: exc.SQLAlchemyError) -> JSONResponse:
        logger.error("Database unavailable: %s", error)
        return create_error_response(
            503, "database_unavailable", "The database is unavailable.", {"Retry-After": "5"}
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, _: Exception) -> JSONResponse:
        # Starlette raises the exception again after this response, and uvicorn logs it.
        return render_status_error(request, 500)
