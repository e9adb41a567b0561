from datetime import UTC, datetime
from io import BytesIO

import pytest
from sqlalchemy import select

from limni.extensions import db
from limni.ingestion.limits import MAX_FILE_BYTES
from limni.media.tasks import GRACE_PERIOD, delete_unreferenced_images
from limni.readings.models import Reading
from tests.factories import create_gauge, create_reading

FLOW_FILE = "Date;Débit (m3/s)\n14/06/2020 09:00;12,3\n14/06/2020 10:00;13\n14/06/2020 11:00;panne"
FIRST_TIME = datetime(2020, 6, 14, 7, tzinfo=UTC)


@pytest.fixture
def gauge(app):
    return create_gauge(id="argentat", station_code="ARG1")


def upload_file(browser, content, **options):
    file = (BytesIO(content.encode()), "readings.csv")
    return browser.open_page("/admin/uploads").submit_form("Preview", file=file, **options)


def list_stored_values(column):
    return db.session.scalars(select(column).order_by(Reading.observed_at)).all()


def test_preview_stores_nothing(browser, gauge):
    page = upload_file(browser, FLOW_FILE)

    assert "2 To add" in page.list_texts(".counter")
    assert list_stored_values(Reading.value) == []


def test_preview_shows_the_stored_values_that_it_would_replace(browser, gauge):
    create_reading(gauge, observed_at=FIRST_TIME, value=12.34)

    text = upload_file(browser, FLOW_FILE).get_section_text("Stored values that would be replaced")

    assert "14 Jun 2020, 09:00 argentat 12.34 m³/s 12.3 m³/s" in text


def test_confirmed_preview_stores_the_readings(browser, gauge):
    upload_file(browser, FLOW_FILE).submit_form("Store readings")

    assert list_stored_values(Reading.value) == [12.3, 13]


def test_report_counts_added_corrected_and_skipped_rows(browser, gauge):
    create_reading(gauge, observed_at=FIRST_TIME, value=1)

    page = upload_file(browser, FLOW_FILE).submit_form("Store readings")

    assert page.list_texts(".counter") == [
        "1 Added",
        "1 Corrected",
        "0 Already stored",
        "1 Skipped",
    ]


def test_report_gives_the_line_and_reason_of_a_skipped_row(browser, gauge):
    page = upload_file(browser, FLOW_FILE).submit_form("Store readings")

    line_number, reason = page.list_texts("td")
    assert line_number == "4"
    assert "is not a number" in reason


def test_missing_unit_is_supplied_without_sending_the_file_again(browser, gauge):
    page = upload_file(browser, "Date;Hauteur\n14/06/2020 09:00;44")
    assert "level_unit" in page.list_invalid_fields()

    page.submit_form("Update preview", level_unit="cm").submit_form("Store readings")

    assert list_stored_values(Reading.value) == [0.44]


def test_chosen_time_zone_applies_to_the_stored_readings(browser, gauge):
    upload_file(browser, FLOW_FILE, timezone="Etc/GMT-1").submit_form("Store readings")

    assert list_stored_values(Reading.observed_at)[0] == datetime(2020, 6, 14, 8, tzinfo=UTC)


def test_file_with_no_station_column_asks_for_the_gauge(browser, gauge):
    create_gauge()

    assert upload_file(browser, FLOW_FILE).list_invalid_fields() == ["gauge_id"]


def test_unreadable_file_cannot_be_stored(browser, gauge):
    page = upload_file(browser, "Shopping list")

    assert "Nothing was stored." in page.text
    assert not page.has_button("Store readings")


def test_request_over_the_size_limit_is_refused_before_it_is_read(browser):
    response = browser.client.post(
        "/admin/uploads",
        content_type="multipart/form-data",
        environ_overrides={"CONTENT_LENGTH": str(2 * MAX_FILE_BYTES)},
    )

    assert response.status_code == 413
    assert "An upload holds at most 20 MB." in response.text


def test_partner_cannot_choose_anothers_gauge(partner_browser, gauge):
    preview_path = upload_file(partner_browser, FLOW_FILE).path

    page = partner_browser.post_values(f"{preview_path}?gauge_id={gauge.id}")

    assert page.list_invalid_fields() == ["gauge_id"]
    assert list_stored_values(Reading.value) == []


def test_partner_file_writes_only_to_its_own_gauges(partner_browser, partner, gauge):
    create_gauge(id="own", station_code="OWN1", organisation_id=partner.id)
    content = "station,time,flow (m3/s)\nOWN1,2020-06-14 09:00,1\nARG1,2020-06-14 09:00,2"

    upload_file(partner_browser, content).submit_form("Store readings")

    assert list_stored_values(Reading.gauge_id) == ["own"]


def test_preview_is_private_to_its_editor(browser, partner_browser, gauge):
    assert partner_browser.open_page(upload_file(browser, FLOW_FILE).url).status_code == 410


def test_earlier_preview_cannot_store_a_later_file(browser, gauge):
    earlier_page = upload_file(browser, FLOW_FILE)
    upload_file(browser, FLOW_FILE.replace("12,3", "99"))

    earlier_page.submit_form("Store readings")

    assert list_stored_values(Reading.value) == []


def test_stored_file_cannot_be_stored_again(browser, gauge):
    page = upload_file(browser, FLOW_FILE)
    page.submit_form("Store readings")

    assert page.submit_form("Store readings").status_code == 410


def test_abandoned_file_expires_with_the_media_sweep(browser, gauge, time_machine):
    page = upload_file(browser, FLOW_FILE)
    time_machine.move_to(2 * GRACE_PERIOD)

    delete_unreferenced_images()

    assert "has expired" in page.submit_form("Store readings").text


@pytest.mark.usefixtures("gevent_worker")
def test_subprocess_stores_the_readings(browser, gauge):
    upload_file(browser, FLOW_FILE, timezone="UTC").submit_form("Store readings")

    assert list_stored_values(Reading.value) == [12.3, 13]


@pytest.mark.usefixtures("gevent_worker")
def test_refusal_by_the_subprocess_marks_the_option(browser, gauge):
    page = upload_file(browser, "Date;Hauteur\n14/06/2020 09:00;44")

    assert "level_unit" in page.list_invalid_fields()
