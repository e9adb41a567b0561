import flask_migrate
import pytest
from sqlalchemy import text

from limni import create_app
from limni.extensions import db
from tests.databases import create_temporary_database
from tests.settings import build_settings

# Alembic's own comparison ignores check constraints, exclusion constraints and enum labels.
# Models cannot declare triggers (contype 't'), which have tests of their own.
SCHEMA_QUERY = text("""
    SELECT concat_ws(' ', table_name, column_name, udt_name, is_nullable, is_identity,
                     column_default)
    FROM information_schema.columns WHERE table_schema = 'public'
    UNION ALL
    SELECT concat_ws(' ', conrelid::regclass, conname, pg_get_constraintdef(oid))
    FROM pg_constraint WHERE connamespace = 'public'::regnamespace AND contype <> 't'
    UNION ALL
    SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
    UNION ALL
    SELECT concat_ws(' ', enumtypid::regtype, array_agg(enumlabel ORDER BY enumsortorder))
    FROM pg_enum GROUP BY enumtypid
""")


def describe_schema():
    with db.engine.connect() as connection:
        return {row for row in connection.scalars(SCHEMA_QUERY) if "alembic_version" not in row}


@pytest.fixture(autouse=True)
def empty_database():
    with create_temporary_database() as database_url:
        app = create_app(build_settings(database_url=database_url))
        with app.app_context():
            yield
            db.engine.dispose()


def test_migrations_build_the_schema_of_the_models(migrated_app):
    with migrated_app.app_context():
        migrated_schema = describe_schema()

    db.metadata.create_all(db.engine)

    assert migrated_schema == describe_schema()


def test_downgrade_empties_the_database():
    flask_migrate.upgrade()

    flask_migrate.downgrade(revision="base")

    assert describe_schema() == set()
