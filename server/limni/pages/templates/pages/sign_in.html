{% extends "pages/layout.html" %}

{% block title %}{{ texts.sign_in.title }}{% endblock %}

{% block head %}
  <meta name="robots" content="noindex">
  <script defer src="{{ static_url }}/signIn.js"></script>
{% endblock %}

{% block content %}
  <section id="hand-over">
    <h1>{{ texts.sign_in.title }}</h1>
    <p>{{ texts.sign_in.instruction }}</p>
    <a id="open-app" class="button" hidden>{{ texts.sign_in.open_app }}</a>
    <div class="card">
      <h2>{{ texts.sign_in.paste_title }}</h2>
      <ol>
        {% for step in texts.sign_in.paste_steps %}<li>{{ step }}</li>{% endfor %}
      </ol>
      <button id="copy-link" class="button secondary" type="button" aria-live="polite"
              data-copied-label="{{ texts.sign_in.copied }}" hidden>
        {{ texts.sign_in.copy_link }}
      </button>
    </div>
  </section>
  <section id="incomplete-link" hidden>
    <h1>{{ texts.sign_in.incomplete_title }}</h1>
    <p>{{ texts.sign_in.incomplete_message }}</p>
    <a class="button" href="limni://sign-in">{{ texts.sign_in.open_app }}</a>
  </section>
{% endblock %}
