"""Retreat seats and the waitlist. Every write holds the retreat's row lock."""

from collections.abc import Sequence
from datetime import date

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from rozeta.accounts.models import Account
from rozeta.clergy.models import Clergy
from rozeta.core.clock import get_today
from rozeta.core.errors import ConflictError, InvalidInputError, NotFoundError
from rozeta.core.outbox import enqueue_mail
from rozeta.core.text import format_day_month
from rozeta.curia import schemas
from rozeta.curia.models import Retreat, RetreatRegistration
from rozeta.curia.types import RegistrationState


def lock_retreat(session: Session, *, retreat_id: int) -> Retreat:
    retreat = session.get(Retreat, retreat_id, with_for_update=True, populate_existing=True)
    if retreat is None:
        raise NotFoundError(f"Retreat {retreat_id} does not exist.")
    return retreat


def lock_open_retreat(session: Session, *, retreat_id: int) -> Retreat:
    retreat = lock_retreat(session, retreat_id=retreat_id)
    if not retreat.is_open(get_today()):
        raise ConflictError(
            f"Registration for retreat {retreat_id} closed on {retreat.start_date}.",
            polish="Zapisy na te rekolekcje są już zamknięte.",
        )
    return retreat


def count_registered(session: Session, *, retreat_id: int) -> int:
    query = select(func.count()).where(
        RetreatRegistration.retreat_id == retreat_id,
        RetreatRegistration.state == RegistrationState.REGISTERED,
    )
    return session.scalars(query).one()


def register_for_retreat(session: Session, *, retreat_id: int, clergy_id: int) -> Retreat:
    """A repeated call keeps the priest's seat or waitlist position."""
    retreat = lock_open_retreat(session, retreat_id=retreat_id)
    keys = {"retreat_id": retreat_id, "clergy_id": clergy_id}
    if session.scalar(select(RetreatRegistration.id).filter_by(**keys)) is None:
        has_free_seat = count_registered(session, retreat_id=retreat_id) < retreat.capacity
        state = RegistrationState.REGISTERED if has_free_seat else RegistrationState.WAITLIST
        session.add(RetreatRegistration(state=state, **keys))
    return retreat


def cancel_registration(session: Session, *, retreat_id: int, clergy_id: int) -> Retreat:
    retreat = lock_open_retreat(session, retreat_id=retreat_id)
    session.execute(
        delete(RetreatRegistration).filter_by(retreat_id=retreat_id, clergy_id=clergy_id)
    )
    promote_from_waitlist(session, retreat=retreat)
    return retreat


def promote_from_waitlist(session: Session, *, retreat: Retreat) -> None:
    free_seat_count = retreat.capacity - count_registered(session, retreat_id=retreat.id)
    registrations = session.scalars(
        select(RetreatRegistration)
        .filter_by(retreat_id=retreat.id, state=RegistrationState.WAITLIST)
        .order_by(RetreatRegistration.id)
        .limit(max(free_seat_count, 0))
    )
    for registration in registrations.all():
        registration.state = RegistrationState.REGISTERED
        send_promotion_mail(session, retreat=retreat, clergy_id=registration.clergy_id)


def send_promotion_mail(session: Session, *, retreat: Retreat, clergy_id: int) -> None:
    recipient = session.scalar(
        select(func.coalesce(Account.email, Clergy.email))
        .outerjoin_from(Clergy, Account)
        .where(Clergy.id == clergy_id)
    )
    if recipient is None:
        return
    enqueue_mail(
        session,
        recipient=recipient,
        subject=f"Jest miejsce: {retreat.title}",
        body=(
            "Szczęść Boże!\n\n"
            f"Zwolniło się miejsce na rekolekcjach „{retreat.title}”, które rozpoczynają się "
            f"{format_day_month(retreat.start_date)} {retreat.start_date.year} r. "
            "Zgłoszenie Księdza przenieśliśmy z listy rezerwowej na listę uczestników.\n\n"
            "Jeśli nie może Ksiądz przyjechać, prosimy o rezygnację w aplikacji Rozeta."
        ),
    )


