{% extends "dialog.html" %}
{% block title %}{{ title }}{% endblock %}
{% block content %}
<p role="alert">{{ message }}</p>
<a class="btn btn-accent w-100 mt-2" href="{{ build_url('/') }}">Przejdź do pulpitu</a>
{% endblock %}
