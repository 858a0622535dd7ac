{% from "macros.html" import render_form_link, render_post_button with context %}
<section class="panel panel-wide" aria-labelledby="feast-readiness">
  <header class="panel-heading">
    <div>
      <h3 id="feast-readiness">Godziny na święta</h3>
      {% if card.feasts and card.last_reminder_date %}<p class="hint m-0">Ostatnie przypomnienie: {{ format_value(card.last_reminder_date) }}</p>{% endif %}
    </div>
    {% if card.feasts | selectattr('unconfirmed_parishes') | list %}
    {{ render_post_button(build_url('/feast-reminders'), 'Przypomnij parafiom e-mailem', class='btn btn-accent') }}
    {% else %}<span class="pill tone-success">W porządku</span>{% endif %}
  </header>
  <ul class="item-list">
    {% for feast in card.feasts %}
    <li class="d-block">
      <div class="d-flex flex-wrap align-items-center justify-content-between gap-2">
        <div><strong>{{ feast.name }}</strong><p class="hint">{{ format_weekday_date(feast.date) }}</p></div>
        <span class="pill tone-{{ 'warning' if feast.unconfirmed_parishes else 'success' }}">Potwierdzone: {{ feast.confirmed_count }} z {{ feast.parish_count }}</span>
      </div>
      <progress class="progress my-2" value="{{ feast.confirmed_count }}" max="{{ feast.parish_count }}" aria-label="{{ feast.name }}"></progress>
      {% if feast.unconfirmed_parishes %}
      <details>
        <summary>Parafie bez potwierdzenia ({{ feast.unconfirmed_parishes | length }})</summary>
        <ul class="item-list item-list-scroll">
          {% for parish in feast.unconfirmed_parishes %}
          <li>
            {{ render_form_link('/overrides/create', parish.town ~ ', ' ~ parish.name, class='', parish_id=parish.id, date=format_value(feast.date)) }}
            {% if parish.id not in card.reachable_parish_ids %}<span class="hint">bez adresu e-mail{{ ', tel. ' ~ parish.phone if parish.phone }}</span>{% endif %}
          </li>
          {% endfor %}
        </ul>
      </details>
      {% endif %}
    </li>
    {% else %}<li class="hint p-0">W ciągu 30 dni nie ma święta, którego godziny trzeba potwierdzić.</li>{% endfor %}
  </ul>
</section>
