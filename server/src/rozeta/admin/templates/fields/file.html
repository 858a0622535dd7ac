{% from "macros.html" import render_file_picker %}
{{ label }}
{% set file_names = field.list_file_names(field.read_value(raw_obj)) if raw_obj else [] %}
{% if file_names %}
<div class="stored-files">
  {% for file_name in file_names %}
  <div>
    {% if field.kind.name == 'image' %}
    <img src="{{ get_media_url(file_name) }}" alt="Obecne zdjęcie {{ loop.index }}" />
    {% elif field.kind.name == 'audio' %}
    <audio controls preload="metadata" src="{{ get_media_url(file_name) }}"></audio>
    {% else %}
    <a href="{{ build_url('/' ~ view.key ~ '/file', pk=raw_obj.id) }}">Pobierz obecny dokument</a>
    {% endif %}
    {% if not field.required %}
    <label class="form-check">
      <input name="{{ field.id }}.removed" class="form-check-input" type="checkbox" value="{{ file_name }}" {{ 'checked' if errors and file_name in data.removed_names }} />
      <span class="form-check-label">Usuń</span>
    </label>
    {% endif %}
  </div>
  {% endfor %}
</div>
{% endif %}
{{ render_file_picker({
  'id': field.id,
  'name': field.id,
  'accept': field.kind.accept,
  'aria-describedby': field.id ~ '-limits',
  'data-max-bytes': field.kind.max_bytes,
  'data-max-total-bytes': MAX_UPLOAD_BYTES,
  'required': '' if field.required and not file_names else none,
  'multiple': '' if field.max_count > 1 else none,
}) }}
<p id="{{ field.id }}-limits" class="hint">
  {{ field.kind.format_label }}, do {{ field.kind.max_bytes // 2**20 }} MB.
  {% if file_names and field.max_count == 1 %}Nowy plik zastąpi obecny.{% endif %}
</p>
{% if errors and data.uploads and not error %}<p class="field-error">{{ field.lost_upload_message }}</p>{% endif %}
