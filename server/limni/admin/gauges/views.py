from flask import Blueprint, render_template, request, url_for
from flask.typing import ResponseReturnValue
from flask_wtf import FlaskForm
from sqlalchemy import delete

from limni.admin.editing import (
    Deletion,
    VersionedForm,
    commit_and_redirect,
    delete_after_confirmation,
    load_changeable_row,
    load_row,
    refuse_stale_action,
    render_deletion,
    render_form,
)
from limni.admin.formatting import format_count, format_time
from limni.admin.gauges.forms import EditGaugeForm, NewGaugeForm, ReadingRangeForm
from limni.admin.gauges.queries import (
    build_stale_condition,
    index_latest_readings,
    list_gauge_sites,
    list_recent_readings,
    select_gauges,
)
from limni.admin.listing import ListFilter, count_rows, load_list_page
from limni.admin.permissions import build_owned_condition, get_current_editor
from limni.extensions import db
from limni.readings.models import Gauge, GaugeSource, Measure, Reading

blueprint = Blueprint("gauges", __name__, url_prefix="/gauges")


@blueprint.get("")
def list_gauges() -> ResponseReturnValue:
    filters = {
        "ours": ListFilter("Ours", build_owned_condition(Gauge)),
        "stale": ListFilter("No reading for 3 hours", build_stale_condition()),
        "suspended": ListFilter("Suspended", Gauge.suspended.is_(True)),
    }
    page = load_list_page(select_gauges(), [Gauge.id, Gauge.name, Gauge.station_code], filters)
    return render_template(
        "admin/gauges/list.html",
        page=page,
        filters=filters,
        latest_readings=index_latest_readings(page),
    )


@blueprint.get("/<gauge_id>")
def show_gauge(gauge_id: str) -> ResponseReturnValue:
    gauge = load_row(Gauge, gauge_id)
    measures = filter(gauge.reports_measure, Measure)
    return render_template(
        "admin/gauges/detail.html",
        gauge=gauge,
        sites=list_gauge_sites(gauge),
        readings_by_measure={measure: list_recent_readings(gauge, measure) for measure in measures},
    )


@blueprint.route("/new", methods=["GET", "POST"])
def create_gauge() -> ResponseReturnValue:
    organisation = get_current_editor().organisation
    gauge = Gauge(organisation_id=organisation.id, source=GaugeSource(organisation.kind))
    form = NewGaugeForm(gauge)
    if not form.validate_on_submit():
        return render_form("admin/gauges/form.html", form, gauge=gauge)
    form.populate_obj(gauge)
    db.session.add(gauge)
    return commit_and_redirect("Saved the gauge.", _build_gauge_url(gauge))


@blueprint.route("/<gauge_id>/edit", methods=["GET", "POST"])
def edit_gauge(gauge_id: str) -> ResponseReturnValue:
    gauge = load_changeable_row(Gauge, gauge_id)
    form = EditGaugeForm(gauge)
    if not form.validate_on_submit():
        return render_form("admin/gauges/form.html", form, gauge=gauge)
    form.apply_changes()
    return commit_and_redirect("Saved the gauge.", _build_gauge_url(gauge))


@blueprint.post("/<gauge_id>/suspend")
def suspend_gauge(gauge_id: str) -> ResponseReturnValue:
    gauge = load_changeable_row(Gauge, gauge_id)
    gauge.suspended = True
    return commit_and_redirect("Suspended the gauge.", _build_gauge_url(gauge))


@blueprint.post("/<gauge_id>/resume")
def resume_gauge(gauge_id: str) -> ResponseReturnValue:
    gauge = load_changeable_row(Gauge, gauge_id)
    if not VersionedForm(obj=gauge).validate():
        return refuse_stale_action(_build_gauge_url(gauge))
    gauge.suspended = False
    return commit_and_redirect("The gauge rates its sites again.", _build_gauge_url(gauge))


@blueprint.route("/<gauge_id>/delete", methods=["GET", "POST"])
def delete_gauge(gauge_id: str) -> ResponseReturnValue:
    gauge = load_changeable_row(Gauge, gauge_id)
    reading_count = count_rows(Reading, Reading.gauge_id == gauge.id)
    deletion = Deletion(
        subject=f"the gauge {gauge.id}",
        consequences=[f"Its history of {format_count(reading_count, 'reading')} is deleted."],
        blockers=[f"The site “{site.name}” uses it." for site in list_gauge_sites(gauge)],
        cancel_url=_build_gauge_url(gauge),
    )
    return delete_after_confirmation(gauge, deletion, url_for(".list_gauges"))


@blueprint.route("/<gauge_id>/readings/delete", methods=["GET", "POST"])
def delete_readings(gauge_id: str) -> ResponseReturnValue:
    """Ask for a range, then show how many readings it holds, then delete them on POST."""
    gauge = load_changeable_row(Gauge, gauge_id)
    range_form = ReadingRangeForm(request.args or None, meta={"csrf": False})
    if not request.args or not range_form.validate():
        return render_form("admin/gauges/reading_range.html", range_form, gauge=gauge)
    condition = range_form.build_condition(gauge)
    subject = f"{format_count(count_rows(Reading, condition), 'reading')} of {gauge.id}"
    confirmation_form = FlaskForm()
    if confirmation_form.validate_on_submit():
        db.session.execute(delete(Reading).where(condition))
        return commit_and_redirect(f"Deleted {subject}.", _build_gauge_url(gauge))
    measures = " and ".join(range_form.data["measures"]).lower()
    start, end = (format_time(range_form.data[name]) for name in ("start", "end"))
    deletion = Deletion(
        subject=subject,
        consequences=[
            f"Every {measures} reading from {start} to {end} is deleted.",
            "The newest reading that remains rates the gauge’s sites, and a source can send "
            "deleted readings again. If the fault continues, suspend the gauge too.",
        ],
        cancel_url=_build_gauge_url(gauge),
    )
    return render_deletion(confirmation_form, deletion)


def _build_gauge_url(gauge: Gauge) -> str:
    return url_for(".show_gauge", gauge_id=gauge.id)
