import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useRuleDescription } from '../../hooks/useRuleDescription';
import { useEditRuleMutation } from '../../store/api/rulesApi';
import type { Rule } from '../../types/rule';
import { useCategoryAppearance } from '../categories/useCategoryAppearance';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { AppSwitch } from '../common/SwitchRow';

export const RuleRow = memo(function RuleRowContent({ rule }: { rule: Rule }): ReactElement {
  const { t } = useTranslation('rules');
  const { navigate } = useNavigation();
  const description = useRuleDescription()(rule);
  const { title, ...tile } = useCategoryAppearance()(rule.categoryId);
  const [editRule] = useEditRuleMutation();
  const toggle = useAction((isEnabled: boolean) =>
    editRule({ ruleId: rule.id, isEnabled }).unwrap(),
  );
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          leading={<IconTile {...tile} size={32} />}
          title={title}
          subtitle={description}
          trailing={null}
          onPress={() => navigate('RuleEditor', { ruleId: rule.id })}
        />
      </View>
      <AppSwitch label={t('enable', { description })} isOn={rule.isEnabled} onChange={toggle.run} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  summary: { flex: 1 },
});
