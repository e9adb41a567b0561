{% extends "admin/layout.html" %}

{% block back_link %}{{ elements.render_back_link(url_for(".list_organisations"), "Organisations") }}{% endblock %}
{% block title %}{{ organisation.name or "New partner" }}{% endblock %}
{% block subtitle %}
  {% if organisation.kind == "OPERATOR" %}
    The operator. Its editors manage everything.
  {% else %}
    A partner manages its own sites, gauges and alerts, and may put an alert on any site.
  {% endif %}
{% endblock %}

{% block content %}
  {% call forms.render_form(form) %}
    <div class="panel stack">
      {{ forms.render_field(form.name) }}
      {{ forms.render_field(form.website_url, placeholder="https://") }}
      {{ forms.render_field(form.feed_url, placeholder="https://") }}
    </div>
    {{ forms.render_buttons(
      "Save organisation",
      url_for(".list_organisations"),
      organisation.id and organisation.kind == "PARTNER"
        and url_for(".delete_organisation", organisation_id=organisation.id)
    ) }}
  {% endcall %}
{% endblock %}
