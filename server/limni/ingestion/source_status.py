"""Records the outcome of each pull, which the back office home page shows."""

import uuid
from collections.abc import Callable

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert

from limni.clock import get_current_time
from limni.extensions import db
from limni.ingestion.errors import ReadingsFileError
from limni.ingestion.file_import import ImportReport
from limni.ingestion.models import SourceStatus
from limni.upstream import UpstreamError

PULL_ERRORS = (UpstreamError, ReadingsFileError)


def record_pull(
    organisation_id: uuid.UUID | None, run_pull: Callable[[], ImportReport]
) -> ImportReport:
    """Call `run_pull` and record its success, or record and re-raise its error.

    `organisation_id` is None for the flood service.
    """
    try:
        report = run_pull()
    except PULL_ERRORS as error:
        _upsert_status(organisation_id, last_error=str(error), last_error_at=get_current_time())
        raise
    _upsert_status(
        organisation_id,
        last_success_at=get_current_time(),
        newest_reading_at=report.last_observed_at,
    )
    return report


def _upsert_status(organisation_id: uuid.UUID | None, **values: object) -> None:
    statement = insert(SourceStatus).values(organisation_id=organisation_id, **values)
    # greatest() ignores NULL, so an empty response lets the stored time age and show as stale.
    newest_reading_at = func.greatest(
        SourceStatus.newest_reading_at, statement.excluded.newest_reading_at
    )
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=[SourceStatus.organisation_id],
            set_=values | {"newest_reading_at": newest_reading_at},
        )
    )
    db.session.commit()
