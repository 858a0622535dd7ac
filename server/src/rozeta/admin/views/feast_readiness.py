"""The dashboard card of the coming feasts, and its reminder action."""

from dataclasses import dataclass
from datetime import date

from sqlalchemy.orm import Session
from starlette.requests import Request
from starlette.responses import Response
from starlette_admin.routing import route

from rozeta.admin.access import EDITORS, get_account
from rozeta.admin.page_view import PageView
from rozeta.admin.transactions import run_in_transaction
from rozeta.admin.urls import build_url, redirect_with_message
from rozeta.core.clock import get_today
from rozeta.parish_editing import readiness


@dataclass(frozen=True)
class ReadinessCard:
    feasts: list[readiness.FeastReadiness]
    reachable_parish_ids: set[int]
    last_reminder_date: date | None


def load_readiness_card(session: Session) -> ReadinessCard:
    return ReadinessCard(
        feasts=readiness.list_feast_readiness(session, today=get_today()),
        reachable_parish_ids=set(readiness.load_reminder_recipients(session)),
        last_reminder_date=readiness.find_last_reminder_date(session),
    )


def describe_report(report: readiness.ReminderReport) -> str:
    counts = {
        "Parafie, do których wysyłamy przypomnienie": report.reminded_count,
        "Parafie, którym już dziś przypomniano": report.already_reminded_count,
        "Parafie bez adresu e-mail": report.missing_address_count,
    }
    sentences = [f"{label}: {count}." for label, count in counts.items() if count]
    return " ".join(sentences) or "Wszystkie parafie potwierdziły już godziny."


class FeastReminderPage(PageView):
    path = "/feast-reminders"
    roles = EDITORS

    @route("", methods=["POST"])
    async def send_reminders(self, request: Request) -> Response:
        report = await run_in_transaction(
            request,
            readiness.send_feast_reminders,
            account_id=get_account(request).id,
            today=get_today(),
        )
        return redirect_with_message(request, build_url("/"), describe_report(report))
