{% extends "admin/layout.html" %}
{% import "admin/gauges/macros.html" as gauge_macros %}

{% block back_link %}{{ elements.render_back_link(url_for(".list_gauges"), "Gauges") }}{% endblock %}
{% block title %}{{ gauge.name or gauge.id }}{% endblock %}
{% block subtitle %}{{ gauge.source|get_label }} gauge · {{ gauge.measures|get_label }}{% endblock %}
{% block actions %}
  {% if can_change(gauge) %}
    {{ elements.render_link_button(url_for(".edit_gauge", gauge_id=gauge.id), "Edit gauge", "pencil-outline") }}
    {{ elements.render_link_button(url_for("admin.uploads.upload_readings", gauge_id=gauge.id), "Upload a file", "tray-arrow-up", "btn-primary") }}
  {% endif %}
{% endblock %}

{% block content %}
  {% if gauge.suspended %}
    {% call elements.render_notice("caution") %}
      <strong>This gauge is suspended.</strong>
      The app gives no verdict from its readings, which are still collected.
    {% endcall %}
  {% endif %}
  <div class="columns">
    {% call elements.render_panel("Latest readings") %}
      <div class="field-row column-gap-5">
        {% for measure, readings in readings_by_measure.items() %}
          <div>
            {{ gauge_macros.render_figure(readings|first, measure) }}
            {% if readings %}
              <table class="table table-compact mt-3" aria-label="{{ measure|get_label }} readings">
                <thead><tr><th scope="col">Paris time</th><th scope="col" class="text-end">{{ measure|get_label }}</th></tr></thead>
                <tbody>
                  {% for reading in readings %}
                    <tr>
                      <td>{{ reading.observed_at|format_time }}</td>
                      <td class="text-end">{{ gauge_macros.render_value(reading) }}</td>
                    </tr>
                  {% endfor %}
                </tbody>
              </table>
            {% endif %}
          </div>
        {% endfor %}
      </div>
    {% endcall %}

    <div class="stack">
      {% call elements.render_panel("Station") %}
        <dl class="facts">
          <dt>Identifier</dt><dd>{{ gauge.id }}</dd>
          <dt>Station code</dt><dd>{{ gauge.station_code }}</dd>
          <dt>Managed by</dt><dd>{{ gauge.organisation.name if gauge.organisation else "The operator" }}</dd>
          <dt>Used by</dt>
          <dd class="stack gap-1">
            {% for site in sites %}
              <a href="{{ url_for('admin.sites.show_site', site_id=site.id) }}">{{ site.name }}</a>
            {% else %}
              No site
            {% endfor %}
          </dd>
        </dl>
      {% endcall %}
      {% if can_change(gauge) %}
        {% call elements.render_panel("Wrong readings?") %}
          <p class="caption mb-3">Suspending a faulty gauge turns its sites grey at once, until you resume it.</p>
          <div class="cluster">
            {% if gauge.suspended %}
              {{ forms.render_action(url_for(".resume_gauge", gauge_id=gauge.id), "Resume", "play", version=gauge.version) }}
            {% else %}
              {{ forms.render_action(url_for(".suspend_gauge", gauge_id=gauge.id), "Suspend", "pause") }}
            {% endif %}
            {{ elements.render_link_button(url_for(".delete_readings", gauge_id=gauge.id), "Delete readings", "trash-can-outline") }}
          </div>
        {% endcall %}
      {% endif %}
    </div>
  </div>
{% endblock %}
