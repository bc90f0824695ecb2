import { useState, type ReactElement } from 'react';
import type { GroupSelection } from '../../hooks/useAnalysisScope';
import { Chip } from '../common/Chip';
import { OptionSheet } from '../common/OptionSheet';
import type { IconName } from '../icons/Icon';

interface Props {
  icon: IconName;
  title: string;
  /** The label while no group is selected. */
  allLabel: string;
  selection: GroupSelection;
}

export function GroupFilterChip({ icon, title, allLabel, selection }: Props): ReactElement {
  const { groups, group, selectGroup } = selection;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        hasMenu
        icon={icon}
        label={group?.name ?? allLabel}
        isSelected={group !== undefined}
        onPress={() => setIsOpen(true)}
        onClear={() => selectGroup(null)}
      />
      <OptionSheet
        title={title}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        options={[
          { value: null, title: allLabel },
          ...groups.map(({ id, name }) => ({ value: id, title: name })),
        ]}
        value={group?.id ?? null}
        onChange={selectGroup}
      />
    </>
  );
}
