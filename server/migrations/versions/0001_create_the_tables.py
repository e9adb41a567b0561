"""Create the tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "organisations",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("kind", sa.Enum("OPERATOR", "PARTNER", name="organisation_kind"), nullable=False),
        sa.Column("website_url", sa.Text(), nullable=True),
        sa.Column("feed_url", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.CheckConstraint("btrim(name) <> ''", name=op.f("ck_organisations_name_not_blank")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organisations")),
        sa.UniqueConstraint("name", name=op.f("uq_organisations_name")),
    )
    op.create_table(
        "revisions",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("resource", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_revisions")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("code_hash", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(op.f("ix_sign_in_codes_email"), "sign_in_codes", ["email"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "notify_favourites", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.Column(
            "notify_practicable", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "editors",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("disabled", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column(
            "session_token", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.CheckConstraint("email = lower(btrim(email))", name=op.f("ck_editors_email_normalised")),
        sa.ForeignKeyConstraint(
            ["organisation_id"],
            ["organisations.id"],
            name=op.f("fk_editors_organisation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_editors")),
        sa.UniqueConstraint("email", name=op.f("uq_editors_email")),
        sa.UniqueConstraint("session_token", name=op.f("uq_editors_session_token")),
    )
    op.create_index(
        op.f("ix_editors_organisation_id"), "editors", ["organisation_id"], unique=False
    )
    op.create_table(
        "gauges",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column(
            "source",
            sa.Enum("OPERATOR", "PARTNER", "FLOOD_SERVICE", name="gauge_source"),
            nullable=False,
        ),
        sa.Column("station_code", sa.Text(), nullable=False),
        sa.Column(
            "measures", sa.Enum("LEVEL", "FLOW", "BOTH", name="gauge_measures"), nullable=False
        ),
        sa.Column("suspended", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.CheckConstraint(
            "btrim(station_code) <> ''", name=op.f("ck_gauges_station_code_not_blank")
        ),
        sa.CheckConstraint(
            "id ~ '^[A-Za-z0-9][A-Za-z0-9._-]{0,63}$'", name=op.f("ck_gauges_id_format")
        ),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisations.id"], name=op.f("fk_gauges_organisation_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gauges")),
        sa.UniqueConstraint(
            "organisation_id",
            "source",
            "station_code",
            name=op.f("uq_gauges_organisation_id_source_station_code"),
        ),
    )
    op.create_index(
        "uq_gauges_source_station_code",
        "gauges",
        ["source", "station_code"],
        unique=True,
        postgresql_where=sa.text("source = 'FLOOD_SERVICE' OR organisation_id IS NULL"),
    )
    op.create_table(
        "source_statuses",
        sa.Column("id", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=True),
        sa.Column("last_success_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.Column("last_error_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("newest_reading_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["organisation_id"],
            ["organisations.id"],
            name=op.f("fk_source_statuses_organisation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_source_statuses")),
        sa.UniqueConstraint(
            "organisation_id",
            name=op.f("uq_source_statuses_organisation_id"),
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "alerts",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("WORKS", "RELEASE", "CLOSURE", "POLLUTION", "OTHER", name="alert_type"),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), server_default="", nullable=False),
        sa.Column(
            "starts_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "published_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("updated_by_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.CheckConstraint("btrim(title) <> ''", name=op.f("ck_alerts_title_not_blank")),
        sa.CheckConstraint("starts_at <= ends_at", name=op.f("ck_alerts_start_not_after_end")),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisations.id"], name=op.f("fk_alerts_organisation_id")
        ),
        sa.ForeignKeyConstraint(
            ["updated_by_id"],
            ["editors.id"],
            name=op.f("fk_alerts_updated_by_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alerts")),
    )
    op.create_index(op.f("ix_alerts_ends_at"), "alerts", ["ends_at"], unique=False)
    op.create_index(op.f("ix_alerts_organisation_id"), "alerts", ["organisation_id"], unique=False)
    op.create_table(
        "gauge_pulls",
        sa.Column("gauge_id", sa.Text(), nullable=False),
        sa.Column("pulled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("newest_reading_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("request_key", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["gauge_id"], ["gauges.id"], name=op.f("fk_gauge_pulls_gauge_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("gauge_id", name=op.f("pk_gauge_pulls")),
    )
    op.create_table(
        "readings",
        sa.Column("gauge_id", sa.Text(), nullable=False),
        sa.Column("measure", sa.Enum("LEVEL", "FLOW", name="measure"), nullable=False),
        sa.Column("observed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("value", sa.Double(), nullable=False),
        sa.CheckConstraint(
            "value > '-Infinity' AND value < 'Infinity'", name=op.f("ck_readings_value_finite")
        ),
        sa.ForeignKeyConstraint(
            ["gauge_id"], ["gauges.id"], name=op.f("fk_readings_gauge_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("gauge_id", "measure", "observed_at", name=op.f("pk_readings")),
    )
    op.create_table(
        "sites",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("kind", sa.Enum("lake", "river", name="site_kind"), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("description", sa.Text(), server_default="", nullable=False),
        sa.Column(
            "activities",
            postgresql.ARRAY(
                sa.Enum(
                    "CANOE_KAYAK",
                    "FISHING",
                    "LAUNCH_RAMP",
                    "RAFTING",
                    "NAVIGATION",
                    name="activity_code",
                )
            ),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("access_plan_key", sa.Text(), nullable=True),
        sa.Column("parking_lat", sa.Double(), nullable=True),
        sa.Column("parking_lon", sa.Double(), nullable=True),
        sa.Column("level_gauge_id", sa.Text(), nullable=True),
        sa.Column("flow_gauge_id", sa.Text(), nullable=True),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("updated_by_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.CheckConstraint(
            "(kind = 'lake' AND activities <@ '{LAUNCH_RAMP,NAVIGATION}') OR "
            "(kind = 'river' AND activities <@ '{CANOE_KAYAK,FISHING,RAFTING,NAVIGATION}')",
            name=op.f("ck_sites_activities_fit_kind"),
        ),
        sa.CheckConstraint("btrim(name) <> ''", name=op.f("ck_sites_name_not_blank")),
        sa.CheckConstraint(
            "(parking_lat IS NULL) = (parking_lon IS NULL)", name=op.f("ck_sites_parking_complete")
        ),
        sa.CheckConstraint(
            "abs(lat) <= 90 AND abs(lon) <= 180", name=op.f("ck_sites_position_in_range")
        ),
        sa.CheckConstraint(
            "abs(parking_lat) <= 90 AND abs(parking_lon) <= 180",
            name=op.f("ck_sites_parking_in_range"),
        ),
        sa.ForeignKeyConstraint(
            ["flow_gauge_id"], ["gauges.id"], name=op.f("fk_sites_flow_gauge_id")
        ),
        sa.ForeignKeyConstraint(
            ["level_gauge_id"], ["gauges.id"], name=op.f("fk_sites_level_gauge_id")
        ),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisations.id"], name=op.f("fk_sites_organisation_id")
        ),
        sa.ForeignKeyConstraint(
            ["updated_by_id"],
            ["editors.id"],
            name=op.f("fk_sites_updated_by_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sites")),
    )
    op.create_index(op.f("ix_sites_flow_gauge_id"), "sites", ["flow_gauge_id"], unique=False)
    op.create_index(op.f("ix_sites_level_gauge_id"), "sites", ["level_gauge_id"], unique=False)
    op.create_index(op.f("ix_sites_organisation_id"), "sites", ["organisation_id"], unique=False)
    op.create_table(
        "alert_sites",
        sa.Column("alert_id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["alert_id"], ["alerts.id"], name=op.f("fk_alert_sites_alert_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["site_id"], ["sites.id"], name=op.f("fk_alert_sites_site_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("alert_id", "site_id", name=op.f("pk_alert_sites")),
    )
    op.create_index(op.f("ix_alert_sites_site_id"), "alert_sites", ["site_id"], unique=False)
    op.create_table(
        "favourites",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column(
            "added_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.CheckConstraint(
            "position >= 0 AND position < 50", name=op.f("ck_favourites_position_in_range")
        ),
        sa.ForeignKeyConstraint(
            ["site_id"], ["sites.id"], name=op.f("fk_favourites_site_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_favourites_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "site_id", name=op.f("pk_favourites")),
        sa.UniqueConstraint(
            "user_id",
            "position",
            deferrable=True,
            initially="DEFERRED",
            name=op.f("uq_favourites_user_id_position"),
        ),
    )
    op.create_index(op.f("ix_favourites_site_id"), "favourites", ["site_id"], unique=False)
    op.create_table(
        "photos",
        sa.Column("id", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("image_key", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["site_id"], ["sites.id"], name=op.f("fk_photos_site_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_index(op.f("ix_photos_site_id"), "photos", ["site_id"], unique=False)
    op.create_table(
        "thresholds",
        sa.Column("id", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column(
            "activity",
            sa.Enum(
                "CANOE_KAYAK",
                "FISHING",
                "LAUNCH_RAMP",
                "RAFTING",
                "NAVIGATION",
                name="activity_code",
            ),
            nullable=False,
        ),
        sa.Column("measure", sa.Enum("LEVEL", "FLOW", name="measure"), nullable=False),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("updated_by_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.ForeignKeyConstraint(
            ["site_id"], ["sites.id"], name=op.f("fk_thresholds_site_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["updated_by_id"],
            ["editors.id"],
            name=op.f("fk_thresholds_updated_by_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_thresholds")),
        sa.UniqueConstraint("site_id", "activity", name=op.f("uq_thresholds_site_id_activity")),
    )
    op.create_table(
        "weather_snapshots",
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column(
            "fetched_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("temp_c", sa.Double(), nullable=True),
        sa.Column(
            "condition",
            sa.Enum(
                "CLEAR",
                "PARTLY_CLOUDY",
                "CLOUDY",
                "FOG",
                "DRIZZLE",
                "RAIN",
                "FREEZING_RAIN",
                "SHOWERS",
                "SNOW",
                "THUNDERSTORM",
                "UNKNOWN",
                name="weather_condition",
            ),
            server_default="UNKNOWN",
            nullable=False,
        ),
        sa.Column("wind_kmh", sa.Double(), nullable=True),
        sa.Column("precip_mm", sa.Double(), nullable=True),
        sa.Column(
            "daily", postgresql.JSONB(astext_type=sa.Text()), server_default="[]", nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["site_id"], ["sites.id"], name=op.f("fk_weather_snapshots_site_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("site_id", name=op.f("pk_weather_snapshots")),
    )
    op.create_table(
        "webcams",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("source_url", sa.Text(), nullable=False),
        sa.Column("image_key", sa.Text(), nullable=True),
        sa.Column("captured_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.CheckConstraint(
            "(image_key IS NULL) = (captured_at IS NULL)", name=op.f("ck_webcams_capture_complete")
        ),
        sa.ForeignKeyConstraint(
            ["site_id"], ["sites.id"], name=op.f("fk_webcams_site_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_webcams")),
        sa.UniqueConstraint("site_id", name=op.f("uq_webcams_site_id")),
    )
    op.create_table(
        "bands",
        sa.Column("id", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("threshold_id", sa.Integer(), nullable=False),
        sa.Column("min", sa.Double(), nullable=True),
        sa.Column("max", sa.Double(), nullable=True),
        sa.Column(
            "rating",
            sa.Enum("GOOD", "CAUTION", "NOT_PRACTICABLE", name="band_rating"),
            nullable=False,
        ),
        sa.Column("label", sa.Text(), server_default="", nullable=False),
        postgresql.ExcludeConstraint(
            (sa.literal_column("int4range(threshold_id, threshold_id, '[]')"), "="),
            (sa.literal_column("numrange(min::numeric, max::numeric)"), "&&"),
            deferrable=True,
            initially="DEFERRED",
            using="gist",
            name="ex_bands_no_overlap",
        ),
        sa.CheckConstraint(
            "max > '-Infinity' AND max < 'Infinity'", name=op.f("ck_bands_max_finite")
        ),
        sa.CheckConstraint(
            "min > '-Infinity' AND min < 'Infinity'", name=op.f("ck_bands_min_finite")
        ),
        sa.CheckConstraint("min < max", name=op.f("ck_bands_min_below_max")),
        sa.ForeignKeyConstraint(
            ["threshold_id"],
            ["thresholds.id"],
            name=op.f("fk_bands_threshold_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bands")),
    )
    op.create_index(op.f("ix_bands_threshold_id"), "bands", ["threshold_id"], unique=False)
    op.create_table(
        "weather_refreshes",
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["site_id"], ["sites.id"], name=op.f("fk_weather_refreshes_site_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("site_id", name=op.f("pk_weather_refreshes")),
    )
    op.create_table(
        "pending_uploads",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("editor_id", sa.Uuid(), nullable=False),
        sa.Column("filename", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["editor_id"],
            ["editors.id"],
            name=op.f("fk_pending_uploads_editor_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_uploads")),
        sa.UniqueConstraint("editor_id", name=op.f("uq_pending_uploads_editor_id")),
    )


def downgrade() -> None:
    op.drop_table("pending_uploads")
    op.drop_table("weather_refreshes")
    op.drop_table("bands")
    op.drop_table("webcams")
    op.drop_table("weather_snapshots")
    op.drop_table("thresholds")
    op.drop_table("photos")
    op.drop_table("favourites")
    op.drop_table("alert_sites")
    op.drop_table("sites")
    op.drop_table("readings")
    op.drop_table("gauge_pulls")
    op.drop_table("alerts")
    op.drop_table("user_sessions")
    op.drop_table("source_statuses")
    op.drop_table("gauges")
    op.drop_table("editors")
    op.drop_table("users")
    op.drop_table("sign_in_codes")
    op.drop_table("revisions")
    op.drop_table("organisations")
    op.execute("DROP TYPE activity_code")
    op.execute("DROP TYPE alert_type")
    op.execute("DROP TYPE band_rating")
    op.execute("DROP TYPE gauge_measures")
    op.execute("DROP TYPE gauge_source")
    op.execute("DROP TYPE measure")
    op.execute("DROP TYPE organisation_kind")
    op.execute("DROP TYPE site_kind")
    op.execute("DROP TYPE weather_condition")
