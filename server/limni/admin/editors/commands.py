"""The `flask editors` command group."""

import click
from email_validator import EmailNotValidError, validate_email
from flask.cli import AppGroup
from sqlalchemy import select

from limni.admin.auth.passwords import MIN_PASSWORD_LENGTH, set_password
from limni.admin.fields import normalise_email
from limni.extensions import db
from limni.organisations.models import Editor, Organisation, OrganisationKind
from limni.organisations.queries import find_organisation

editors_cli = AppGroup("editors", help="Manage back office editors.")


def _parse_email(text: str) -> str:
    email = normalise_email(text)
    try:
        validate_email(email, check_deliverability=False)
    except EmailNotValidError as error:
        raise click.BadParameter(f"{text!r}: {error}") from error
    return email


def _prompt_password() -> str:
    password: str = click.prompt("Password", hide_input=True, confirmation_prompt=True)
    if len(password) < MIN_PASSWORD_LENGTH:
        raise click.ClickException(
            f"The password has {len(password)} characters; the minimum is {MIN_PASSWORD_LENGTH}."
        )
    return password


def _find_editor(email: str) -> Editor | None:
    return db.session.scalar(select(Editor).filter_by(email=email))


def _resolve_organisation(name: str) -> Organisation:
    """Return the organisation called `name`, or a new operator if there is no operator yet."""
    if not name:
        raise click.ClickException("--organisation is empty.")
    if organisation := find_organisation(name):
        return organisation
    # A mistyped partner name must not create a second organisation with full rights.
    operator = db.session.scalar(select(Organisation).filter_by(kind=OrganisationKind.OPERATOR))
    if operator:
        raise click.ClickException(
            f"--organisation {name!r} does not exist. The operator is {operator.name!r}; "
            "partners are created in the back office."
        )
    return Organisation(name=name, kind=OrganisationKind.OPERATOR)


@click.command("add")
@click.argument("email", type=_parse_email)
@click.option(
    "--organisation",
    "organisation_name",
    metavar="NAME",
    required=True,
    help="An existing organisation, or the operator to create if there is none.",
)
def add_editor(email: str, organisation_name: str) -> None:
    """Create the editor EMAIL, prompting for the password."""
    if _find_editor(email):
        raise click.ClickException(f"Editor {email!r} already exists.")
    editor = Editor(email=email, organisation=_resolve_organisation(organisation_name.strip()))
    set_password(editor, _prompt_password())
    db.session.add(editor)
    db.session.commit()
    click.echo(f"Added editor {email} to {editor.organisation.name}.")


@click.command("reset-password")
@click.argument("email", type=_parse_email)
def reset_password(email: str) -> None:
    """Replace the password of the editor EMAIL, prompting for it."""
    editor = _find_editor(email)
    if editor is None:
        raise click.ClickException(f"Editor {email!r} does not exist.")
    set_password(editor, _prompt_password())
    db.session.commit()
    click.echo(f"Reset the password of {email}.")


editors_cli.add_command(add_editor)
editors_cli.add_command(reset_password)
