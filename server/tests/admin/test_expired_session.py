from datetime import timedelta

import pytest

from rozeta.core.clock import get_now
from tests.admin.browser import extract_text

ARTICLE = {"title": "List pasterski", "body": "<p>Treść</p>"}


@pytest.fixture
def expired_form(admin, time_machine):
    page = admin.get("/admin/articles/create")
    time_machine.move_to(get_now() + timedelta(hours=13))
    return page


def test_submission_stays_on_the_form_url(admin, expired_form):
    response = admin.submit_form(expired_form, ARTICLE)

    assert (response.status_code, response.url.path) == (401, "/admin/articles/create")


def test_same_submission_is_saved_after_signing_in(admin, expired_form):
    admin.submit_form(expired_form, ARTICLE)
    admin.sign_in("administrator")

    response = admin.submit_form(expired_form, ARTICLE)

    assert "Dodano: List pasterski." in extract_text(response)


@pytest.mark.parametrize("is_chunked", [False, True])
def test_large_form_without_a_session_asks_to_sign_in(browser, is_chunked):
    browser.get("/admin/login")
    body = b"title=" + b"x" * 300_000

    response = browser.post(
        "/admin/articles/create",
        content=iter([body]) if is_chunked else body,
        headers={"Content-Type": "application/x-www-form-urlencoded"},
    )

    assert response.status_code == 413
    assert "Zaloguj się w nowej karcie" in extract_text(response)
