import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { FormAmountField } from '../../components/FormAmountField';
import { FormTextField } from '../../components/FormTextField';
import { useFiscalYears } from '../../contexts/LedgerContext';
import {
  findSale,
  isFixedAssetLocked,
  KIND_APPEARANCES,
  type FixedAsset,
} from '../../domain/fixedAssets/fixedAssets';
import { useFixedAssets, useSaveFixedAsset } from '../../hooks/fixedAssets/useFixedAssets';
import type { StackScreenProps } from '../../navigation/routes';
import { Footnote } from '../shared/Footnote';
import { FormDateField } from '../shared/FormDateField';
import { useFieldSchemas } from '../shared/useFieldSchemas';
import { useFormGuard } from '../shared/useFormGuard';
import { useSheet } from '../shared/useSheet';
import { LinkedAccountField } from '../wealth/AccountFields';
import { EditorLayout } from '../wealth/EditorLayout';
import { KindField } from '../wealth/KindField';
import { PendingScreen } from '../wealth/PendingScreen';
import { FixedAssetDeletionSheet } from './FixedAssetDeletionSheet';
import { useFixedAssetForm } from './useFixedAssetForm';

export function FixedAssetEditorScreen({
  route,
}: StackScreenProps<'FixedAssetEditor'>): ReactElement {
  const { t } = useTranslation();
  const query = useFixedAssets();
  const fixedAssetId = route.params?.fixedAssetId;
  const asset = query.data?.find(({ id }) => id === fixedAssetId);
  if (fixedAssetId !== undefined && !asset) {
    return <PendingScreen query={query} notFoundMessage={t('errors.fixedAssetNotFound')} />;
  }
  return <FixedAssetEditor asset={asset} />;
}

function FixedAssetEditor({ asset }: { asset: FixedAsset | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lockedThroughDate } = useFiscalYears();
  const { toCents } = useFieldSchemas();
  const form = useFixedAssetForm(asset);
  const { guardSheet, leave } = useFormGuard(form);
  const saveAsset = useSaveFixedAsset(asset?.id);
  const deletionSheet = useSheet();
  const { control } = form;
  const { dirtyFields } = form.formState;
  const isLocked = asset !== undefined && isFixedAssetLocked(asset, lockedThroughDate);

  const submitForm = form.handleSubmit(({ cost, value, ...fields }) => {
    const input = {
      ...fields,
      costCents: toCents(cost),
      valueCents: dirtyFields.value && value.trim() !== '' ? toCents(value) : null,
      appearance: dirtyFields.kind ? KIND_APPEARANCES[fields.kind] : undefined,
    };
    saveAsset.run(input, () => leave());
  });

  return (
    <EditorLayout
      title={t(asset ? 'assets.editor.editTitle' : 'assets.editor.newTitle')}
      saveAction={saveAsset}
      onSave={submitForm}
      deleteLabel={t('assets.editor.delete')}
      onDelete={asset && deletionSheet.open}
    >
      {isLocked && <Banner icon="lock-closed" message={t('assets.editor.lockedNote')} />}
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('common.name')}
          placeholder={t('assets.editor.namePlaceholder')}
        />
        <KindField control={control} name="kind" label={t('assets.editor.kind')} />
        <FormDateField
          control={control}
          name="acquiredOn"
          label={t('assets.editor.acquiredOn')}
          isDisabled={isLocked}
        />
        <FormAmountField
          control={control}
          name="cost"
          label={t('assets.cost')}
          isDisabled={isLocked}
        />
        {!(asset && findSale(asset)) && (
          <FormAmountField
            control={control}
            name="value"
            label={t('assets.editor.value')}
            placeholder={form.watch('cost')}
            hint={t('assets.editor.valueHint')}
          />
        )}
        <LinkedAccountField
          control={control}
          name="accountId"
          type="asset"
          isDisabled={asset !== undefined}
        />
      </Card>
      {!isLocked && <Footnote text={t(`assets.editor.${asset ? 'editNote' : 'creationNote'}`)} />}
      {guardSheet}
      {asset && (
        <FixedAssetDeletionSheet
          asset={asset}
          isVisible={deletionSheet.isVisible}
          onClose={deletionSheet.close}
          onDeleted={() => leave(() => navigation.navigate('Tabs', undefined, { pop: true }))}
        />
      )}
    </EditorLayout>
  );
}
