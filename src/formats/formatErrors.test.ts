import { createInstance } from 'i18next';
import { GERMAN_RESOURCES } from '../i18n/locales/de';
import { createFieldError } from './formatErrors';

describe('createFieldError', () => {
  const error = createFieldError('iban', 'DE00', { unit: 'order', position: 2 });

  it('gives the user the location, the field and the value', async () => {
    const translate = await createInstance().init({
      lng: 'de',
      resources: { de: GERMAN_RESOURCES },
    });

    expect(translate('formats:errors.fieldInvalid', error.parameters)).toBe(
      'Auftrag 2: Die IBAN „DE00“ ist ungültig.',
    );
  });

  it('keeps the value out of the technical message', () => {
    expect(error.message).toBe('iban is invalid in order 2');
  });
});
