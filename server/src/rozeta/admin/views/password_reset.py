from starlette.requests import Request
from starlette.responses import Response
from starlette_admin.auth.base import login_not_required
from starlette_admin.routing import route

from rozeta.accounts.password_links import request_password_reset
from rozeta.admin.page_view import PageView
from rozeta.admin.transactions import run_in_transaction
from rozeta.core.dependencies import get_context


class PasswordResetPage(PageView):
    path = "/password-reset"

    def is_accessible(self, request: Request) -> bool:
        return True

    @route("", methods=["GET", "POST"])
    @login_not_required
    async def send_reset_link(self, request: Request) -> Response:
        if request.method == "POST":
            await run_in_transaction(
                request,
                request_password_reset,
                login=str((await request.form()).get("login", "")),
                public_url=get_context(request).settings.public_url,
            )
        return self.render_page(request, "password_reset.html")
