import pytest

from rozeta.accounts.models import Role
from tests.admin.browser import AdminBrowser
from tests.factories.accounts import AccountFactory


@pytest.fixture
def browser(app):
    with AdminBrowser(app, base_url="https://testserver") as browser:
        yield browser


@pytest.fixture
def sign_in(browser, session):
    def sign_in_as(role):
        browser.sign_in(AccountFactory(login=str(role), role=role, clergy=None).login)
        return browser

    return sign_in_as


@pytest.fixture
def admin(sign_in):
    return sign_in(Role.ADMINISTRATOR)
