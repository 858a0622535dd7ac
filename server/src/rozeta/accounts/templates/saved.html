{% extends "layout.html" %}
{% block title %}Hasło zapisane{% endblock %}
{% block content %}
<p>Twój login to <strong>{{ account.login }}</strong>.</p>
{% if account.clergy_id %}
<p>Otwórz aplikację Rozeta, wybierz „Więcej”, a potem <a href="rozeta://clergy-panel">„Panel kapłana”</a>.</p>
{% endif %}
{% if account.role != "priest" %}<p><a href="../admin">Przejdź do panelu kurii</a></p>{% endif %}
{% endblock %}
