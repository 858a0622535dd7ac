{{ label }}
<input id="{{ field.id }}-html" name="{{ field.id }}" type="hidden" value="{{ data or '' }}" />
<trix-editor
  id="{{ field.id }}"
  input="{{ field.id }}-html"
  class="form-control trix-content"
  aria-labelledby="{{ field.id }}-label"
  data-upload-url="{{ build_url('/article-images') }}"
></trix-editor>
<p id="{{ field.id }}-status" class="field-error" role="status"></p>
<p class="hint">Tekst można wkleić z Worda. Zdjęcia dodasz przyciskiem ze spinaczem albo przeciągając je do tekstu.</p>
<script defer src="{{ build_url('/static/rich-text.js') }}"></script>
<script defer src="{{ build_url('/static/vendor/trix/trix.umd.min.js') }}"></script>
