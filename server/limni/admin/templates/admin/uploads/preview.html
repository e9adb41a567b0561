{% extends "admin/layout.html" %}
{% import "admin/uploads/macros.html" as upload_macros %}

{% block back_link %}{{ elements.render_back_link(url_for(".upload_readings"), "Choose another file") }}{% endblock %}
{% block title %}Check before storing{% endblock %}
{% block subtitle %}{{ filename }} {% if preview %}{{ upload_macros.render_period(preview.report) }}{% endif %}{% endblock %}
{% block actions %}
  {% if preview and (preview.report.added_count or preview.report.corrected_count) %}
    {{ forms.render_action(request.full_path, "Store readings", "check-bold", "btn-primary", id="store-readings") }}
  {% endif %}
{% endblock %}

{% block content %}
  {% if preview %}
    {% if not preview.report.added_count and not preview.report.corrected_count %}
      {% call elements.render_notice("accent") %}This file has nothing new to store.{% endcall %}
    {% endif %}
    {{ upload_macros.render_counts(preview.report, ["To add", "To correct", "Already stored", "To skip"]) }}
  {% else %}
    {% call elements.render_notice("danger", role="alert") %}
      <strong>Nothing was stored.</strong> {{ form.form_errors|join(" ") }}
    {% endcall %}
  {% endif %}

  <div class="columns">
    {% if preview %}
      <div class="stack">
        {% if preview.corrections %}
          {% call elements.render_panel("Stored values that would be replaced") %}
            {{ upload_macros.render_readings(preview.corrections, {"Stored": "stored_value", "New": "new_value"}) }}
            {{ upload_macros.render_unlisted_count(preview.report.corrected_count, preview.corrections) }}
          {% endcall %}
        {% endif %}
        {% if preview.sample_readings %}
          {% call elements.render_panel("The file’s first readings") %}
            {{ upload_macros.render_readings(preview.sample_readings, {"Value": "value"}) }}
          {% endcall %}
        {% endif %}
        {{ upload_macros.render_skipped_rows(preview.report) }}
      </div>
    {% endif %}
    <div class="stack">
      {% if preview %}{{ upload_macros.render_notes(preview.report) }}{% endif %}
      {% call elements.render_panel("Options") %}
        <form class="stack" data-disables-on-input="store-readings">
          {{ upload_macros.render_options(form) }}
          <div><button class="btn {{ 'btn-secondary' if preview else 'btn-primary' }}">Update preview</button></div>
        </form>
      {% endcall %}
    </div>
  </div>
{% endblock %}
