<!doctype html>
<html lang="pl">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <title>{% block title %}{% endblock %} · Rozeta</title>
    <style>
      :root { --background: #f6f3eb; --surface: #fff; --text: #1a2845; --secondary: #565c6b; --danger: #a3282d; }
      @media (prefers-color-scheme: dark) {
        :root { --background: #0c1322; --surface: #172138; --text: #f6f3eb; --secondary: #b3bbcd; --danger: #f7a6a0; }
      }
      * { box-sizing: border-box; }
      body { margin: 0; background: var(--background); color: var(--text); font: 1.0625rem/1.5 system-ui, sans-serif; }
      header { padding: 32px 16px 56px; background: linear-gradient(135deg, #111b33, #2b3f6c); color: #fff; text-align: center; }
      header p { margin: 8px 0 0; color: #f5d35a; font-weight: 600; letter-spacing: 0.08em; text-transform: uppercase; }
      h1 { margin: 0; font: 600 1.625rem/1.3 Georgia, serif; }
      main { width: min(28rem, 100% - 32px); margin: -32px auto 32px; padding: 4px 20px; border-radius: 20px; background: var(--surface); box-shadow: 0 8px 20px rgb(26 40 69 / 12%); }
      label { display: block; margin-top: 16px; font-weight: 600; }
      input, button { width: 100%; min-height: 56px; padding: 0 16px; border-radius: 16px; font: inherit; }
      input { margin-top: 6px; border: 1.5px solid var(--secondary); background: none; color: inherit; }
      input[readonly] { border: 0; background: var(--background); }
      button { margin: 24px 0 16px; border: 0; background: #ecb613; color: #1a2845; font-weight: 600; cursor: pointer; }
      small { display: block; margin-top: 6px; color: var(--secondary); font-size: 1rem; }
      a { color: inherit; }
      [role='alert'] { margin-bottom: 0; color: var(--danger); font-weight: 600; }
    </style>
  </head>
  <body>
    <header>
      <svg width="96" height="96" viewBox="-100 -100 200 200" stroke="#e9c765" stroke-width="3" aria-hidden="true">
        <circle r="96" fill="#111b33" />
        {% for index in range(12) %}
        <path transform="rotate({{ index * 30 }})" fill="{{ loop.cycle('#3a66b5', '#7fa9e6') }}" d="M-7.6,-37L-14.6,-63C-16.5,-73 -8,-82 0,-87C8,-82 16.5,-73 14.6,-63L7.6,-37Z" />
        {% endfor %}
        <circle r="28" fill="#fbe59a" />
        <path d="M0-17V17M-12-5H12" stroke="#111b33" stroke-width="5" />
      </svg>
      <p>Rozeta</p>
      <h1>{{ self.title() }}</h1>
    </header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
