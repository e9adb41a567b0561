{% import "admin/macros/elements.html" as elements %}
{% import "admin/macros/forms.html" as forms %}

{% macro render_summary(alert) %}
  {% set appearance = alert.type|get_appearance %}
  {{ elements.render_icon_badge(appearance.icon, appearance.tone) }}
  <div class="item-body">
    {% if can_change(alert) %}
      <a class="item-title" href="{{ url_for('admin.alerts.edit_alert', alert_id=alert.id) }}">{{ alert.title }}</a>
    {% else %}
      <span class="item-title">{{ alert.title }}</span>
    {% endif %}
    <p class="caption">
      {{ appearance.label }} · {{ alert.sites[:2]|join(", ", attribute="name") }}
      {% if alert.sites|length > 2 %}and {{ alert.sites|length - 2 }} more{% endif %}
    </p>
    {% if caller %}<p class="caption">{{ caller() }}</p>{% endif %}
  </div>
{% endmacro %}

{% macro render_end(alert) %}
  until {{ alert.ends_at|format_time if alert.ends_at else "further notice" }}
{% endmacro %}

{% macro render_status(alert) %}
  {{ elements.render_chip(*{
    "in-force": ("In force", "bell-outline", "caution"),
    "upcoming": ("Coming up", "clock-outline", "accent"),
    "ended": ("Ended", "stop-circle-outline", "neutral"),
  }[get_alert_status(alert)]) }}
{% endmacro %}

{% macro render_end_button(alert) %}
  {% if can_change(alert) and get_alert_status(alert) == "in-force" %}
    {{ forms.render_action(
      url_for("admin.alerts.end_alert", alert_id=alert.id),
      "End now",
      "stop-circle-outline",
      version=alert.version,
      **{"aria-label": "End now: " ~ alert.title}
    ) }}
  {% endif %}
{% endmacro %}

{% macro render_item(alert) %}
  <li class="item">
    {% call render_summary(alert) %}From {{ alert.starts_at|format_time }} {{ render_end(alert) }}{% endcall %}
    {{ render_status(alert) if get_alert_status(alert) == "upcoming" else render_end_button(alert) }}
  </li>
{% endmacro %}
