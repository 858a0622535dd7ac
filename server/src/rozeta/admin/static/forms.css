.form-label {
  margin-bottom: 0.375rem;
  font-size: 0.875rem;
  font-weight: 600;
}
.form-label.required::after {
  color: var(--danger);
}
.form-control,
.form-select,
.select2-container--default .select2-selection.select2-selection {
  min-height: 2.75rem;
  border: 1px solid var(--control-line);
  border-radius: 0.625rem;
  box-shadow: none;
  font-size: 0.9375rem;
  line-height: 1.5rem;
}
.form-control::placeholder {
  color: #6f7480;
}
textarea.form-control {
  field-sizing: content;
  min-height: calc(var(--row-count) * 1.5rem + 1.25rem);
  max-height: 80vh;
}
.form-control:focus,
.form-select:focus,
.select2-container--focus .select2-selection.select2-selection {
  border-color: var(--navy);
  box-shadow: var(--focus-ring);
}
[aria-invalid='true'],
[aria-invalid='true'] + .select2 .select2-selection.select2-selection {
  border: 2px solid var(--danger);
}
.form-check-input {
  --tblr-border-radius: 0.25rem;
  border-color: var(--control-line);
}
.field-error {
  margin: 0.25rem 0 0;
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 600;
}
.form-switch {
  margin: 0;
  font-weight: 600;
}
.form-switch + .hint {
  margin: 0 0 0 2.5rem;
}
.field:not(.col-md-12) > .form-switch {
  margin-top: 2.375rem;
}
.form-actions {
  position: sticky;
  bottom: 0;
  z-index: 10;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem;
  margin: 0 -2px;
  padding: 0.875rem 2px;
  border-top: 1px solid var(--line);
  background: var(--cream);
}
html {
  scroll-padding-block: 3rem 6rem;
}

.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 0.75rem;
  padding: 1.25rem 1.5rem;
  border-bottom: 1px solid var(--line);
}
.filters .field {
  flex: 1 1 8rem;
  min-width: 0;
}
.filters .field:is(:first-child, :has([data-lookup-url])) {
  flex-grow: 4;
}
.filters .btn {
  margin-top: 1.6875rem;
}

.file-picker {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 0.625rem;
  padding: 1rem;
  border: 1px dashed var(--control-line);
  border-radius: 0.625rem;
  background: var(--cream-light);
  font-weight: 500;
  overflow-wrap: anywhere;
}
.file-picker:is(:hover, :focus-within) {
  border-color: var(--navy);
  box-shadow: var(--focus-ring);
}
.file-picker input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}
.file-picker span:empty::before {
  content: attr(data-prompt);
}
.stored-files {
  display: flex;
  flex-wrap: wrap;
  gap: 0.75rem;
  margin-bottom: 0.5rem;
}
.stored-files img {
  width: 11rem;
  height: 7.5rem;
  border-radius: 0.75rem;
  object-fit: cover;
}
.stored-files .form-check {
  margin: 0.375rem 0 0;
}

.repeated-rows {
  margin: 0;
  padding: 0;
  counter-reset: row;
}
.repeated-row {
  display: flex;
  align-items: flex-start;
  gap: 1rem;
  margin-bottom: 0.75rem;
  padding: 1rem;
  border: 1px solid var(--line);
  border-radius: 0.75rem;
  background: var(--cream-light);
  counter-increment: row;
}
.repeated-row::before {
  content: counter(row);
  flex: none;
  width: 1.75rem;
  border-radius: 50%;
  background: var(--navy);
  color: var(--surface);
  font-weight: 600;
  line-height: 1.75rem;
  text-align: center;
}
.repeated-row > .row {
  flex: 1;
  min-width: 0;
}

.select2-container--default .select2-selection--single .select2-selection__rendered {
  padding-left: 1rem;
  color: inherit;
  line-height: 2.625rem;
}
.select2-container--default
  .select2-selection--single
  :is(.select2-selection__arrow, .select2-selection__clear) {
  height: 2.625rem;
}
.select2-container--default .select2-selection--single .select2-selection__clear {
  width: 1.5rem;
  margin-right: 2.125rem;
}
.select2-container--default .select2-selection--single .select2-selection__placeholder {
  color: var(--muted);
}
.select2-container--default .select2-selection--multiple {
  padding: 0.1875rem 0.5rem;
}
.select2-container .select2-search--inline .select2-search__field {
  height: 1.5rem;
  font-family: inherit;
}
.select2-container--default
  .select2-results__option--highlighted.select2-results__option--selectable {
  background: var(--navy);
}
.select2-results__option {
  padding: 0.5rem 1rem;
}
.select2-container--default
  .select2-selection--single
  .select2-selection__arrow.select2-selection__arrow
  b {
  width: 7px;
  height: 7px;
  margin: -5px 0 0 -17px;
  border: solid var(--control-line);
  border-width: 0 1.5px 1.5px 0;
  rotate: 45deg;
}
.flatpickr-day:is(.prevMonthDay, .nextMonthDay) {
  color: #6f7480;
}
.flatpickr-day.selected,
.flatpickr-day.selected:hover {
  border-color: var(--navy);
  background: var(--navy);
}

trix-editor.form-control {
  min-height: 18rem;
  padding: 1rem;
  font-size: 1rem;
}
trix-editor.trix-content :is(p, h2, ul, ol, blockquote) {
  margin-bottom: 0.75rem;
}
trix-editor.trix-content img {
  width: auto;
  max-height: 20rem;
}
trix-toolbar .trix-button-group {
  border-color: var(--control-line);
  border-radius: 0.5rem;
}
trix-toolbar .trix-button--icon {
  height: 2.25rem;
}
trix-toolbar .trix-button--icon::before {
  background-size: 1.375rem;
}
trix-toolbar .trix-button--icon-code {
  display: none;
}

form[aria-busy] button {
  cursor: progress;
  opacity: 0.6;
}
