<fieldset id="{{ field.id }}">
  <legend class="form-label {{ 'required' if field.required }}">{{ field.label }}</legend>
  {% for value, text in field.labels.items() %}
  <label class="form-check form-check-inline">
    <input name="{{ field.id }}" class="form-check-input" type="checkbox" value="{{ value }}" {{ 'checked' if value | string in (data or []) }} />
    <span class="form-check-label">{{ text }}</span>
  </label>
  {% endfor %}
</fieldset>
