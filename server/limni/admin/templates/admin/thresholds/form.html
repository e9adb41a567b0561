{% extends "admin/layout.html" %}
{% set site_url = url_for("admin.sites.show_site", site_id=site.id) %}

{% macro render_row(row) %}
  {% set feedback_id = row.min.id ~ "-feedback" %}
  <div class="band-row" role="group" aria-label="Band">
    {% for field in row %}
      {% set is_bound = field.short_name in ("min", "max") %}
      <div class="band-{{ field.short_name }}">
        <label class="form-label" for="{{ field.id }}">
          {{ field.label.text }}
          {% if is_bound %}
            <span class="level-unit">({{ "LEVEL"|get_unit_symbol }})</span>
            <span class="flow-unit">({{ "FLOW"|get_unit_symbol }})</span>
          {% endif %}
        </label>
        {{ forms.render_control(field, feedback_id, autocomplete="off", placeholder="No limit" if is_bound else false) }}
      </div>
    {% endfor %}
    <button type="button" class="btn btn-icon" aria-label="Remove this band" data-remove-band>
      {{ elements.render_icon("close") }}
    </button>
    <div id="{{ feedback_id }}" class="band-row-errors caption caption-error" {% if not row.errors %}hidden{% endif %}>
      {% for errors in row.errors.values() %}{{ errors|join(" ") }} {% endfor %}
    </div>
  </div>
{% endmacro %}

{% block scripts %}{{ super() }} {{ elements.render_script("bandEditor.js") }}{% endblock %}
{% block back_link %}{{ elements.render_back_link(site_url, site.name) }}{% endblock %}
{% block title %}{{ activity|get_label }} bands{% endblock %}
{% block subtitle %}
  {{ elements.render_last_change(threshold) if threshold else "The band that holds the latest reading gives the site its colour." }}
{% endblock %}

{% block content %}
  {% call forms.render_form(form, "stack", id="band-editor") %}
    <div class="columns band-editor">
      <div class="panel stack">
        {{ forms.render_choices(form.measure) }}
        <fieldset>
          <legend class="form-label">Bands</legend>
          <p class="caption mb-2">
            A band includes its “From” value and stops just short of its “Below” value.
            Leave a bound empty for no limit. People read the label in the app.
          </p>
          <div id="band-rows" class="band-rows">
            {% for entry in form.bands %}{{ render_row(entry.form) }}{% endfor %}
          </div>
          {% for error in form.bands.errors if error is string %}
            <div class="invalid-feedback d-block">{{ error }}</div>
          {% endfor %}
          <button id="add-band" type="button" class="btn btn-link mt-2">{{ elements.render_icon("plus") }} Add a band</button>
          <template id="band-template">{{ render_row(blank_row) }}</template>
        </fieldset>
      </div>
      <section class="panel band-preview" aria-labelledby="preview-title">
        <h2 id="preview-title" class="mb-2">Preview</h2>
        <div id="band-preview" class="stack" data-url="{{ url_for('.preview_threshold', site_id=site.id, activity=activity) }}">
          {% include "admin/thresholds/preview.html" %}
        </div>
      </section>
    </div>
    {{ forms.render_buttons("Save bands", site_url, threshold and url_for(".delete_threshold", site_id=site.id, activity=activity)) }}
  {% endcall %}
{% endblock %}
