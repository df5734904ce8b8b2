import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  filterEntryFormSchema,
  type FilterList,
} from '../../../domain/parental-control/filter-entry';
import { describeError } from '../../../i18n/describe-error';
import { addFilterDomains } from '../../../infrastructure/queries/filter-lists.query';
import { ActionButton } from '../../components/ActionButton';
import { FormExitGuard } from '../../components/FormExitGuard';
import { FormField } from '../../components/FormField';
import { IconButton } from '../../components/IconButton';
import { VERBATIM_INPUT } from '../../components/TextField';
import { useRouterMutation } from '../../hooks/useAppMutation';
import { useIsOffline } from '../../hooks/useConnectionState';
import { useHasLargeText } from '../../hooks/useHasLargeText';

export function FilterEntryField({ list }: { list: FilterList }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const hasLargeText = useHasLargeText();
  const form = useForm({
    resolver: zodResolver(filterEntryFormSchema),
    defaultValues: { domains: '' },
  });
  const addition = useRouterMutation(addFilterDomains, {
    showsErrorInline: true,
    successMessage: t('family.filters.added'),
    onSuccess: () => form.reset(),
  });

  function submitForm() {
    if (!isOffline && !addition.isPending) {
      void form.handleSubmit(({ domains }) => addition.mutate({ list, domains }))();
    }
  }

  const addAction = { label: t('common.add'), isDisabled: isOffline, onPress: submitForm };

  return (
    <>
      <FormField
        {...VERBATIM_INPUT}
        form={form}
        name="domains"
        label={t(`family.filters.${list}.field`)}
        placeholder={t('family.filters.placeholder')}
        hint={t(`family.filters.${list}.hint`)}
        error={
          addition.isError && addition.variables.list === list
            ? describeError(t, addition.error)
            : undefined
        }
        icon="link"
        inputMode="url"
        enterKeyHint="done"
        readOnly={addition.isPending}
        onChange={addition.reset}
        onSubmitEditing={submitForm}
        control={
          hasLargeText ? (
            <IconButton {...addAction} icon="add" color="primary" />
          ) : (
            <ActionButton {...addAction} variant="text" isLoading={addition.isPending} />
          )
        }
      />
      <FormExitGuard isDirty={form.formState.isDirty} />
    </>
  );
}
