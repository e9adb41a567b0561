{% extends "admin/layout.html" %}
{% set editor_url = url_for(".edit_editor", editor_id=editor.id) %}

{% block back_link %}{{ elements.render_back_link(editor_url, editor.email) }}{% endblock %}
{% block title %}Reset password{% endblock %}
{% block subtitle %}The editor is signed out at once. Give them the new password yourself.{% endblock %}

{% block content %}
  {% call forms.render_form(form) %}
    <div class="panel stack">
      {{ forms.render_field(form.new_password) }}
      {{ forms.render_field(form.confirmation) }}
    </div>
    {{ forms.render_buttons("Reset password", editor_url) }}
  {% endcall %}
{% endblock %}
