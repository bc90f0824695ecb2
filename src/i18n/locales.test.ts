import { GERMAN_RESOURCES } from './locales/de';
import { ENGLISH_RESOURCES } from './locales/en';

function flattenResources(resources, prefix = '') {
  return Object.entries(resources).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenResources(value, `${prefix}${key}.`),
  );
}

function listKeys(resources) {
  return flattenResources(resources)
    .map(([key]) => key)
    .sort();
}

function listPlaceholders(resources) {
  return flattenResources(resources)
    .flatMap(([key, text]) => [...new Set(text.match(/{{(?!count\b)\w+/g))].map(name => key + name))
    .sort();
}

describe('locales', () => {
  it('has the same keys in German and English', () => {
    expect(listKeys(GERMAN_RESOURCES)).toEqual(listKeys(ENGLISH_RESOURCES));
  });

  it('has the same placeholders in German and English', () => {
    expect(listPlaceholders(GERMAN_RESOURCES)).toEqual(listPlaceholders(ENGLISH_RESOURCES));
  });
});
