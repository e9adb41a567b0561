{% extends "admin/layout.html" %}
{% import "admin/alerts/macros.html" as alert_macros %}
{% import "admin/gauges/macros.html" as gauge_macros %}
{% import "admin/sites/macros.html" as site_macros %}

{# The caller renders one row of `page`. #}
{% macro render_rows(id, title, page, list_url, empty_message) %}
  {% set render_row = caller %}
  {% call elements.render_panel(title, "See all " ~ page.total|format_count, page.has_next and list_url, id=id) %}
    <ul class="item-list">
      {% for row in page %}
        {{ render_row(row) }}
      {% else %}
        <li class="item text-body-secondary">{{ elements.render_icon("check-circle-outline") }} <span class="item-body">{{ empty_message }}</span></li>
      {% endfor %}
    </ul>
  {% endcall %}
{% endmacro %}

{% block title %}What needs attention{% endblock %}
{% block subtitle %}As of {{ now|format_time }}. Every time in the back office is Paris time.{% endblock %}
{% block actions %}
  {% if has_sites %}{{ elements.render_link_button(url_for("admin.alerts.create_alert"), "New alert", "plus", "btn-primary") }}{% endif %}
{% endblock %}

{% block content %}
  {% if not has_sites %}{% include "admin/home/first_steps.html" %}{% endif %}

  <div class="counters">
    {% for anchor, count, label, icon, tone in [
      ("alerts", alerts.total, "Alerts in force", "bell-outline", "caution"),
      ("sources", sources|selectattr("needs_attention")|list|length, "Sources to check", "cloud-download-outline", "danger"),
      ("stale-gauges", stale_gauges.total, "Silent gauges", "gauge", "caution"),
      ("sites", unrated_sites.total, "Sites without thresholds", "tune-vertical", "caution"),
    ] %}
      <a class="panel counter" href="#{{ anchor }}">{{ elements.render_counter(count, label, icon, tone) }}</a>
    {% endfor %}
  </div>

  <div class="columns">
    <div class="stack">
      {% call(alert) render_rows("alerts", "Alerts in force", alerts, url_for("admin.alerts.list_alerts", filter="in-force"), "No alert is in force.") %}
        {{ alert_macros.render_item(alert) }}
      {% endcall %}

      {% call(gauge) render_rows("stale-gauges", "Gauges with no reading for 3 hours", stale_gauges, url_for("admin.gauges.list_gauges", filter="stale"), "No gauge is silent.") %}
        <li class="item">
          {{ gauge_macros.render_summary(gauge) }}
          {% for measure in ["LEVEL", "FLOW"] if gauge.reports_measure(measure) %}
            {% set reading = latest_readings.get((gauge.id, measure)) %}
            {% if not reading or is_stale(reading.observed_at) %}
              {% set age = reading.observed_at|format_age if reading else "never" %}
              {{ elements.render_chip(measure|get_label ~ ": " ~ age, "clock-outline", "caution") }}
            {% endif %}
          {% endfor %}
        </li>
      {% endcall %}

      {% if suspended_gauges.total %}
        {% call(gauge) render_rows("suspended-gauges", "Suspended gauges", suspended_gauges, url_for("admin.gauges.list_gauges", filter="suspended")) %}
          <li class="item">{{ gauge_macros.render_summary(gauge) }} {{ gauge_macros.render_suspended_chip() }}</li>
        {% endcall %}
      {% endif %}

      {% call(site) render_rows("sites", "Sites without thresholds", unrated_sites, url_for("admin.sites.list_sites", filter="no-threshold"), "No activity is waiting for its bands.") %}
        <li class="item">
          {% call site_macros.render_summary(site) %}
            No bands for {{ site.activities|reject("in", site.thresholds|map(attribute="activity")|list)|map("get_label")|join(", ")|lower }}
          {% endcall %}
        </li>
      {% endcall %}
    </div>

    {% include "admin/home/sources.html" %}
  </div>
{% endblock %}
