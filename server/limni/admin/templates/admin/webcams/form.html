{% extends "admin/layout.html" %}
{% import "admin/webcams/macros.html" as webcam_macros %}

{% block back_link %}{{ elements.render_back_link(url_for(".list_webcams"), "Webcams") }}{% endblock %}
{% block title %}{{ "Webcam of " ~ webcam.site.name if webcam.id else "New webcam" }}{% endblock %}

{% block content %}
  <div class="columns">
    {% call forms.render_form(form) %}
      {% if webcam.last_error %}
        {% call elements.render_notice("caution") %}<strong>The last capture failed.</strong> {{ webcam.last_error }}{% endcall %}
      {% endif %}
      <div class="panel stack">
        {{ forms.render_field(form.source_url, placeholder="https://") }}
        {{ forms.render_choice_list(form.site_id) }}
      </div>
      {{ forms.render_buttons("Save webcam", url_for(".list_webcams"), webcam.id and url_for(".delete_webcam", webcam_id=webcam.id)) }}
    {% endcall %}
    {% if webcam.id %}
      {% call elements.render_panel("Last image") %}{{ webcam_macros.render_capture(webcam) }}{% endcall %}
    {% endif %}
  </div>
{% endblock %}
