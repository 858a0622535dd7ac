"""Database access from starlette-admin's async handlers.

The library's SQLAlchemy backend holds a connection across awaits and runs some statements on the
event loop. Here each operation is one transaction on one pool thread, as in the API's routes.
"""

from collections.abc import Callable
from typing import Concatenate, ParamSpec, TypeVar

from sqlalchemy.orm import Session
from starlette.concurrency import run_in_threadpool
from starlette.requests import Request

from rozeta.accounts.audit import AuditAction, record_audit_entry
from rozeta.admin.access import get_account
from rozeta.core.dependencies import get_context

ParametersT = ParamSpec("ParametersT")
ResultT = TypeVar("ResultT")


async def run_in_transaction(
    request: Request,
    operation: Callable[Concatenate[Session, ParametersT], ResultT],
    /,
    *args: ParametersT.args,
    **kwargs: ParametersT.kwargs,
) -> ResultT:
    def run_operation() -> ResultT:
        with get_context(request).session_factory() as session:
            result = operation(session, *args, **kwargs)
            session.commit()
            return result

    return await run_in_threadpool(run_operation)


def audit_request(
    session: Session, request: Request, action: AuditAction, subject: str, details: str = ""
) -> None:
    record_audit_entry(
        session,
        account_id=get_account(request).id,
        action=action,
        subject=subject,
        details=details or None,
    )
