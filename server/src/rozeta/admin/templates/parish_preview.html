{% from "macros.html" import render_form_link with context %}
<section class="panel" aria-labelledby="preview">
  <h2 id="preview">Najbliższe {{ page.dates | length }} dni</h2>
  <p class="hint mb-2">Tak pokaże je aplikacja.</p>
  <ul class="item-list">
    {% for day in page.dates %}
    {% set override = page.overrides | selectattr('date', 'eq', day) | first %}
    {% set items = page.schedule.items | selectattr('date', 'eq', day) | list %}
    <li>
      <div class="me-auto">
        <strong>{{ format_weekday_date(day) }}</strong>
        {% for feast in page.schedule.feasts if feast.date == day %}<p class="hint">{{ feast.name }}</p>{% endfor %}
        <p class="mb-0">
          {% for item in items %}
          {% set notes = [item.kind != 'mass' and kind_labels[item.kind], item.church_name, item.note] | select | join(', ') %}
          {{ format_time_range(item) }}{% if notes %} <span class="hint">({{ notes }})</span>{% endif %}{{ ',' if not loop.last }}
          {% endfor %}
        </p>
        {% if items | rejectattr('is_confirmed') | list %}<span class="pill tone-warning">Godziny niepotwierdzone</span>{% endif %}
        {% for parish_day in page.schedule.parish_days if parish_day.date == day %}
        <span class="pill tone-warning">{{ status_labels[parish_day.status] }}</span>
        {% else %}{% if not items %}<span class="hint">Brak godzin</span>{% endif %}{% endfor %}
      </div>
      {% if override %}{{ render_form_link('/overrides/edit', 'Zmień', pk=override.id) }}
      {% else %}{{ render_form_link('/overrides/create', 'Zmień', parish_id=page.parish.id, date=day) }}{% endif %}
    </li>
    {% endfor %}
  </ul>
</section>
