{% extends "layout.html" %}
{% from "macros.html" import render_form_link, render_post_button with context %}
{% set parish = page.parish %}
{% block title %}{{ parish.name }}{% endblock %}
{% block description %}{{ [parish.town, parish.address, parish.deanery and 'dekanat ' ~ parish.deanery] | select | join(' · ') }}{% if parish.phone %}<br />tel. {{ parish.phone | replace(' ', '\u00a0') }}{% endif %}{% endblock %}
{% block actions %}
<a class="btn" href="{{ build_url('/intentions/list', parish_id=parish.id) }}">Intencje</a>
<a class="btn" href="{{ build_url('/paste-intentions', parish_id=parish.id) }}">Wklej intencje</a>
<a class="btn" href="{{ build_url('/announcements/list', parish_id=parish.id) }}">Ogłoszenia</a>
{{ render_form_link('/parishes/edit', 'Edytuj dane', class='btn btn-accent', pk=parish.id) }}
{% endblock %}
{% block content %}
{% set origin = get_relative_url(request) %}
{% for cell in parish.schedule_cells if not cell.is_parsed %}
<div class="notice tone-warning">
  <p><strong>{{ column_labels[cell.column] }}: „{{ cell.text }}”</strong><br />Import nie odczytał tych godzin. Dodaj je poniżej jako stałe godziny, a potem oznacz jako wpisane.</p>
  {{ render_post_button(build_url('/schedule-cells/commands/resolve', pk=cell.id, _origin=origin), 'Oznacz jako wpisane') }}
</div>
{% endfor %}
<div class="split">
  <div>
    <section class="panel" aria-labelledby="weekly-times">
      <header class="panel-heading"><h2 id="weekly-times">Stałe godziny</h2>{{ render_form_link('/mass-times/create', 'Dodaj godzinę', parish_id=parish.id) }}</header>
      <ul class="item-list">
        {% for weekday, times in parish.mass_times | groupby('weekday') %}
        <li>
          <strong class="weekday">{{ weekday_labels[weekday] }}</strong>
          <div class="time-chips">
            {% for record in times %}
            <a class="time-chip kind-{{ record.kind }}" href="{{ build_url('/mass-times/edit', pk=record.id, _origin=origin) }}">
              <strong>{{ format_time_range(record) }}</strong>
              {{ [record.kind != 'mass' and kind_labels[record.kind], describe_conditions(record)] | select | join(', ') }}
            </a>
            {% endfor %}
          </div>
        </li>
        {% else %}<li class="hint">Parafia nie ma jeszcze godzin, więc nie pojawia się w wyszukiwarce Mszy.</li>{% endfor %}
      </ul>
    </section>
    <section class="panel">
      <header class="panel-heading"><h2>Zmiany godzin</h2>{{ render_form_link('/overrides/create', 'Dodaj zmianę', parish_id=parish.id) }}</header>
      <ul class="item-list">
        {% for override in page.overrides %}
        <li>
          {{ render_form_link('/overrides/edit', format_weekday_date(override.date) ~ ' ' ~ override.date.year, class='text-nowrap', pk=override.id) }}
          <span>{{ describe_override(override) }}</span>
        </li>
        {% else %}<li class="hint">Nie ma zaplanowanych zmian.</li>{% endfor %}
      </ul>
    </section>
    <section class="panel">
      <header class="panel-heading"><h2>Kościoły filialne i kaplice</h2>{{ render_form_link('/churches/create', 'Dodaj kościół', parish_id=parish.id) }}</header>
      <ul class="item-list">
        {% for church in parish.churches %}
        <li>{{ render_form_link('/churches/edit', church.name, class='', pk=church.id) }}{% if church.latitude is none %}<span class="hint">bez własnych współrzędnych</span>{% endif %}</li>
        {% else %}<li class="hint">Tylko kościół parafialny.</li>{% endfor %}
      </ul>
    </section>
    <section class="panel">
      <header class="panel-heading"><h2>Zdjęcia i transmisja</h2>{{ render_form_link('/parishes/edit', 'Zmień', pk=parish.id) }}</header>
      <div class="stored-files">
        {% for file_name in parish.photo_file_names %}<img src="{{ get_media_url(file_name) }}" alt="Zdjęcie {{ loop.index }}" />
        {% else %}<p class="hint">Parafia nie ma zdjęć.</p>{% endfor %}
      </div>
      <p class="hint text-break">{{ 'Transmisja: ' ~ parish.stream_url if parish.stream_url else 'Parafia nie prowadzi transmisji.' }}</p>
      {% if page.stream_state %}<span class="pill tone-warning">{{ page.stream_state }} do {{ format_value(parish.stream_override_expires_at) }}</span>{% endif %}
    </section>
  </div>
  {% include "parish_preview.html" %}
</div>
{% endblock %}
