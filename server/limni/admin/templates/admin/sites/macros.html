{% macro render_summary(site) %}
  {% set illustration = "images/lake.svg" if site.kind == "lake" else "images/valley.svg" %}
  <img class="thumbnail" alt="" loading="lazy"
       src="{{ build_thumbnail_url(site.photos[0].image_key) if site.photos else url_for('admin.static', filename=illustration) }}">
  <div class="item-body">
    <a class="item-title" href="{{ url_for('admin.sites.show_site', site_id=site.id) }}">{{ site.name }}</a>
    <p class="caption">{{ caller() if caller else site.kind|get_label }}</p>
  </div>
{% endmacro %}
