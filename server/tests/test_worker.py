import subprocess
import sys

from tests.processes import SERVER_DIRECTORY, build_environment

# Importing limni.worker builds an application from the environment, hence the subprocess.
PRINT_UNKNOWN_TASKS = """
from limni.worker import celery
celery.loader.import_default_modules()
print([name for name in celery.conf.beat_schedule if name not in celery.tasks])
"""


def test_every_scheduled_task_exists():
    output = subprocess.check_output(
        [sys.executable, "-c", PRINT_UNKNOWN_TASKS],
        cwd=SERVER_DIRECTORY,
        env=build_environment(),
        text=True,
    )

    assert output.strip() == "[]"
