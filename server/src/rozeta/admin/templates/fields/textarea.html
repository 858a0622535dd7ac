{{ label }}
<textarea {{ attributes | xmlattr }} class="form-control" rows="{{ field.rows }}">{{ data or '' }}</textarea>
