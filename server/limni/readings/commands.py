"""The `flask gauges` command group."""

import re

import click
from flask.cli import AppGroup
from sqlalchemy import func, select

from limni.extensions import db
from limni.organisations.models import Organisation
from limni.readings.models import GAUGE_ID_PATTERN, Gauge, GaugeMeasures, GaugeSource

gauges_cli = AppGroup("gauges", help="Manage gauges.")


def find_organisation(name: str) -> Organisation:
    organisation = db.session.scalar(
        select(Organisation).where(func.lower(Organisation.name) == func.lower(name))
    )
    if organisation is None:
        raise click.ClickException(f"--organisation {name!r} does not exist.")
    return organisation


def validate_new_gauge(gauge: Gauge) -> None:
    if not re.fullmatch(GAUGE_ID_PATTERN, gauge.id):
        raise click.ClickException(
            f"ID {gauge.id!r} must be 1 to 64 letters, digits, dots, hyphens or underscores, "
            "and start with a letter or a digit."
        )
    if not gauge.station_code:
        raise click.ClickException("--station-code is empty.")
    if db.session.get(Gauge, gauge.id):
        raise click.ClickException(f"Gauge {gauge.id!r} already exists.")
    duplicate_id = db.session.scalar(
        select(Gauge.id).where(
            Gauge.source == gauge.source,
            Gauge.station_code == gauge.station_code,
            (Gauge.source == GaugeSource.FLOOD_SERVICE)
            | (Gauge.organisation_id == gauge.organisation_id),
        )
    )
    if duplicate_id:
        raise click.ClickException(
            f"--station-code {gauge.station_code!r} already belongs to gauge {duplicate_id!r}."
        )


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
        organisation_id=find_organisation(organisation).id if organisation else None,
    )
    validate_new_gauge(gauge)
    db.session.add(gauge)
    db.session.commit()
    click.echo(f"Added gauge {gauge_id}.")


gauges_cli.add_command(add_gauge)
