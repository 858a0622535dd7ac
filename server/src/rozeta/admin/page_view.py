from starlette.requests import Request
from starlette.responses import Response
from starlette_admin.flash import get_flashed_messages
from starlette_admin.helpers import not_none
from starlette_admin.views import CustomView

from rozeta.admin.access import RestrictedView
from rozeta.admin.urls import build_url
from rozeta.core.errors import NotFoundError


class PageView(RestrictedView, CustomView):
    """A group of `@route` methods under `path`. Without a `menu_label`, it has no tab."""

    @property
    def url(self) -> str:
        return build_url(self.path)

    def is_active(self, request: Request) -> bool:
        return request.url.path == self.url or request.url.path.startswith(f"{self.url}/")

    async def index(self, request: Request) -> Response:
        """Overriding without `@route` removes the library's default page at `path`."""
        raise NotFoundError(f"{self.path} has no index page.")

    def render_page(
        self, request: Request, template: str, /, *, status_code: int = 200, **context: object
    ) -> Response:
        context = {"view": self, "flashed_messages": get_flashed_messages(request), **context}
        return not_none(self.templates).TemplateResponse(request, template, context, status_code)
