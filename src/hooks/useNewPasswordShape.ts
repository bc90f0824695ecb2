import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { assertPasswordLength } from '../services/vault/vaultKey';
import { useFieldSchemas } from './useFieldSchemas';

type NewPasswordShape = Record<'password' | 'repetition', z.ZodType<string, string>>;

/** Returns a builder of the schemas for a new password and its repetition. */
export function useNewPasswordShape(): (password: string) => NewPasswordShape {
  const { t } = useTranslation('unlock');
  const { buildParsed } = useFieldSchemas();
  return password => ({
    password: buildParsed(text => {
      assertPasswordLength(text);
      return text;
    }),
    repetition: z.string().refine(text => text === password, t('errors.passwordsDiffer')),
  });
}
