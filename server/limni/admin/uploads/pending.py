"""Keeps an uploaded readings file until the editor has previewed and stored it."""

import uuid
from collections.abc import Callable, Sequence
from functools import partial
from pathlib import Path
from typing import TypedDict
from zoneinfo import ZoneInfo

from sqlalchemy import delete, select
from werkzeug.datastructures import FileStorage

from limni.admin.models import PendingUpload
from limni.extensions import db
from limni.ingestion.file_import import ImportPreview, ImportReport, preview_import, store_import
from limni.ingestion.units import SourceUnit
from limni.media.storage import get_temporary_path
from limni.readings.models import Gauge
from limni.subprocesses.runner import ResultT, run_cpu_bound


class ImportArguments(TypedDict):
    gauges: Sequence[Gauge]
    units: list[SourceUnit]
    timezone: ZoneInfo | None


def replace_upload(editor_id: uuid.UUID, file: FileStorage) -> uuid.UUID:
    """Commit `file` as the editor's only pending upload, and return its ID."""
    upload_id = uuid.uuid4()
    path = get_temporary_path(upload_id)
    path.parent.mkdir(parents=True, exist_ok=True)
    file.save(path)
    db.session.execute(delete(PendingUpload).filter_by(editor_id=editor_id))
    db.session.add(PendingUpload(id=upload_id, editor_id=editor_id, filename=file.filename))
    db.session.commit()
    return upload_id


def find_upload_filename(upload_id: uuid.UUID, editor_id: uuid.UUID) -> str | None:
    """Return None unless the upload is the editor's, and the media sweep has kept its file."""
    if not get_temporary_path(upload_id).exists():
        return None
    query = select(PendingUpload.filename).filter_by(id=upload_id, editor_id=editor_id)
    return db.session.scalar(query)


def preview_upload(upload_id: uuid.UUID, arguments: ImportArguments) -> ImportPreview:
    return _run_import(preview_import, upload_id, arguments)


def store_upload(upload_id: uuid.UUID, arguments: ImportArguments) -> ImportReport:
    """Store the file's readings, then delete the upload."""
    report = _run_import(store_import, upload_id, arguments)
    db.session.execute(delete(PendingUpload).filter_by(id=upload_id))
    db.session.commit()
    return report


def _run_import(
    import_content: Callable[..., ResultT], upload_id: uuid.UUID, arguments: ImportArguments
) -> ResultT:
    import_file = partial(_import_file, import_content, get_temporary_path(upload_id), arguments)
    return run_cpu_bound(import_file, uses_database=True)


def _import_file(
    import_content: Callable[..., ResultT], path: Path, arguments: ImportArguments
) -> ResultT:
    return import_content(path.read_bytes(), **arguments)
