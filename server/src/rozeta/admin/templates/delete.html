{% extends "layout.html" %}
{% set is_blocked = dependents | selectattr('on_delete', 'eq', 'RESTRICT') | list %}
{% block title %}{{ 'Tego wpisu nie można usunąć' if is_blocked else 'Usunąć ten wpis?' }}{% endblock %}
{% block description %}{{ 'Korzystają z niego inne dane.' if is_blocked else 'Usunięcia nie można cofnąć.' }}{% endblock %}
{% block content %}
{% if error %}<p class="notice tone-danger" role="alert">{{ error }}</p>{% endif %}
<form id="record-form" class="panel" method="post" action="{{ get_relative_url(request) }}">
  {{ csrf_input(request) }}
  <h2>{{ label }}</h2>
  {% set headings = {'RESTRICT': 'Najpierw trzeba usunąć albo przypisać komuś innemu:'} if is_blocked else {
    'CASCADE': 'Razem z nim zostaną usunięte:',
    'SET NULL': 'Te wpisy pozostaną, ale stracą powiązanie z nim:',
  } %}
  {% for on_delete, items in dependents | groupby('on_delete') if on_delete in headings %}
  <p class="mt-3 mb-1">{{ headings[on_delete] }}</p>
  <ul>{% for item in items %}<li>{{ item.label }}: <strong>{{ item.row_count }}</strong></li>{% endfor %}</ul>
  {% else %}
  <p class="mt-3">Żadne inne wpisy nie zostaną usunięte.</p>
  {% endfor %}
  {% if view.deletion_note and not is_blocked %}<p class="notice tone-warning">{{ view.deletion_note }}</p>{% endif %}
  <div class="buttons mt-4">
    {% if not is_blocked %}<button class="btn btn-danger">Usuń na stałe</button>{% endif %}
    <a class="btn" href="{{ back_url(request, view.key) }}">Wróć</a>
  </div>
</form>
{% endblock %}
