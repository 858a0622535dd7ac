from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session, selectinload
from starlette.requests import Request
from starlette.responses import Response
from starlette_admin.routing import route

from rozeta.admin.access import EDITORS
from rozeta.admin.formatting import WEEKDAY_LABELS
from rozeta.admin.page_view import PageView
from rozeta.admin.transactions import run_in_transaction
from rozeta.admin.views.parishes import STREAM_STATE_LABELS
from rozeta.admin.views.schedule import describe_conditions, describe_override, format_time_range
from rozeta.core.clock import get_now, get_today, iterate_dates
from rozeta.core.errors import NotFoundError
from rozeta.parishes import types
from rozeta.parishes.models import DayOverride, MassTime, Parish
from rozeta.parishes.occurrences import resolve_mass_occurrences
from rozeta.parishes.streams import get_live_override

PREVIEW_DAY_COUNT = 14


def load_parish_context(session: Session, parish_id: int) -> dict[str, object]:
    options = (
        selectinload(Parish.churches),
        selectinload(Parish.schedule_cells),
        selectinload(Parish.mass_times).joinedload(MassTime.church),
    )
    parish = session.get(Parish, parish_id, options=options)
    if parish is None:
        raise NotFoundError(f"Parish {parish_id} does not exist.")
    today = get_today()
    end_date = today + timedelta(days=PREVIEW_DAY_COUNT - 1)
    overrides = session.scalars(
        select(DayOverride)
        .where(DayOverride.parish_id == parish_id, DayOverride.date >= today)
        .order_by(DayOverride.date)
        .options(selectinload(DayOverride.times))
    )
    is_live = get_live_override(parish, get_now())
    return {
        "parish": parish,
        "overrides": overrides.all(),
        "dates": list(iterate_dates(today, end_date)),
        "schedule": resolve_mass_occurrences(
            session, start_date=today, end_date=end_date, parish_ids=[parish_id]
        ),
        "stream_state": None if is_live is None else STREAM_STATE_LABELS[is_live],
    }


class ParishPage(PageView):
    path = "/parish"
    roles = EDITORS

    @route("/{parish_id:int}")
    async def show_parish(self, request: Request) -> Response:
        parish_id = request.path_params["parish_id"]
        return self.render_page(
            request,
            "parish.html",
            page=await run_in_transaction(request, load_parish_context, parish_id),
            weekday_labels=WEEKDAY_LABELS,
            kind_labels=types.SERVICE_KIND_LABELS,
            status_labels=types.PARISH_DAY_STATUS_LABELS,
            column_labels=types.SCHEDULE_COLUMN_LABELS,
            describe_conditions=describe_conditions,
            describe_override=describe_override,
            format_time_range=format_time_range,
        )
