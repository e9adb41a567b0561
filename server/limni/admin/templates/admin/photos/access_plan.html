{% extends "admin/layout.html" %}
{% set site_url = url_for("admin.sites.show_site", site_id=site.id) %}

{% block back_link %}{{ elements.render_back_link(site_url, site.name) }}{% endblock %}
{% block title %}Access plan{% endblock %}
{% block subtitle %}The app shows it on the site’s Access tab.{% endblock %}

{% block content %}
  {% call forms.render_form(form, enctype="multipart/form-data") %}
    <div class="panel stack">
      {% if site.access_plan_key %}
        <img class="picture" src="{{ build_image_url(site.access_plan_key) }}" alt="The current access plan">
      {% endif %}
      {{ forms.render_file_field(form.access_plan) }}
    </div>
    {{ forms.render_buttons(
      "Replace plan" if site.access_plan_key else "Save plan",
      site_url,
      site.access_plan_key and url_for(".delete_access_plan", site_id=site.id)
    ) }}
  {% endcall %}
{% endblock %}
