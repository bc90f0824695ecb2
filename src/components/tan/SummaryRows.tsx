import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import type { SummaryRow } from '../../types/bankPrompt';
import { Divider } from '../common/Card';
import { DetailRow } from '../common/DetailRow';

export function SummaryRows({ rows }: { rows: SummaryRow[] }): ReactElement | null {
  return rows.length === 0 ? null : (
    <View>
      {rows.map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <DetailRow {...row} />
        </Fragment>
      ))}
    </View>
  );
}
