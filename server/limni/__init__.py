"""Limni's server: the API, the back office and the scheduled jobs."""

from limni.app import create_app

__all__ = ["create_app"]
