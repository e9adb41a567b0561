"""Alembic environment. `flask db` runs it inside an application context."""

from importlib import import_module
from pathlib import Path

from alembic import context
from flask import current_app

from limni.extensions import db

# Autogeneration compares the database with the models, so each one has to be imported.
for models_path in Path(current_app.root_path).glob("*/models.py"):
    import_module(f"limni.{models_path.parent.name}.models")


def is_owned_object(name: str | None, object_type: str, parent_names: object) -> bool:
    # Celery creates these tables when CELERY_BROKER_URL names the database.
    return name not in ("kombu_message", "kombu_queue")


with db.engine.connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=db.metadata,
        compare_server_default=True,
        include_name=is_owned_object,
    )
    with context.begin_transaction():
        context.run_migrations()
