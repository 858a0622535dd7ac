{{ label }}
<select
  {{ attributes | xmlattr }}
  class="form-select"
  data-lookup-url="{{ build_url('/lookups/' ~ field.lookup.key) }}"
  data-placeholder="{{ field.placeholder }}"
  data-parent-field="{{ field.parent_field }}"
  data-parent-id="{{ raw_obj[field.parent_field] if raw_obj and field.parent_field }}"
  {{ 'multiple' if field.multiple }}
>
  {% if not field.multiple %}<option value=""></option>{% endif %}
  {% for value, text in (data or {}).items() %}<option value="{{ value }}" selected>{{ text }}</option>{% endfor %}
</select>
