{% extends "admin/layout.html" %}
{% import "admin/alerts/macros.html" as alert_macros %}

{% block back_link %}{{ elements.render_back_link(url_for(".list_alerts"), "Alerts") }}{% endblock %}
{% block title %}{{ alert.title or "New alert" }}{% endblock %}
{% block subtitle %}
  {% if alert.id %}
    {{ alert.organisation.name }} · {{ elements.render_last_change(alert) }}
  {% else %}
    Published in the name of {{ get_current_editor().organisation.name }}.
  {% endif %}
{% endblock %}
{% block actions %}
  {% if alert.id %}{{ alert_macros.render_status(alert) }} {{ alert_macros.render_end_button(alert) }}{% endif %}
{% endblock %}

{% block content %}
  {% call forms.render_form(form, "stack") %}
    <div class="columns">
      <div class="panel stack">
        {{ forms.render_choices(form.type) }}
        {{ forms.render_field(form.title) }}
        {{ forms.render_field(form.body, rows=4) }}
        <div class="field-row">
          {{ forms.render_field(form.starts_at) }}
          {{ forms.render_field(form.ends_at) }}
        </div>
      </div>
      <div class="panel">{{ forms.render_choice_list(form.site_ids) }}</div>
    </div>
    {{ forms.render_buttons(
      "Save alert" if alert.id else "Publish alert",
      url_for(".list_alerts"),
      alert.id and url_for(".delete_alert", alert_id=alert.id)
    ) }}
  {% endcall %}
{% endblock %}
