"""Entry point of `celery -A limni.worker worker` and `celery -A limni.worker beat`."""

from datetime import timedelta
from typing import Any

from celery import Celery
from flask.logging import default_handler

from limni import create_app
from limni.ingestion.tasks import PULL_INTERVAL

# Keys are task names, which Celery derives from the module and the function.
TASK_INTERVALS: dict[str, timedelta] = {
    "limni.ingestion.tasks.pull_flood_service": PULL_INTERVAL,
    "limni.ingestion.tasks.enqueue_feed_pulls": PULL_INTERVAL,
    "limni.webcams.tasks.capture_webcams": timedelta(minutes=5),
    "limni.media.tasks.delete_unreferenced_images": timedelta(hours=1),
    "limni.accounts.tasks.delete_expired_credentials": timedelta(minutes=15),
    "limni.readings.tasks.delete_expired_readings": timedelta(hours=6),
}


def _build_schedule_entry(task_name: str, interval: timedelta) -> dict[str, Any]:
    # A message expires when the next one is due, so a worker outage leaves no backlog.
    return {
        "task": task_name,
        "schedule": interval,
        "options": {"expires": interval.total_seconds()},
    }


flask_app = create_app()
# Celery installs a root log handler, so Flask's own would print each record twice.
flask_app.logger.removeHandler(default_handler)

celery: Celery = flask_app.extensions["celery"]
celery.conf.update(
    imports=sorted({task_name.rpartition(".")[0] for task_name in TASK_INTERVALS}),
    beat_schedule={
        task_name: _build_schedule_entry(task_name, interval)
        for task_name, interval in TASK_INTERVALS.items()
    },
)
