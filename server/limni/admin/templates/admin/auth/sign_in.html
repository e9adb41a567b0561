{% extends "admin/standalone_layout.html" %}

{% block title %}Sign in{% endblock %}
{% block subtitle %}For the editors of the operator and its partners.{% endblock %}

{% block content %}
  <form method="post" class="stack">
    {{ forms.render_csrf_token() }}
    {{ forms.render_field(form.email, autocomplete="username", autofocus=not form.password.errors) }}
    {{ forms.render_field(form.password, autocomplete="current-password", autofocus=form.password.errors|length > 0) }}
    <button class="btn btn-primary">Sign in</button>
  </form>
  <p class="caption">Forgot your password? An editor of the operator can reset it.</p>
{% endblock %}
