import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { buildGroupSections } from '../../domain/groups';
import { useAction } from '../../hooks/useAction';
import { useListGroupsQuery, useReorderGroupsMutation } from '../../store/api/groupsApi';
import type { Group, GroupKind } from '../../types/group';
import type { QueryState } from '../../types/query';
import { combineQueries } from '../../utils/combineQueries';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { QueryView } from '../common/QueryView';
import { Screen } from '../common/Screen';
import { Section } from '../common/Section';
import { SortableList } from '../common/SortableList';
import { Icon } from '../icons/Icon';
import { EditGroupSheet, NewGroupSheet } from './GroupNameSheet';

interface GroupMember {
  id: string;
  name: string;
  groupId: string | null;
}

interface Props<Member> extends PropsWithChildren {
  title: string;
  kind: GroupKind;
  membersQuery: QueryState<Member[]>;
  renderMember: (member: Member) => ReactElement;
  saveMemberOrder: (orderedIds: string[]) => Promise<unknown>;
}

function GroupRow({ kind, group }: { kind: GroupKind; group: Group }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        isSingleLine
        title={group.name}
        trailing={<Icon name="pencil" size={18} colour="textSecondary" />}
        onPress={() => setIsEditing(true)}
      />
      <EditGroupSheet
        kind={kind}
        group={group}
        isVisible={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}

/** Creates, renames, deletes and reorders groups, and reorders the members of each. */
export function ArrangeScreenLayout<Member extends GroupMember>({
  title,
  kind,
  membersQuery,
  renderMember,
  saveMemberOrder,
  children,
}: Props<Member>): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useAnimatedRef<ScrollView>();
  const query = combineQueries({ groups: useListGroupsQuery(kind), members: membersQuery });
  const [saveGroupOrder] = useReorderGroupsMutation();
  const reorderGroups = useAction((orderedIds: string[]) =>
    saveGroupOrder({ kind, orderedIds }).unwrap(),
  );
  const reorderMembers = useAction(saveMemberOrder);
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen title={title} scrollRef={scrollRef}>
      <QueryView query={query}>
        {({ groups, members }) => (
          <>
            <Section title={t('groups.title')}>
              <SortableList
                items={groups}
                getName={group => group.name}
                renderRow={group => <GroupRow kind={kind} group={group} />}
                onReorder={reorderGroups.run}
                scrollRef={scrollRef}
              />
              <Button
                variant="dashed"
                icon="plus"
                label={t('groups.add')}
                onPress={() => setIsAdding(true)}
              />
            </Section>
            {buildGroupSections(groups, members).map(section => (
              <Section
                key={section.group?.id ?? ''}
                title={section.group?.name ?? t('groups.none')}
              >
                <SortableList
                  items={section.members}
                  getName={member => member.name}
                  renderRow={renderMember}
                  onReorder={reorderMembers.run}
                  scrollRef={scrollRef}
                />
              </Section>
            ))}
            {children}
          </>
        )}
      </QueryView>
      <NewGroupSheet kind={kind} isVisible={isAdding} onClose={() => setIsAdding(false)} />
    </Screen>
  );
}
