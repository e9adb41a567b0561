from wtforms import BooleanField, EmailField, RadioField, ValidationError
from wtforms.validators import DataRequired, Email, InputRequired

from limni.admin.auth.forms import NewPasswordForm
from limni.admin.editing import VersionedForm
from limni.admin.fields import coerce_uuid, list_organisation_choices, normalise_email
from limni.admin.permissions import get_current_editor
from limni.admin.validators import Unique
from limni.organisations.models import Editor


class EditorForm(VersionedForm):
    email = EmailField(
        "E-mail",
        [DataRequired(), Email(), Unique(Editor.email, "Another editor has this address.")],
        filters=[normalise_email],
    )
    organisation_id = RadioField(
        "Organisation",
        [InputRequired()],
        coerce=coerce_uuid,
        choices=list_organisation_choices,
        description="The operator’s editors manage everything. A partner’s manage its own data.",
    )
    disabled = BooleanField(
        "Disabled", description="A disabled editor is signed out at once and cannot sign in."
    )

    def __init__(self, editor: Editor) -> None:
        super().__init__(obj=editor)
        self.editor = editor
        # Restricting this account guarantees that the operator keeps one active editor.
        self.is_own_account = editor.id == get_current_editor().id

    def validate_organisation_id(self, field: RadioField) -> None:
        if self.is_own_account and field.data != self.editor.organisation_id:
            raise ValidationError("You cannot move your own account to another organisation.")

    def validate_disabled(self, field: BooleanField) -> None:
        if self.is_own_account and field.data:
            raise ValidationError("You cannot disable your own account.")

    def apply_changes(self) -> None:
        for field in (self.email, self.organisation_id, self.disabled):
            field.populate_obj(self.editor, field.name)


class NewEditorForm(EditorForm, NewPasswordForm):
    """An editor's details and first password."""
