{{ label }}
<input {{ attributes | xmlattr }} type="{{ field.input_type }}" class="{{ field.class_ }}" value="{{ data or '' }}" placeholder="{{ field.placeholder or '' }}" autocomplete="off" />
