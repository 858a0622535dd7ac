"""Requests that the forms' scripts make."""

from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette_admin.routing import route

from rozeta.admin.access import EDITORS, STAFF, require_role
from rozeta.admin.fields.files import read_uploads
from rozeta.admin.lookups import LOOKUPS
from rozeta.admin.page_view import PageView
from rozeta.admin.records.stored_files import save_pending_image
from rozeta.admin.transactions import run_in_transaction
from rozeta.core.dependencies import get_context
from rozeta.core.errors import InvalidInputError, NotFoundError
from rozeta.core.storage import get_media_url


class FormSupportRoutes(PageView):
    roles = STAFF

    @route("/lookups/{lookup}")
    async def search_options(self, request: Request) -> Response:
        lookup = LOOKUPS.get(request.path_params["lookup"])
        if lookup is None:
            raise NotFoundError(f"Lookup {request.path_params['lookup']!r} does not exist.")
        require_role(request, lookup.roles)
        labels = await run_in_transaction(
            request,
            lookup.search_labels,
            term=request.query_params.get("term", ""),
            parent_id=request.query_params.get("parent", ""),
        )
        return JSONResponse({"results": [{"id": key, "text": labels[key]} for key in labels]})

    @route("/article-images", methods=["POST"])
    async def upload_article_image(self, request: Request) -> Response:
        require_role(request, EDITORS)
        content = next(iter(await read_uploads(await request.form(), "file")), b"")
        storage = get_context(request).storage
        try:
            file_name = await run_in_transaction(
                request, save_pending_image, storage, content=content
            )
        except InvalidInputError as error:
            return JSONResponse({"message": error.polish}, error.status_code)
        return JSONResponse({"url": get_media_url(file_name)})
