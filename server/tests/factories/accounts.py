import factory

from rozeta.accounts.models import Account, Role
from rozeta.accounts.passwords import hash_password
from tests.factories.base import BaseFactory
from tests.factories.clergy import ClergyFactory

PASSWORD = "zażółć gęślą jaźń"


class AccountFactory(BaseFactory):
    """A priest's account. Pass `role` and `clergy=None` for a staff account."""

    class Meta:
        model = Account

    login = factory.Sequence(lambda index: f"user{index}")
    role = Role.PRIEST
    clergy = factory.SubFactory(ClergyFactory)
    email = factory.LazyAttribute(lambda account: f"{account.login}@example.org")
    password_hash = hash_password(PASSWORD)
