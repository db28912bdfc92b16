import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { boolean, number, object } from 'yup';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { SwitchRow } from '../../components/Switch';
import {
  getMinimumPatternLength,
  MAX_RULE_PATTERN_LENGTH,
  type ClassifyRule,
  type RuleDraft,
} from '../../domain/classify/rules';
import { useDeleteRule, useSaveRule } from '../../hooks/classify/useRules';
import { spacing } from '../../theme';
import { ErrorBanner } from '../shared/ErrorBanner';
import { FormAccountField } from '../shared/FormAccountField';
import { FormSheet } from '../shared/FormSheet';
import { useFieldSchemas } from '../shared/useFieldSchemas';

interface RuleEditorSheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** Undefined for a new rule. */
  rule: ClassifyRule | undefined;
}

export function RuleEditorSheet({ rule, ...sheetProps }: RuleEditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const { requiredText } = useFieldSchemas();
  const saveRule = useSaveRule();
  const deleteRule = useDeleteRule();
  const form = useForm<RuleDraft>({
    resolver: yupResolver(
      object({
        pattern: requiredText(MAX_RULE_PATTERN_LENGTH).when(
          'isMerchantOnly',
          ([isMerchantOnly], schema) => {
            const minimum = getMinimumPatternLength(Boolean(isMerchantOnly));
            return schema.min(minimum, t('errors.rulePatternTooShort', { minimum }));
          },
        ),
        accountId: number().required(t('classify.rules.accountRequired')),
        isMerchantOnly: boolean().required(),
      }),
    ),
    defaultValues: {
      pattern: rule?.pattern ?? '',
      accountId: rule?.accountId,
      isMerchantOnly: rule?.isMerchantOnly ?? false,
    },
  });
  const { control, handleSubmit } = form;

  return (
    <FormSheet
      {...sheetProps}
      title={t(rule ? 'classify.rules.edit' : 'classify.rules.add')}
      form={form}
      action={saveRule}
      onSubmit={handleSubmit((draft) =>
        saveRule.run({ ...draft, id: rule?.id }, sheetProps.onClose),
      )}
    >
      <FormTextField
        control={control}
        name="pattern"
        label={t('classify.rules.pattern')}
        hint={t('classify.rules.patternHint')}
        autoFocus={!rule}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormAccountField
        control={control}
        name="accountId"
        label={t('classify.rules.account')}
        placeholder={t('classify.group.choose')}
      />
      <Controller
        control={control}
        name="isMerchantOnly"
        render={({ field }) => (
          <SwitchRow
            title={t('classify.rules.merchantOnly')}
            subtitle={t('classify.rules.merchantOnlyHint')}
            value={field.value}
            onValueChange={field.onChange}
            style={styles.switchRow}
          />
        )}
      />
      <AppText variant="footnote" color="textMuted">
        {t('classify.rules.effect')}
      </AppText>
      <ErrorBanner message={deleteRule.errorMessage} />
      {rule && (
        <Button
          isCompact
          variant="destructive"
          icon="trash-outline"
          label={t('classify.rules.delete')}
          isLoading={deleteRule.isPending}
          onPress={() => deleteRule.run(rule.id, sheetProps.onClose)}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  switchRow: { marginHorizontal: -spacing.lg },
});
