{% import "admin/macros/elements.html" as elements %}

{% macro render_value(reading) -%}
  {{ reading.value|format_reading_value(reading.measure) }}&nbsp;{{ reading.measure|get_unit_symbol }}
{%- endmacro %}

{% macro render_figure(reading, measure) %}
  <p class="figure-value">
    {{ reading.value|format_reading_value(measure) if reading else "–" }}
    <small>{{ measure|get_unit_symbol }}</small>
  </p>
  <p class="caption">
    {{ measure|get_label }} · {{ reading.observed_at|format_age if reading else "no reading" }}
    {% if reading and is_stale(reading.observed_at) %}{{ elements.render_chip("Stale", "clock-outline", "caution") }}{% endif %}
  </p>
{% endmacro %}

{% macro render_link(gauge) %}
  Gauge:
  <a href="{{ url_for('admin.gauges.show_gauge', gauge_id=gauge.id) }}">{{ gauge.name or gauge.id }}</a>
  {% if gauge.suspended %}{{ render_suspended_chip() }}{% endif %}
{% endmacro %}

{% macro render_suspended_chip() %}
  {{ elements.render_chip("Suspended", "pause", "neutral") }}
{% endmacro %}

{% macro render_summary(gauge) %}
  {{ elements.render_icon_badge("gauge", "neutral" if gauge.suspended else "accent") }}
  <div class="item-body">
    <a class="item-title" href="{{ url_for('admin.gauges.show_gauge', gauge_id=gauge.id) }}">{{ gauge.name or gauge.id }}</a>
    <p class="caption">{{ gauge.source|get_label }} · {{ gauge.station_code }}</p>
  </div>
{% endmacro %}

{% macro render_latest_reading(gauge, measure, latest_readings) %}
  {% set reading = latest_readings.get((gauge.id, measure)) %}
  <div class="text-nowrap">
    {% if not gauge.reports_measure(measure) %}
      <span class="caption">Not measured</span>
    {% elif gauge.suspended %}
      {{ render_suspended_chip() }}
    {% elif not reading %}
      {{ elements.render_chip("No reading", "clock-outline", "caution") }}
    {% elif is_stale(reading.observed_at) %}
      <div>{{ render_value(reading) }}</div>
      {{ elements.render_chip(reading.observed_at|format_age, "clock-outline", "caution") }}
    {% else %}
      {{ render_value(reading) }} <p class="caption">{{ reading.observed_at|format_age }}</p>
    {% endif %}
  </div>
{% endmacro %}
