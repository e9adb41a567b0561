{# Part of form.html. bandEditor.js also requests it alone while the editor types. #}
{% import "admin/gauges/macros.html" as gauge_macros %}
{% import "admin/macros/elements.html" as elements %}
{% import "admin/thresholds/macros.html" as threshold_macros %}
{% set measure = form.measure.data %}
{% set reading = readings.get(measure) %}

{% if measure in form.gauges %}
  <div>
    {{ gauge_macros.render_figure(reading, measure) }}
    <p class="caption mt-1">{{ gauge_macros.render_link(form.gauges[measure]) }}</p>
  </div>
{% else %}
  {% call elements.render_notice("caution") %}This site has no gauge for this measure.{% endcall %}
{% endif %}

<ol class="band-chart" aria-label="Bands, from the highest to the lowest">
  {% for segment in segments|reverse %}
    {% set appearance = segment.band.rating|get_appearance if segment.band %}
    <li>
      <span class="band-bound caption">
        {% if not loop.last %}<span class="visually-hidden">From</span> {{ segment.lower|format_decimal }}{% endif %}
      </span>
      <div class="band-segment tone-{{ threshold_macros.get_tone(segment) }}">
        {% if segment.band %}
          {{ elements.render_icon(appearance.icon) }}
          <div><strong class="d-block">{{ segment.band.label }}</strong> {{ appearance.label }}</div>
        {% else %}
          {{ elements.render_icon("help") }} No band, no verdict
        {% endif %}
        {% if reading and reading.value in segment %}
          <svg class="band-marker" role="img" aria-label="Holds the latest reading">
            <svg y="{{ 100 - 100 * segment.compute_fraction(reading.value) }}%">
              <path d="M-6 0 6-12H72a4 4 0 0 1 4 4V8a4 4 0 0 1-4 4H6Z"/>
              <text x="39" y="4.5" text-anchor="middle">{{ reading.value|format_reading_value(measure) }}</text>
            </svg>
          </svg>
        {% endif %}
      </div>
    </li>
  {% endfor %}
</ol>

{{ threshold_macros.render_unbounded_good_notice(segments) }}

{% set invalid_rows = form.bands|selectattr("errors")|list %}
{% if invalid_rows %}
  <div>
    <h3 class="caption fw-bold">Not drawn</h3>
    {% for row in invalid_rows %}
      <p class="caption">{{ row.form.label.data or "Unnamed band" }}: {{ row.errors.values()|first|first }}</p>
    {% endfor %}
  </div>
{% endif %}
