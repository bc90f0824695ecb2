import type { ReactElement } from 'react';
import { PALETTE } from '../../constants/colours';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';

export function FileCard({ name, detail }: { name: string; detail: string }): ReactElement {
  return (
    <ListCard>
      <ListRow icon="file-text" tint={PALETTE.blue} isSingleLine title={name} subtitle={detail} />
    </ListCard>
  );
}
