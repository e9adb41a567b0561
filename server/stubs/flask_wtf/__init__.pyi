from typing import Any

from flask_wtf.csrf import CSRFProtect as CSRFProtect
from werkzeug.datastructures import MultiDict
from wtforms import Form

class FlaskForm(Form):
    def __init__(self, formdata: MultiDict[str, Any] | None = ..., **kwargs: Any) -> None: ...
    def is_submitted(self) -> bool: ...
    def validate_on_submit(self) -> bool: ...
