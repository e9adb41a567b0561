import uuid
from unittest.mock import patch

from limni.ingestion import tasks
from tests.factories import create_gauge, create_organisation
from tests.ingestion.support import build_observation, build_page, list_stored_values


def test_flood_service_task_retries_after_upstream_error(upstream):
    create_gauge(station_code="P1")
    upstream.expect_oneshot_request("/observations_tr").respond_with_data(status=503)
    upstream.expect_request("/observations_tr").respond_with_json(build_page(build_observation()))

    tasks.pull_flood_service.apply()

    assert list_stored_values() == [0.36]


def test_flood_service_task_succeeds_when_url_is_unset(app):
    create_gauge()

    assert tasks.pull_flood_service.apply().successful()


def test_feed_task_fails_after_three_retries(upstream):
    organisation = create_organisation(feed_url=upstream.url_for("/feed"))
    upstream.expect_request("/feed").respond_with_data(status=503)

    result = tasks.pull_feed.apply((organisation.id,))

    assert result.failed()
    assert len(upstream.log) == 4


def test_feed_task_ignores_deleted_organisation(app):
    assert tasks.pull_feed.apply((uuid.uuid4(),)).successful()


def test_enqueues_one_task_per_organisation_with_feed(upstream):
    expected_ids = {create_organisation(feed_url=upstream.url_for("/")).id for _ in range(2)}
    create_organisation(feed_url=None)

    with patch.object(tasks, "pull_feed") as pull_feed:
        tasks.enqueue_feed_pulls.apply(throw=True)

    assert {call.args[0][0] for call in pull_feed.apply_async.call_args_list} == expected_ids
