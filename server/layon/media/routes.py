from http import HTTPStatus
from uuid import UUID

from flask import Response, request, send_file
from werkzeug.datastructures import FileStorage

from layon.accounts.authentication import get_current_user
from layon.core.blueprint import Blueprint
from layon.core.database import commit_transaction
from layon.core.replays import get_creation_status
from layon.media import operations, schemas
from layon.media.images import MAX_UPLOAD_BYTES
from layon.media.models import Media
from layon.media.storage import get_media_path

MULTIPART_OVERHEAD_BYTES = 64 * 1024

blueprint = Blueprint("media", __name__)


@blueprint.before_request
def set_upload_size_limit() -> None:
    request.max_content_length = MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES


@blueprint.post("/media")
@blueprint.arguments(schemas.MediaUploadSchema, location="files", as_kwargs=True)
@blueprint.response(HTTPStatus.CREATED, schemas.MediaSchema)
@blueprint.alt_response(HTTPStatus.OK, schema=schemas.MediaSchema, success=True)
def create_media(media_key: UUID, file: FileStorage) -> tuple[Media, HTTPStatus]:
    """Upload a photo. The client's id becomes the mediaKey, so a replay stores no second copy."""
    media, is_created = operations.create_media(get_current_user(), media_key, file.read())
    commit_transaction()
    return media, get_creation_status(is_created)


@blueprint.get("/media/<uuid:media_key>")
@blueprint.response(HTTPStatus.OK, {"type": "string", "format": "binary"}, content_type="image/jpeg")
def get_media(media_key: UUID) -> Response:
    media = operations.get_visible_media(get_current_user(), media_key)
    response = send_file(get_media_path(media.id), mimetype="image/jpeg", conditional=False)
    response.headers["Cache-Control"] = "private, no-store"
    return response
