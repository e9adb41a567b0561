{% extends "admin/layout.html" %}
{% import "admin/uploads/macros.html" as upload_macros %}

{% block title %}Readings stored{% endblock %}
{% block subtitle %}{{ filename }} {{ upload_macros.render_period(report) }}{% endblock %}
{% block actions %}
  {{ elements.render_link_button(url_for(".upload_readings"), "Upload another file", "tray-arrow-up") }}
  {{ elements.render_link_button(url_for("admin.gauges.list_gauges"), "Go to the gauges", style="btn-primary") }}
{% endblock %}

{% block content %}
  {{ upload_macros.render_counts(report, ["Added", "Corrected", "Already stored", "Skipped"]) }}
  {{ upload_macros.render_skipped_rows(report) }}
  {{ upload_macros.render_notes(report) }}
{% endblock %}
