"""The filters and functions that the templates call."""

from flask import Flask

from limni.admin import formatting, labels, permissions, security
from limni.admin.alerts.queries import get_alert_status
from limni.admin.gauges.queries import is_stale
from limni.media.urls import build_image_url, build_thumbnail_url

TEMPLATE_FILTERS = (
    formatting.format_age,
    formatting.format_count,
    formatting.format_decimal,
    formatting.format_reading_value,
    formatting.format_time,
    labels.get_appearance,
    labels.get_label,
    labels.get_unit_symbol,
)
TEMPLATE_GLOBALS = (
    build_image_url,
    build_thumbnail_url,
    get_alert_status,
    is_stale,
    permissions.can_change,
    permissions.get_current_editor,
    permissions.is_operator,
    security.get_max_upload_bytes,
)


def register_template_functions(app: Flask) -> None:
    for template_filter in TEMPLATE_FILTERS:
        app.add_template_filter(template_filter)
    for template_global in TEMPLATE_GLOBALS:
        app.add_template_global(template_global)
