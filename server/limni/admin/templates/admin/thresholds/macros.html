{% import "admin/gauges/macros.html" as gauge_macros %}
{% import "admin/macros/elements.html" as elements %}

{% macro get_tone(segment) -%}
  {{ (segment.band.rating|get_appearance).tone if segment.band else "neutral" }}
{%- endmacro %}

{% macro render_unbounded_good_notice(segments) %}
  {% set highest_band = (segments|last).band %}
  {% if highest_band and highest_band.rating == "GOOD" %}
    {% call elements.render_notice("caution") %}
      “{{ highest_band.label }}” has no upper bound, so a flood would show green.
    {% endcall %}
  {% endif %}
{% endmacro %}

{# Segments have equal widths, so that a narrow band stays visible beside a wide one. #}
{% macro render_bar(segments, reading) %}
  {% set width = 100 / segments|length %}
  <svg class="band-bar" aria-hidden="true">
    {% for segment in segments %}
      <rect class="tone-{{ get_tone(segment) }}" x="{{ loop.index0 * width }}%" y="5" width="{{ width }}%" height="10" rx="5"/>
      {% if not loop.first %}
        <text x="{{ loop.index0 * width }}%" y="34" text-anchor="middle">{{ segment.lower|format_decimal }}</text>
      {% endif %}
    {% endfor %}
    {% for segment in segments %}
      {% if reading and reading.value in segment %}
        <circle cx="{{ (loop.index0 + segment.compute_fraction(reading.value)) * width }}%" cy="10" r="9"/>
      {% endif %}
    {% endfor %}
  </svg>
{% endmacro %}

{% macro render_card(site, activity, segments, readings) %}
  {% set threshold = site.thresholds|selectattr("activity", "eq", activity)|first %}
  {% set reading = readings.get(threshold.measure) if threshold %}
  <div class="inset stack gap-2">
    <div class="item">
      {{ elements.render_icon_badge((activity|get_appearance).icon, "accent" if threshold else "neutral") }}
      <div class="item-body">
        <h3>{{ activity|get_label }}</h3>
        <p class="caption">
          {% if not threshold %}
            No bands yet, so the app gives no verdict.
          {% elif not reading %}
            Rated on {{ threshold.measure|get_label|lower }}, which has no current reading.
          {% else %}
            {% for segment in segments if reading.value in segment %}
              {{ gauge_macros.render_value(reading) }} is in {{ "“%s”"|format(segment.band.label) if segment.band else "no band" }}
            {% endfor %}
            · {{ reading.observed_at|format_age }}
          {% endif %}
        </p>
      </div>
      {% if can_change(site) %}
        {% set label = "Edit bands" if threshold else "Set bands" %}
        {{ elements.render_link_button(
          url_for("admin.thresholds.edit_threshold", site_id=site.id, activity=activity),
          label,
          "tune-vertical",
          **{"aria-label": label ~ " for " ~ activity|get_label}
        ) }}
      {% endif %}
    </div>
    {% if threshold %}
      {{ render_bar(segments, reading) }}
      {{ render_unbounded_good_notice(segments) }}
      <p class="caption">{{ elements.render_last_change(threshold) }}</p>
    {% endif %}
  </div>
{% endmacro %}
