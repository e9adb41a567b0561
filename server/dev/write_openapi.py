"""Writes openapi.json from the routes and schemas. Needs no settings and no database."""

import json
from pathlib import Path

from flask import Flask

from limni import create_app
from limni.config import Settings

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi(app: Flask) -> str:
    return json.dumps(app.extensions["api"].spec.to_dict(), indent=2, sort_keys=True) + "\n"


def main() -> None:
    # The application connects to nothing until it serves a request.
    settings = Settings(
        database_url="postgresql:///unused",
        secret_key="unused" * 8,
        public_url="http://localhost",
        celery_broker_url="memory://",
        media_directory=Path("unused"),
        mail_server="localhost",
        mail_default_sender="unused@localhost",
    )
    OPENAPI_PATH.write_text(render_openapi(create_app(settings)), encoding="utf-8")


if __name__ == "__main__":
    main()
