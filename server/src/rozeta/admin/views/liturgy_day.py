from datetime import date, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session
from starlette.requests import Request
from starlette.responses import Response
from starlette_admin.routing import route

from rozeta.accounts.audit import AuditAction
from rozeta.admin.access import EDITORS
from rozeta.admin.formatting import format_value
from rozeta.admin.page_view import PageView
from rozeta.admin.transactions import audit_request, run_in_transaction
from rozeta.admin.urls import build_url, redirect_with_message
from rozeta.admin.views.calendar import COLOR_LABELS
from rozeta.admin.views.liturgy import get_cycle_label
from rozeta.core.clock import get_today
from rozeta.imports.cells import parse_date
from rozeta.liturgy.editing import list_day_masses, set_primary_mass
from rozeta.liturgy.import_template import has_sunday_cycle, has_weekday_cycle
from rozeta.liturgy.models import PrayerSet
from rozeta.liturgy.schemas import Formulary, LiturgicalDay
from rozeta.liturgy.service import list_day_bundles
from rozeta.liturgy.types import SEASON_LABELS, SECTION_KIND_LABELS


def get_requested_date(request: Request) -> date:
    text = request.query_params.get("date")
    return parse_date(text) if text else get_today()


def get_reading_set_defaults(day: LiturgicalDay, formulary: Formulary) -> dict[str, object]:
    """Preselect the cycles of `day`, so that its readings are not stored for every year."""
    celebration_id = formulary.celebration_id
    return {
        "celebration_id": celebration_id,
        "mass_type": formulary.mass_type,
        "sunday_cycle": day.sunday_cycle if has_sunday_cycle(celebration_id) else None,
        "weekday_cycle": day.weekday_cycle if has_weekday_cycle(celebration_id) else None,
        "rank": day.rank,
    }


def load_day_context(session: Session, day: date) -> dict[str, object]:
    bundle = list_day_bundles(session, dates=[day])[0]
    masses = list_day_masses(session, day=day)
    return {
        "bundle": bundle,
        "masses": list(zip(bundle.formularies, masses, masses.values(), strict=True)),
        "dated_prayer_set_id": session.scalar(select(PrayerSet.id).filter_by(date=day)),
        "previous_date": day - timedelta(days=1),
        "next_date": day + timedelta(days=1),
        "color_label": COLOR_LABELS[bundle.day.color],
        "season_label": SEASON_LABELS[bundle.day.season],
    }


class LiturgyDayPage(PageView):
    path = "/day"
    roles = EDITORS
    menu_label = "Dzień w aplikacji"
    description = "To, co wierni zobaczą w wybranym dniu."

    @route("")
    async def show_day(self, request: Request) -> Response:
        return self.render_page(
            request,
            "liturgy_day.html",
            page=await run_in_transaction(request, load_day_context, get_requested_date(request)),
            section_labels=SECTION_KIND_LABELS,
            get_cycle_label=get_cycle_label,
            get_reading_set_defaults=get_reading_set_defaults,
        )

    @route("/primary", methods=["POST"])
    async def choose_primary_mass(self, request: Request) -> Response:
        day = get_requested_date(request)

        def store_choice(session: Session) -> None:
            mass = set_primary_mass(
                session,
                day=day,
                celebration_id=request.query_params.get("celebration_id", ""),
                mass_type=request.query_params.get("mass_type", ""),
            )
            subject = f"Główny formularz: {format_value(day)}"
            audit_request(session, request, AuditAction.UPDATE, subject, mass.title)

        await run_in_transaction(request, store_choice)
        url = build_url(self.path, date=day)
        return redirect_with_message(request, url, "Zmieniono główny formularz dnia.")
