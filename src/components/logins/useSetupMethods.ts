import { useTranslation } from 'react-i18next';
import { PALETTE } from '../../constants/colours';
import type { Option } from '../common/OptionSheet';

const SETUP_METHODS = [
  { value: 'pinTan', icon: 'smartphone', tint: PALETTE.teal },
  { value: 'chipCard', icon: 'credit-card', tint: PALETTE.blue },
  { value: 'keyFile', icon: 'file-key', tint: PALETTE.amber },
  { value: 'newKeyFile', icon: 'key-round', tint: PALETTE.violet },
] as const;

export type SetupMethod = (typeof SETUP_METHODS)[number]['value'];

/** Returns the ways to add a FinTS login. */
export function useSetupMethods(): Option<SetupMethod>[] {
  const { t } = useTranslation('keys');
  return SETUP_METHODS.map(option => ({
    ...option,
    title: t(`methods.${option.value}`),
    subtitle: t(`methodHints.${option.value}`),
  }));
}
