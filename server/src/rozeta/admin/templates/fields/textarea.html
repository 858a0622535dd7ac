{{ label }}
<textarea {{ attributes | xmlattr }} class="form-control" rows="{{ field.rows }}" style="--row-count: {{ field.rows }}">{{ data or '' }}</textarea>
