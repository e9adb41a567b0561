{% extends "admin/layout.html" %}

{% block back_link %}{{ elements.render_back_link(url_for(".list_editors"), "Editors") }}{% endblock %}
{% block title %}{{ editor.email or "New editor" }}{% endblock %}
{% block subtitle %}{% if not editor.id %}Give them their password yourself: no e-mail is sent.{% endif %}{% endblock %}
{% block actions %}
  {% if editor.id and not form.is_own_account %}
    {{ elements.render_link_button(url_for(".reset_password", editor_id=editor.id), "Reset password", "key-outline") }}
  {% endif %}
{% endblock %}

{% block content %}
  {% call forms.render_form(form) %}
    <div class="panel stack">
      {{ forms.render_field(form.email, autocomplete="off") }}
      {{ forms.render_choices(form.organisation_id) }}
      {% if editor.id %}
        {{ forms.render_checkbox(form.disabled) }}
      {% else %}
        <div class="field-row">
          {{ forms.render_field(form.new_password) }}
          {{ forms.render_field(form.confirmation) }}
        </div>
      {% endif %}
    </div>
    {{ forms.render_buttons("Save editor", url_for(".list_editors"), editor.id and url_for(".delete_editor", editor_id=editor.id)) }}
  {% endcall %}
{% endblock %}
