from datetime import UTC, datetime

from limni.media.urls import build_image_url, build_thumbnail_url
from limni.sites.models import ActivityCode, BandRating, Photo
from tests.factories import build_band, create_gauge, create_site, create_threshold, create_webcam


def test_site_without_optional_data_has_every_field(client):
    site = create_site(name="Argentat", updated_at=datetime(2026, 6, 1, 12, tzinfo=UTC))

    assert client.get("/sites").json == [
        {
            "id": str(site.id),
            "name": "Argentat",
            "kind": "river",
            "lat": 45.09,
            "lon": 1.94,
            "description": "",
            "photos": [],
            "thumbnailUrl": None,
            "accessPlanUrl": None,
            "parkingLat": None,
            "parkingLon": None,
            "gaugeIds": [],
            "levelGaugeId": None,
            "flowGaugeId": None,
            "webcamId": None,
            "activities": ["CANOE_KAYAK"],
            "updatedAt": "2026-06-01T12:00:00Z",
        }
    ]


def test_gauge_of_both_measures_is_listed_once(client):
    gauge = create_gauge()
    create_site(level_gauge=gauge, flow_gauge=gauge)

    assert client.get("/sites").json[0]["gaugeIds"] == [gauge.id]


def test_photos_keep_their_order(client):
    create_site(photos=[Photo(image_key="b"), Photo(image_key="a")])

    assert client.get("/sites").json[0]["photos"] == [build_image_url("b"), build_image_url("a")]


def test_first_photo_is_the_thumbnail(client):
    create_site(photos=[Photo(image_key="b"), Photo(image_key="a")])

    assert client.get("/sites").json[0]["thumbnailUrl"] == build_thumbnail_url("b")


def test_access_plan_url_starts_with_the_public_url(client, settings):
    settings.public_url = "https://limni.example.org"
    create_site(access_plan_key="plan")

    assert client.get("/sites").json[0]["accessPlanUrl"].startswith("https://limni.example.org/")


def test_site_has_the_id_of_its_webcam(client):
    webcam = create_webcam(create_site())

    assert client.get("/sites").json[0]["webcamId"] == str(webcam.id)


def test_threshold_lists_its_bands_in_ascending_order(client):
    site = create_site()
    low_band = build_band(min=None, max=0, rating=BandRating.NOT_PRACTICABLE, label="Too low")
    create_threshold(site, bands=[build_band(min=0, max=None), low_band])

    assert client.get("/thresholds").json == [
        {
            "siteId": str(site.id),
            "activity": "CANOE_KAYAK",
            "measure": "FLOW",
            "bands": [
                {"min": None, "max": 0, "rating": "NOT_PRACTICABLE", "label": "Too low"},
                {"min": 0, "max": None, "rating": "GOOD", "label": "Good"},
            ],
        }
    ]


def test_threshold_without_bands_has_an_empty_list(client):
    create_threshold(create_site(), bands=[])

    assert client.get("/thresholds").json[0]["bands"] == []


def test_rafting_and_navigation_are_disabled_by_default(client):
    assert client.get("/activities").json == [
        {"code": "CANOE_KAYAK", "enabled": True},
        {"code": "FISHING", "enabled": True},
        {"code": "LAUNCH_RAMP", "enabled": True},
        {"code": "RAFTING", "enabled": False},
        {"code": "NAVIGATION", "enabled": False},
    ]


def test_enabled_activities_come_from_the_setting(client, settings):
    settings.enabled_activities = [ActivityCode.RAFTING]

    activities = client.get("/activities").json

    assert [activity["code"] for activity in activities if activity["enabled"]] == ["RAFTING"]
