{% extends "pages/layout.html" %}

{% block title %}{{ site.name }}{% endblock %}

{% block head %}
  <meta name="description" content="{{ texts.share.description }}">
  <meta property="og:type" content="website">
  <meta property="og:site_name" content="Limni">
  <meta property="og:title" content="{{ site.name }}">
  <meta property="og:description" content="{{ texts.share.description }}">
  <meta property="og:url" content="{{ public_url }}/share/{{ site.id }}">
  <meta property="og:image" content="{{ photo_url or static_url ~ '/logo.png' }}">
  <meta name="twitter:card" content="{{ 'summary_large_image' if photo_url else 'summary' }}">
{% endblock %}

{% block banner_url %}{{ photo_url or static_url ~ "/" ~ site.kind ~ ".svg" }}{% endblock %}

{% block content %}
  <p class="overline">{{ texts.site_kinds[site.kind] }}</p>
  <h1>{{ site.name }}</h1>
  {% if activities %}
    <ul class="chips">
      {% for activity in activities %}<li>{{ texts.activities[activity] }}</li>{% endfor %}
    </ul>
  {% endif %}
  <p>{{ texts.share.description }}</p>
  <a class="button" href="limni://sites/{{ site.id }}">{{ texts.share.open_app }}</a>
  <p class="hint">{{ texts.share.requirement }}</p>
  <p class="card">{{ texts.share.safety }}</p>
{% endblock %}
