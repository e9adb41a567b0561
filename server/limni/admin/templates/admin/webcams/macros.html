{% macro render_capture(webcam) %}
  {% if webcam.image_key %}
    <img class="picture mb-2" src="{{ build_thumbnail_url(webcam.image_key) }}" alt="The webcam’s last capture">
    <p class="caption">Captured {{ webcam.captured_at|format_time }} · {{ webcam.captured_at|format_age }}</p>
  {% else %}
    <p class="caption">No image has been captured yet.</p>
  {% endif %}
{% endmacro %}
