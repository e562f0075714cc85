"""Photo files, stored as `<photo_directory>/<owner id>/<key>.<variant>.jpg`."""

import os
import shutil
from enum import StrEnum
from pathlib import Path
from uuid import UUID

from tellspoon.config import get_settings
from tellspoon.threads import run_in_thread


class Variant(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


def get_photo_path(owner_id: UUID, key: UUID, variant: Variant) -> Path:
    return _get_owner_directory(owner_id) / f"{key}.{variant}.jpg"


def read_photo_files(owner_id: UUID, key: UUID) -> dict[Variant, bytes]:
    return {variant: get_photo_path(owner_id, key, variant).read_bytes() for variant in Variant}


def write_photo_files(owner_id: UUID, key: UUID, contents: dict[Variant, bytes]) -> None:
    for variant, content in contents.items():
        run_in_thread(_write_file, get_photo_path(owner_id, key, variant), content)


def delete_photo_files(owner_id: UUID, key: UUID) -> None:
    for variant in Variant:
        get_photo_path(owner_id, key, variant).unlink(missing_ok=True)


def delete_owner_directory(owner_id: UUID) -> None:
    directory = _get_owner_directory(owner_id)
    if directory.exists():
        run_in_thread(shutil.rmtree, directory)


def _write_file(path: Path, content: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("wb") as file:
        file.write(content)
        # A phone does not repeat an acknowledged upload.
        file.flush()
        os.fsync(file.fileno())


def _get_owner_directory(owner_id: UUID) -> Path:
    return get_settings().photo_directory.absolute() / str(owner_id)
