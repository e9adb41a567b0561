{% extends "admin/list_layout.html" %}
{% set headings = ["Editor", "Organisation", "Added", "Status"] %}

{% block title %}Editors{% endblock %}
{% block subtitle %}The people who can sign in to this back office.{% endblock %}
{% block actions %}{{ elements.render_link_button(url_for(".create_editor"), "New editor", "plus", "btn-primary") }}{% endblock %}

{% block row %}
  <th scope="row">
    <div class="item">
      {{ elements.render_icon_badge("account-outline", "neutral" if row.disabled else "accent") }}
      <a class="item-body item-title" href="{{ url_for('.edit_editor', editor_id=row.id) }}">{{ row.email }}</a>
    </div>
  </th>
  <td data-label="Organisation">
    <div>{{ row.organisation.name }} <p class="caption">{{ row.organisation.kind|get_label }}</p></div>
  </td>
  <td data-label="Added">{{ row.created_at|format_time }}</td>
  <td>
    {% if row.disabled %}
      {{ elements.render_chip("Disabled", "cancel", "neutral") }}
    {% else %}
      {{ elements.render_chip("Active", "check-bold", "accent") }}
    {% endif %}
  </td>
{% endblock %}
