import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { z } from 'zod';
import { AppText } from '../../components/common/AppText';
import { Card, ListCard } from '../../components/common/Card';
import { Section } from '../../components/common/Section';
import { SwitchRow } from '../../components/common/SwitchRow';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { useAppContext } from '../../hooks/usePlatform';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { buildLogText, openProblemReport } from '../../services/support/problemReport';

export function ReportProblemScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const context = useAppContext();
  const [logText, setLogText] = useState<string | null>(null);
  const form = useSchemaForm({ description: '' }, () =>
    z.object({ description: z.string().trim() }),
  );
  const subject = t('report.subject', { version: context.config.appVersion });
  return (
    <FormScreen
      title={t('report.title')}
      saveLabel={t('report.submit')}
      form={form}
      onSave={({ description }) => openProblemReport(context, { subject, description, logText })}
    >
      <FormTextField
        form={form}
        name="description"
        multiline
        returnKeyType="default"
        style={styles.description}
        label={t('report.description')}
        hint={t('report.hint')}
      />
      <ListCard>
        <SwitchRow
          icon="file-text"
          title={t('report.attach')}
          subtitle={t('report.attachHint')}
          isOn={logText !== null}
          onChange={isOn =>
            setLogText(isOn ? buildLogText(context, `${Platform.OS} ${Platform.Version}`) : null)
          }
        />
      </ListCard>
      {logText !== null && (
        <Section title={t('report.log')}>
          <Card>
            <AppText selectable variant="amountSmall">
              {logText}
            </AppText>
          </Card>
        </Section>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ description: { minHeight: 120, verticalAlign: 'top' } });
