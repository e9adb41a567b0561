{# A `tone` is one of good, caution, danger, neutral and accent. An `icon` is a symbol of icons.svg. #}

{% macro render_script(filename) %}
  <script type="module" src="{{ url_for('admin.static', filename='scripts/' ~ filename) }}"></script>
{% endmacro %}

{% macro render_icon(icon) -%}
  <svg class="icon" aria-hidden="true"><use href="{{ url_for('admin.static', filename='images/icons.svg') }}#{{ icon }}"/></svg>
{%- endmacro %}

{% macro render_brand() %}
  <a class="brand" href="{{ url_for('admin.home.show_home') }}">
    <img src="{{ url_for('admin.static', filename='images/logo.png') }}" width="40" height="40" alt="">
    <span><span class="brand-name">Limni</span> <span class="caption">Back office</span></span>
  </a>
{% endmacro %}

{% macro render_icon_badge(icon, tone) %}
  <span class="icon-badge tone-{{ tone }}">{{ render_icon(icon) }}</span>
{% endmacro %}

{% macro render_chip(label, icon, tone) %}
  <span class="chip tone-{{ tone }}">{{ render_icon(icon) }} {{ label }}</span>
{% endmacro %}

{% macro render_notice(tone, role=none) %}
  {% set icons = {"good": "check-circle-outline", "caution": "alert-outline", "danger": "alert-outline"} %}
  <div class="notice tone-{{ tone }}" {{ {"role": role}|xmlattr }}>
    {{ render_icon(icons.get(tone, "information-outline")) }}
    <div>{{ caller() }}</div>
  </div>
{% endmacro %}

{% macro render_flashed_messages() %}
  {% for tone, message in get_flashed_messages(with_categories=true) %}
    {% call render_notice(tone, role="status") %}{{ message }}{% endcall %}
  {% endfor %}
{% endmacro %}

{% macro render_link_button(url, label, icon=none, style="btn-secondary") %}
  <a class="btn {{ style }}" href="{{ url }}" {{ kwargs|xmlattr }}>
    {% if icon %}{{ render_icon(icon) }}{% endif %} {{ label }}
  </a>
{% endmacro %}

{% macro render_back_link(url, label) %}
  <a class="back-link" href="{{ url }}">{{ render_icon("chevron-left") }} {{ label }}</a>
{% endmacro %}

{% macro render_empty_state(icon, title) %}
  <div class="panel empty-state">
    {{ render_icon_badge(icon, "accent") }}
    <h2>{{ title }}</h2>
    {{ caller() }}
  </div>
{% endmacro %}

{# A count of zero is drawn in the neutral tone. #}
{% macro render_counter(count, label, icon, tone) %}
  <p class="figure-value">{{ count|format_count }}</p>
  {{ render_icon_badge(icon, tone if count else "neutral") }}
  <p class="caption">{{ label }}</p>
{% endmacro %}

{% macro render_last_change(row) %}
  Last changed {{ row.updated_at|format_time }}{% if row.updated_by %} by {{ row.updated_by.email }}{% endif %}
{% endmacro %}

{% macro render_panel(title, link_label=none, link_url=none) %}
  <section class="panel" aria-label="{{ title }}" {{ kwargs|xmlattr }}>
    <div class="panel-header">
      <h2>{{ title }}</h2>
      {% if link_url %}{{ render_link_button(link_url, link_label, style="btn-link") }}{% endif %}
    </div>
    {{ caller() }}
  </section>
{% endmacro %}
