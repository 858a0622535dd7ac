"""Obligations, the cash office and the notice board."""

from collections.abc import Iterable, Sequence
from datetime import date
from typing import TypeVar

from sqlalchemy import Select, func, select, tuple_
from sqlalchemy.orm import InstrumentedAttribute, Session

from rozeta.core.clock import get_now, get_today
from rozeta.core.errors import InvalidInputError
from rozeta.curia import schemas
from rozeta.curia.models import CashEntry, Notice, Obligation

CASH_PAGE_SIZE = 100
NOTICE_PAGE_SIZE = 30

RecordT = TypeVar("RecordT", CashEntry, Notice)


def assign_obligation(
    session: Session,
    *,
    clergy_ids: Iterable[int],
    title: str,
    due_date: date,
    description: str | None = None,
) -> list[Obligation]:
    """Create the obligation for each of `clergy_ids` that lacks this `title` and `due_date`."""
    assigned_ids = session.scalars(
        select(Obligation.clergy_id).filter_by(title=title.strip(), due_date=due_date)
    )
    obligations = [
        Obligation(clergy_id=clergy_id, title=title, due_date=due_date, description=description)
        for clergy_id in sorted(set(clergy_ids) - set(assigned_ids))
    ]
    session.add_all(obligations)
    return obligations


def list_obligations(session: Session, *, clergy_id: int) -> list[schemas.Obligation]:
    """Return the pending obligations from the most urgent, then the done ones from the latest."""
    obligations = session.scalars(
        select(Obligation)
        .filter_by(clergy_id=clergy_id)
        .order_by(Obligation.due_date, Obligation.id)
    ).all()
    pending = [obligation for obligation in obligations if not obligation.is_done]
    done = [obligation for obligation in reversed(obligations) if obligation.is_done]
    today = get_today()
    return [
        schemas.Obligation(
            id=obligation.id,
            title=obligation.title,
            description=obligation.description,
            due_date=obligation.due_date,
            state=obligation.get_state(today),
        )
        for obligation in pending + done
    ]


def load_page(
    session: Session,
    query: Select[RecordT],
    *,
    sort_column: InstrumentedAttribute[date],
    id_column: InstrumentedAttribute[int],
    cursor: str | None,
    page_size: int,
) -> tuple[Sequence[RecordT], str | None]:
    """Return one page from the newest row, and the next cursor, which is its last row's id."""
    if cursor is not None:
        cursor_row = session.execute(
            query.with_only_columns(sort_column, id_column).where(id_column == int(cursor))
        ).first()
        if cursor_row is None:
            raise InvalidInputError(f"cursor={cursor} is not in the list; reload its first page.")
        query = query.where(tuple_(sort_column, id_column) < tuple(cursor_row))
    query = query.order_by(sort_column.desc(), id_column.desc()).limit(page_size + 1)
    records = session.scalars(query).all()
    page = records[:page_size]
    return page, str(page[-1].id) if len(records) > page_size else None


def get_cash_page(session: Session, *, clergy_id: int, cursor: str | None) -> schemas.CashPage:
    entries, next_cursor = load_page(
        session,
        select(CashEntry).filter_by(clergy_id=clergy_id),
        sort_column=CashEntry.date,
        id_column=CashEntry.id,
        cursor=cursor,
        page_size=CASH_PAGE_SIZE,
    )
    total = session.scalar(
        select(func.sum(CashEntry.amount)).where(CashEntry.clergy_id == clergy_id)
    )
    return schemas.CashPage(
        items=entries, balance=total or 0, next_cursor=next_cursor, updated_at=get_now()
    )


def get_notice_page(session: Session, *, cursor: str | None) -> schemas.NoticePage:
    notices, next_cursor = load_page(
        session,
        select(Notice).where(Notice.posted_at <= get_now()),
        sort_column=Notice.posted_at,
        id_column=Notice.id,
        cursor=cursor,
        page_size=NOTICE_PAGE_SIZE,
    )
    return schemas.NoticePage(items=notices, next_cursor=next_cursor, updated_at=get_now())
