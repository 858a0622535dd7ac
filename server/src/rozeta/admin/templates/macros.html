{% macro render_icon(name) %}<i class="fa-solid fa-{{ name }}" aria-hidden="true"></i>{% endmacro %}

{% macro render_field(field, data, error=none) %}
<div class="col-md-{{ field.width }} field">
  {% set attributes = {
    'id': field.id,
    'name': field.id,
    'aria-required': 'true' if field.required else none,
    'aria-invalid': 'true' if error else none,
    'aria-describedby': field.id ~ '-note' if error or field.help_text else none,
  } %}
  {% set label %}
  <label id="{{ field.id }}-label" class="form-label {{ 'required' if field.required }}" for="{{ field.id }}">{{ field.label }}</label>
  {% endset %}
  {% include field.form_template %}
  {% if error or field.help_text %}
  <p id="{{ field.id }}-note" class="{{ 'field-error' if error else 'hint' }}">{{ error or field.help_text }}</p>
  {% endif %}
</div>
{% endmacro %}

{% macro render_post_button(url, label, class='btn btn-sm') %}
<form method="post" action="{{ url }}">{{ csrf_input(request) }}<button class="{{ class }}">{{ label }}</button></form>
{% endmacro %}

{# A link to a form that returns to the current page. #}
{% macro render_form_link(path, label, class='btn btn-sm') %}
<a class="{{ class }}" href="{{ build_url(path, _origin=get_relative_url(request), **kwargs) }}">{{ label }}</a>
{% endmacro %}

{# The browser's own control is transparent, because its text follows the browser's language. #}
{% macro render_file_picker(attributes) %}
<div class="file-picker">
  <input type="file" {{ attributes | xmlattr }} title="" />
  {{ render_icon('upload') }}<span aria-hidden="true" data-prompt="Wybierz plik albo przeciągnij go tutaj"></span>
</div>
{% endmacro %}
