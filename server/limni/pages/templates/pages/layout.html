<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{% block title %}{% endblock %} · Limni</title>
  <link rel="icon" href="{{ static_url }}/logo.png">
  <link rel="stylesheet" href="{{ static_url }}/pages.css">
  {%- block head %}{% endblock %}
</head>
<body>
  <main>
    <img class="banner" alt="" src="{% block banner_url %}{{ static_url }}/river.svg{% endblock %}">
    <div class="sheet">
      {% block content %}{% endblock %}
    </div>
  </main>
  <footer>
    <img alt="" width="36" height="36" src="{{ static_url }}/logo.png">
    <p><strong>Limni</strong> {{ texts.tagline }}</p>
  </footer>
</body>
</html>
