{% extends "admin/standalone_layout.html" %}

{% block title %}{{ title }}{% endblock %}
{% block subtitle %}{{ message }}{% endblock %}

{% block content %}
  {{ elements.render_link_button(url_for("admin.home.show_home"), "Go to the home page", style="btn-primary") }}
{% endblock %}
