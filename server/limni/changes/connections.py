import psycopg

from limni.extensions import CONNECT_ARGUMENTS


def open_connection(database_url: str) -> psycopg.Connection:
    """Return an autocommit connection to the SQLAlchemy `database_url`, outside the pool."""
    conninfo = database_url.replace("postgresql+psycopg://", "postgresql://", 1)
    return psycopg.connect(conninfo, autocommit=True, **CONNECT_ARGUMENTS)
