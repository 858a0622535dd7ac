/** Date pickers, searchable lists, repeated rows, upload limits and the unsaved-changes prompt. */
const BYTES_PER_MEGABYTE = 2 ** 20;
const SEARCH_DELAY_MS = 150;

function listDateNames(length, options, createDate) {
  const format = new Intl.DateTimeFormat('pl', options);
  return Array.from({ length }, (_, index) => format.format(createDate(index)));
}

// 1 January 2023 was a Sunday, which flatpickr lists first.
const listWeekdays = (weekday) =>
  listDateNames(7, { weekday }, (index) => new Date(2023, 0, index + 1));
const listMonths = (month) => listDateNames(12, { month }, (index) => new Date(2023, index));

const DATE_OPTIONS = {
  disableMobile: true,
  ariaDateFormat: 'd.m.Y',
  locale: {
    firstDayOfWeek: 1,
    weekdays: { shorthand: listWeekdays('short'), longhand: listWeekdays('long') },
    months: { shorthand: listMonths('short'), longhand: listMonths('long') },
    yearAriaLabel: 'Rok',
    monthAriaLabel: 'Miesiąc',
    hourAriaLabel: 'Godzina',
    minuteAriaLabel: 'Minuta',
    time_24hr: true,
  },
};

const LOOKUP_MESSAGES = {
  errorLoading: () => 'Nie udało się wczytać listy.',
  noResults: () => 'Nic nie znaleziono',
  searching: () => 'Szukam…',
  search: () => 'Szukaj na liście',
  removeAllItems: () => 'Wyczyść',
  removeItem: () => 'Usuń',
};

/**
 * flatpickr rewrites its own input, so that 31.02 becomes 3.03. It is therefore attached to a
 * detached input, and the typed text reaches the server unchanged.
 */
function initializeDatePicker(input) {
  const hasTime = input.matches('.datetime-input');
  const picker = flatpickr(document.createElement('input'), {
    ...DATE_OPTIONS,
    enableTime: hasTime,
    dateFormat: hasTime ? 'd.m.Y H:i' : 'd.m.Y',
    positionElement: input,
    ignoredFocusElements: [input],
    errorHandler: () => {},
    onChange: (_, text) => {
      input.value = text;
      markUnsaved(input);
    },
  });
  input.addEventListener('click', () => {
    picker.setDate(input.value, false);
    picker.open();
  });
  input.addEventListener('keydown', () => picker.close());
}

function initializeLookup(select) {
  const { lookupUrl, parentField, parentId } = select.dataset;
  const getParentId = () => select.form.elements[parentField]?.value ?? parentId;
  $(select)
    .select2({
      width: '100%',
      allowClear: !select.multiple,
      language: LOOKUP_MESSAGES,
      ajax: {
        url: lookupUrl,
        delay: SEARCH_DELAY_MS,
        data: ({ term }) => ({ term, parent: getParentId() }),
      },
    })
    .on('change', () => markUnsaved(select));
  const combobox = select.nextElementSibling.querySelector('[role=combobox]');
  combobox.setAttribute('aria-labelledby', `${select.id}-label`);
}

function initializeFields(container) {
  container.querySelectorAll('.date-input, .datetime-input').forEach(initializeDatePicker);
  container.querySelectorAll('[data-lookup-url]').forEach(initializeLookup);
}

function markUnsaved(element) {
  element.closest('form[data-unsaved]')?.setAttribute('data-unsaved', 'true');
}

function addRow(button) {
  const container = button.closest('[data-rows]');
  const list = container.querySelector('ol');
  const html = container.querySelector('template').innerHTML;
  list.insertAdjacentHTML('beforeend', html.replaceAll('__index__', button.dataset.nextIndex++));
  initializeFields(list.lastElementChild);
  list.lastElementChild.querySelector('.form-control, .form-select').focus();
}

function getFileSizeError({ files, dataset: { maxBytes, maxTotalBytes } }) {
  const sizes = Array.from(files, (file) => file.size);
  if (Math.max(...sizes) > Number(maxBytes)) {
    return `Plik może mieć najwyżej ${maxBytes / BYTES_PER_MEGABYTE} MB.`;
  }
  // The form's other fields share the request's limit.
  const totalSize = sizes.reduce((sum, size) => sum + size, BYTES_PER_MEGABYTE);
  return totalSize > Number(maxTotalBytes) ? 'Pliki są razem za duże. Dodaj je po kilka.' : '';
}

document.addEventListener('click', ({ target }) => {
  const button = target.closest('[data-add-row], [data-remove-row]');
  if (!button) return;
  markUnsaved(button);
  if (button.matches('[data-add-row]')) addRow(button);
  else button.closest('.repeated-row').remove();
});

document.addEventListener('input', ({ target }) => {
  markUnsaved(target);
  if (target.matches('.file-picker input')) {
    const fileNames = Array.from(target.files, (file) => file.name);
    target.parentElement.querySelector('span').textContent = fileNames.join(', ');
    target.setCustomValidity(getFileSizeError(target));
    target.reportValidity();
  }
});

document.addEventListener('submit', (event) => {
  const form = event.target;
  if (event.defaultPrevented || form.method !== 'post') return;
  // A double click would otherwise create two records.
  if (form.ariaBusy) event.preventDefault();
  form.ariaBusy = 'true';
});

window.addEventListener('pageshow', () => {
  for (const form of document.forms) form.ariaBusy = null;
});

window.addEventListener('beforeunload', (event) => {
  if (document.querySelector('form[data-unsaved=true]:not([aria-busy])')) event.preventDefault();
});

initializeFields(document);
