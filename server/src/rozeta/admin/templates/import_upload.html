{% extends "layout.html" %}
{% from "macros.html" import render_file_picker, render_icon %}
{% block title %}Import: {{ importer.label }}{% endblock %}
{% block description %}{{ kind.description }}{% endblock %}
{% block content %}
{% set url = build_url('/imports/' ~ importer.kind) %}
{% if error %}<p class="notice tone-danger" role="alert"><strong>Nic nie zostało zmienione.</strong> {{ error }}</p>{% endif %}
<section class="panel">
  <h2>1. Przygotuj plik</h2>
  <p class="hint">Wypełnij szablon albo popraw pobrane dane. Kolumny z gwiazdką są wymagane.</p>
  <div class="time-chips my-3">
    {% for column in importer.row_model.model_fields.values() %}
    <span class="pill tone-{{ 'warning' if column.is_required() else 'neutral' }}">{{ column.title }}{{ ' *' if column.is_required() }}</span>
    {% endfor %}
  </div>
  <div class="buttons">
    <a class="btn" href="{{ url }}/template.xlsx">{{ render_icon('download') }}Szablon</a>
    <a class="btn" href="{{ url }}/export.xlsx">{{ render_icon('download') }}Obecne dane (Excel)</a>
    <a class="btn" href="{{ url }}/export.csv">{{ render_icon('download') }}Obecne dane (CSV)</a>
  </div>
</section>
<form id="record-form" class="panel" method="post" action="{{ url }}" enctype="multipart/form-data">
  {{ csrf_input(request) }}
  <h2>2. Sprawdź, co się zmieni</h2>
  <p class="hint mb-3">Najpierw zobaczysz podgląd. Dane zmienią się dopiero po jego zatwierdzeniu.</p>
  <label class="form-label" for="file">Plik XLSX albo CSV, do {{ max_bytes // 2**20 }} MB</label>
  {{ render_file_picker({'id': 'file', 'name': 'file', 'accept': '.xlsx,.csv,.tsv,.txt', 'data-max-bytes': max_bytes, 'required': ''}) }}
  <button class="btn btn-accent mt-3">Pokaż podgląd</button>
</form>
{% endblock %}
