{% extends "layout.html" %}
{% block title %}Ten link już nie działa{% endblock %}
{% block content %}
<p>Link wygasł albo został już użyty.</p>
<p>Aby otrzymać nowy, wybierz w aplikacji „Nie pamiętam hasła” albo skontaktuj się z kancelarią kurii.</p>
{% endblock %}
