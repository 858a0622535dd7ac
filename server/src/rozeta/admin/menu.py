"""The sidebar's groups. The views of a group are its tabs."""

from starlette.requests import Request
from starlette_admin.views import BaseView, DropDown

from rozeta.admin.views import (
    accounts,
    bulletin,
    calendar,
    cash,
    clergy,
    curia,
    diocese,
    feast_readiness,
    guides,
    imports,
    intention_paste,
    liturgy,
    liturgy_day,
    news,
    outbox,
    parish_page,
    parishes,
    prayers,
    retreats,
    schedule,
    usage,
)
from rozeta.core.dependencies import AppContext


def create_group(label: str, icon: str, *views: BaseView) -> DropDown:
    return DropDown(label, views=list(views), icon=f"fa-solid fa-{icon}")


def list_tabs(request: Request, group: DropDown) -> list[BaseView]:
    return [view for view in group.views if view.menu_label and view.is_accessible(request)]


def create_menu(context: AppContext) -> list[DropDown]:
    return [
        create_group("Aktualności", "newspaper", news.ArticleView(), news.EventView()),
        create_group(
            "Liturgia",
            "book-bible",
            liturgy_day.LiturgyDayPage(),
            liturgy.ReadingSetView(context.storage),
            liturgy.ReflectionView(),
            liturgy.AdorationView(),
            calendar.CelebrationView(),
            calendar.CalendarOverrideView(),
        ),
        create_group(
            "Modlitwy i poradniki",
            "hands-praying",
            prayers.PrayerSetView(),
            prayers.SaintTextView(),
            prayers.LectioView(),
            guides.ExplanationView(),
            guides.SacramentGuideView(),
            guides.ConscienceStepView(),
        ),
        create_group(
            "Parafie",
            "church",
            parishes.ParishView(),
            parish_page.ParishPage(),
            schedule.MassTimeView(),
            schedule.DayOverrideView(),
            parishes.ChurchView(),
            bulletin.IntentionView(),
            intention_paste.IntentionPastePage(),
            bulletin.AnnouncementView(),
            feast_readiness.FeastReminderPage(),
            schedule.ScheduleCellView(),
        ),
        create_group(
            "Duchowieństwo",
            "users",
            clergy.ClergyView(),
            curia.ObligationView(),
            curia.CertificateView(),
            retreats.RetreatView(),
            retreats.RegistrationView(),
            curia.FormationView(),
            curia.NoticeView(),
        ),
        create_group("Kasa kurii", "coins", cash.CashEntryView()),
        create_group("Import i eksport", "file-excel", imports.ImportPage(context.settings)),
        create_group("Wysyłka", "paper-plane", outbox.PushMessageView(), outbox.MailView()),
        create_group(
            "Ustawienia",
            "gear",
            diocese.DioceseView(),
            accounts.AccountView(context.settings),
            accounts.InvitationPage(),
            accounts.AuditView(),
            usage.UsagePage(),
        ),
    ]
