{% from "macros.html" import render_field, render_icon with context %}
{% macro render_row(index, values) %}
<li class="repeated-row">
  <input name="{{ field.id }}" type="hidden" value="{{ index }}" />
  <div class="row g-3">
    {% for name, row_field in field.bind_row_fields(index).items() %}
    {{ render_field(row_field, values.get(name, row_field.default)) }}
    {% endfor %}
  </div>
  <button class="btn btn-sm btn-icon" type="button" aria-label="Usuń pozycję" title="Usuń pozycję" data-remove-row>{{ render_icon('xmark') }}</button>
</li>
{% endmacro %}
<div id="{{ field.id }}" data-rows>
  <ol class="repeated-rows">
    {% for values in data or [] %}{{ render_row(loop.index0, values) }}{% endfor %}
  </ol>
  <template>{{ render_row('__index__', {}) }}</template>
  <button class="btn" type="button" data-add-row data-next-index="{{ (data or []) | length }}">{{ render_icon('plus') }}{{ field.add_label }}</button>
</div>
