"""Record the station code and measures that each gauge's last pull requested."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.execute("DELETE FROM gauge_pulls")
    op.add_column("gauge_pulls", sa.Column("request_key", sa.Text(), nullable=False))


def downgrade() -> None:
    op.drop_column("gauge_pulls", "request_key")
