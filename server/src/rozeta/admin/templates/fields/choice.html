{{ label }}
<select {{ attributes | xmlattr }} class="form-select">
  {% if not field.required %}<option value="">{{ field.empty_label }}</option>{% endif %}
  {% for value, text in field.labels.items() %}
  <option value="{{ value }}" {{ 'selected' if value | string == data }}>{{ text }}</option>
  {% endfor %}
</select>
