import pytest

from limni.extensions import db
from limni.readings.models import Gauge
from tests.factories import create_gauge, create_organisation


def add_gauge(cli_runner, *arguments):
    options = ["--source", "FLOOD_SERVICE", "--station-code", "P135001001", "--measures", "BOTH"]
    return cli_runner.invoke(args=["gauges", "add", *options, *arguments])


def test_gauge_added_to_an_empty_database_is_served(cli_runner, client):
    add_gauge(cli_runner, "argentat")

    assert client.get("/gauges").json == [
        {
            "id": "argentat",
            "source": "FLOOD_SERVICE",
            "stationCode": "P135001001",
            "measures": "BOTH",
        }
    ]


def test_organisation_is_matched_in_any_case(cli_runner):
    organisation = create_organisation(name="Hydro")

    add_gauge(cli_runner, "argentat", "--organisation", "hydro")

    assert db.session.get(Gauge, "argentat").organisation == organisation


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        (["souillac"], "Gauge 'souillac' already exists."),
        (["argentat", "--station-code", "P230001001"], "already belongs to gauge 'souillac'"),
        (["argentat", "--station-code", " "], "--station-code is empty."),
        (["argentat", "--organisation", "Nobody"], "--organisation 'Nobody' does not exist."),
        (["new"], "ID 'new' is reserved."),
        (["argentat", "--station-code", "P135 0010 01"], "only capital letters and digits"),
        (["argentat", "--source", "PARTNER"], "--organisation is required"),
        (["argentat", "--source", "PARTNER", "--organisation", "Hydro"], "must be OPERATOR or"),
        (["la/dordogne"], "ID 'la/dordogne' must be"),
    ],
)
def test_invalid_gauge_is_refused_with_the_reason(cli_runner, arguments, expected_message):
    create_organisation(name="Hydro")
    create_gauge(id="souillac", station_code="P230001001")

    result = add_gauge(cli_runner, *arguments)

    assert result.exit_code == 1
    assert expected_message in result.output
