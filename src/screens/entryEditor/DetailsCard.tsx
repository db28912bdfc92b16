import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { DateField } from '../shared/DateField';
import { DescriptionField } from './DescriptionField';
import { PaymentAccountRow } from './PaymentAccountRow';
import type { EntryFormControls } from './useEntryForm';

interface DetailsCardProps {
  controls: EntryFormControls;
  defaultDescription: string;
}

/** The description, the accounts of the simple mode, and the date. */
export function DetailsCard({ controls, defaultDescription }: DetailsCardProps): ReactElement {
  const { t } = useTranslation();
  const { values, errors, change, changeSimple } = controls;
  const { simple } = values;

  function renderAccountRow(
    name: 'accountId' | 'counterAccountId',
    label: string,
    action?: ReactElement,
  ): ReactElement {
    return (
      <PaymentAccountRow
        key={name}
        label={label}
        value={simple[name]}
        error={errors.simple?.[name]?.message}
        action={action}
        onChange={(accountId) => changeSimple({ [name]: accountId })}
      />
    );
  }

  function renderAccountRows(): ReactElement[] {
    const { kind, isInflow } = simple;
    if (kind !== 'transfer') {
      return [
        renderAccountRow('accountId', t(`entryEditor.${isInflow ? 'paidInto' : 'paidFrom'}`)),
      ];
    }
    const swapButton = (
      <IconButton
        icon="swap-vertical"
        accessibilityLabel={t('entryEditor.swapAccounts')}
        onPress={() => changeSimple({ isInflow: !isInflow })}
      />
    );
    return [
      renderAccountRow(
        isInflow ? 'counterAccountId' : 'accountId',
        t('entryEditor.from'),
        swapButton,
      ),
      renderAccountRow(isInflow ? 'accountId' : 'counterAccountId', t('entryEditor.to')),
    ];
  }

  return (
    <ListGroup>
      <DescriptionField
        value={values.description}
        placeholder={defaultDescription || t('entryEditor.descriptionPlaceholder')}
        onChange={(description) => change({ description })}
        onSelectSuggestion={controls.applySuggestion}
      />
      {values.mode === 'simple' && renderAccountRows()}
      <DateField
        variant="row"
        label={t('common.date')}
        value={values.date}
        onChange={(date) => change({ date })}
      />
    </ListGroup>
  );
}
