import uuid
from concurrent.futures import ThreadPoolExecutor

from celery import shared_task
from flask import current_app
from flask.ctx import AppContext
from sqlalchemy import select

from limni.extensions import db
from limni.webcams.capture import capture_webcam
from limni.webcams.models import Webcam

THREAD_COUNT = 4


@shared_task
def capture_webcams() -> None:
    """Capture every webcam once.

    Threads share the work instead of subtasks, so that stalled cameras occupy one worker process
    and cannot delay the readings pulls.
    """
    webcams = db.session.execute(select(Webcam.id, Webcam.source_url)).all()
    db.session.close()
    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        futures = [
            executor.submit(_capture_in_context, current_app.app_context(), webcam_id, source_url)
            for webcam_id, source_url in webcams
        ]
    for future in futures:
        future.result()


def _capture_in_context(context: AppContext, webcam_id: uuid.UUID, source_url: str) -> None:
    with context:
        capture_webcam(webcam_id, source_url)
