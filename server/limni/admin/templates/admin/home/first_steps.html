{% import "admin/macros/elements.html" as elements %}

{% call elements.render_panel("Put your first site on the map") %}
  <ol class="item-list">
    {% for endpoint, title, description in [
      ("admin.gauges.create_gauge", "Add a gauge", "A station of the flood service, or one of your own."),
      ("admin.uploads.upload_readings", "Give it readings", "Upload a file, unless the flood service or a feed supplies them."),
      ("admin.sites.create_site", "Add a site, then its bands", "Bands say which levels or flows suit each activity."),
    ] %}
      <li class="item">
        <span class="icon-badge tone-accent fw-bold">{{ loop.index }}</span>
        <div class="item-body">
          <a class="fw-bold" href="{{ url_for(endpoint) }}">{{ title }}</a>
          <p class="caption">{{ description }}</p>
        </div>
      </li>
    {% endfor %}
  </ol>
{% endcall %}