def save_retreat(
    session: Session,
    *,
    retreat_id: int | None = None,
    title: str,
    start_date: date,
    end_date: date,
    capacity: int,
    place: str | None = None,
    description: str | None = None,
) -> Retreat:
    """Create a retreat, or update `retreat_id`. Added seats go to the waitlist."""
    if end_date < start_date:
        raise InvalidInputError(
            f"end_date={end_date} is before start_date={start_date}.",
            polish="Koniec rekolekcji nie może być przed ich początkiem.",
            field="end_date",
        )
    retreat = Retreat()
    if retreat_id is not None:
        retreat = lock_retreat(session, retreat_id=retreat_id)
        registered_count = count_registered(session, retreat_id=retreat_id)
        if capacity < registered_count:
            raise InvalidInputError(
                f"capacity={capacity} is below the {registered_count} seats that are taken.",
                polish=f"Zajęte miejsca: {registered_count}. Najpierw wypisz część uczestników.",
                field="capacity",
            )
    retreat.title = title
    retreat.start_date = start_date
    retreat.end_date = end_date
    retreat.capacity = capacity
    retreat.place = place
    retreat.description = description
    session.add(retreat)
    session.flush()
    if retreat.is_open(get_today()):
        promote_from_waitlist(session, retreat=retreat)
    return retreat


def serialize_retreats(
    session: Session, *, retreats: Sequence[Retreat], clergy_id: int
) -> list[schemas.Retreat]:
    """Add the seat counts and the registration of `clergy_id`, in one query."""
    rosters: dict[tuple[int, RegistrationState], list[int]] = {}
    registrations = session.execute(
        select(
            RetreatRegistration.retreat_id, RetreatRegistration.state, RetreatRegistration.clergy_id
        )
        .where(RetreatRegistration.retreat_id.in_([retreat.id for retreat in retreats]))
        .order_by(RetreatRegistration.id)
    )
    for row in registrations:
        rosters.setdefault((row.retreat_id, row.state), []).append(row.clergy_id)
    return [
        serialize_retreat(
            retreat,
            registered_ids=rosters.get((retreat.id, RegistrationState.REGISTERED), []),
            waitlist_ids=rosters.get((retreat.id, RegistrationState.WAITLIST), []),
            clergy_id=clergy_id,
        )
        for retreat in retreats
    ]


def serialize_retreat(
    retreat: Retreat, *, registered_ids: list[int], waitlist_ids: list[int], clergy_id: int
) -> schemas.Retreat:
    state, waitlist_position = RegistrationState.NONE, None
    if clergy_id in registered_ids:
        state = RegistrationState.REGISTERED
    elif clergy_id in waitlist_ids:
        state, waitlist_position = RegistrationState.WAITLIST, waitlist_ids.index(clergy_id) + 1
    return schemas.Retreat(
        id=retreat.id,
        title=retreat.title,
        description=retreat.description,
        place=retreat.place,
        start=retreat.start_date,
        end=retreat.end_date,
        capacity=retreat.capacity,
        registered=len(registered_ids),
        my_registration=state,
        waitlist_position=waitlist_position,
        is_open=retreat.is_open(get_today()),
    )


def list_retreats(session: Session, *, clergy_id: int) -> list[schemas.Retreat]:
    """Return the open retreats, and those in progress in which the priest has a seat."""
    retreats = session.scalars(
        select(Retreat)
        .where(Retreat.end_date >= get_today())
        .order_by(Retreat.start_date, Retreat.id)
    )
    return [
        retreat
        for retreat in serialize_retreats(session, retreats=retreats.all(), clergy_id=clergy_id)
        if retreat.is_open or retreat.my_registration is RegistrationState.REGISTERED
    ]
