import type { Group } from '../types/group';

export interface GroupSection<Member> {
  /** `null` for the members without a group. */
  group: Group | null;
  members: Member[];
}

/** Returns the groups that have members, in order, followed by the members without a group. */
export function buildGroupSections<Member extends { groupId: string | null }>(
  groups: readonly Group[],
  members: readonly Member[],
): GroupSection<Member>[] {
  return [...groups, null]
    .map(group => ({
      group,
      members: members.filter(member => member.groupId === (group?.id ?? null)),
    }))
    .filter(section => section.members.length > 0);
}
