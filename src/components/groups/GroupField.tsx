import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListGroupsQuery } from '../../store/api/groupsApi';
import type { GroupKind } from '../../types/group';
import { Chip, ChipGroup } from '../common/Chip';
import type { ControlProps } from '../forms/bindField';
import { FieldFrame } from '../forms/FieldFrame';
import { NewGroupSheet } from './GroupNameSheet';

interface Props extends ControlProps<string | null> {
  kind: GroupKind;
}

/** Chooses a group, no group, or a new one. */
export function GroupField({ kind, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { data: groups = [] } = useListGroupsQuery(kind);
  const [isAdding, setIsAdding] = useState(false);
  return (
    <FieldFrame label={t('groups.label')}>
      <ChipGroup>
        {[...groups, { id: null, name: t('groups.none') }].map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            icon={id === value ? 'check' : undefined}
            isSelected={id === value}
            onPress={() => onChange(id)}
          />
        ))}
        <Chip icon="plus" label={t('groups.add')} onPress={() => setIsAdding(true)} />
      </ChipGroup>
      <NewGroupSheet
        kind={kind}
        isVisible={isAdding}
        onClose={() => setIsAdding(false)}
        onCreate={group => onChange(group.id)}
      />
    </FieldFrame>
  );
}
