{% extends "layout.html" %}
{% from "macros.html" import render_field with context %}
{% block title %}{{ request.state.record_label if raw_obj else view.create_label }}{% endblock %}
{% block description %}Pola z gwiazdką są wymagane.{% endblock %}
{% block content %}
{% set fields = view.get_fields_list(request) %}
{% set names = fields | map(attribute='name') | list %}
{% if errors %}
<div class="notice tone-danger" role="alert">
  <strong>Zmiany nie zostały zapisane.</strong>
  <ul>
    {% if errors._form %}<li>{{ errors._form }}</li>{% endif %}
    {% if errors._version %}
    <li>{{ errors._version }} <a href="{{ get_relative_url(request) }}" target="_blank">Otwórz aktualną wersję w nowej karcie</a> i przenieś do niej swoje poprawki.</li>
    {% endif %}
    {% for field in fields if field.name in errors %}
    <li><a href="#{{ field.id }}">{{ field.label }}</a>: {{ errors[field.name] }}</li>
    {% endfor %}
    {% for field in fields if field.name not in errors and obj.get(field.name).uploads %}
    <li><a href="#{{ field.id }}">{{ field.label }}</a>: {{ field.lost_upload_message }}</li>
    {% endfor %}
  </ul>
</div>
{% endif %}
<form id="record-form" method="post" action="{{ get_relative_url(request) }}" enctype="multipart/form-data" data-unsaved="{{ 'true' if errors else 'false' }}">
  {{ csrf_input(request) }}
  {% if raw_obj %}<input name="_version" type="hidden" value="{{ request.state.version }}" />{% endif %}
  {% for section in view.sections if section.fields | selectattr('name', 'in', names) | list %}
  <section class="panel">
    <h2>{{ section.title }}</h2>
    {% if section.description %}<p class="hint">{{ section.description }}</p>{% endif %}
    <div class="row g-3 mt-0">
      {% for field in section.fields if field.name in names %}
      {{ render_field(field, obj.get(field.name), (errors or {}).get(field.name)) }}
      {% endfor %}
    </div>
  </section>
  {% endfor %}
  <div class="form-actions">
    <button class="btn btn-accent">Zapisz</button>
    {% if not raw_obj %}<button class="btn" name="_add_another">Zapisz i dodaj kolejny wpis</button>{% endif %}
    <a class="btn btn-plain" href="{{ back_url(request, view.key) }}">Anuluj</a>
    {% if raw_obj and view.can_delete(request) %}
    <a class="btn btn-plain text-danger ms-auto" href="{{ view.get_deletion_url(request, raw_obj) }}">Usuń wpis</a>
    {% endif %}
  </div>
</form>
{% endblock %}
