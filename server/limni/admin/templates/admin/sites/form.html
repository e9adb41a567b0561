{% extends "admin/layout.html" %}
{% set back_url = url_for(".show_site", site_id=site.id) if site.id else url_for(".list_sites") %}

{% block back_link %}{{ elements.render_back_link(back_url, site.name or "Sites") }}{% endblock %}
{% block title %}{{ "Edit site" if site.id else "New site" }}{% endblock %}
{% block subtitle %}{% if not site.id %}Its bands, photos and access plan come next.{% endif %}{% endblock %}

{% block content %}
  {% call forms.render_form(form, "stack") %}
    {% if form.obsolete_thresholds %}
      {% call elements.render_panel("These bands would no longer apply") %}
        <p>
          Bands hold for one activity, on one kind of site, on one gauge’s scale. After this change
          they could show a wrong green, so they are deleted. Set new ones afterwards.
        </p>
        {{ forms.render_choices(form.confirmed_deletions) }}
      {% endcall %}
    {% endif %}
    <div class="columns columns-equal">
      {% call elements.render_panel("About") %}
        <div class="stack">
          {{ forms.render_field(form.name) }}
          {{ forms.render_choices(form.kind) }}
          {{ forms.render_choices(form.activities) }}
          {{ forms.render_field(form.description, rows=4) }}
          {% if is_operator() %}{{ forms.render_field(form.organisation_id) }}{% endif %}
        </div>
      {% endcall %}
      <div class="stack">
        {% call elements.render_panel("Position") %}
          <div class="stack">
            <p class="caption">In decimal degrees (WGS 84), such as 45.0924 and 1.9424.</p>
            {% for fields in [(form.lat, form.lon), (form.parking_lat, form.parking_lon)] %}
              <div class="field-row">{% for field in fields %}{{ forms.render_field(field) }}{% endfor %}</div>
            {% endfor %}
          </div>
        {% endcall %}
        {% call elements.render_panel("Gauges") %}
          <div class="stack">
            <p class="caption">One gauge per measure. The same gauge can give both.</p>
            {{ forms.render_field(form.level_gauge_id) }}
            {{ forms.render_field(form.flow_gauge_id) }}
          </div>
        {% endcall %}
      </div>
    </div>
    {{ forms.render_buttons("Save site", back_url, site.id and url_for(".delete_site", site_id=site.id)) }}
  {% endcall %}
{% endblock %}
