{% extends "admin/list_layout.html" %}
{% import "admin/sites/macros.html" as site_macros %}
{% set headings = ["Site", "Activities", "Managed by"] %}

{% block title %}Sites{% endblock %}
{% block subtitle %}The rivers and lakes on the app’s map.{% endblock %}
{% block actions %}{{ elements.render_link_button(url_for(".create_site"), "New site", "plus", "btn-primary") }}{% endblock %}

{% block row %}
  <th scope="row"><div class="item">{{ site_macros.render_summary(row) }}</div></th>
  <td>
    <div class="cluster gap-1">
      {% for activity in row.activities %}
        {% if activity in row.thresholds|map(attribute="activity") %}
          {{ elements.render_chip(*activity|get_appearance) }}
        {% else %}
          {{ elements.render_chip(activity|get_label ~ ": no bands", "help", "neutral") }}
        {% endif %}
      {% endfor %}
    </div>
  </td>
  <td data-label="Managed by">{{ row.organisation.name }}</td>
{% endblock %}

{% block empty_state %}
  {% call elements.render_empty_state("map-marker-outline", "No sites yet") %}
    <p>A site is a place on a river or a lake, with its gauges and the bands of each activity.</p>
  {% endcall %}
{% endblock %}
