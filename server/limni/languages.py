"""The languages of the sign-in e-mail and the public pages."""

import tomllib
from enum import StrEnum
from importlib.resources import files
from typing import Any


class Language(StrEnum):
    ENGLISH = "en"
    FRENCH = "fr"


def load_texts(package: str) -> dict[str, Any]:
    """Return the texts.toml of `package`, which has one table per `Language`."""
    return tomllib.loads(files(package).joinpath("texts.toml").read_text(encoding="utf-8"))
