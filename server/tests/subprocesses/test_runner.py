import os
from functools import partial

import pytest

from limni.media.images import ImageError, build_image_and_thumbnail
from limni.subprocesses.runner import run_cpu_bound


def test_command_or_celery_worker_calls_the_function_directly():
    assert run_cpu_bound(os.getpid) == os.getpid()


@pytest.mark.usefixtures("gevent_worker")
def test_gevent_worker_calls_the_function_in_a_subprocess():
    assert run_cpu_bound(os.getppid) == os.getpid()


@pytest.mark.usefixtures("gevent_worker")
def test_exception_of_the_subprocess_is_raised_in_the_caller():
    with pytest.raises(ImageError, match="not a JPEG"):
        run_cpu_bound(partial(build_image_and_thumbnail, b"text"))
