{% extends "admin/base.html" %}
{% import "admin/macros/elements.html" as elements %}
{% import "admin/macros/forms.html" as forms %}

{% block body %}
  <div class="sign-in">
    <div class="sign-in-picture"></div>
    <main class="sign-in-form stack">
      {{ elements.render_brand() }}
      <div class="mt-3">
        <h1>{{ self.title() }}</h1>
        <p class="mb-0 mt-1 text-body-secondary">{% block subtitle %}{% endblock %}</p>
      </div>
      {{ elements.render_flashed_messages() }}
      {% block content %}{% endblock %}
    </main>
  </div>
{% endblock %}
