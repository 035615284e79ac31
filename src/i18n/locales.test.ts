import { en } from './locales/en';
import { fr } from './locales/fr';
import { rw } from './locales/rw';

/** Replaces each text with the sorted names of its placeholders. */
function extractPlaceholders(translations: object): unknown {
  return JSON.parse(JSON.stringify(translations), (_key, value: unknown) =>
    typeof value === 'string'
      ? [...new Set(value.match(/{{\w+}}/g))].sort()
      : value
  );
}

test.each([
  ['French', fr],
  ['Kinyarwanda', rw],
])('%s has the placeholders of English', (_name, translations) => {
  expect(extractPlaceholders(translations)).toEqual(extractPlaceholders(en));
});

test('French punctuation follows a no-break space', () => {
  const texts = JSON.stringify(fr).match(/(?<=":")[^"]+/g);

  expect(texts?.filter((text) => / [:;?!%]/.test(text))).toEqual([]);
});
