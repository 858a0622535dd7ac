import { en } from './locales/en';
import { pl } from './locales/pl';

function listKeys(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [prefix + key] : listKeys(value, `${prefix}${key}.`),
  );
}

function listBaseKeys(messages) {
  return [
    ...new Set(listKeys(messages).map((key) => key.replace(/_(one|few|many|other)$/, ''))),
  ].sort();
}

test('English has the same keys as Polish', () => {
  expect(listBaseKeys(en)).toEqual(listBaseKeys(pl));
});

test('every Polish plural has the few and many forms', () => {
  const keys = listKeys(pl);
  const missingKeys = keys
    .filter((key) => key.endsWith('_one'))
    .flatMap((key) => [key.replace(/one$/, 'few'), key.replace(/one$/, 'many')])
    .filter((key) => !keys.includes(key));

  expect(missingKeys).toEqual([]);
});
