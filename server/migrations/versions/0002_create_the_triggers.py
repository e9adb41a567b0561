"""Create the triggers that track changes, and those that check a rule across two tables."""

from alembic import op

revision = "0002"
down_revision = "0001"

# The API resources whose responses are built from each table.
RESOURCES_BY_TABLE = {
    "sites": "'sites'",
    "photos": "'sites'",
    "webcams": "'sites'",
    "thresholds": "'thresholds'",
    "bands": "'thresholds'",
    "gauges": "'gauges', 'readings'",
    "readings": "'readings'",
    "alerts": "'alerts'",
    "alert_sites": "'alerts'",
    "organisations": "'alerts'",
}

SCOPE_BY_OPERATION = {
    "insert": "REFERENCING NEW TABLE AS changed_rows FOR EACH STATEMENT",
    "update": "REFERENCING NEW TABLE AS changed_rows FOR EACH STATEMENT",
    "delete": "REFERENCING OLD TABLE AS changed_rows FOR EACH STATEMENT",
    "truncate": "FOR EACH STATEMENT",
}

# A site's response holds only its webcam's id, so a new capture is not a change.
WEBCAM_UPDATE_SCOPE = "FOR EACH ROW WHEN (OLD.id <> NEW.id OR OLD.site_id <> NEW.site_id)"

CREATE_RECORD_CHANGE = """
CREATE FUNCTION record_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    changed_resource text;
BEGIN
    IF TG_LEVEL = 'STATEMENT' AND TG_OP <> 'TRUNCATE' THEN
        IF NOT EXISTS (SELECT FROM changed_rows) THEN
            RETURN NULL;
        END IF;
    END IF;
    FOREACH changed_resource IN ARRAY TG_ARGV LOOP
        DELETE FROM revisions WHERE id IN (
            SELECT id FROM revisions WHERE resource = changed_resource FOR UPDATE SKIP LOCKED
        );
        INSERT INTO revisions (resource) VALUES (changed_resource);
        PERFORM pg_notify('resource_changed', changed_resource);
    END LOOP;
    RETURN NULL;
END
$$
"""


# With ck_sites_activities_fit_kind, this makes a threshold's activity fit its site's kind.
CREATE_CHECK_THRESHOLD_ACTIVITIES = """
CREATE FUNCTION check_threshold_activities() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    changed_site_id uuid;
BEGIN
    IF TG_TABLE_NAME = 'sites' THEN
        changed_site_id := NEW.id;
    ELSE
        changed_site_id := NEW.site_id;
    END IF;
    IF EXISTS (
        SELECT FROM thresholds JOIN sites ON sites.id = thresholds.site_id
        WHERE sites.id = changed_site_id AND thresholds.activity <> ALL (sites.activities)
    ) THEN
        RAISE check_violation USING MESSAGE = format(
            'site %s has a threshold whose activity is not in sites.activities', changed_site_id
        );
    END IF;
    RETURN NULL;
END
$$
"""


def upgrade() -> None:
    op.execute(CREATE_CHECK_THRESHOLD_ACTIVITIES)
    for table in ("sites", "thresholds"):
        # Deferred, so that one transaction can remove an activity and its threshold in any order.
        op.execute(
            "CREATE CONSTRAINT TRIGGER check_threshold_activities "
            f"AFTER INSERT OR UPDATE ON {table} INITIALLY DEFERRED "
            "FOR EACH ROW EXECUTE FUNCTION check_threshold_activities()"
        )

    op.execute(CREATE_RECORD_CHANGE)
    for table, resources in RESOURCES_BY_TABLE.items():
        for operation, default_scope in SCOPE_BY_OPERATION.items():
            is_webcam_update = (table, operation) == ("webcams", "update")
            scope = WEBCAM_UPDATE_SCOPE if is_webcam_update else default_scope
            op.execute(
                f"CREATE TRIGGER record_{operation} AFTER {operation} ON {table} {scope} "
                f"EXECUTE FUNCTION record_change({resources})"
            )


def downgrade() -> None:
    op.execute("DROP FUNCTION record_change, check_threshold_activities CASCADE")
