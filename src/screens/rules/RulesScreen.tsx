import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { RuleList } from '../../components/rules/RuleList';
import { useApplyRules } from '../../hooks/useApplyRules';
import { useListRulesQuery } from '../../store/api/rulesApi';
import type { ScreenProps } from '../../types/navigation';

export function RulesScreen({ navigation }: ScreenProps<'Rules'>): ReactElement {
  const { t } = useTranslation('rules');
  const scrollRef = useAnimatedRef<ScrollView>();
  const query = useListRulesQuery();
  const apply = useApplyRules();
  const openNewRule = (): void => navigation.navigate('RuleEditor');
  return (
    <Screen
      title={t('title')}
      scrollRef={scrollRef}
      actions={<IconButton icon="plus" label={t('form.newTitle')} onPress={openNewRule} />}
      footer={
        <Button
          variant="outline"
          label={t('apply')}
          isLoading={apply.isRunning}
          onPress={apply.run}
        />
      }
    >
      <QueryView query={query}>
        {rules =>
          rules.length === 0 ? (
            <EmptyState
              picture="wand-sparkles"
              title={t('empty.title')}
              message={t('empty.message')}
            >
              <Button label={t('empty.action')} onPress={openNewRule} />
            </EmptyState>
          ) : (
            <RuleList rules={rules} scrollRef={scrollRef} />
          )
        }
      </QueryView>
    </Screen>
  );
}
