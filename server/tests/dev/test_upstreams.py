"""The server's real clients accept the stubs' responses."""

from datetime import timedelta

import pytest

from dev.first_pull import run_scheduled_jobs
from dev.seed.database import seed_database
from dev.upstreams.app import create_stub_app
from dev.upstreams.stations import STATIONS
from tests.factories import create_site
from tests.processes import serve_stub_upstreams

ARGENTAT = {"lat": 45.09244, "lon": 1.94243}
BRIVE = {"lat": 45.16412, "lon": 1.54058}
NEW_YORK = {"lat": 40.71, "lon": -74.01}
OBSERVATIONS_PATH = "/flood-service/observations_tr?code_entite=P135001001&grandeur_hydro=H"


@pytest.fixture
def stub_settings(settings, monkeypatch):
    """Points the application and the seed at the stub upstreams."""
    with serve_stub_upstreams(settings) as url:
        monkeypatch.setenv("STUB_UPSTREAMS_URL", url)
        yield


@pytest.fixture
def stub_client():
    return create_stub_app().test_client()


@pytest.mark.usefixtures("stub_settings")
def test_first_pull_fills_every_seeded_gauge_and_webcam(client):
    seed_database()

    assert run_scheduled_jobs()

    latest_readings = client.get("/readings/latest").json
    assert {(reading["gaugeId"], reading["measure"]) for reading in latest_readings} == {
        (station.code, measure) for station in STATIONS.values() for measure in station.measures
    }
    webcam_ids = [site["webcamId"] for site in client.get("/sites").json if site["webcamId"]]
    assert {client.get(f"/webcams/{webcam_id}").status_code for webcam_id in webcam_ids} == {200}


@pytest.mark.usefixtures("stub_settings")
def test_weather_stub_gives_three_complete_days(client):
    daily = client.get(f"/weather?siteId={create_site().id}").json["daily"]

    assert len(daily) == 3
    assert all(day["minC"] < day["maxC"] and day["condition"] != "UNKNOWN" for day in daily)


@pytest.mark.usefixtures("stub_settings")
def test_routing_stub_joins_the_positions_with_a_winding_line(client):
    straight_distance_meters = 32_500

    route = client.post("/route", json={"origin": BRIVE, "destination": ARGENTAT}).json

    assert (route["coordinates"][0], route["coordinates"][-1]) == (BRIVE, ARGENTAT)
    assert 1.05 < route["distanceMeters"] / straight_distance_meters < 1.6


@pytest.mark.usefixtures("stub_settings")
def test_routing_stub_has_no_route_from_another_continent(client):
    response = client.post("/route", json={"origin": NEW_YORK, "destination": ARGENTAT})

    assert response.json["code"] == "NO_ROUTE"


def test_flood_service_pages_do_not_shift_when_a_reading_arrives(stub_client, time_machine):
    time_machine.move_to("2027-03-10T12:00Z", tick=False)
    first_page = stub_client.get(f"{OBSERVATIONS_PATH}&date_debut_obs=2027-03-10T11:15:00Z&size=2")
    time_machine.shift(timedelta(minutes=15))

    last_page = stub_client.get(first_page.json["next"])

    assert (first_page.status_code, last_page.status_code) == (206, 200)
    assert [row["date_obs"] for row in first_page.json["data"] + last_page.json["data"]] == [
        "2027-03-10T11:45:00Z",
        "2027-03-10T11:30:00Z",
        "2027-03-10T11:15:00Z",
    ]


def test_flood_service_refuses_a_start_older_than_a_month(stub_client):
    assert stub_client.get(f"{OBSERVATIONS_PATH}&date_debut_obs=2020-01-01").status_code == 400


def test_webcam_frame_changes_each_minute(stub_client, time_machine):
    first_frame = stub_client.get("/webcams/pontoon.jpg").data

    time_machine.move_to(timedelta(minutes=1))

    assert stub_client.get("/webcams/pontoon.jpg").data != first_frame
