import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseTypedNumber } from '../../../domain/phone-number';
import { createBlockFormSchema } from '../../../domain/phonebook/block-rule';
import { blockListQuery, blockNumber } from '../../../infrastructure/queries/block-list.query';
import { FormField } from '../../components/FormField';
import { FormScreen } from '../../components/FormScreen';
import { NoticeCard } from '../../components/NoticeCard';
import { QueryPlaceholder } from '../../components/QueryContent';
import { VERBATIM_INPUT } from '../../components/TextField';
import { useRouterMutation } from '../../hooks/useAppMutation';
import { useCallerDirectory } from '../../hooks/useCallerDirectory';
import { useFormat } from '../../hooks/useFormat';
import { useRegion } from '../../hooks/useRegion';
import { useRouterQuery } from '../../hooks/useRouterQuery';
import type { ScreenProps } from '../../navigation/routes';

export function BlockNumberScreen({ route }: ScreenProps<'BlockNumber'>) {
  const { number } = route.params;
  const { t } = useTranslation();
  const { formatPhoneNumber } = useFormat();
  const directory = useCallerDirectory();
  const query = useRouterQuery(blockListQuery);
  const form = useForm({
    resolver: zodResolver(createBlockFormSchema(useRegion())),
    defaultValues: { number: number ? formatPhoneNumber(number) : '', reason: '' },
  });
  const blocking = useRouterMutation(blockNumber, {
    successMessage: t('blockList.form.done'),
    showsErrorInline: true,
  });
  const typedNumber = useWatch({ control: form.control, name: 'number' });
  const contact = directory.findContact(parseTypedNumber(typedNumber) ?? '')?.contact;

  return (
    <FormScreen
      title={t('blockList.add')}
      submitButton={{
        label: t('blockList.form.submit'),
        tone: 'error',
        isLoading: blocking.isPending,
        onPress: form.handleSubmit(fields => blocking.mutate(fields)),
      }}
      hidesFooter={!query.data}
      error={blocking.error}
      isDirty={form.formState.isDirty}
      isComplete={blocking.isSuccess}
    >
      {query.data ? (
        <>
          <FormField
            {...VERBATIM_INPUT}
            form={form}
            name="number"
            label={t('blockList.form.number')}
            hint={t('blockList.form.numberHint')}
            icon="call"
            inputMode="tel"
            autoFocus={!number}
          />
          {contact && (
            <NoticeCard
              icon="contacts"
              tone="warning"
              message={t('blockList.form.contactWarning', { name: contact.name })}
            />
          )}
          <FormField form={form} name="reason" label={t('blockList.form.reason')} icon="notes" />
        </>
      ) : (
        <QueryPlaceholder query={query} rowCount={2} />
      )}
    </FormScreen>
  );
}
