import pickle
import subprocess
import sys
from collections.abc import Callable
from functools import partial
from pathlib import Path
from threading import BoundedSemaphore
from typing import TypeVar

from flask import Flask, current_app
from gevent import monkey

from limni.extensions import db

MAX_SUBPROCESS_COUNT = 4
SERVER_DIRECTORY = Path(__file__).parents[2]

ResultT = TypeVar("ResultT")

_semaphore = BoundedSemaphore(MAX_SUBPROCESS_COUNT)


def run_cpu_bound(function: Callable[[], ResultT], *, uses_database: bool = False) -> ResultT:
    """Return the result of `function`, or raise its exception. All three are pickled.

    A gevent worker serves every request on one thread, so it calls `function` in a subprocess,
    whose exit also frees the memory. Celery workers and commands call it directly.
    With `uses_database`, `function` may use `db.session`, and must commit its own changes.
    """
    if not monkey.is_module_patched("subprocess"):
        return function()
    if uses_database:
        database_url = current_app.config["SQLALCHEMY_DATABASE_URI"]
        function = partial(_call_with_database, function, database_url)
    with _semaphore:
        output = subprocess.check_output(
            [sys.executable, "-m", "limni.subprocesses"],
            input=pickle.dumps(function),
            cwd=SERVER_DIRECTORY,
        )
    result: ResultT | Exception = pickle.loads(output)
    if isinstance(result, Exception):
        raise result
    return result


def _call_with_database(function: Callable[[], ResultT], database_url: str) -> ResultT:
    # Importing the whole application would double the start-up time of the subprocess.
    app = Flask("limni")
    app.config["SQLALCHEMY_DATABASE_URI"] = database_url
    db.init_app(app)
    with app.app_context():
        return function()
