{% import "admin/macros/elements.html" as elements %}
{% set chips_by_health = {
  "working": ("Working", "check-bold", "good"),
  "stale": ("Stale", "clock-outline", "caution"),
  "failing": ("Failing", "close-thick", "danger"),
  "never-pulled": ("Not pulled yet", "help", "neutral"),
  "disabled": ("Not set up", "pause", "neutral"),
} %}

{% macro render_age(instant) %}
  {% if instant %}
    <time datetime="{{ instant.isoformat() }}" title="{{ instant|format_time }}">{{ instant|format_age }}</time>
  {% else %}
    None
  {% endif %}
{% endmacro %}

{% call elements.render_panel("Data sources", id="sources") %}
  <div class="stack gap-3">
    {% for source in sources %}
      <div class="inset stack gap-2">
        <div class="item">
          <h3 class="item-body">{{ source.name }}</h3>
          {{ elements.render_chip(*chips_by_health[source.health]) }}
        </div>
        {% if source.status %}
          <dl class="facts small row-gap-1">
            <dt>Last success</dt><dd>{{ render_age(source.status.last_success_at) }}</dd>
            <dt>Newest reading</dt><dd>{{ render_age(source.status.newest_reading_at) }}</dd>
            <dt>Last error</dt><dd>{{ render_age(source.status.last_error_at) }}</dd>
          </dl>
          {% if source.status.last_error %}
            <p class="caption {{ 'caption-error' if source.health == 'failing' }}">{{ source.status.last_error }}</p>
          {% endif %}
        {% endif %}
      </div>
    {% endfor %}
  </div>
{% endcall %}
