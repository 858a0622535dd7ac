"""Content revisions: one counter per public resource, incremented by each commit that writes it."""

from collections.abc import Iterable
from datetime import UTC, datetime

from sqlalchemy import BigInteger, bindparam, event, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, ORMExecuteState, Session, SessionTransaction, mapped_column

from rozeta.core.clock import get_now
from rozeta.core.database import Base
from rozeta.core.resources import PublicResource

Revisions = dict[PublicResource, int]

CHANGED_RESOURCES_KEY = "changed_resources"
NEVER_UPDATED = datetime(1970, 1, 1, tzinfo=UTC)


class ContentRevision(Base):
    __tablename__ = "content_revisions"

    resource: Mapped[PublicResource] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[datetime]


# Built once, because every list runs it.
UPDATED_AT_QUERY = select(ContentRevision.updated_at).filter_by(resource=bindparam("resource"))


def read_revisions(session: Session) -> Revisions:
    return {row.resource: row.revision for row in session.scalars(select(ContentRevision))}


def get_updated_at(session: Session, resource: PublicResource) -> datetime:
    """Return the time of the last write to `resource`, which is a list's `updatedAt`."""
    return session.scalar(UPDATED_AT_QUERY, {"resource": resource}) or NEVER_UPDATED


def mark_changed(session: Session, resources: Iterable[PublicResource | None]) -> None:
    """Increment the revision of each of `resources` when `session` commits."""
    changed_resources = session.info.setdefault(CHANGED_RESOURCES_KEY, set())
    changed_resources.update(filter(None, resources))
    # Streams have no table; they are computed from the parishes and their Mass times.
    if PublicResource.PARISHES in changed_resources:
        changed_resources.add(PublicResource.STREAMS)


@event.listens_for(Session, "after_flush")
def track_flushed_records(session: Session, _: object) -> None:
    records = (*session.new, *session.deleted, *filter(session.is_modified, session.dirty))
    mark_changed(session, (record.public_resource for record in records))


@event.listens_for(Session, "do_orm_execute")
def track_bulk_statement(state: ORMExecuteState) -> None:
    if (state.is_insert or state.is_update or state.is_delete) and state.bind_mapper:
        mark_changed(state.session, [state.bind_mapper.class_.public_resource])


@event.listens_for(Session, "before_commit")
def increment_revisions(session: Session) -> None:
    if session.in_nested_transaction():
        return
    session.flush()
    # A fixed lock order prevents a deadlock between two committing writers.
    for resource in sorted(session.info.pop(CHANGED_RESOURCES_KEY, ())):
        now = get_now()
        session.execute(
            insert(ContentRevision)
            .values(resource=resource, revision=1, updated_at=now)
            .on_conflict_do_update(
                index_elements=[ContentRevision.resource],
                set_={"revision": ContentRevision.revision + 1, "updated_at": now},
            )
        )


@event.listens_for(Session, "after_transaction_end")
def discard_changed_resources(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(CHANGED_RESOURCES_KEY, None)
