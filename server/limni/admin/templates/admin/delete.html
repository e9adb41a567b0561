{% extends "admin/layout.html" %}

{% block title %}Delete {{ deletion.subject }}?{% endblock %}

{% block content %}
  <form method="post" class="stack narrow">
    {{ form.hidden_tag() }}
    {{ forms.render_refusal(form) }}
    <section class="panel stack">
      <div class="item">
        {% if deletion.blockers %}
          {{ elements.render_icon_badge("alert-outline", "caution") }} <h2>It cannot be deleted</h2>
        {% else %}
          {{ elements.render_icon_badge("trash-can-outline", "danger") }} <h2>This cannot be undone</h2>
        {% endif %}
      </div>
      <ul class="stack gap-2 mb-0">
        {% for sentence in deletion.blockers or deletion.consequences %}<li>{{ sentence }}</li>{% endfor %}
      </ul>
      {% if deletion.image_key %}
        <img class="picture w-50" src="{{ build_thumbnail_url(deletion.image_key) }}" alt="The image to delete">
      {% endif %}
    </section>
    <div class="cluster">
      {% if not deletion.blockers %}<button class="btn btn-danger">Delete</button>{% endif %}
      {{ elements.render_link_button(deletion.cancel_url, "Go back" if deletion.blockers else "Cancel") }}
    </div>
  </form>
{% endblock %}
