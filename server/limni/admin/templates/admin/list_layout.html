{# A list page defines `headings`, and the blocks `row` (given `row`) and `empty_state`. #}
{% extends "admin/layout.html" %}
{% from "bootstrap5/pagination.html" import render_pagination %}

{% block content %}
  {% set search = request.args.get("search") or none %}
  {% set selected_filter = request.args.get("filter") or none %}
  {% if not page.total and not search and not selected_filter %}
    {% block empty_state %}{% endblock %}
  {% else %}
    <div class="cluster justify-content-between gap-3">
      <form class="search" role="search">
        {{ elements.render_icon("magnify") }}
        <input class="form-control" type="search" name="search" value="{{ search or '' }}"
               aria-label="Search" placeholder="Search {{ self.title()|lower }}">
        {% if selected_filter %}<input type="hidden" name="filter" value="{{ selected_filter }}">{% endif %}
        <button class="btn btn-secondary">Search</button>
      </form>
      {% if filters %}
        <nav class="cluster" aria-label="Filters">
          {% for key in [none] + filters|list %}
            <a class="btn rounded-pill {{ 'btn-primary' if key == selected_filter else 'btn-secondary' }}"
               href="{{ url_for(request.endpoint, search=search, filter=key) }}"
               {% if key == selected_filter %}aria-current="true"{% endif %}>{{ filters[key].label if key else "All" }}</a>
          {% endfor %}
        </nav>
      {% endif %}
    </div>

    {% if page.total %}
      <div class="panel table-panel">
        <table class="table table-stacked">
          <thead>
            <tr>{% for heading in headings %}<th scope="col">{{ heading }}</th>{% endfor %}</tr>
          </thead>
          <tbody>
            {% for row in page %}<tr>{% block row scoped %}{% endblock %}</tr>{% endfor %}
          </tbody>
        </table>
      </div>
      <div class="cluster justify-content-between">
        <p class="caption">{{ page.first }}–{{ page.last }} of {{ page.total|format_count }}</p>
        {% if page.pages > 1 %}
          {{ render_pagination(page, request.endpoint, prev=none, next=none, args={"search": search, "filter": selected_filter}) }}
        {% endif %}
      </div>
    {% else %}
      {% call elements.render_empty_state("magnify", "Nothing matches") %}
        <p>Try other words or another filter.</p>
        {{ elements.render_link_button(url_for(request.endpoint), "Show all") }}
      {% endcall %}
    {% endif %}
  {% endif %}
{% endblock %}
