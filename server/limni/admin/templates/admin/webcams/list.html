{% extends "admin/list_layout.html" %}
{% set headings = ["Site", "Image address", "Last image"] %}

{% block title %}Webcams{% endblock %}
{% block subtitle %}A site with a webcam gets a Webcam tab in the app.{% endblock %}
{% block actions %}{{ elements.render_link_button(url_for(".create_webcam"), "New webcam", "plus", "btn-primary") }}{% endblock %}

{% block row %}
  <th scope="row">
    <div class="item">
      {% if row.image_key %}
        <img class="thumbnail" src="{{ build_thumbnail_url(row.image_key) }}" alt="" loading="lazy">
      {% else %}
        <span class="icon-badge thumbnail tone-accent">{{ elements.render_icon("webcam") }}</span>
      {% endif %}
      <a class="item-body item-title" href="{{ url_for('.edit_webcam', webcam_id=row.id) }}">{{ row.site.name }}</a>
    </div>
  </th>
  <td data-label="Address">
    <div>
      <span class="text-body-secondary">{{ row.source_url }}</span>
      {% if row.last_error %}<p class="caption caption-error">{{ row.last_error }}</p>{% endif %}
    </div>
  </td>
  <td data-label="Last image">
    <div class="cluster text-nowrap">
      {{ row.captured_at|format_age if row.captured_at else "None yet" }}
      {% if row.last_error %}{{ elements.render_chip("Failing", "close-thick", "danger") }}{% endif %}
    </div>
  </td>
{% endblock %}

{% block empty_state %}
  {% call elements.render_empty_state("webcam", "No webcams yet") %}
    <p>Add the address of a camera’s still image to one of your sites.</p>
  {% endcall %}
{% endblock %}
