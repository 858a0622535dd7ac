{% extends "layout.html" %}
{% from "macros.html" import render_field with context %}
{% block content %}
{% set is_publishable = preview and preview.intention_count and not preview.rejected_lines %}
{% if preview %}
{% set unscheduled_count = preview.days | sum('masses', start=[]) | rejectattr('is_scheduled') | list | length %}
{% set replaced_count = preview.days | sum('replaced_count') %}
{% if preview.rejected_lines %}
<div class="notice tone-danger" role="alert">
  <strong>Przed publikacją popraw lub usuń te wiersze:</strong>
  <ul>
    {% for line in preview.rejected_lines %}
    <li class="text-break">Wiersz {{ line.number }}: „{{ line.text | truncate(120) }}”. {{ error_labels[line.code] }}</li>
    {% endfor %}
  </ul>
</div>
{% endif %}
<p class="notice tone-info" role="status">
  Odczytane intencje: {{ preview.intention_count }}.
  {% if replaced_count %}Wcześniejsze intencje, które znikną z tych dni: {{ replaced_count }}.{% endif %}
  Nic nie zostało jeszcze zapisane.
</p>
{% if preview.days and preview.days[-1].date < today %}<p class="notice tone-warning">Te dni już minęły. Sprawdź, czy to właściwy tydzień.</p>{% endif %}
{% if unscheduled_count %}<p class="notice tone-warning">Godziny bez Mszy w planie parafii: {{ unscheduled_count }}. Ich intencje też się ukażą.</p>{% endif %}
{% endif %}
<form id="record-form" method="post" action="{{ view.url }}" data-unsaved="{{ 'true' if data.text else 'false' }}">
  {{ csrf_input(request) }}
  <section class="panel">
    <div class="row g-3">
      {% for field in fields %}{{ render_field(field, data.get(field.name), (errors or {}).get(field.name)) }}{% endfor %}
    </div>
    <p class="mt-3 mb-0"><strong>Imiona i nazwiska będą publiczne.</strong> Podawaj je tylko za zgodą.</p>
  </section>
  {% if preview and preview.days %}
  <h2 class="section-title">Podgląd</h2>
  <div class="panel-grid">
    {% for day in preview.days %}
    <section class="panel">
      <h3>{{ format_weekday_date(day.date) }} {{ day.date.year }}</h3>
      {% if day.caption %}<p class="hint">{{ day.caption }}</p>{% endif %}
      <ul class="item-list">
        {% for mass in day.masses %}
        <li>
          <span class="time-chip kind-mass"><strong>{{ mass.time }}</strong></span>
          <div class="align-self-center text-break">
            {% for text in mass.texts %}<p class="m-0">{{ text }}</p>{% endfor %}
            {% if not mass.is_scheduled %}<span class="pill tone-warning">Brak Mszy w planie</span>{% endif %}
          </div>
        </li>
        {% else %}<li class="hint">Brak intencji na ten dzień.</li>{% endfor %}
      </ul>
    </section>
    {% endfor %}
  </div>
  {% endif %}
  <div class="form-actions">
    {% if is_publishable %}<button class="btn btn-accent" name="_version" value="{{ version }}">Opublikuj intencje</button>{% endif %}
    <button class="btn {{ 'btn-accent' if not is_publishable }}">{{ 'Odśwież podgląd' if preview else 'Zobacz podgląd' }}</button>
  </div>
</form>
{% endblock %}
