{% extends "layout.html" %}
{% block content %}
<dl class="statistics">
  <div class="panel"><dt>Bez konta, z adresem e-mail</dt><dd>{{ counts.with_email_count }}</dd></div>
  <div class="panel"><dt>Bez konta i bez adresu e-mail</dt><dd>{{ counts.total_count - counts.with_email_count }}</dd></div>
</dl>
<form id="record-form" class="panel" method="post" action="{{ view.url }}">
  {{ csrf_input(request) }}
  <h2>Jak to działa</h2>
  <p class="mt-2">
    Każdy duchowny, który ma własny adres e-mail i nie ma konta, dostanie konto z rolą „Kapłan” oraz link do ustawienia hasła,
    ważny przez 7 dni. Loginem będzie jego adres e-mail.
  </p>
  <p>Księża bez adresu albo ze wspólną skrzynką zostaną pominięci. <a href="{{ build_url('/clergy/list') }}">Uzupełnij ich adresy</a> albo <a href="{{ build_url('/accounts/create') }}">załóż im konta osobno</a>.</p>
  {% if counts.with_email_count %}<button class="btn btn-accent">Załóż konta i wyślij zaproszenia</button>{% endif %}
</form>
{% endblock %}
