{% extends "layout.html" %}
{% from "macros.html" import render_form_link, render_icon, render_post_button with context %}
{% set day = page.bundle.day %}
{% block actions %}
<a class="btn btn-icon" href="{{ build_url('/day', date=page.previous_date) }}" aria-label="Poprzedni dzień">{{ render_icon('chevron-left') }}</a>
<form class="buttons">
  <input name="date" class="form-control date-input w-auto" size="10" value="{{ format_value(day.date) }}" aria-label="Data" />
  <button class="btn">Pokaż</button>
</form>
<a class="btn btn-icon" href="{{ build_url('/day', date=page.next_date) }}" aria-label="Następny dzień">{{ render_icon('chevron-right') }}</a>
{% endblock %}
{% block content %}
{% set primary = page.bundle.formularies | selectattr('id', 'eq', day.primary_formulary_id) | first %}
<div class="hero-banner">
  <div>
    <p class="eyebrow">{{ format_weekday_date(day.date) }} {{ day.date.year }}</p>
    <h2>{{ day.name }}</h2>
    <p>{{ day.rank_label }} · {{ page.season_label }} · Kolor {{ page.color_label | lower }} · Rok {{ day.sunday_cycle }}, {{ day.weekday_cycle }}</p>
  </div>
</div>
<div class="split">
  <div>
    {% for formulary, mass, reading_sets in page.masses %}
    <section class="panel">
      <header class="panel-heading">
        <h3>Czytania: {{ formulary.title }}</h3>
        {% if formulary.id == primary.id %}<span class="pill tone-success">Główny formularz</span>
        {% elif mass.is_anticipated %}<span class="pill tone-neutral">Wieczorem, z następnego dnia</span>
        {% else %}
        {{ render_post_button(build_url('/day/primary', date=day.date, celebration_id=formulary.celebration_id, mass_type=formulary.mass_type), 'Ustaw jako główny') }}
        {% endif %}
      </header>
      {% for section in formulary.sections %}
      <details class="reading">
        <summary>
          <strong>{{ section_labels[section.kind] }}</strong> {{ section.reference }}
          {% if not section.text %}<span class="pill tone-warning">Brak tekstu</span>{% endif %}
        </summary>
        {% for passage in [section] + section.alternatives %}
        {% if not loop.first %}<p><strong>Albo:</strong> {{ passage.reference }}</p>{% endif %}
        <p class="hint">{{ passage.refrain or passage.heading or '' }}</p>
        <p class="multiline">{{ passage.text }}</p>
        {% endfor %}
      </details>
      {% else %}
      <p class="notice tone-warning">Aplikacja informuje, że czytań jeszcze nie opublikowano.</p>
      {% endfor %}
      {% if formulary.audio_url %}<audio class="w-100 mt-3" controls preload="metadata" src="{{ formulary.audio_url }}"></audio>
      {% elif formulary.sections %}<p class="hint mt-3">Bez nagrania.</p>{% endif %}
      {% set defaults = get_reading_set_defaults(day, formulary) %}
      {% set lacks_cycle_set = reading_sets and (defaults.sunday_cycle or defaults.weekday_cycle) and not (reading_sets[0].sunday_cycle or reading_sets[0].weekday_cycle) %}
      {% if lacks_cycle_set %}<p class="hint mt-2">Te czytania wracają co roku. Teksty zależne od cyklu dodaj osobno.</p>{% endif %}
      <div class="buttons mt-3">
        {% for record in reading_sets %}
        {{ render_form_link('/readings/edit', 'Edytuj czytania i nagranie' if loop.first else 'Edytuj pozostałe (' ~ get_cycle_label(record) ~ ')', pk=record.id) }}
        {% else %}
        {{ render_form_link('/readings/create', 'Dodaj czytania', class='btn btn-accent', **defaults) }}
        {% endfor %}
        {% if lacks_cycle_set %}{{ render_form_link('/readings/create', 'Dodaj teksty tylko na ten cykl', **defaults) }}{% endif %}
      </div>
    </section>
    {% endfor %}
    <section class="panel">
      <header class="panel-heading">
        <h3>Modlitwa wiernych</h3>
        {% if page.dated_prayer_set_id %}{{ render_form_link('/prayers/edit', 'Edytuj modlitwę', pk=page.dated_prayer_set_id) }}
        {% else %}{{ render_form_link('/prayers/create', 'Napisz własną na ten dzień', date=day.date) }}{% endif %}
      </header>
      <p class="multiline">{{ primary.mass_intro or 'Na ten dzień nie ma jeszcze tekstu.' }}</p>
      <ol>{% for petition in primary.prayers_of_faithful %}<li class="mb-1">{{ petition }}</li>{% endfor %}</ol>
      {% if primary.prayers_of_faithful and not page.dated_prayer_set_id %}
      <a class="btn btn-sm" href="{{ build_url('/prayers/list', q=primary.prayers_of_faithful[0]) }}">Znajdź ten tekst, aby poprawić go na stałe</a>
      {% endif %}
    </section>
  </div>
  <div>
    <section class="panel">
      <header class="panel-heading"><h3>Rozważanie</h3>{{ render_form_link('/reflections/create', 'Dodaj', date=day.date) }}</header>
      <ul class="item-list">
        {% for reflection in page.bundle.reflections %}
        <li><div>{{ render_form_link('/reflections/edit', reflection.title, class='', pk=reflection.id) }}<p class="hint">{{ reflection.author_name }}</p></div></li>
        {% else %}<li class="hint">Ten dzień nie ma rozważania.</li>{% endfor %}
      </ul>
    </section>
    <section class="panel">
      <header class="panel-heading"><h3>Patron dnia</h3></header>
      <ul class="item-list">
        {% for saint in page.bundle.saints %}
        <li>
          <div>
            {% if saint.message %}{{ render_form_link('/saints/edit', saint.name, class='', pk=saint.id) }}
            {% else %}{{ render_form_link('/saints/create', saint.name, class='', celebration_id=saint.id) }}{% endif %}
            <p class="hint">{{ saint.message | truncate(160) or 'Bez przesłania i modlitwy.' }}</p>
          </div>
        </li>
        {% else %}<li class="hint">W tym dniu nie wspominamy świętego.</li>{% endfor %}
      </ul>
    </section>
    <section class="panel">
      <header class="panel-heading"><h3>Adoracja</h3>{{ render_form_link('/adoration/create', 'Dodaj', date=day.date) }}</header>
      <ul class="item-list">
        {% for line in (day.adoration or '').splitlines() %}
        <li><a href="{{ build_url('/adoration/list', **{'from': format_value(day.date), 'to': format_value(day.date)}) }}">{{ line }}</a></li>
        {% else %}<li class="hint">Ten dzień nie ma wpisu o adoracji.</li>{% endfor %}
      </ul>
    </section>
  </div>
</div>
{% endblock %}
