{% extends "layout.html" %}
{% set MAX_LISTED_COUNT = 200 %}
{% macro render_overflow(items) %}
{% if items | length > MAX_LISTED_COUNT %}<p class="hint">Pokazano {{ MAX_LISTED_COUNT }} z {{ items | length }}.</p>{% endif %}
{% endmacro %}
{% macro render_issues(title, description, issues) %}
{% if issues %}
<section class="panel">
  <h2>{{ title }}</h2>
  <p class="hint mb-2">{{ description }}</p>
  <table class="table">
    <thead><tr><th scope="col" class="w-1">Wiersz</th><th scope="col" class="w-25">Kolumna</th><th scope="col">Wartość</th><th scope="col" class="w-50">Powód</th></tr></thead>
    <tbody>
      {% for issue in issues[:MAX_LISTED_COUNT] %}
      <tr><td>{{ issue.row_number }}</td><td>{{ issue.column or '—' }}</td><td class="text-break">{{ (issue.value or '—') | truncate(120) }}</td><td>{{ issue.error.polish }}</td></tr>
      {% endfor %}
    </tbody>
  </table>
  {{ render_overflow(issues) }}
</section>
{% endif %}
{% endmacro %}
{% block title %}Podgląd importu: {{ importer.label }}{% endblock %}
{% block description %}Nic nie zostało jeszcze zapisane.{% endblock %}
{% block content %}
{% set url = build_url('/imports/' ~ importer.kind) %}
<dl class="statistics">
  <div class="panel"><dt>Nowe</dt><dd>{{ report.created | length }}</dd></div>
  <div class="panel"><dt>Zmienione</dt><dd>{{ report.updated | length }}</dd></div>
  <div class="panel"><dt>Bez zmian</dt><dd>{{ report.unchanged_count }}</dd></div>
  <div class="panel"><dt>Odrzucone</dt><dd class="{{ 'text-danger' if report.errors }}">{{ report.errors | unique(attribute='row_number') | list | length }}</dd></div>
</dl>
{% if report.unknown_columns %}<p class="notice tone-warning">Nieznane kolumny zostaną pominięte: {{ report.unknown_columns | join(', ') }}.</p>{% endif %}
{{ render_issues('Odrzucone wiersze', 'Popraw je w pliku i wczytaj go ponownie albo pomiń je przy imporcie.', report.errors) }}
{{ render_issues('Do sprawdzenia po imporcie', 'Te wiersze zostaną zapisane, ale wymagają uwagi.', report.warnings) }}
{% for title, labels in {'Zostaną dodane': report.created, 'Zostaną zmienione': report.updated}.items() if labels %}
<section class="panel">
  <h2>{{ title }}</h2>
  <ul class="text-columns">{% for label in labels[:MAX_LISTED_COUNT] %}<li>{{ label }}</li>{% endfor %}</ul>
  {{ render_overflow(labels) }}
</section>
{% endfor %}
<form id="record-form" class="form-actions" method="post" action="{{ url }}/apply">
  {{ csrf_input(request) }}
  <input name="file_name" type="hidden" value="{{ file_name }}" />
  {% if report.created or report.updated %}
  <button class="btn btn-accent">Zastosuj</button>
  {% if report.errors %}
  <label class="form-check m-0 ms-2"><input name="skip_invalid" class="form-check-input" type="checkbox" required /><span class="form-check-label">Pomiń odrzucone wiersze</span></label>
  {% endif %}
  {% else %}<strong>Ten plik niczego nie zmienia.</strong>{% endif %}
  <a class="btn ms-auto" href="{{ url }}">Wybierz inny plik</a>
</form>
{% endblock %}
