{% import "admin/macros/elements.html" as elements %}

{% macro render_csrf_token() %}
  <input type="hidden" name="csrf_token" value="{{ csrf_token() }}">
{% endmacro %}

{# A POST form with its hidden fields and, after a refusal, a notice above the caller's fields. #}
{% macro render_form(form, classes="stack narrow") %}
  <form method="post" class="{{ classes }}" novalidate data-guard-changes
        {% if form.errors %}data-refused{% endif %} {{ kwargs|xmlattr }}>
    {{ render_csrf_token() }}
    {{ form.version }}
    {{ render_refusal(form) }}
    {{ caller() }}
  </form>
{% endmacro %}

{% macro render_refusal(form) %}
  {% if "version" in form.errors %}
    {% call elements.render_notice("danger", role="alert") %}
      <strong>Not saved. {{ form.version.errors|first }}</strong>
      <a href="{{ request.path }}" target="_blank">Open the current version in a new tab</a>
      and make your change there.
    {% endcall %}
  {% elif form.errors and not request.files %}
    {% call elements.render_notice("danger", role="alert") %}
      <strong>Not saved.</strong> Correct the marked fields.
    {% endcall %}
  {% endif %}
{% endmacro %}

{% macro render_feedback(field) %}
  <div id="{{ field.id }}-feedback">
    {% for error in field.errors %}<div class="invalid-feedback d-block">{{ error }}</div>{% endfor %}
    {% if field.description %}<div class="form-text">{{ field.description }}</div>{% endif %}
  </div>
{% endmacro %}

{% macro render_control(field, described_by=none) %}
  {% set base_class = "form-select" if field.type == "SelectField" else "form-control" %}
  {{ field(
    class=base_class ~ (" is-invalid" if field.errors else ""),
    aria_invalid="true" if field.errors else false,
    aria_describedby=described_by or field.id ~ "-feedback",
    **kwargs
  ) }}
{% endmacro %}

{% macro render_field(field) %}
  <div>
    {{ field.label(class="form-label") }}
    {% if field.flags.optional %}<span class="caption">optional</span>{% endif %}
    {{ render_control(field, **kwargs) }}
    {{ render_feedback(field) }}
  </div>
{% endmacro %}

{% macro render_file_field(field, accept="image/jpeg,image/png,image/webp,image/avif,image/gif") %}
  {{ render_field(field, accept=accept, data_max_bytes=get_max_upload_bytes()) }}
{% endmacro %}

{% macro render_option(option, is_invalid) %}
  <label class="choice">
    {{ option(class="form-check-input", required=false, aria_invalid="true" if is_invalid else false) }}
    {{ option.label.text }}
  </label>
{% endmacro %}

{% macro render_options(field) %}
  {% for option in field %}{{ render_option(option, field.errors) }}{% endfor %}
{% endmacro %}

{% macro render_checkbox(field) %}
  <div>{{ render_option(field, field.errors) }} {{ render_feedback(field) }}</div>
{% endmacro %}

{# A few radio buttons or checkboxes, side by side. #}
{% macro render_choices(field) %}
  <fieldset aria-describedby="{{ field.id }}-feedback">
    <legend class="form-label">{{ field.label.text }}</legend>
    <div class="cluster">{{ render_options(field) }}</div>
    {{ render_feedback(field) }}
  </fieldset>
{% endmacro %}

{# Many radio buttons or checkboxes, in a scrolling list that choiceList.js filters. #}
{% macro render_choice_list(field) %}
  <fieldset aria-describedby="{{ field.id }}-feedback" data-choice-list>
    <legend class="form-label">{{ field.label.text }}</legend>
    <input type="search" class="form-control mb-2" aria-label="Filter by name" placeholder="Filter by name">
    <div class="choice-list">
      {{ render_options(field) }}
      <p class="choice-list-empty caption">Nothing to choose from.</p>
    </div>
    <output class="d-block form-text text-body"></output>
    {{ render_feedback(field) }}
  </fieldset>
  {{ elements.render_script("choiceList.js") }}
{% endmacro %}

{% macro render_buttons(label, cancel_url, delete_url=none) %}
  <div class="cluster">
    <button class="btn btn-primary">{{ label }}</button>
    {{ elements.render_link_button(cancel_url, "Cancel") }}
    {% if delete_url %}
      {{ elements.render_link_button(delete_url, "Delete", "trash-can-outline", "btn-link btn-link-danger ms-auto") }}
    {% endif %}
  </div>
{% endmacro %}

{# A button that posts in one click. `version` is that of the row as the page shows it. #}
{% macro render_action(url, label, icon, style="btn-secondary", version=none) %}
  <form method="post" action="{{ url }}">
    {{ render_csrf_token() }}
    {% if version %}<input type="hidden" name="version" value="{{ version }}">{% endif %}
    <button class="btn {{ style }}" {{ kwargs|xmlattr }}>{{ elements.render_icon(icon) }} {{ label }}</button>
  </form>
{% endmacro %}
