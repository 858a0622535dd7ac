{% set count = card.findings.total_count %}
<section class="panel">
  <header class="panel-heading">
    <h3>{{ card.title }}</h3>
    <span class="pill tone-{{ 'warning' if count else 'success' }}">{{ count or 'W porządku' }}</span>
  </header>
  {% if count %}
  <ul class="item-list item-list-scroll">
    {% for item in card.findings.items %}
    <li><div><a href="{{ item.url }}">{{ item.label }}</a><p class="hint">{{ item.detail | truncate(80) }}</p></div></li>
    {% endfor %}
  </ul>
  {% if count > card.findings.items | length %}<a class="btn btn-sm mt-2" href="{{ card.list_url }}">Pokaż wszystkie</a>{% endif %}
  {% else %}
  <p class="hint">{{ card.empty_message }}</p>
  {% endif %}
</section>
