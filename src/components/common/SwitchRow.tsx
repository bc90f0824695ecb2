import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useColours } from '../../hooks/useTheme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function AppSwitch({
  label,
  isOn,
  onChange,
  isDisabled,
}: SwitchProps & { label: string }): ReactElement {
  const colours = useColours();
  return (
    <Switch
      aria-label={label}
      value={isOn}
      onValueChange={onChange}
      disabled={isDisabled}
      trackColor={{ false: colours.border, true: colours.primary }}
      thumbColor={colours.heroText}
    />
  );
}

type Props = SwitchProps & Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tint'>;

export function SwitchRow({ isOn, onChange, isDisabled, ...rowProps }: Props): ReactElement {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <AppSwitch label={rowProps.title} isOn={isOn} onChange={onChange} isDisabled={isDisabled} />
      }
    />
  );
}
