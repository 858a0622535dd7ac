{% extends "dialog.html" %}
{% block title %}Sesja wygasła{% endblock %}
{% block content %}
<p role="alert"><strong>Nie zamykaj tej karty.</strong> Formularz nie został jeszcze zapisany.</p>
<p>Zaloguj się w nowej karcie. Potem wróć tutaj, odśwież stronę i potwierdź ponowne wysłanie formularza.</p>
<a class="btn btn-accent w-100 mt-2" href="{{ build_url('/login') }}" target="_blank">Zaloguj się w nowej karcie</a>
{% endblock %}
