{% extends "admin/list_layout.html" %}
{% import "admin/alerts/macros.html" as alert_macros %}
{% set headings = ["Alert", "Period, Paris time", "Action"] %}

{% block title %}Alerts{% endblock %}
{% block subtitle %}Closures, releases, works and other notices that the app shows.{% endblock %}
{% block actions %}{{ elements.render_link_button(url_for(".create_alert"), "New alert", "plus", "btn-primary") }}{% endblock %}

{% block row %}
  <th scope="row" class="w-auto">
    <div class="item">
      {% call alert_macros.render_summary(row) %}
        {{ row.organisation.name }} · {{ elements.render_last_change(row) }}
      {% endcall %}
    </div>
  </th>
  <td class="text-nowrap">
    {{ alert_macros.render_status(row) }}
    <p class="caption mt-1">From {{ row.starts_at|format_time }}<br>{{ alert_macros.render_end(row) }}</p>
  </td>
  <td>{{ alert_macros.render_end_button(row) }}</td>
{% endblock %}

{% block empty_state %}
  {% call elements.render_empty_state("bell-outline", "No alerts yet") %}
    <p>Publish one to tell people about a closure, a release or works. It reaches the app at once.</p>
  {% endcall %}
{% endblock %}
