{% extends "base.html" %}
{% block body %}
<main class="dialog-page">
  <img src="{{ build_url('/static/icon.svg') }}" alt="" width="96" height="96" />
  <p class="eyebrow">Rozeta · Panel kurii</p>
  <div class="panel">
    <h1>{{ self.title() }}</h1>
    {% block content %}{% endblock %}
  </div>
</main>
{% endblock %}
