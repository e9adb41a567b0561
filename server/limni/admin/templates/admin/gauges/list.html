{% extends "admin/list_layout.html" %}
{% import "admin/gauges/macros.html" as gauge_macros %}
{% set headings = ["Gauge", "Level", "Flow", "Managed by"] %}

{% block title %}Gauges{% endblock %}
{% block subtitle %}The stations whose level and flow rate the sites.{% endblock %}
{% block actions %}{{ elements.render_link_button(url_for(".create_gauge"), "New gauge", "plus", "btn-primary") }}{% endblock %}

{% block row %}
  <th scope="row"><div class="item">{{ gauge_macros.render_summary(row) }}</div></th>
  <td data-label="Level">{{ gauge_macros.render_latest_reading(row, "LEVEL", latest_readings) }}</td>
  <td data-label="Flow">{{ gauge_macros.render_latest_reading(row, "FLOW", latest_readings) }}</td>
  <td data-label="Managed by">{{ row.organisation.name if row.organisation else "The operator" }}</td>
{% endblock %}

{% block empty_state %}
  {% call elements.render_empty_state("gauge", "No gauges yet") %}
    <p>Add a flood service station or one of your own. A site needs a gauge to be rated.</p>
  {% endcall %}
{% endblock %}
