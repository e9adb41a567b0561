{% extends "admin/layout.html" %}
{% set gauge_url = url_for(".show_gauge", gauge_id=gauge.id) %}

{% block back_link %}{{ elements.render_back_link(gauge_url, gauge.name or gauge.id) }}{% endblock %}
{% block title %}Delete readings{% endblock %}
{% block subtitle %}Choose a period. The next page says how many readings it holds.{% endblock %}

{% block content %}
  <form class="stack narrow" novalidate>
    <div class="panel stack">
      <div class="field-row">
        {{ forms.render_field(form.start) }}
        {{ forms.render_field(form.end) }}
      </div>
      {{ forms.render_choices(form.measures) }}
    </div>
    {{ forms.render_buttons("Continue", gauge_url) }}
  </form>
{% endblock %}
