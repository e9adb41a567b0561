{% import "admin/macros/elements.html" as elements %}
{% import "admin/macros/forms.html" as forms %}

{% macro render_options(form) %}
  {{ forms.render_field(form.gauge_id) }}
  <div class="field-row">
    {{ forms.render_field(form.level_unit) }}
    {{ forms.render_field(form.flow_unit) }}
    {{ forms.render_field(form.timezone) }}
  </div>
  <p class="caption">A unit or a time zone that the file states always applies.</p>
{% endmacro %}

{% macro render_counts(report, labels) %}
  <div class="counters">
    {% for count, icon, tone in [
      (report.added_count, "plus", "accent"),
      (report.corrected_count, "pencil-outline", "caution"),
      (report.unchanged_count, "check-bold", "neutral"),
      (report.skipped_count, "close-thick", "danger"),
    ] %}
      <div class="panel counter">{{ elements.render_counter(count, labels[loop.index0], icon, tone) }}</div>
    {% endfor %}
  </div>
{% endmacro %}

{% macro render_period(report) %}
  {% if report.first_observed_at %}
    · {{ report.first_observed_at|format_time }} to {{ report.last_observed_at|format_time }}, Paris time
  {% endif %}
{% endmacro %}

{# `value_columns` maps each value's heading to its attribute name. Values are not rounded. #}
{% macro render_readings(rows, value_columns) %}
  <table class="table table-compact table-stacked">
    <thead>
      <tr>
        <th scope="col">Paris time</th>
        <th scope="col">Gauge</th>
        {% for heading in value_columns %}<th scope="col">{{ heading }}</th>{% endfor %}
      </tr>
    </thead>
    <tbody>
      {% for row in rows %}
        <tr>
          <td data-label="Paris time">{{ row.observed_at|format_time }}</td>
          <td data-label="Gauge">{{ row.gauge_id }}</td>
          {% for heading, attribute in value_columns.items() %}
            <td data-label="{{ heading }}" {% if loop.last %}class="fw-bold"{% endif %}>
              {{ row[attribute]|format_decimal }} {{ row.measure|get_unit_symbol }}
            </td>
          {% endfor %}
        </tr>
      {% endfor %}
    </tbody>
  </table>
{% endmacro %}

{% macro render_unlisted_count(total_count, rows) %}
  {% if total_count > rows|length %}
    <p class="caption mt-2">{{ (total_count - rows|length)|format_count }} more are not listed.</p>
  {% endif %}
{% endmacro %}

{% macro render_skipped_rows(report) %}
  {% if report.skipped_count %}
    {% call elements.render_panel("Skipped rows") %}
      <table class="table table-compact">
        <thead><tr><th scope="col">Line</th><th scope="col">Reason</th></tr></thead>
        <tbody>
          {% for row in report.skipped_rows %}
            <tr><td class="text-nowrap">{{ row.line_number }}</td><td>{{ row.reason }}</td></tr>
          {% endfor %}
        </tbody>
      </table>
      {{ render_unlisted_count(report.skipped_count, report.skipped_rows) }}
    {% endcall %}
  {% endif %}
{% endmacro %}

{% macro render_notes(report) %}
  {% if report.notes %}
    {% call elements.render_panel("How the file was read") %}
      <ul class="mb-0 ps-4">{% for note in report.notes %}<li>{{ note }}</li>{% endfor %}</ul>
    {% endcall %}
  {% endif %}
{% endmacro %}
