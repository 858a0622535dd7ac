{% extends "layout.html" %}
{% from "macros.html" import render_icon %}
{% block content %}
<section class="panel panel-flush">
  {% if view_counts %}
  <table class="table">
    <thead><tr><th scope="col">Ekran</th><th scope="col" class="text-end">Odsłony</th><th scope="col" class="w-50">Udział</th></tr></thead>
    <tbody>
      {% for label, count in view_counts.items() %}
      <tr>
        <td>{{ label }}</td>
        <td class="text-end">{{ count }}</td>
        <td><progress class="progress" value="{{ count }}" max="{{ view_counts.values() | sum }}" aria-label="{{ label }}"></progress></td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
  {% else %}
  <div class="empty-state">{{ render_icon('chart-simple') }}<p>Liczby pojawią się, gdy wierni zaczną korzystać z aplikacji.</p></div>
  {% endif %}
</section>
{% endblock %}
