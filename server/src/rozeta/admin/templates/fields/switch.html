<label class="form-check form-switch">
  <input {{ attributes | xmlattr }} class="form-check-input" type="checkbox" value="True" {{ 'checked' if data }} />
  <span class="form-check-label">{{ field.label }}</span>
</label>
