{% extends "admin/layout.html" %}
{% set back_url = url_for(".show_gauge", gauge_id=gauge.id) if gauge.id else url_for(".list_gauges") %}

{% block back_link %}{{ elements.render_back_link(back_url, gauge.name or gauge.id or "Gauges") }}{% endblock %}
{% block title %}{{ "Edit gauge" if gauge.id else "New gauge" }}{% endblock %}

{% block content %}
  {% call forms.render_form(form) %}
    {% if gauge.id and (form.is_same_station.errors or form.is_same_station.data) %}
      {% call elements.render_panel("Is it still the same station?") %}
        <p>
          You changed where this gauge’s readings come from. Its history and its sites’ bands
          would be wrong for another station: for that, create a new gauge instead.
        </p>
        {{ forms.render_checkbox(form.is_same_station) }}
      {% endcall %}
    {% endif %}
    <div class="panel stack">
      <div class="field-row">
        {% if not gauge.id %}{{ forms.render_field(form.id, autocapitalize="none") }}{% endif %}
        {{ forms.render_field(form.name) }}
      </div>
      {% if is_operator() %}{{ forms.render_field(form.organisation_id) }}{% endif %}
      {{ forms.render_choices(form.source) }}
      {{ forms.render_field(form.station_code) }}
      {{ forms.render_choices(form.measures) }}
    </div>
    {{ forms.render_buttons("Save gauge", back_url, gauge.id and url_for(".delete_gauge", gauge_id=gauge.id)) }}
  {% endcall %}
{% endblock %}
