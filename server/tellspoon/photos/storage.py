"""Photo files, stored as `<photo_directory>/<owner id>/<key>.<variant>.jpg`."""

import os
import shutil
from collections.abc import Collection, Iterator
from contextlib import suppress
from datetime import datetime
from enum import StrEnum
from pathlib import Path
from uuid import UUID

from tellspoon.config import get_settings
from tellspoon.threads import run_in_thread

DELETION_MARKER_SUFFIX = ".deleted"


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


def delete_other_photo_files(owner_id: UUID, keys: Collection[UUID], cutoff: datetime) -> None:
    """Delete the files of `owner_id` that are older than `cutoff` and belong to none of `keys`."""
    used_paths = {get_photo_path(owner_id, key, variant) for key in keys for variant in Variant}
    for path in _find_files(_get_owner_directory(owner_id), "*.jpg", cutoff):
        if path not in used_paths:
            path.unlink(missing_ok=True)


def mark_owner_deleted(owner_id: UUID) -> None:
    """Create a marker file that remains until `delete_owner_directory` completes."""
    if _get_owner_directory(owner_id).exists():
        _get_deletion_marker_path(owner_id).touch()


def list_marked_owner_ids(cutoff: datetime) -> list[UUID]:
    """Return the owners whose deletion marker is older than `cutoff`."""
    paths = _find_files(get_settings().photo_directory, f"*{DELETION_MARKER_SUFFIX}", cutoff)
    return [UUID(path.stem) for path in paths]


def delete_owner_directory(owner_id: UUID) -> None:
    directory = _get_owner_directory(owner_id)
    if directory.exists():
        run_in_thread(shutil.rmtree, directory)
    _get_deletion_marker_path(owner_id).unlink(missing_ok=True)


def _find_files(directory: Path, pattern: str, cutoff: datetime) -> Iterator[Path]:
    """Yield the files that match `pattern` and were last modified before `cutoff`."""
    for path in directory.glob(pattern):
        # A concurrent account deletion can remove the file.
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < cutoff.timestamp():
                yield path


def _write_file(path: Path, content: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("wb") as file:
        file.write(content)
        # A phone does not repeat an acknowledged upload.
        file.flush()
        os.fsync(file.fileno())


def _get_owner_directory(owner_id: UUID) -> Path:
    return get_settings().photo_directory.absolute() / str(owner_id)


def _get_deletion_marker_path(owner_id: UUID) -> Path:
    return _get_owner_directory(owner_id).with_suffix(DELETION_MARKER_SUFFIX)
