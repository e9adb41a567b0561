{% extends "admin/list_layout.html" %}
{% set headings = ["Organisation", "Readings feed", "Editors"] %}

{% block title %}Organisations{% endblock %}
{% block subtitle %}The operator and its partners.{% endblock %}
{% block actions %}{{ elements.render_link_button(url_for(".create_partner"), "New partner", "plus", "btn-primary") }}{% endblock %}

{% block row %}
  <th scope="row">
    <div class="item">
      {{ elements.render_icon_badge("domain", "accent" if row.kind == "OPERATOR" else "neutral") }}
      <div class="item-body">
        <a class="item-title" href="{{ url_for('.edit_organisation', organisation_id=row.id) }}">{{ row.name }}</a>
        <p class="caption">{{ row.kind|get_label }}</p>
      </div>
    </div>
  </th>
  <td data-label="Feed" class="text-body-secondary">{{ row.feed_url or "None" }}</td>
  <td data-label="Editors">{{ row.editors|length }}</td>
{% endblock %}
