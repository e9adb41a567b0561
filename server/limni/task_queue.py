"""The Celery application, whose tasks run inside a Flask application context."""

from typing import Any

from celery import Celery, Task
from flask import Flask


def create_celery(app: Flask, broker_url: str) -> Celery:
    def run_in_app_context(task: "Task[..., Any]", *args: Any, **kwargs: Any) -> Any:
        with app.app_context():
            return task.run(*args, **kwargs)

    task_class = type("AppContextTask", (Task,), {"__call__": run_in_app_context})
    celery = Celery(app.name, broker=broker_url, task_cls=task_class)
    celery.conf.update(
        task_ignore_result=True,
        # A worker reserves no task that it cannot start, so a stalled pull delays no other.
        worker_prefetch_multiplier=1,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
    )
    celery.set_default()
    app.extensions["celery"] = celery
    return celery
