import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getMandateType, sortReturnsFirst, type MandateType } from '../../domain/debits/mandates';
import { listMandateIds, listMandateTypes, type DebitForm } from '../../hooks/debits/useDebitForm';
import type { MandateRecord } from '../../types/mandate';
import { Chip } from '../common/Chip';
import { Section } from '../common/Section';
import { bindField } from '../forms/bindField';
import { SelectField } from '../forms/SelectField';
import { Icon } from '../icons/Icon';
import { MandateRow } from './MandateRow';
import { MandateSearchList } from './MandateSearchList';

interface Props extends Pick<DebitForm, 'form'> {
  mandates: readonly MandateRecord[];
}

/** Chooses the members of a batch among the mandates of one type. */
export function MemberSelection({ form, mandates }: Props): ReactElement {
  const { t } = useTranslation('debits');
  const mandateType = bindField(form, 'mandateType');
  const { value: selectedIds, onChange: setSelectedIds } = bindField(form, 'mandateIds');
  const types = listMandateTypes(mandates);
  const candidates = mandates.filter(mandate => getMandateType(mandate) === mandateType.value);
  const isAllSelected = selectedIds.length >= candidates.length;
  const showsFees = form.watch('amountSource') === 'fees';

  function selectType(type: MandateType): void {
    mandateType.onChange(type);
    setSelectedIds(listMandateIds(mandates, type));
  }

  function renderMandate(mandate: MandateRecord): ReactElement {
    const isExempt = showsFees && mandate.feeMinor === null;
    const isSelected = !isExempt && selectedIds.includes(mandate.id);
    return (
      <MandateRow
        key={mandate.id}
        mandate={showsFees ? mandate : { ...mandate, feeMinor: null }}
        {...(isExempt && { isDisabled: true, subtitle: t('form.noFee') })}
        role="checkbox"
        aria-checked={isSelected}
        leading={
          <Icon
            name={isSelected ? 'circle-check' : 'circle'}
            size={24}
            colour={isSelected ? 'primary' : 'textSecondary'}
          />
        }
        onPress={() =>
          setSelectedIds(
            isSelected ? selectedIds.filter(id => id !== mandate.id) : [...selectedIds, mandate.id],
          )
        }
      />
    );
  }

  return (
    <>
      {types.length > 1 && (
        <SelectField
          label={t('fields.type')}
          hint={t('form.typeHint')}
          options={types.map(type => ({ value: type, title: t(`types.${type}`) }))}
          value={mandateType.value}
          onChange={selectType}
        />
      )}
      <Section
        title={t('form.members')}
        trailing={
          <Chip
            label={t(isAllSelected ? 'form.selectNone' : 'form.selectAll')}
            onPress={() => setSelectedIds(isAllSelected ? [] : candidates.map(({ id }) => id))}
          />
        }
      >
        <MandateSearchList mandates={sortReturnsFirst(candidates)} renderMandate={renderMandate} />
      </Section>
    </>
  );
}
