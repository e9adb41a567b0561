from datetime import UTC, datetime
from typing import Any

from email_validator import EmailNotValidError, validate_email
from marshmallow import ValidationError, fields, validate

from limni.languages import Language
from limni.schemas import CamelCaseSchema, UtcDateTime

IDEMPOTENCY_KEY_PATTERN = r"^[A-Za-z0-9._-]{1,64}$"
MAX_EMAIL_LENGTH = 254
UNIX_EPOCH = datetime.fromtimestamp(0, UTC)


class NormalisedEmail(fields.String):
    """Loads an address as trimmed lower-case ASCII, so that each mailbox has one account."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs).strip()
        validate.Length(max=MAX_EMAIL_LENGTH)(text)
        try:
            address = validate_email(text, allow_smtputf8=False, check_deliverability=False)
        except EmailNotValidError as error:
            raise ValidationError(str(error)) from error
        return f"{address.local_part}@{address.ascii_domain}".lower()


def _validate_since_epoch(time: datetime) -> None:
    if time < UNIX_EPOCH:
        raise ValidationError(f"{time.isoformat()} is before {UNIX_EPOCH.isoformat()}.")


class LinkRequestSchema(CamelCaseSchema):
    email = NormalisedEmail(required=True, metadata={"format": "email"})
    language = fields.Enum(Language, by_value=True, load_default=Language.ENGLISH)


class VerifyRequestSchema(CamelCaseSchema):
    code = fields.String(required=True)


class UserProfileSchema(CamelCaseSchema):
    user_id = fields.UUID(required=True, attribute="id")
    email = fields.String(required=True)
    notify_favourites = fields.Boolean(required=True)
    notify_practicable = fields.Boolean(required=True)
    created_at = UtcDateTime(required=True)


class ProfileUpdateSchema(CamelCaseSchema):
    notify_favourites = fields.Boolean()
    notify_practicable = fields.Boolean()


class SessionSchema(CamelCaseSchema):
    token = fields.String(required=True)
    profile = fields.Nested(UserProfileSchema, required=True)


class FavouriteSchema(CamelCaseSchema):
    site_id = fields.UUID(required=True)
    position = fields.Integer(required=True, strict=True, validate=validate.Range(min=0))
    added_at = UtcDateTime(required=True, validate=_validate_since_epoch)


class IdempotencyHeaderSchema(CamelCaseSchema):
    idempotency_key = fields.String(
        data_key="Idempotency-Key", validate=validate.Regexp(IDEMPOTENCY_KEY_PATTERN)
    )
