{% extends "admin/layout.html" %}
{% import "admin/uploads/macros.html" as upload_macros %}

{% block title %}Upload readings{% endblock %}
{% block subtitle %}You see a preview before anything is stored.{% endblock %}

{% block content %}
  <div class="columns">
    {% call forms.render_form(form, "stack", enctype="multipart/form-data") %}
      <div class="panel stack">
        {{ forms.render_file_field(form.file, ".csv,.tsv,.txt,.xlsx") }}
        {{ upload_macros.render_options(form) }}
      </div>
      <div><button class="btn btn-primary">Preview</button></div>
    {% endcall %}
    {% call elements.render_panel("What a file can look like") %}
      <p class="caption mb-2">One gauge, with the units in the header, in French or English:</p>
      <pre class="inset">Date;Heure;Hauteur (cm);Débit (m3/s)
14/06/2026;09:00;44;12,3</pre>
      <p class="caption mb-2">Several gauges, each named by its station code:</p>
      <pre class="inset">station,time,measure,value,unit
ARG1,2026-06-14 09:00,flow,12.3,m3/s</pre>
      <p class="caption">HydroPortail exports work as they are.</p>
    {% endcall %}
  </div>
{% endblock %}
