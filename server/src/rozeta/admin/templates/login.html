{% extends "dialog.html" %}
{% block title %}Logowanie{% endblock %}
{% block content %}
{% if error %}<p class="notice tone-danger" role="alert">{{ error }}</p>{% endif %}
<form method="post" action="{{ get_relative_url(request) }}">
  {{ csrf_input(request) }}
  <label class="form-label" for="username">Login</label>
  <input id="username" name="username" class="form-control mb-3" value="{{ request.state.submitted_login }}" autocomplete="username" autocapitalize="none" required autofocus />
  <label class="form-label" for="password">Hasło</label>
  <input id="password" name="password" type="password" class="form-control mb-4" autocomplete="current-password" required />
  <button class="btn btn-accent w-100">Zaloguj się</button>
</form>
<a class="btn btn-plain w-100 mt-2" href="{{ build_url('/password-reset') }}">Nie pamiętam hasła</a>
<p class="hint text-center">Księża logują się w aplikacji na telefonie.</p>
{% endblock %}
