{% extends "admin/list_layout.html" %}
{% import "admin/alerts/macros.html" as alert_macros %}
{% set headings = ["Alert", "Period, Paris time", "Source", "Status"] %}

{% block title %}Alerts{% endblock %}
{% block subtitle %}Closures, releases, works and other notices that the app shows.{% endblock %}
{% block actions %}{{ elements.render_link_button(url_for(".create_alert"), "New alert", "plus", "btn-primary") }}{% endblock %}

{% block row %}
  <th scope="row"><div class="item">{{ alert_macros.render_summary(row) }}</div></th>
  <td data-label="Period">
    <div class="text-nowrap">{{ row.starts_at|format_time }} <p class="caption">{{ alert_macros.render_end(row) }}</p></div>
  </td>
  <td data-label="Source">
    <div>{{ row.organisation.name }} <p class="caption">{{ elements.render_last_change(row) }}</p></div>
  </td>
  <td><div class="cluster flex-xl-nowrap">{{ alert_macros.render_status(row) }} {{ alert_macros.render_end_button(row) }}</div></td>
{% endblock %}

{% block empty_state %}
  {% call elements.render_empty_state("bell-outline", "No alerts yet") %}
    <p>Publish one to tell people about a closure, a release or works. It reaches the app at once.</p>
  {% endcall %}
{% endblock %}
