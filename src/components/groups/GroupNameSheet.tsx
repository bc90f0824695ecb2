import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { useConfirmedAction } from '../../hooks/useConfirmation';
import {
  useAddGroupMutation,
  useDeleteGroupMutation,
  useRenameGroupMutation,
} from '../../store/api/groupsApi';
import type { Group, GroupKind } from '../../types/group';
import { Button } from '../common/Button';
import type { SheetState } from '../common/Sheet';
import { TextPromptSheet } from '../forms/TextPromptSheet';

interface Props extends SheetState {
  kind: GroupKind;
}

export function NewGroupSheet({
  kind,
  onCreate,
  ...sheetState
}: Props & { onCreate?: (group: Group) => void }): ReactElement {
  const { t } = useTranslation();
  const [addGroup] = useAddGroupMutation();
  return (
    <TextPromptSheet
      {...sheetState}
      isRequired
      title={t('groups.add')}
      field={{ label: t('groups.name'), maxLength: MAX_NAME_LENGTH }}
      onSave={name => addGroup({ kind, name }).unwrap().then(onCreate)}
    />
  );
}

export function EditGroupSheet({
  kind,
  group,
  ...sheetState
}: Props & { group: Group }): ReactElement {
  const { t } = useTranslation();
  const [renameGroup] = useRenameGroupMutation();
  const [deleteGroup] = useDeleteGroupMutation();
  const remove = useConfirmedAction(
    {
      title: t('groups.deleteTitle', { name: group.name }),
      message: t('groups.deleteMessage'),
      confirmLabel: t('delete'),
      isDestructive: true,
    },
    () => deleteGroup({ kind, groupId: group.id }).unwrap(),
  );
  return (
    <TextPromptSheet
      {...sheetState}
      isRequired
      title={t('groups.edit')}
      field={{ label: t('groups.name'), maxLength: MAX_NAME_LENGTH }}
      initialText={group.name}
      onSave={name => renameGroup({ kind, groupId: group.id, name }).unwrap()}
    >
      <Button
        variant="destructiveText"
        label={t('groups.delete')}
        onPress={() => {
          sheetState.onClose();
          remove.run();
        }}
      />
    </TextPromptSheet>
  );
}
