/* Rozeta's tokens, page frame and controls, over starlette-admin's Tabler. */
@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('vendor/fonts/inter-latin-wght-normal.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('vendor/fonts/inter-latin-ext-wght-normal.woff2');
  unicode-range: U+0100-02BA;
}
@font-face {
  font-family: Literata;
  font-weight: 600;
  font-display: swap;
  src: url('vendor/fonts/literata-latin-600-normal.woff2');
}
@font-face {
  font-family: Literata;
  font-weight: 600;
  font-display: swap;
  src: url('vendor/fonts/literata-latin-ext-600-normal.woff2');
  unicode-range: U+0100-02BA;
}

:root {
  --navy: #1a2845;
  --navy-gradient: linear-gradient(150deg, #111b33, #2b3f6c);
  --link: #284a8f;
  --gold: #ecb613;
  --gold-light: #f5d35a;
  --gold-tint: #fbf0cc;
  --cream: #f6f3eb;
  --cream-light: #fbf9f4;
  --surface: #fff;
  --muted: #565c6b;
  --muted-on-navy: #c9d0e0;
  --line: #e7e2d5;
  --control-line: #8b8f9a;
  --danger: #a3282d;
  --focus-ring: 0 0 0 3px rgb(236 182 19 / 45%);
  --tblr-primary: var(--navy);
  --tblr-primary-rgb: 26, 40, 69;
  --tblr-danger: var(--danger);
  --tblr-danger-rgb: 163, 40, 45;
  --tblr-body-color: var(--navy);
  --tblr-body-font-family: Inter, system-ui, sans-serif;
  --tblr-body-font-size: 0.9375rem;
  --tblr-border-color: var(--line);
  margin: 0;
  color-scheme: light;
}
body {
  background: var(--cream);
  line-height: 1.5;
}
a {
  color: var(--link);
}
p a,
.notice a {
  text-decoration: underline;
}
h1,
h2,
h3,
.brand strong {
  margin: 0;
  font-family: Literata, Georgia, serif;
  font-weight: 600;
  line-height: 1.3;
}
h1 {
  font-size: 1.75rem;
}
h2,
h3 {
  font-size: 1.125rem;
}
:focus-visible {
  outline: 2px solid currentcolor;
  outline-offset: 2px;
}
.hint {
  margin: 0.25rem 0 0;
  color: var(--muted);
  font-size: 0.875rem;
  font-weight: 400;
}
.eyebrow {
  color: var(--gold-light);
  font-size: 0.8125rem;
  font-weight: 600;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.shell {
  display: grid;
  grid-template-columns: 15.5rem minmax(0, 1fr);
  min-height: 100vh;
  background: linear-gradient(90deg, var(--navy) 15.5rem, transparent 0);
}
.shell > main {
  width: 100%;
  max-width: 78rem;
  margin: 0 auto;
  padding: 1.75rem 2.25rem 3rem;
}
.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 1.25rem;
  height: 100vh;
  padding: 1.5rem 0.875rem;
  overflow-y: auto;
  background: var(--navy);
  color: var(--surface);
}
.sidebar a,
.sidebar button {
  color: inherit;
  text-decoration: none;
}
.sidebar small {
  display: block;
  color: var(--muted-on-navy);
}
.brand {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  padding: 0 0.5rem;
}
.brand img {
  border-radius: 50%;
}
.brand strong {
  font-size: 1.375rem;
}
.sidebar nav a {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: 2.75rem;
  padding: 0 0.75rem;
  border-radius: 0.75rem;
  font-weight: 500;
}
.sidebar nav i {
  width: 1.25rem;
  color: var(--gold-light);
}
.sidebar nav a:hover {
  background: rgb(255 255 255 / 10%);
}
.sidebar nav a[aria-current] {
  background: var(--gold);
  color: var(--navy);
  font-weight: 600;
}
.sidebar nav a[aria-current] i {
  color: inherit;
}
.account {
  margin-top: auto;
  padding: 1rem 0.75rem 0;
  border-top: 1px solid rgb(255 255 255 / 16%);
  overflow-wrap: anywhere;
}
.account :is(a, button) {
  display: inline-block;
  margin: 0.5rem 0.5rem 0 0;
  padding: 0.25rem 0;
  border: 0;
  background: none;
  font-size: 0.875rem;
  text-decoration: underline;
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 0 1.5rem;
  margin: -0.5rem 0 1.5rem;
  border-bottom: 1px solid #d9d3c2;
}
.tabs a {
  margin-bottom: -1px;
  padding: 0.625rem 0;
  border-bottom: 3px solid transparent;
  color: var(--muted);
  font-weight: 500;
  text-decoration: none;
}
.tabs a:is(:hover, [aria-current]) {
  border-color: var(--gold);
  color: var(--navy);
}
.page-heading {
  display: flex;
  align-items: flex-start;
  justify-content: space-between;
  gap: 1rem 2rem;
  margin-bottom: 1.25rem;
}
.page-heading p {
  margin: 0.25rem 0 0;
  color: var(--muted);
}
.page-heading > .buttons {
  flex-shrink: 0;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem;
}

.panel {
  margin-bottom: 1rem;
  padding: 1.25rem 1.5rem;
  border-radius: 1rem;
  background: var(--surface);
  box-shadow:
    0 0 0 1px var(--line),
    0 4px 14px rgb(26 40 69 / 4%);
}
.panel-flush {
  padding: 0;
  overflow: hidden;
}
.panel-heading {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 1rem;
  margin-bottom: 0.5rem;
}

.btn {
  --tblr-btn-border-color: #cfc9b8;
  gap: 0.5rem;
  min-height: 2.75rem;
  border-radius: 0.75rem;
  box-shadow: none;
  font-size: 0.9375rem;
  font-weight: 600;
}
.btn:focus-visible {
  box-shadow: var(--focus-ring);
  outline: 2px solid var(--navy);
}
.btn-sm {
  min-height: 2.25rem;
  padding: 0 0.75rem;
  border-radius: 0.625rem;
  font-size: 0.8125rem;
}
.btn-icon {
  width: 2.75rem;
}
.btn-sm.btn-icon {
  flex: none;
  width: 2.25rem;
  border-color: transparent;
  background: none;
  color: var(--muted);
}
.btn-sm.btn-icon:hover {
  background: var(--gold-tint);
  color: var(--navy);
}
.btn-accent {
  --tblr-btn-bg: var(--gold);
  --tblr-btn-border-color: var(--gold);
  --tblr-btn-hover-bg: var(--gold-light);
  --tblr-btn-hover-border-color: var(--gold);
  --tblr-btn-active-bg: var(--gold-light);
}
.btn-plain {
  --tblr-btn-bg: transparent;
  --tblr-btn-border-color: transparent;
}

.pill {
  display: inline-block;
  padding: 0.1875rem 0.625rem;
  border-radius: 1rem;
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}
.notice {
  margin-bottom: 1rem;
  padding: 0.875rem 1.25rem;
  border-radius: 0.75rem;
}
.notice a {
  color: inherit;
  font-weight: 600;
}
.notice ul {
  margin: 0.25rem 0 0;
}
.tone-neutral,
.tone-info {
  background: #eaedf4;
  color: #38435e;
}
.tone-success {
  background: #e0f1e4;
  color: #1c5a32;
}
.tone-warning {
  background: var(--gold-tint);
  color: #654a00;
}
.tone-danger,
.tone-error {
  background: #fbe5e3;
  color: var(--danger);
}

.table {
  margin: 0;
  font-variant-numeric: tabular-nums;
}
.table > :not(caption) > * > * {
  padding: 0.5rem 0.75rem;
  border-color: var(--line);
  vertical-align: middle;
}
.table thead th {
  padding-block: 0.75rem;
  background: var(--cream-light);
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 600;
  letter-spacing: 0;
  text-transform: none;
}
.table th a {
  color: inherit;
}
.table th i {
  font-size: 0.6875rem;
}
.table td {
  height: 3.25rem;
}
.table td:first-child {
  font-weight: 500;
}
.table tr > :first-child {
  padding-left: 1.5rem;
}
.table tbody tr:hover {
  background: var(--cream-light);
}
.table-responsive {
  position: relative;
}

@media (width < 56rem) {
  .shell {
    display: block;
    background: none;
  }
  .shell > main {
    padding: 1.5rem 1rem;
  }
  .sidebar {
    position: static;
    height: auto;
  }
  .sidebar nav,
  .page-heading {
    display: flex;
    flex-wrap: wrap;
  }
  .page-heading > .buttons {
    flex-shrink: 1;
  }
}
@media print {
  body,
  .shell {
    display: block;
    background: none;
  }
  .sidebar,
  .tabs,
  .btn {
    display: none;
  }
}
