"""The `flask readings` command group."""

from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from typing import BinaryIO
from zoneinfo import ZoneInfo, available_timezones

import click
from flask import current_app
from flask.cli import AppGroup
from flask.ctx import AppContext

from limni.config import get_settings
from limni.extensions import db
from limni.ingestion.errors import MissingTimezoneError, MissingUnitError, ReadingsFileError
from limni.ingestion.feeds import list_feeds, pull_feed
from limni.ingestion.file_import import ImportReport, store_import
from limni.ingestion.flood_service import pull_flood_service
from limni.ingestion.limits import MAX_FILE_BYTES
from limni.ingestion.parsing.vocabulary import parse_unit
from limni.ingestion.source_status import PULL_ERRORS
from limni.ingestion.units import SourceUnit
from limni.organisations.models import Organisation, OrganisationKind
from limni.readings.models import Gauge, GaugeSource

MAX_CONCURRENT_PULL_COUNT = 4

Pull = Callable[[], ImportReport]

readings_cli = AppGroup("readings", help="Pull and import readings.")


def list_pulls(source: GaugeSource) -> dict[str, Pull]:
    """Return the pulls of `source`, keyed by the name to print."""
    if source is GaugeSource.FLOOD_SERVICE:
        base_url = get_settings().flood_service_url
        if base_url is None:
            raise click.ClickException("FLOOD_SERVICE_URL is not set.")
        return {"Flood service": partial(pull_flood_service, base_url)}
    feeds = list_feeds(Organisation.kind == OrganisationKind(source))
    return {feed.organisation_name: partial(pull_feed, feed) for feed in feeds}


def run_pull(context: AppContext, name: str, pull: Pull) -> bool:
    """Run `pull` in its own `context`, print its outcome and return whether it succeeded."""
    with context:
        try:
            click.echo(f"{name}: {pull().format_counts()}")
        except PULL_ERRORS as error:
            click.echo(f"{name}: the pull failed: {error}", err=True)
            return False
    return True


@click.command("pull")
@click.option("--source", required=True, type=click.Choice(GaugeSource, case_sensitive=False))
def pull_readings(source: GaugeSource) -> None:
    """Pull the flood service, or the feeds of the operator or of the partners, once."""
    pulls = list_pulls(source)
    if not pulls:
        click.echo(f"No organisation of kind {source} has a feed URL.")
    with ThreadPoolExecutor(MAX_CONCURRENT_PULL_COUNT) as executor:
        futures = [
            executor.submit(run_pull, current_app.app_context(), name, pull)
            for name, pull in pulls.items()
        ]
    outcomes = [future.result() for future in futures]
    if not all(outcomes):
        raise click.exceptions.Exit(1)


def _parse_unit_option(text: str) -> SourceUnit:
    unit = parse_unit(text)
    if unit is None:
        raise click.BadParameter(f"{text!r} is not one of mm, cm, m, L/s, m3/s.")
    return unit


def _parse_timezone_option(text: str) -> ZoneInfo:
    if text not in available_timezones():
        raise click.BadParameter(f"{text!r} is not an IANA time zone, such as UTC or Europe/Paris.")
    return ZoneInfo(text)


@click.command("import")
@click.argument("file", type=click.File("rb"))
@click.option(
    "--gauge",
    "gauge_ids",
    metavar="ID",
    required=True,
    multiple=True,
    help="The gauge to write to. Repeat it for a file with several stations.",
)
@click.option(
    "--unit",
    "units",
    metavar="UNIT",
    type=_parse_unit_option,
    multiple=True,
    help="mm, cm, m, L/s or m3/s, where the file gives none. At most one per measure.",
)
@click.option(
    "--timezone",
    metavar="ZONE",
    type=_parse_timezone_option,
    help="The IANA time zone, where the file gives none. The default is Europe/Paris.",
)
def import_readings(
    file: BinaryIO,
    gauge_ids: tuple[str, ...],
    units: tuple[SourceUnit, ...],
    timezone: ZoneInfo | None,
) -> None:
    """Store the readings of a CSV or XLSX FILE."""
    gauges = [_find_gauge(gauge_id) for gauge_id in dict.fromkeys(gauge_ids)]
    try:
        report = store_import(file.read(MAX_FILE_BYTES + 1), gauges, units=units, timezone=timezone)
    except MissingUnitError as error:
        raise click.ClickException(f"--unit is required. {error}") from error
    except MissingTimezoneError as error:
        raise click.ClickException(f"--timezone is required. {error}") from error
    except ReadingsFileError as error:
        raise click.ClickException(str(error)) from error
    _print_report(report)


def _find_gauge(gauge_id: str) -> Gauge:
    gauge = db.session.get(Gauge, gauge_id)
    if gauge is None:
        raise click.ClickException(f"--gauge {gauge_id!r} does not exist.")
    return gauge


def _print_report(report: ImportReport) -> None:
    for line in (*report.notes, *report.skipped_rows):
        click.echo(line)
    if unlisted_count := report.skipped_count - len(report.skipped_rows):
        click.echo(f"{unlisted_count} more skipped rows are not listed.")
    if report.first_observed_at and report.last_observed_at:
        click.echo(
            f"Readings run from {report.first_observed_at:%Y-%m-%d %H:%M} "
            f"to {report.last_observed_at:%Y-%m-%d %H:%M} UTC."
        )
    click.echo(report.format_counts())


readings_cli.add_command(pull_readings)
readings_cli.add_command(import_readings)
