{% extends "admin/layout.html" %}

{% block title %}Change password{% endblock %}
{% block subtitle %}You stay signed in here, and are signed out on your other devices.{% endblock %}

{% block content %}
  {% call forms.render_form(form) %}
    <div class="panel stack">
      {{ forms.render_field(form.current_password, autocomplete="current-password") }}
      {{ forms.render_field(form.new_password) }}
      {{ forms.render_field(form.confirmation) }}
    </div>
    {{ forms.render_buttons("Change password", url_for("admin.home.show_home")) }}
  {% endcall %}
{% endblock %}
