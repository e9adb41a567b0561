{% extends "pages/layout.html" %}

{% block title %}{{ texts.not_found.title }}{% endblock %}

{% block banner_url %}{{ static_url }}/lake.svg{% endblock %}

{% block content %}
  <h1>{{ texts.not_found.title }}</h1>
  <p>{{ texts.not_found.message }}</p>
  <a class="button" href="limni://">{{ texts.not_found.open_app }}</a>
{% endblock %}
