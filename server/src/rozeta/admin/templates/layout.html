{% extends "base.html" %}
{% block body %}
{% set active = namespace(tabs=[]) %}
<a class="visually-hidden-focusable btn" href="#content">Przejdź do treści</a>
<div class="shell">
  <aside class="sidebar">
    <a class="brand" href="{{ build_url('/') }}">
      <img src="{{ build_url('/static/icon.svg') }}" alt="" width="44" height="44" />
      <span><strong>Rozeta</strong><small>Panel kurii</small></span>
    </a>
    <nav aria-label="Menu główne">
      <a href="{{ build_url('/') }}" {% if request.url.path == build_url('/') %}aria-current="true"{% endif %}>
        <i class="fa-solid fa-house" aria-hidden="true"></i>Pulpit
      </a>
      {% for group in menu if group.is_accessible(request) %}
      {% set tabs = list_tabs(request, group) %}
      {% if group.is_active(request) %}{% set active.tabs = tabs %}{% endif %}
      <a href="{{ tabs[0].url }}" {% if group.is_active(request) %}aria-current="true"{% endif %}>
        <i class="{{ group.icon }}" aria-hidden="true"></i>{{ group.menu_label }}
      </a>
      {% endfor %}
    </nav>
    <form class="account" method="post" action="{{ build_url('/logout') }}">
      {{ csrf_input(request) }}
      <strong>{{ request.state.account.login }}</strong>
      <small>{{ ROLE_LABELS[request.state.account.role] }}</small>
      <a href="{{ build_url('/password-reset') }}">Zmień hasło</a>
      <button>Wyloguj się</button>
    </form>
  </aside>
  <main id="content">
    {% if active.tabs | length > 1 %}
    <nav class="tabs" aria-label="Zakładki">
      {% for tab in active.tabs %}
      <a href="{{ tab.url }}" {% if tab.is_active(request) %}aria-current="true"{% endif %}>{{ tab.menu_label }}</a>
      {% endfor %}
    </nav>
    {% endif %}
    {% for item in flashed_messages %}
    <p class="notice tone-{{ item.category }}" role="status">{{ item.message }}</p>
    {% endfor %}
    {% block header %}
    <header class="page-heading">
      <div>
        <h1>{{ self.title() }}</h1>
        <p>{% block description %}{{ view.description }}{% endblock %}</p>
      </div>
      <div class="buttons">{% block actions %}{% endblock %}</div>
    </header>
    {% endblock %}
    {% block content %}{% endblock %}
  </main>
</div>
{% endblock %}
