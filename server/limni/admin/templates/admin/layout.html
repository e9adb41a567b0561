{% extends "admin/base.html" %}
{% import "admin/macros/elements.html" as elements %}
{% import "admin/macros/forms.html" as forms %}

{% macro render_menu_link(endpoint, icon, label) %}
  {% set url = url_for(endpoint) %}
  {% set is_current = request.path == url or request.path.startswith(url ~ "/") %}
  <a class="sidebar-link" href="{{ url }}" {% if is_current %}aria-current="page"{% endif %}>
    {{ elements.render_icon(icon) }} {{ label }}
  </a>
{% endmacro %}

{% block scripts %}{{ elements.render_script("forms.js") }}{% endblock %}

{% block body %}
  <a class="skip-link btn btn-primary visually-hidden-focusable" href="#content">Skip to content</a>
  <div class="frame">
    <header class="sidebar">
      {{ elements.render_brand() }}
      <button class="sidebar-link d-lg-none" type="button" data-bs-toggle="collapse"
              data-bs-target="#menu" aria-controls="menu" aria-expanded="false">
        {{ elements.render_icon("menu") }} Menu
      </button>
      <nav id="menu" class="sidebar-menu collapse d-lg-flex flex-column flex-grow-1" aria-label="Main">
        <div class="sidebar-group">
          {{ render_menu_link("admin.home.show_home", "home-outline", "Home") }}
          {{ render_menu_link("admin.alerts.list_alerts", "bell-outline", "Alerts") }}
          {{ render_menu_link("admin.sites.list_sites", "map-marker-outline", "Sites") }}
          {{ render_menu_link("admin.gauges.list_gauges", "gauge", "Gauges") }}
          {{ render_menu_link("admin.uploads.upload_readings", "tray-arrow-up", "Upload readings") }}
          {{ render_menu_link("admin.webcams.list_webcams", "webcam", "Webcams") }}
        </div>
        {% if is_operator() %}
          <div class="sidebar-group">
            <p class="sidebar-caption">Administration</p>
            {{ render_menu_link("admin.organisations.list_organisations", "domain", "Organisations") }}
            {{ render_menu_link("admin.editors.list_editors", "account-group-outline", "Editors") }}
          </div>
        {% endif %}
        <form class="sidebar-group mt-auto" method="post" action="{{ url_for('admin.auth.sign_out') }}">
          {{ forms.render_csrf_token() }}
          <p class="sidebar-caption">
            <strong class="d-block text-white">{{ get_current_editor().organisation.name }}</strong>
            {{ get_current_editor().email }}
          </p>
          {{ render_menu_link("admin.auth.change_password", "key-outline", "Change password") }}
          <button class="sidebar-link">{{ elements.render_icon("logout") }} Sign out</button>
        </form>
      </nav>
    </header>

    <main id="content" class="content">
      <div class="page-header">
        <div>
          {% block back_link %}{% endblock %}
          <h1>{{ self.title() }}</h1>
          <p class="mb-0 mt-1 text-body-secondary">{% block subtitle %}{% endblock %}</p>
        </div>
        <div class="cluster">{% block actions %}{% endblock %}</div>
      </div>
      <div class="stack">
        {{ elements.render_flashed_messages() }}
        {% block content %}{% endblock %}
      </div>
    </main>
  </div>
  {{ bootstrap.load_js(with_popper=False) }}
{% endblock %}
