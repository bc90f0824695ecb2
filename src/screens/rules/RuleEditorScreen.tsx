import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryField } from '../../components/categories/CategoryField';
import { Banner } from '../../components/common/Banner';
import { ListCard } from '../../components/common/Card';
import { DeleteButton } from '../../components/common/DeleteButton';
import { QueryScreen } from '../../components/common/QueryView';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { SwitchRow } from '../../components/common/SwitchRow';
import { bindField } from '../../components/forms/bindField';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormAmountField, FormTextField } from '../../components/forms/FormTextField';
import { SelectField } from '../../components/forms/SelectField';
import { AMOUNT_DIRECTIONS, getRuleOperators } from '../../domain/rules';
import { useApplyRules } from '../../hooks/useApplyRules';
import { useDefaultCurrency } from '../../hooks/useDefaultCurrency';
import { useRuleForm, type RuleFormOutput } from '../../hooks/useRuleForm';
import {
  useAddRuleMutation,
  useCountRuleMatchesQuery,
  useDeleteRuleMutation,
  useEditRuleMutation,
  useListRulesQuery,
} from '../../store/api/rulesApi';
import type { AppStackParameters, ScreenProps } from '../../types/navigation';
import { RULE_FIELDS, type RuleCondition } from '../../types/rule';

function MatchCount({ condition }: { condition: RuleCondition }): ReactElement | null {
  const { t } = useTranslation('rules');
  const { data: count } = useCountRuleMatchesQuery(condition);
  return count === undefined ? null : (
    <Banner tone="info" icon="search" title={t('form.matches', { count })} />
  );
}

function RuleForm({
  title,
  ruleId,
  ...initial
}: AppStackParameters['RuleEditor'] & { title: string }): ReactElement {
  const { t } = useTranslation('rules');
  const currency = useDefaultCurrency();
  const { form, condition, changeField } = useRuleForm(initial.condition, initial.categoryId);
  const [addRule] = useAddRuleMutation();
  const [editRule] = useEditRuleMutation();
  const [deleteRule] = useDeleteRuleMutation();
  const apply = useApplyRules();
  const applyControl = bindField(form, 'appliesToExisting');
  const selectedField = form.watch('field');

  async function saveRule({
    field,
    operator,
    value,
    categoryId,
    appliesToExisting,
  }: RuleFormOutput): Promise<void> {
    const fields = { field, operator, value, categoryId };
    await (
      ruleId ? editRule({ ...fields, ruleId }) : addRule({ ...fields, isEnabled: true })
    ).unwrap();
    if (appliesToExisting) {
      await apply.run();
    }
  }

  return (
    <FormScreen
      title={title}
      form={form}
      onSave={saveRule}
      renderActions={closeForm =>
        ruleId && (
          <DeleteButton
            title={t('delete.title')}
            message={t('delete.message')}
            onDelete={async () => {
              await deleteRule(ruleId).unwrap();
              closeForm();
            }}
          />
        )
      }
    >
      <SelectField
        label={t('form.field')}
        value={selectedField}
        onChange={changeField}
        options={RULE_FIELDS.map(value => ({ value, title: t(`fields.${value}`) }))}
      />
      <SegmentedControl
        {...bindField(form, 'operator')}
        options={getRuleOperators(selectedField).map(value => ({
          value,
          label: t(`operators.${value}`),
        }))}
      />
      {selectedField === 'amount' ? (
        <>
          <FormAmountField
            form={form}
            name="value"
            currency={currency}
            label={t('fields.amount')}
          />
          <SegmentedControl
            {...bindField(form, 'direction')}
            options={AMOUNT_DIRECTIONS.map(value => ({ value, label: t(`directions.${value}`) }))}
          />
        </>
      ) : (
        <FormTextField
          form={form}
          name="value"
          autoCorrect={false}
          label={t('form.text')}
          hint={t('form.textHint')}
        />
      )}
      {condition && <MatchCount condition={condition} />}
      <CategoryField {...bindField(form, 'categoryId')} />
      <ListCard>
        <SwitchRow
          title={t('form.apply')}
          subtitle={t('form.applyHint')}
          isOn={applyControl.value}
          onChange={applyControl.onChange}
        />
      </ListCard>
    </FormScreen>
  );
}

export function RuleEditorScreen({ route }: ScreenProps<'RuleEditor'>): ReactElement {
  const { t } = useTranslation('rules');
  const ruleId = route.params?.ruleId;
  const title = t(ruleId ? 'form.editTitle' : 'form.newTitle');
  return (
    <QueryScreen kind="form" title={title} query={useListRulesQuery()}>
      {rules => {
        const rule = rules.find(({ id }) => id === ruleId);
        return (
          <RuleForm
            title={title}
            {...route.params}
            {...(rule && { condition: rule, categoryId: rule.categoryId })}
          />
        );
      }}
    </QueryScreen>
  );
}
