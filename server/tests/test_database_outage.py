import pytest

from tests.databases import simulate_database_outage

PATHS = ["/health", "/sites", "/readings/latest"]


@pytest.mark.parametrize("path", PATHS)
def test_outage_is_a_json_503_even_when_the_response_is_cached(client, database_url, path):
    client.get(path)

    with simulate_database_outage(database_url):
        response = client.get(path)

    assert (response.status_code, response.json["code"]) == (503, "DATABASE_UNAVAILABLE")


@pytest.mark.parametrize("path", PATHS)
def test_first_request_after_a_restart_succeeds(client, database_url, path):
    client.get(path)

    with simulate_database_outage(database_url):
        pass

    assert client.get(path).status_code == 200


def test_outage_is_logged_with_its_cause(client, database_url, caplog):
    with simulate_database_outage(database_url):
        client.get("/health")

    assert "The database is unavailable: (psycopg.OperationalError)" in caplog.text
