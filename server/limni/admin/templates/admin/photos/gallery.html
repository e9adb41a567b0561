{% extends "admin/layout.html" %}

{% macro render_move_button(photo, index, target_index, icon, direction) %}
  {{ forms.render_action(
    url_for(".move_photo", site_id=site.id, photo_id=photo.id, index=[target_index, 0]|max),
    "",
    icon,
    "btn-icon",
    disabled=none if 0 <= target_index < site.photos|length else "",
    **{"aria-label": "Move photo " ~ (index + 1) ~ " " ~ direction}
  ) }}
{% endmacro %}

{% block back_link %}{{ elements.render_back_link(url_for("admin.sites.show_site", site_id=site.id), site.name) }}{% endblock %}
{% block title %}Photos{% endblock %}
{% block subtitle %}The first one is the site’s cover in the app.{% endblock %}

{% block content %}
  {% call forms.render_form(form, "panel stack", enctype="multipart/form-data") %}
    {{ forms.render_file_field(form.photos) }}
    <div><button class="btn btn-primary">{{ elements.render_icon("tray-arrow-up") }} Upload</button></div>
  {% endcall %}

  {% if site.photos %}
    <ol class="panel photo-grid p-4">
      {% for photo in site.photos %}
        <li>
          <img class="picture" src="{{ build_thumbnail_url(photo.image_key) }}" alt="Photo {{ loop.index }}">
          <div class="cluster gap-0 mt-1">
            <span class="chip me-auto tone-{{ 'accent' if loop.first else 'neutral' }}">{{ "Cover" if loop.first else loop.index }}</span>
            {{ render_move_button(photo, loop.index0, loop.index0 - 1, "arrow-left", "earlier") }}
            {{ render_move_button(photo, loop.index0, loop.index0 + 1, "arrow-right", "later") }}
            <a class="btn btn-icon" href="{{ url_for('.delete_photo', site_id=site.id, photo_id=photo.id) }}"
               aria-label="Delete photo {{ loop.index }}">{{ elements.render_icon("trash-can-outline") }}</a>
          </div>
        </li>
      {% endfor %}
    </ol>
  {% else %}
    {% call elements.render_empty_state("image-multiple-outline", "No photos yet") %}
      <p>Until the site has one, the app shows a drawing of a {{ site.kind }}.</p>
    {% endcall %}
  {% endif %}
{% endblock %}
