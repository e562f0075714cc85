"""Photo files, stored as `<photo_directory>/<owner id>/<key>.<variant>.jpg`."""

import os
import shutil
from enum import StrEnum
from pathlib import Path
from uuid import UUID

from tellspoon.config import get_settings


class Variant(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


def get_photo_path(owner_id: UUID, key: UUID, variant: Variant) -> Path:
    return _get_owner_directory(owner_id) / f"{key}.{variant}.jpg"


def write_photo_file(owner_id: UUID, key: UUID, variant: Variant, content: bytes) -> None:
    path = get_photo_path(owner_id, key, variant)
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("wb") as file:
        file.write(content)
        # The phone discards its copy once the upload is acknowledged.
        file.flush()
        os.fsync(file.fileno())


def delete_photo_files(owner_id: UUID, key: UUID) -> None:
    for variant in Variant:
        get_photo_path(owner_id, key, variant).unlink(missing_ok=True)


def delete_owner_directory(owner_id: UUID) -> None:
    directory = _get_owner_directory(owner_id)
    if directory.exists():
        shutil.rmtree(directory)


def _get_owner_directory(owner_id: UUID) -> Path:
    return get_settings().photo_directory.absolute() / str(owner_id)
