import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { ListCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { Sheet } from '../../components/common/Sheet';
import notices from '../../data/licences.generated.json';

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const [sheet, setSheet] = useState({ notice: notices[0], isVisible: false });
  return (
    <Screen title={t('licences.title')}>
      <AppText variant="caption" colour="textSecondary">
        {t('licences.explanation')}
      </AppText>
      <ListCard>
        {notices.map(notice => (
          <ListRow
            key={notice.name}
            title={notice.name}
            subtitle={notice.licence}
            onPress={() => setSheet({ notice, isVisible: true })}
          />
        ))}
      </ListCard>
      <Sheet
        title={sheet.notice.name}
        isVisible={sheet.isVisible}
        onClose={() => setSheet({ ...sheet, isVisible: false })}
      >
        <AppText selectable variant="caption">
          {sheet.notice.text}
        </AppText>
      </Sheet>
    </Screen>
  );
}
