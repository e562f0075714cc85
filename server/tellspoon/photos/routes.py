from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar
from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response, request, send_file

from tellspoon import limits
from tellspoon.auth.bearer import bearer_auth, get_current_user_id
from tellspoon.database import commit
from tellspoon.photos import service
from tellspoon.photos.schemas import PhotoUploadRequest, PhotoUploadResponse
from tellspoon.photos.storage import Variant
from tellspoon.rate_limits import get_user_key, limiter

MULTIPART_OVERHEAD_BYTES = 16 * 1024
JPEG_SCHEMA = FileSchema(type="string", format="binary")

P = ParamSpec("P")
R = TypeVar("R")

blueprint = APIBlueprint("photos", __name__, url_prefix="/photos")


def _release_database_connection(view: Callable[P, R]) -> Callable[P, R]:
    """End authentication's transaction, so that slow uploads cannot exhaust the connection pool."""

    @wraps(view)
    def call_view(*args: P.args, **kwargs: P.kwargs) -> R:
        commit()
        return view(*args, **kwargs)

    return call_view


@blueprint.before_request
def _increase_body_limit() -> None:
    request.max_content_length = limits.PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES


@blueprint.post("")
@blueprint.auth_required(bearer_auth)
@_release_database_connection
@blueprint.input(PhotoUploadRequest, location="files", arg_name="body")
@blueprint.output(PhotoUploadResponse, status_code=201)
@limiter.limit("1000 per hour", key_func=get_user_key)
def upload_photo(body: PhotoUploadRequest) -> PhotoUploadResponse:
    """Store a JPEG. It is purged after 30 days unless it is attached to a recipe."""
    photo_key = service.create_photo(get_current_user_id(), body.photo.stream)
    return PhotoUploadResponse(photo_key=photo_key)


@blueprint.get("/<uuid:photo_key>")
@blueprint.auth_required(bearer_auth)
@blueprint.output(JPEG_SCHEMA, content_type="image/jpeg")
def get_photo(photo_key: UUID) -> Response:
    """Download a photo."""
    return _send_photo(photo_key, Variant.FULL)


@blueprint.get("/<uuid:photo_key>/thumbnail")
@blueprint.auth_required(bearer_auth)
@blueprint.output(JPEG_SCHEMA, content_type="image/jpeg")
def get_photo_thumbnail(photo_key: UUID) -> Response:
    """Download a photo at the size of a grid card."""
    return _send_photo(photo_key, Variant.THUMBNAIL)


def _send_photo(key: UUID, variant: Variant) -> Response:
    response = send_file(service.get_readable_photo_path(get_current_user_id(), key, variant))
    # Every reuse revalidates, so a cached photo becomes unreadable as soon as sharing ends.
    response.headers["Cache-Control"] = "private, no-cache"
    return response
