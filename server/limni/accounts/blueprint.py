from collections.abc import Callable
from typing import Any

from flask import Response
from flask_jwt_extended import jwt_required

from limni.api import ApiBlueprint


class AccountBlueprint(ApiBlueprint):
    """A blueprint whose responses hold personal data, and so are never cached."""

    def __init__(self, name: str, description: str) -> None:
        super().__init__(name, __name__, description=description, template_folder="templates")
        self.after_request(_disable_caching)

    def require_session(self, view: Callable[..., Any]) -> Callable[..., Any]:
        """Make `view` answer 401 without a valid bearer token, and say so in the OpenAPI file."""
        documented_view = self.doc(security=[{"bearerAuth": []}])(view)
        protected_view: Callable[..., Any] = jwt_required()(documented_view)
        return protected_view


def _disable_caching(response: Response) -> Response:
    response.cache_control.no_store = True
    return response
