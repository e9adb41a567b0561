"""Builders and queries that the ingestion tests share."""

import io
from datetime import datetime

from openpyxl import Workbook
from sqlalchemy import select

from limni.extensions import db
from limni.ingestion.models import SourceStatus
from limni.ingestion.parsing.parser import parse_readings_file
from limni.readings.models import Gauge, GaugeMeasures, Reading

NOW = datetime.fromisoformat("2026-12-15T12:00Z")
FEED_HEADER = "station,time,measure,value,unit"


def build_gauge(station_code="S1", measures=GaugeMeasures.BOTH):
    return Gauge(id=f"gauge-{station_code}", station_code=station_code, measures=measures)


def build_csv(*lines):
    return "\n".join(lines).encode()


def build_workbook(**rows_by_sheet):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for name, rows in rows_by_sheet.items():
        worksheet = workbook.create_sheet(name)
        for row in rows:
            worksheet.append(row)
    return workbook


def serialise_workbook(workbook):
    stream = io.BytesIO()
    workbook.save(stream)
    return stream.getvalue()


def build_xlsx(**rows_by_sheet):
    return serialise_workbook(build_workbook(**rows_by_sheet))


def parse_content(content, gauges=None, **options):
    return parse_readings_file(content, gauges or [build_gauge()], **options)


def parse_lines(*lines, **options):
    return parse_content(build_csv(*lines), **options)


def list_values(result):
    return [reading.value for reading in result.readings]


def list_times(result):
    return [f"{reading.observed_at:%Y-%m-%dT%H:%MZ}" for reading in result.readings]


def list_stored_values():
    query = select(Reading.value).order_by(Reading.gauge_id, Reading.measure, Reading.observed_at)
    return db.session.scalars(query).all()


def get_source_status(organisation_id=None):
    return db.session.scalars(select(SourceStatus).filter_by(organisation_id=organisation_id)).one()


def build_observation(**overrides):
    return {
        "code_station": "P1",
        "grandeur_hydro": "H",
        "date_obs": "2026-12-15T11:00:00Z",
        "resultat_obs": 360.0,
        "code_statut": 4,
    } | overrides


def build_page(*observations, next_url=None):
    return {"next": next_url, "data": list(observations)}
