{% extends "layout.html" %}
{% block title %}{{ "Ustaw hasło" if link.purpose == "invitation" else "Ustaw nowe hasło" }}{% endblock %}
{% block content %}
<form method="post">
  <label for="login">Login</label>
  <input id="login" autocomplete="username" value="{{ link.account.login }}" readonly />
  <label for="password">Nowe hasło</label>
  <input id="password" name="password" type="password" autocomplete="new-password"
    minlength="{{ min_password_length }}" aria-describedby="hint" required />
  <small id="hint">Co najmniej {{ min_password_length }} znaków. Najlepiej połączyć kilka słów.</small>
  <label for="confirmation">Powtórz hasło</label>
  <input id="confirmation" name="confirmation" type="password" autocomplete="new-password" required />
  {% if error %}<p role="alert">{{ error }}</p>{% endif %}
  <button>Zapisz hasło</button>
</form>
{% endblock %}
