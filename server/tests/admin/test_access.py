import pytest

from rozeta.accounts.models import Role
from rozeta.admin.menu import create_menu
from tests.admin.browser import AdminBrowser, create_image, extract_text
from tests.factories.accounts import AccountFactory
from tests.factories.clergy import ClergyFactory

EDITOR_VIEWS = {
    "articles", "events", "readings", "reflections", "adoration", "celebrations", "transfers",
    "prayers", "saints", "lectio", "explanations", "sacraments", "confession", "parishes",
    "mass-times", "overrides", "churches", "intentions", "announcements", "schedule-cells", "push",
    "diocese",
}  # fmt: skip
CHANCELLOR_VIEWS = {
    "clergy", "obligations", "certificates", "retreats", "registrations", "formation", "notices",
}  # fmt: skip
ALL_VIEWS = EDITOR_VIEWS | CHANCELLOR_VIEWS | {"cash", "accounts", "audit", "mail"}
ALLOWED_VIEWS = {
    Role.ADMINISTRATOR: ALL_VIEWS,
    Role.EDITOR: EDITOR_VIEWS,
    Role.CHANCELLOR: CHANCELLOR_VIEWS,
    Role.BURSAR: {"cash"},
}
SHARED_PAGES = {"", "imports", "lookups/clergy"}
EDITOR_PAGES = {
    "day", "usage", "lookups/parishes", "lookups/deaneries", "lookups/churches",
    "lookups/celebrations", "lookups/fixed-celebrations", "imports/parishes", "imports/readings",
    "imports/adoration", "imports/parishes/export.csv",
}  # fmt: skip
CHANCELLOR_PAGES = {
    "lookups/parishes", "lookups/deaneries", "lookups/retreats", "imports/clergy",
    "imports/clergy/export.csv", "imports/clergy/template.xlsx",
}  # fmt: skip
BURSAR_PAGES = {"imports/cash", "imports/cash/export.csv", "imports/cash/export.xlsx"}
ALL_PAGES = SHARED_PAGES | EDITOR_PAGES | CHANCELLOR_PAGES | BURSAR_PAGES | {"invitations"}
ALLOWED_PAGES = {
    Role.ADMINISTRATOR: ALL_PAGES,
    Role.EDITOR: SHARED_PAGES | EDITOR_PAGES,
    Role.CHANCELLOR: SHARED_PAGES | CHANCELLOR_PAGES,
    Role.BURSAR: SHARED_PAGES | BURSAR_PAGES,
}


def test_role_table_covers_every_list(app):
    views = [view for group in create_menu(app.state.context) for view in group.views]

    assert {view.key for view in views if hasattr(view, "key")} == ALL_VIEWS


@pytest.mark.parametrize("role", ALLOWED_VIEWS)
def test_role_opens_only_its_lists(sign_in, role):
    browser = sign_in(role)

    statuses = {key: browser.get(f"/admin/{key}/list?q=a").status_code for key in ALL_VIEWS}

    assert statuses == {key: 200 if key in ALLOWED_VIEWS[role] else 403 for key in ALL_VIEWS}


@pytest.mark.parametrize("role", ALLOWED_PAGES)
def test_role_opens_only_its_pages_exports_and_lookups(sign_in, role):
    browser = sign_in(role)

    statuses = {path: browser.get(f"/admin/{path}").status_code for path in ALL_PAGES}

    assert statuses == {path: 200 if path in ALLOWED_PAGES[role] else 403 for path in ALL_PAGES}


@pytest.mark.parametrize("role", [Role.EDITOR, Role.CHANCELLOR, Role.BURSAR])
def test_role_cannot_write_to_other_views(sign_in, role):
    browser = sign_in(role)
    browser.headers["X-CSRFToken"] = browser.cookies["starlette_admin_csrftoken"]

    statuses = {
        browser.post(f"/admin/{key}/{action}?pk=1").status_code
        for key in ALL_VIEWS - ALLOWED_VIEWS[role]
        for action in ("create", "edit", "delete", "commands/invite")
    }

    assert statuses == {403}
    assert browser.post("/admin/logout").url.path == "/admin/login"


@pytest.mark.parametrize("path", ["imports/clergy/apply", "day/primary", "article-images"])
def test_bursar_cannot_post_to_other_roles_pages(sign_in, path):
    response = sign_in(Role.BURSAR).press_button(f"/admin/{path}", {"file": create_image()})

    assert response.status_code == 403


@pytest.mark.parametrize("path", ["certificates/file?pk=1", "formation/file?pk=1", "parish/1"])
def test_bursar_cannot_open_other_roles_records(sign_in, path):
    assert sign_in(Role.BURSAR).get(f"/admin/{path}").status_code == 403


def test_clergy_lookup_omits_contacts(sign_in):
    priest = ClergyFactory()

    response = sign_in(Role.EDITOR).get("/admin/lookups/clergy")

    assert response.json() == {
        "results": [{"id": priest.id, "text": "ks. Jan Kowalski, wikariusz"}]
    }


def test_library_lookup_route_is_absent(admin):
    assert admin.get("/admin/_api/clergy/relation-lookup").status_code == 404


def test_audit_log_cannot_be_deleted(admin):
    assert admin.press_button("/admin/audit/delete?pk=1").status_code == 403


def test_anonymous_request_is_redirected_to_sign_in(browser):
    assert {browser.get(f"/admin/{path}").url.path for path in ALL_PAGES} == {"/admin/login"}


def test_priest_cannot_sign_in(browser, priest_account):
    response = browser.sign_in(priest_account.login)

    assert "Błędny login lub hasło." in extract_text(response)
    assert browser.get("/admin/").url.path == "/admin/login"


def test_sign_in_shares_the_limit_of_the_api(browser):
    AccountFactory(login="anna", role=Role.EDITOR, clergy=None)
    for _ in range(8):
        browser.post("/auth/login", json={"login": "anna", "password": "wrong"})

    assert "Zbyt wiele prób." in extract_text(browser.sign_in("anna"))


def test_sign_out_revokes_the_cookie(admin):
    cookie = admin.cookies["rozeta_admin"]
    admin.press_button("/admin/logout")

    response = admin.get("/admin/", headers={"Cookie": f"rozeta_admin={cookie}"})

    assert response.url.path == "/admin/login"


def test_post_without_csrf_token_is_refused_in_polish(admin):
    response = admin.post("/admin/notices/create", data={"title": "Komunikat"})

    assert response.status_code == 403
    assert "Formularz wygasł." in extract_text(response)


@pytest.mark.parametrize(
    ("base_url", "is_secure"),
    [("http://127.0.0.1", False), ("http://testserver", True), ("https://testserver", True)],
)
def test_cookies_are_secure_except_on_plain_loopback(app, base_url, is_secure):
    AccountFactory(login="anna", role=Role.EDITOR, clergy=None)

    with AdminBrowser(app, base_url=base_url) as browser:
        browser.sign_in("anna")

    assert {cookie.secure for cookie in browser.cookies.jar} == {is_secure}


def test_anonymous_request_keeps_the_small_body_limit(browser):
    assert browser.submit_form("/admin/login", {"file": bytes(300_000)}).status_code == 413
