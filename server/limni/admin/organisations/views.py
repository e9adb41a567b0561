import uuid

from flask import Blueprint, render_template, url_for
from flask.typing import ResponseReturnValue
from sqlalchemy import select
from sqlalchemy.orm import selectinload

from limni.admin.editing import (
    Deletion,
    commit_and_redirect,
    delete_after_confirmation,
    load_row,
    render_form,
)
from limni.admin.formatting import format_count
from limni.admin.listing import count_rows, load_list_page
from limni.admin.organisations.forms import OrganisationForm
from limni.admin.permissions import require_operator
from limni.alerts.models import Alert
from limni.extensions import db
from limni.organisations.models import Organisation, OrganisationKind
from limni.readings.models import Gauge
from limni.sites.models import Site

blueprint = Blueprint("organisations", __name__, url_prefix="/organisations")
blueprint.before_request(require_operator)


@blueprint.get("")
def list_organisations() -> ResponseReturnValue:
    query = (
        select(Organisation)
        .options(selectinload(Organisation.editors))
        .order_by(Organisation.kind, Organisation.name)
    )
    page = load_list_page(query, [Organisation.name])
    return render_template("admin/organisations/list.html", page=page)


@blueprint.route("/new", methods=["GET", "POST"])
def create_partner() -> ResponseReturnValue:
    return _handle_organisation_form(Organisation(kind=OrganisationKind.PARTNER))


@blueprint.route("/<uuid:organisation_id>/edit", methods=["GET", "POST"])
def edit_organisation(organisation_id: uuid.UUID) -> ResponseReturnValue:
    return _handle_organisation_form(load_row(Organisation, organisation_id))


@blueprint.route("/<uuid:organisation_id>/delete", methods=["GET", "POST"])
def delete_organisation(organisation_id: uuid.UUID) -> ResponseReturnValue:
    organisation = load_row(Organisation, organisation_id)
    deletion = Deletion(
        subject=f"the organisation “{organisation.name}”",
        consequences=[
            "It leaves the app’s About screen, and its feed is no longer pulled.",
            *(f"Its editor {editor.email} is deleted." for editor in organisation.editors),
        ],
        blockers=_list_deletion_blockers(organisation),
        cancel_url=url_for(".edit_organisation", organisation_id=organisation.id),
    )
    return delete_after_confirmation(organisation, deletion, url_for(".list_organisations"))


def _handle_organisation_form(organisation: Organisation) -> ResponseReturnValue:
    form = OrganisationForm(obj=organisation)
    if not form.validate_on_submit():
        return render_form("admin/organisations/form.html", form, organisation=organisation)
    form.populate_obj(organisation)
    db.session.add(organisation)
    return commit_and_redirect(f"Saved “{organisation.name}”.", url_for(".list_organisations"))


def _list_deletion_blockers(organisation: Organisation) -> list[str]:
    if organisation.kind is OrganisationKind.OPERATOR:
        return ["It is the operator."]
    row_counts = {
        "site": count_rows(Site, Site.organisation_id == organisation.id),
        "gauge": count_rows(Gauge, Gauge.organisation_id == organisation.id),
        "alert": count_rows(Alert, Alert.organisation_id == organisation.id),
    }
    return [
        f"It still owns {format_count(count, noun)}." for noun, count in row_counts.items() if count
    ]
