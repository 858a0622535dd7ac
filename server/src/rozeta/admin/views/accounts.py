from sqlalchemy.orm import Session
from starlette.requests import Request
from starlette.responses import Response
from starlette_admin.routing import route

from rozeta.accounts import service
from rozeta.accounts.invitations import count_clergy_without_account, invite_clergy
from rozeta.accounts.models import (
    AUDIT_ACTION_LABELS,
    ROLE_LABELS,
    Account,
    AuditAction,
    AuditEntry,
    Role,
)
from rozeta.accounts.password_links import send_invitation
from rozeta.admin import lookups
from rozeta.admin.fields.choices import ChoiceField, LookupField, SwitchField
from rozeta.admin.fields.rows import Values
from rozeta.admin.fields.text import Field
from rozeta.admin.page_view import PageView
from rozeta.admin.records.columns import Column, create_choice_filter
from rozeta.admin.records.forms import Section
from rozeta.admin.records.list_view import Command, ListView
from rozeta.admin.records.record_view import RecordView
from rozeta.admin.transactions import audit_request, run_in_transaction
from rozeta.admin.urls import redirect_with_message
from rozeta.clergy.models import Clergy
from rozeta.core.dependencies import get_context
from rozeta.settings import Settings

ACTIVE_LABEL, PENDING_LABEL, INACTIVE_LABEL = "Aktywne", "Bez hasła", "Wyłączone"


def get_account_state(account: Account) -> str:
    if not account.is_active:
        return INACTIVE_LABEL
    return ACTIVE_LABEL if account.password_hash else PENDING_LABEL


def invite_account(session: Session, account: Account, settings: Settings) -> None:
    send_invitation(session, account=account, public_url=settings.public_url)


class AccountView(RecordView[Account]):
    model = Account
    key = "accounts"
    menu_label = "Konta"
    description = (
        "Konta pracowników kurii i księży. Hasło każdy ustawia sam, z linku w zaproszeniu."
    )
    create_label = "Dodaj konto"
    parents = (Account.clergy,)
    search_columns = (Account.login, Account.email, Clergy.name)
    default_order = (Account.login,)
    columns = (
        Column("login", "Login"),
        Column("role", "Rola", labels=ROLE_LABELS),
        Column("clergy", "Duchowny", read=lambda record: record.clergy and record.clergy.name),
        Column("last_signed_in_at", "Ostatnie logowanie"),
        Column(
            "state",
            "Stan",
            read=get_account_state,
            tones={ACTIVE_LABEL: "success", PENDING_LABEL: "warning"},
        ),
    )
    filters = (create_choice_filter("role", "Rola", ROLE_LABELS),)
    commands = (
        Command(
            "invite",
            "Wyślij zaproszenie",
            "Zaproszenie czeka na wysłanie.",
            run=invite_account,
            is_available=lambda record: record.email and get_account_state(record) == PENDING_LABEL,
            audit_action=AuditAction.SEND,
        ),
    )
    sections = (
        Section(
            "Konto",
            Field("login", "Login", required=True, width=6),
            Field("email", "E-mail", width=6, help_text="Na ten adres trafiają linki do hasła."),
            SwitchField(
                "should_invite", "Wyślij zaproszenie", default=True, exclude_from_edit=True
            ),
            SwitchField("is_active", "Konto aktywne", exclude_from_create=True),
        ),
        Section(
            "Uprawnienia",
            ChoiceField(
                "role", "Rola", labels=ROLE_LABELS, required=True, default=Role.PRIEST, width=6
            ),
            LookupField("clergy_id", "Duchowny", lookup=lookups.CLERGY),
            SwitchField(
                "can_edit_parish",
                "Może prowadzić stronę swojej parafii",
                help_text="Ogłoszenia, intencje i godziny. Wygasa po przeniesieniu księdza.",
            ),
            description="Redaktor prowadzi treści publiczne, kanclerz sprawy duchowieństwa, "
            "a ekonom kasę. Kapłan loguje się tylko w aplikacji.",
        ),
    )

    def __init__(self, settings: Settings) -> None:
        super().__init__()
        self.settings = settings

    def save_record(self, session: Session, record: Account, values: Values) -> Account:
        can_edit_parish = values.pop("can_edit_parish")
        should_invite = values.pop("should_invite", False)
        if record.id:
            service.update_account(session, account=record, **values)
        else:
            record = service.create_account(session, **values)
        service.set_parish_permission(session, account=record, is_allowed=can_edit_parish)
        if should_invite:
            invite_account(session, record, self.settings)
        return record

    def delete_record(self, session: Session, record: Account) -> None:
        service.delete_account(session, account=record)


class InvitationPage(PageView):
    path = "/invitations"
    menu_label = "Zaproszenia"
    description = "Załóż konta wszystkim księżom naraz."

    @route("", methods=["GET", "POST"])
    async def invite_priests(self, request: Request) -> Response:
        if request.method != "POST":
            counts = await run_in_transaction(request, count_clergy_without_account)
            return self.render_page(request, "invitations.html", counts=counts)

        def send_invitations(session: Session) -> int:
            count = invite_clergy(session, public_url=get_context(request).settings.public_url)
            audit_request(
                session, request, AuditAction.SEND, self.menu_label, f"Nowe konta: {count}"
            )
            return count

        count = await run_in_transaction(request, send_invitations)
        return redirect_with_message(request, self.url, f"Zaproszenia do wysłania: {count}.")


class AuditView(ListView[AuditEntry]):
    model = AuditEntry
    key = "audit"
    menu_label = "Dziennik zmian"
    description = "Kto, kiedy i co zmienił. Wpisów nie można poprawiać ani usuwać."
    empty_message = "Tu pojawi się każda zmiana zapisana przez kurię albo parafię."
    search_columns = (AuditEntry.subject, AuditEntry.account_login, AuditEntry.details)
    default_order = (AuditEntry.id.desc(),)
    columns = (
        Column("subject", "Czego dotyczy"),
        Column(
            "action", "Czynność", labels=AUDIT_ACTION_LABELS, tones={AuditAction.DELETE: "danger"}
        ),
        Column("details", "Szczegóły"),
        Column("account_login", "Kto"),
        Column("created_at", "Kiedy"),
    )
    filters = (create_choice_filter("action", "Czynność", AUDIT_ACTION_LABELS),)
