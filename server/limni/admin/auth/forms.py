from flask_wtf import FlaskForm
from wtforms import EmailField, PasswordField, ValidationError
from wtforms.validators import DataRequired, EqualTo, InputRequired, Length

from limni.admin.auth.passwords import MIN_PASSWORD_LENGTH, is_password_correct
from limni.admin.fields import normalise_email
from limni.admin.permissions import get_current_editor


class SignInForm(FlaskForm):
    email = EmailField("E-mail", [DataRequired()], filters=[normalise_email])
    password = PasswordField("Password", [InputRequired()])


class NewPasswordForm(FlaskForm):
    new_password = PasswordField(
        "New password",
        [Length(min=MIN_PASSWORD_LENGTH, message="This password is too short.")],
        description=f"At least {MIN_PASSWORD_LENGTH} characters.",
        render_kw={"autocomplete": "new-password"},
    )
    confirmation = PasswordField(
        "Repeat the password",
        [EqualTo("new_password", "The two passwords differ.")],
        render_kw={"autocomplete": "new-password"},
    )


class ChangePasswordForm(NewPasswordForm):
    current_password = PasswordField("Current password", [InputRequired()])

    def validate_current_password(self, field: PasswordField) -> None:
        if not is_password_correct(get_current_editor(), field.data or ""):
            raise ValidationError("This is not your current password.")
