{% extends "layout.html" %}
{% from "macros.html" import render_field, render_icon, render_post_button with context %}
{% block actions %}
{% if view.import_kind %}<a class="btn" href="{{ build_url('/imports/' ~ view.import_kind) }}">{{ render_icon('file-excel') }}Import i eksport</a>{% endif %}
{% if view.can_create(request) %}
<a class="btn btn-accent" href="{{ view.get_creation_url(request) }}">{{ render_icon('plus') }}{{ view.create_label }}</a>
{% endif %}
{% endblock %}
{% block content %}
{% set origin = get_relative_url(request) %}
{% set is_filtered = list_params.q or request.state.filter_values.values() | select | list %}
<section class="panel panel-flush">
  <form class="filters" role="search">
    <div class="field">
      <label class="form-label" for="q">Szukaj</label>
      <input id="q" name="q" type="search" class="form-control" value="{{ list_params.q or '' }}" />
    </div>
    {% for item in view.filters %}
    {{ render_field(item.field, request.state.filter_values[item.field.name], request.state.filter_errors.get(item.field.name)) }}
    {% endfor %}
    <button class="btn">{{ render_icon('magnifying-glass') }}Pokaż</button>
    {% if is_filtered %}<a class="btn btn-plain" href="{{ request.url.path }}">Wyczyść</a>{% endif %}
  </form>
  {% if rows %}
  <div class="table-responsive">
    <table class="table">
      <thead>
        <tr>
          {% for column in view.columns %}
          {% set sort = request.query_params.get('sort', '') %}
          {% set is_ascending = sort == column.name ~ '__asc' %}
          <th scope="col" class="{{ 'text-end pe-5' if column.is_numeric }}">
            {% if column.name in view.sortable_fields %}
            <a href="{{ list_url(request, sort=column.name ~ ('__desc' if is_ascending else '__asc'), page=None) }}">
              {{ column.label }} {{ render_icon('sort-up' if is_ascending else 'sort-down' if sort == column.name ~ '__desc' else 'sort') }}
            </a>
            {% else %}{{ column.label }}{% endif %}
          </th>
          {% endfor %}
          <th scope="col"><span class="visually-hidden">Czynności</span></th>
        </tr>
      </thead>
      <tbody>
        {% for row in rows %}
        {% set pk = row[view.pk_attr] %}
        {% set edit_link = build_url('/' ~ view.key ~ '/edit', pk=pk, _origin=origin) if view.can_edit(request) %}
        <tr>
          {% for cell in row.cells %}
          {% set url = cell.url or (loop.first and edit_link) %}
          <td class="{{ 'text-end pe-5' if view.columns[loop.index0].is_numeric }} {{ 'text-nowrap' if cell.text | length <= 26 }}">
            {% if url %}<a href="{{ url }}">{{ cell.text }}</a>
            {% elif cell.tone %}<span class="pill tone-{{ cell.tone }}">{{ cell.text }}</span>
            {% else %}{{ cell.text or '—' }}{% endif %}
          </td>
          {% endfor %}
          <td>
            <div class="row-actions">
              {% for command in row.commands %}
              {{ render_post_button(build_url('/' ~ view.key ~ '/commands/' ~ command.name, pk=pk, _origin=origin), command.label) }}
              {% endfor %}
              {% if edit_link %}<a class="btn btn-sm btn-icon" href="{{ edit_link }}" title="Edytuj" aria-label="Edytuj: {{ row.cells[0].text }}">{{ render_icon('pen') }}</a>{% endif %}
              {% if view.can_delete(request) %}
              <a class="btn btn-sm btn-icon" href="{{ build_url('/' ~ view.key ~ '/delete', pk=pk, _origin=origin) }}" title="Usuń" aria-label="Usuń: {{ row.cells[0].text }}">{{ render_icon('trash-can') }}</a>
              {% endif %}
            </div>
          </td>
        </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
  {% else %}
  <div class="empty-state">
    {{ render_icon('magnifying-glass' if is_filtered else 'inbox') }}
    <p>{{ 'Ta strona listy jest pusta.' if total else 'Nic nie pasuje do wyszukiwania. Zmień je albo wyczyść.' if is_filtered else view.empty_message }}</p>
  </div>
  {% endif %}
  {% if total %}
  <footer class="list-footer">
    {% if rows %}<span>{{ range_start }}–{{ range_end }} z {{ total }}</span>{% endif %}
    <strong class="me-auto">{{ request.state.list_summary }}</strong>
    {% if list_params.page > 1 %}<a class="btn btn-sm" href="{{ list_url(request, page=[list_params.page - 1, total_pages] | min) }}">{{ render_icon('chevron-left') }}Poprzednia strona</a>{% endif %}
    {% if list_params.page < total_pages %}<a class="btn btn-sm" href="{{ list_url(request, page=list_params.page + 1) }}">Następna strona{{ render_icon('chevron-right') }}</a>{% endif %}
  </footer>
  {% endif %}
</section>
{% endblock %}
