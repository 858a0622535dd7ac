{% extends "layout.html" %}
{% block content %}
<div class="panel-grid">
  {% for key, kind in kinds.items() %}
  <section class="panel">
    <h2>{{ importers[key].label }}</h2>
    <p class="hint">{{ kind.description }}</p>
    <div class="buttons mt-3">
      <a class="btn btn-accent" href="{{ build_url('/imports/' ~ key) }}">Importuj</a>
      <a class="btn" href="{{ build_url('/imports/' ~ key ~ '/template.xlsx') }}">Pobierz szablon</a>
      <a class="btn" href="{{ build_url('/imports/' ~ key ~ '/export.xlsx') }}">Pobierz dane</a>
    </div>
  </section>
  {% endfor %}
</div>
{% endblock %}
