from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import Session
from starlette.requests import Request
from starlette.responses import Response
from starlette_admin.routing import route

from rozeta.admin.access import EDITORS
from rozeta.admin.page_view import PageView
from rozeta.admin.transactions import run_in_transaction
from rozeta.core.clock import get_today
from rozeta.usage.models import USAGE_SCREEN_LABELS, UsageCounter

REPORT_PERIOD = timedelta(days=30)


def count_screen_views(session: Session) -> dict[str, int]:
    total = func.sum(UsageCounter.view_count)
    query = (
        select(UsageCounter.screen, total)
        .where(UsageCounter.date > get_today() - REPORT_PERIOD)
        .group_by(UsageCounter.screen)
        .order_by(total.desc())
    )
    return {USAGE_SCREEN_LABELS[screen]: int(count) for screen, count in session.execute(query)}


class UsagePage(PageView):
    path = "/usage"
    roles = EDITORS
    menu_label = "Statystyki"
    description = f"Anonimowe odsłony ekranów aplikacji z ostatnich {REPORT_PERIOD.days} dni."

    @route("")
    async def show_usage(self, request: Request) -> Response:
        view_counts = await run_in_transaction(request, count_screen_views)
        return self.render_page(request, "usage.html", view_counts=view_counts)
