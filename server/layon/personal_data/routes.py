from http import HTTPStatus
from tempfile import TemporaryFile

from flask import Response, send_file

from layon.accounts.authentication import get_current_user
from layon.core.blueprint import Blueprint
from layon.core.database import commit_transaction
from layon.core.rate_limits import limiter
from layon.personal_data.deactivation import deactivate_account
from layon.personal_data.export import write_export_archive

EXPORT_RATE_LIMIT = "2/minute"

blueprint = Blueprint("personal_data", __name__)


@blueprint.get("/me/export")
@limiter.limit(EXPORT_RATE_LIMIT)
@blueprint.response(HTTPStatus.OK, {"type": "string", "format": "binary"}, content_type="application/zip")
def export_personal_data() -> Response:
    """Download the caller's own data as a ZIP of JSON, GeoJSON and photos."""
    # Leaves autocommit mode, since the export's server-side cursors need a transaction.
    commit_transaction()
    archive_file = TemporaryFile()  # noqa: SIM115  # The response closes the file, which deletes it.
    write_export_archive(get_current_user(), archive_file)
    archive_file.seek(0)
    return send_file(archive_file, mimetype="application/zip", as_attachment=True, download_name="layon.zip")


@blueprint.delete("/me")
@blueprint.response(HTTPStatus.NO_CONTENT)
def delete_account() -> None:
    """Delete the caller's account, which revokes every token of it."""
    deactivate_account(get_current_user())
    commit_transaction()
