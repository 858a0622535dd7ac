"""What needs attention. Each item links to the page that fixes it."""

from collections.abc import Callable
from dataclasses import dataclass

from sqlalchemy.orm import Session
from starlette.requests import Request
from starlette.responses import Response
from starlette_admin.routing import route

from rozeta.admin.access import (
    ADMINISTRATORS,
    BURSARS,
    CHANCELLORS,
    EDITORS,
    STAFF,
    Roles,
    has_role,
)
from rozeta.admin.page_view import PageView
from rozeta.admin.transactions import run_in_transaction
from rozeta.admin.views import attention, feast_readiness
from rozeta.core.clock import get_today
from rozeta.diocese.models import DIOCESE_ID, Diocese
from rozeta.liturgical_calendar.service import get_calendar_days


@dataclass(frozen=True)
class DashboardCard:
    """`template` receives the result of `load_card` as `card`."""

    roles: Roles
    load_card: Callable[[Session], object]
    template: str = "cards/attention.html"


@dataclass(frozen=True)
class Shortcut:
    roles: Roles
    label: str
    icon: str
    path: str


CARDS = (
    DashboardCard(EDITORS, feast_readiness.load_readiness_card, "cards/feast_readiness.html"),
    DashboardCard(EDITORS, attention.load_days_without_readings),
    DashboardCard(EDITORS, attention.load_unparsed_schedules),
    DashboardCard(EDITORS, attention.load_parishes_without_masses),
    DashboardCard(CHANCELLORS, attention.load_overdue_obligations),
    DashboardCard(BURSARS, attention.load_negative_balances),
    DashboardCard(EDITORS, attention.load_undelivered_push),
    DashboardCard(ADMINISTRATORS, attention.load_undelivered_mail),
)
SHORTCUTS = (
    Shortcut(EDITORS, "Napisz artykuł", "pen", "/articles/create"),
    Shortcut(EDITORS, "Sprawdź dzisiejszy dzień", "book-bible", "/day"),
    Shortcut(EDITORS, "Popraw godziny Mszy", "clock", "/parishes/list"),
    Shortcut(CHANCELLORS, "Przydziel obowiązek", "list-check", "/obligations/create"),
    Shortcut(CHANCELLORS, "Dodaj zaświadczenie", "file-lines", "/certificates/create"),
    Shortcut(BURSARS, "Dodaj zapis w kasie", "coins", "/cash/create"),
)


def is_card_resolved(card: object) -> bool:
    return isinstance(card, attention.AttentionCard) and not card.findings.total_count


def load_dashboard(session: Session, request: Request) -> dict[str, object]:
    cards = [
        (card.template, card.load_card(session)) for card in CARDS if has_role(request, card.roles)
    ]
    return {
        "today": get_calendar_days(session, [get_today()])[0],
        "diocese": session.get(Diocese, DIOCESE_ID),
        "can_edit_diocese": has_role(request, EDITORS),
        "shortcuts": [item for item in SHORTCUTS if has_role(request, item.roles)],
        "cards": sorted(cards, key=lambda item: is_card_resolved(item[1])),
    }


class DashboardPage(PageView):
    roles = STAFF
    menu_label = "Pulpit"

    @route("", name="index")
    async def show_dashboard(self, request: Request) -> Response:
        page = await run_in_transaction(request, load_dashboard, request)
        return self.render_page(request, "dashboard.html", page=page)
