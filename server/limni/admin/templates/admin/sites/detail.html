{% extends "admin/layout.html" %}
{% import "admin/alerts/macros.html" as alert_macros %}
{% import "admin/gauges/macros.html" as gauge_macros %}
{% import "admin/thresholds/macros.html" as threshold_macros %}
{% import "admin/webcams/macros.html" as webcam_macros %}
{% set is_changeable = can_change(site) %}

{% block back_link %}{{ elements.render_back_link(url_for(".list_sites"), "Sites") }}{% endblock %}
{% block title %}{{ site.name }}{% endblock %}
{% block subtitle %}{{ site.kind|get_label }} · Managed by {{ site.organisation.name }}{% endblock %}
{% block actions %}
  {% if is_changeable %}
    {{ elements.render_link_button(url_for(".edit_site", site_id=site.id), "Edit site", "pencil-outline") }}
  {% endif %}
  {{ elements.render_link_button(url_for("admin.alerts.create_alert", site_id=site.id), "New alert", "plus", "btn-primary") }}
{% endblock %}

{% block content %}
  <div class="columns">
    <div class="stack">
      {% if alerts %}
        {% call elements.render_panel("Alerts") %}
          <ul class="item-list">{% for alert in alerts %}{{ alert_macros.render_item(alert) }}{% endfor %}</ul>
        {% endcall %}
      {% endif %}

      {% call elements.render_panel("Now") %}
        <div class="field-row">
          {% for measure, gauge in gauges.items() %}
            <div>
              {{ gauge_macros.render_figure(readings[measure], measure) }}
              <p class="caption mt-1">{{ gauge_macros.render_link(gauge) }}</p>
            </div>
          {% else %}
            <p class="caption">This site has no gauge, so it cannot be rated. Choose one under “Edit site”.</p>
          {% endfor %}
        </div>
      {% endcall %}

      {% call elements.render_panel("Thresholds") %}
        <div class="stack gap-3">
          {% for activity in site.activities %}
            {{ threshold_macros.render_card(site, activity, segments.get(activity), readings) }}
          {% endfor %}
        </div>
      {% endcall %}

      {% call elements.render_panel("About") %}
        {% if site.description %}<p class="multiline">{{ site.description }}</p>{% endif %}
        <dl class="facts mb-3">
          <dt>Position</dt><dd>{{ site.lat|format_decimal }}, {{ site.lon|format_decimal }}</dd>
          <dt>Parking</dt>
          <dd>{% if site.parking_lat is none %}None{% else %}{{ site.parking_lat|format_decimal }}, {{ site.parking_lon|format_decimal }}{% endif %}</dd>
        </dl>
        <p class="caption">{{ elements.render_last_change(site) }}</p>
      {% endcall %}
    </div>

    <div class="stack">
      {% call elements.render_panel(
        "Photos",
        "Edit photos" if site.photos else "Add photos",
        is_changeable and url_for("admin.photos.edit_photos", site_id=site.id)
      ) %}
        {% if site.photos %}
          <div class="photo-grid photo-grid-compact">
            {% for photo in site.photos %}
              <img class="picture" src="{{ build_thumbnail_url(photo.image_key) }}" alt="Photo {{ loop.index }}">
            {% endfor %}
          </div>
        {% else %}
          <p class="caption">None yet. The app shows a drawing instead.</p>
        {% endif %}
      {% endcall %}

      {% call elements.render_panel(
        "Access plan",
        "Edit plan" if site.access_plan_key else "Add a plan",
        is_changeable and url_for("admin.photos.edit_access_plan", site_id=site.id)
      ) %}
        {% if site.access_plan_key %}
          <img class="picture" src="{{ build_thumbnail_url(site.access_plan_key) }}" alt="The site’s access plan">
        {% else %}
          <p class="caption">None yet.</p>
        {% endif %}
      {% endcall %}

      {% if site.webcam %}
        {% call elements.render_panel("Webcam", "Edit webcam", is_changeable and url_for("admin.webcams.edit_webcam", webcam_id=site.webcam.id)) %}
          {{ webcam_macros.render_capture(site.webcam) }}
        {% endcall %}
      {% else %}
        {% call elements.render_panel("Webcam", "Add a webcam", is_changeable and url_for("admin.webcams.create_webcam", site_id=site.id)) %}
          <p class="caption">None.</p>
        {% endcall %}
      {% endif %}
    </div>
  </div>
{% endblock %}
