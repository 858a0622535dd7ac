{% extends "layout.html" %}
{% from "macros.html" import render_form_link, render_icon with context %}
{% block header %}
<header class="hero-banner">
  <div>
    <p class="eyebrow">{{ page.diocese.name if page.diocese else 'Panel kurii' }}</p>
    <h1>{{ format_weekday_date(page.today.date) }}</h1>
    <p>{{ page.today.celebration.name }}</p>
  </div>
  <img src="{{ build_url('/static/icon.svg') }}" alt="" width="112" height="112" />
</header>
{% endblock %}
{% block content %}
{% if page.can_edit_diocese and not page.diocese %}
<p class="notice tone-warning">Aplikacja nie zna jeszcze nazwy diecezji. {{ render_form_link('/diocese/edit', 'Uzupełnij dane diecezji', class='', pk=1) }}</p>
{% endif %}
<nav class="shortcuts" aria-label="Na skróty">
  {% for item in page.shortcuts %}
  <a class="panel" href="{{ build_url(item.path) }}">{{ render_icon(item.icon) }}{{ item.label }}</a>
  {% endfor %}
</nav>
{% if page.cards %}<h2 class="section-title">Wymaga uwagi</h2>{% endif %}
<div class="panel-grid">
  {% for template, card in page.cards %}{% include template %}{% endfor %}
</div>
{% endblock %}
