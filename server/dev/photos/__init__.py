"""Sample photos, by name. Their credits are in dev/README.md."""

from pathlib import Path

PHOTO_PATHS = {path.stem: path for path in Path(__file__).parent.glob("*.jpg")}
