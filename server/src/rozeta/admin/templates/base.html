{# Replaces the library's base, whose inline scripts and remote font the security policy refuses. #}
<!doctype html>
<html lang="pl">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>{% block title %}{{ view.menu_label }}{% endblock %} · Rozeta</title>
    <link rel="icon" href="{{ build_url('/static/icon.svg') }}" />
    {% for path in [
      'css/vendor/tabler.min.css', 'css/vendor/fontawesome.min.css', 'css/vendor/select2.min.css',
      'css/vendor/flatpickr.min.css', 'vendor/trix/trix.css', 'theme.css', 'forms.css', 'pages.css',
    ] %}
    <link rel="stylesheet" href="{{ build_url('/static/' ~ path) }}" />
    {% endfor %}
    {% for path in ['js/vendor/jquery.min.js', 'js/vendor/select2.min.js', 'js/vendor/flatpickr.min.js', 'forms.js'] %}
    <script defer src="{{ build_url('/static/' ~ path) }}"></script>
    {% endfor %}
  </head>
  <body>{% block body %}{% endblock %}</body>
</html>
