<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Limni back office</title>
    <link rel="icon" href="{{ url_for('admin.static', filename='images/logo.png') }}">
    <script src="{{ url_for('admin.static', filename='scripts/theme.js') }}"></script>
    {{ bootstrap.load_css() }}
    {% for name in ["theme", "layout", "controls", "components", "tables", "bands"] %}
      <link rel="stylesheet" href="{{ url_for('admin.static', filename='styles/' ~ name ~ '.css') }}">
    {% endfor %}
    {% block scripts %}{% endblock %}
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>
