"""The `flask gauges` command group."""

import re
import uuid

import click
from flask.cli import AppGroup

from limni.extensions import db
from limni.organisations.queries import find_organisation
from limni.readings.models import (
    GAUGE_ID_PATTERN,
    RESERVED_GAUGE_IDS,
    Gauge,
    GaugeMeasures,
    GaugeSource,
)
from limni.readings.station_codes import (
    FLOOD_SERVICE_CODE_RULE,
    is_station_code_valid,
    list_station_gauge_ids,
)

gauges_cli = AppGroup("gauges", help="Manage gauges.")


def _validate_gauge_id(gauge_id: str) -> None:
    if not re.fullmatch(GAUGE_ID_PATTERN, gauge_id):
        raise click.ClickException(
            f"ID {gauge_id!r} must be 1 to 64 letters, digits, dots, hyphens or underscores, "
            "and start with a letter or a digit."
        )
    if gauge_id in RESERVED_GAUGE_IDS:
        raise click.ClickException(f"ID {gauge_id!r} is reserved.")
    if db.session.get(Gauge, gauge_id):
        raise click.ClickException(f"Gauge {gauge_id!r} already exists.")


def _validate_station_code(gauge: Gauge) -> None:
    code = gauge.station_code
    if not code:
        raise click.ClickException("--station-code is empty.")
    if not is_station_code_valid(gauge.source, code):
        raise click.ClickException(f"--station-code {code!r} is invalid. {FLOOD_SERVICE_CODE_RULE}")
    if gauge_ids := list_station_gauge_ids(gauge.source, code, gauge.organisation_id):
        raise click.ClickException(
            f"--station-code {code!r} already belongs to gauge {gauge_ids[0]!r}."
        )


def _resolve_organisation_id(name: str | None, source: GaugeSource) -> uuid.UUID | None:
    if name is None:
        if source is GaugeSource.PARTNER:
            raise click.ClickException("--organisation is required with --source PARTNER.")
        return None
    organisation = find_organisation(name)
    if organisation is None:
        raise click.ClickException(f"--organisation {name!r} does not exist.")
    if source not in (GaugeSource.FLOOD_SERVICE, GaugeSource(organisation.kind)):
        raise click.ClickException(
            f"--source must be {organisation.kind} or FLOOD_SERVICE for --organisation {name!r}."
        )
    return organisation.id


@click.command("add")
@click.argument("gauge_id", metavar="ID")
@click.option("--source", required=True, type=click.Choice(GaugeSource, case_sensitive=False))
@click.option("--station-code", required=True, help="The station's code in the source's data.")
@click.option("--measures", required=True, type=click.Choice(GaugeMeasures, case_sensitive=False))
@click.option("--name", help="The name that the back office shows.")
@click.option("--organisation", help="The name of the organisation that owns the gauge.")
def add_gauge(
    gauge_id: str,
    source: GaugeSource,
    station_code: str,
    measures: GaugeMeasures,
    name: str | None,
    organisation: str | None,
) -> None:
    """Register the gauge ID."""
    gauge = Gauge(
        id=gauge_id,
        source=source,
        station_code=station_code.strip(),
        measures=measures,
        name=name,
        organisation_id=_resolve_organisation_id(organisation, source),
    )
    _validate_gauge_id(gauge_id)
    _validate_station_code(gauge)
    db.session.add(gauge)
    db.session.commit()
    click.echo(f"Added gauge {gauge_id}.")


gauges_cli.add_command(add_gauge)
