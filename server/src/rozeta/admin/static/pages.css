.dialog-page {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 0.75rem;
  min-height: 100vh;
  padding: 1rem;
  background: var(--navy) var(--navy-gradient);
}
.dialog-page img,
.hero-banner img {
  border-radius: 50%;
}
.dialog-page .panel {
  width: min(26rem, 100%);
  padding: 2rem;
}
.dialog-page h1 {
  margin-bottom: 1.25rem;
}

.hero-banner {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 1rem;
  margin-bottom: 1rem;
  padding: 1.5rem 2rem;
  border-radius: 1.25rem;
  background: var(--navy) var(--navy-gradient);
  color: var(--surface);
}
.hero-banner :is(h1, h2) {
  margin: 0.25rem 0;
  font-size: 1.875rem;
}
.hero-banner p {
  margin: 0;
}
.section-title {
  margin: 1.75rem 0 0.875rem;
  font-size: 1.375rem;
}

.shortcuts,
.statistics,
.panel-grid {
  display: grid;
  gap: 1rem;
  margin-bottom: 1rem;
}
:is(.shortcuts, .statistics, .panel-grid) > .panel {
  margin: 0;
}
.shortcuts {
  grid-template-columns: repeat(auto-fill, minmax(17.5rem, 1fr));
}
.shortcuts a {
  display: flex;
  align-items: center;
  gap: 0.875rem;
  padding: 0.75rem 1rem;
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}
.shortcuts a:hover {
  background: var(--cream-light);
}
.shortcuts i {
  width: 2.5rem;
  border-radius: 0.75rem;
  background: var(--gold-tint);
  line-height: 2.5rem;
}
.panel-grid {
  grid-template-columns: repeat(auto-fill, minmax(min(26rem, 100%), 1fr));
}
.panel-wide {
  grid-column: 1 / -1;
}
.statistics {
  grid-template-columns: repeat(auto-fit, minmax(10rem, 1fr));
}
.statistics dt {
  color: var(--muted);
  font-weight: 500;
}
.statistics dd {
  margin: 0;
  font:
    600 2rem Literata,
    serif;
}
.split {
  display: grid;
  grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  align-items: start;
  gap: 1rem;
}

.item-list {
  margin: 0;
  padding: 0;
  list-style: none;
}
.item-list > li {
  display: flex;
  align-items: flex-start;
  gap: 0.75rem;
  padding: 0.625rem 0;
}
.item-list > li + li {
  border-top: 1px solid var(--line);
}
.item-list a:not(.btn) {
  font-weight: 500;
}
.item-list .hint {
  margin: 0;
}
.item-list-scroll {
  max-height: 20rem;
  overflow-y: auto;
}
.weekday {
  flex: 0 0 6.5rem;
  padding-top: 0.3125rem;
}
.time-chips {
  display: flex;
  flex-wrap: wrap;
  gap: 0.375rem;
}
.time-chip {
  padding: 0.3125rem 0.625rem;
  border: 1px solid var(--line);
  border-radius: 0.625rem;
  color: var(--navy);
  font-size: 0.8125rem;
}
.time-chip strong {
  font-size: 0.9375rem;
}
.time-chip.kind-mass {
  border-color: transparent;
  background: var(--gold-tint);
}

.reading {
  border-bottom: 1px solid var(--line);
}
.reading summary {
  padding: 0.625rem 0;
}
.reading summary strong {
  margin: 0 0.375rem;
}
.multiline {
  white-space: pre-line;
}
.text-columns {
  margin: 0.75rem 0 0;
  columns: 24rem;
  column-gap: 2rem;
}

.row-actions {
  display: flex;
  justify-content: flex-end;
  gap: 0.125rem;
}
.list-footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem 1rem;
  min-height: 3.75rem;
  padding: 0.75rem 1.5rem;
}
.empty-state {
  padding: 3.5rem 1rem 2.5rem;
  color: var(--muted);
  text-align: center;
}
.empty-state i {
  width: 4rem;
  margin-bottom: 1rem;
  border-radius: 50%;
  background: var(--gold-tint);
  color: var(--navy);
  font-size: 1.5rem;
  line-height: 4rem;
}

@media (width < 72rem) {
  .split {
    display: block;
  }
}
