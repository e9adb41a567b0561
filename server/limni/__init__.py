"""Limni's server: the API, the back office and the scheduled jobs."""

from typing import TYPE_CHECKING

if TYPE_CHECKING:
    from flask import Flask

    from limni.config import Settings


def create_app(settings: "Settings | None" = None) -> "Flask":
    """Build the application from `settings`, which default to the environment's."""
    # Imported here, so that a subprocess that needs one module does not load all the others.
    from limni.app import build_app
    from limni.config import load_settings

    return build_app(settings or load_settings())
