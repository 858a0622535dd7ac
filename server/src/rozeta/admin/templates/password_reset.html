{% extends "dialog.html" %}
{% block title %}Nowe hasło{% endblock %}
{% block content %}
{% if request.method == 'POST' %}
<p class="notice tone-success" role="status">Jeśli takie konto istnieje, wyślemy na jego adres link do ustawienia hasła. Link jest ważny przez godzinę.</p>
{% else %}
<p>Wyślemy Ci e-mailem link do ustawienia nowego hasła.</p>
<form method="post" action="{{ get_relative_url(request) }}">
  {{ csrf_input(request) }}
  <label class="form-label" for="login">Login albo e-mail</label>
  <input id="login" name="login" class="form-control mb-4" autocomplete="username" autocapitalize="none" required autofocus />
  <button class="btn btn-accent w-100">Wyślij link</button>
</form>
{% endif %}
<a class="btn btn-plain w-100 mt-2" href="{{ build_url('/') }}">Wróć</a>
{% endblock %}
