"""Which roles open which views. An administrator opens all of them."""

from starlette.requests import Request
from starlette_admin.views import BaseView

from rozeta.accounts.models import Account, Role
from rozeta.core.errors import ForbiddenError

Roles = frozenset[Role]

ADMINISTRATORS = Roles({Role.ADMINISTRATOR})
EDITORS = ADMINISTRATORS | {Role.EDITOR}
CHANCELLORS = ADMINISTRATORS | {Role.CHANCELLOR}
BURSARS = ADMINISTRATORS | {Role.BURSAR}
STAFF = EDITORS | CHANCELLORS | BURSARS


def get_account(request: Request) -> Account:
    account: Account = request.state.account
    return account


def has_role(request: Request, roles: Roles) -> bool:
    return get_account(request).role in roles


def require_role(request: Request, roles: Roles) -> None:
    if not has_role(request, roles):
        raise ForbiddenError(f"{request.url.path} requires one of the roles {sorted(roles)}.")


class RestrictedView(BaseView):
    roles = ADMINISTRATORS
    description = ""

    def is_accessible(self, request: Request) -> bool:
        return has_role(request, self.roles)
