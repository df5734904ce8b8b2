import { useTranslation } from 'react-i18next';
import { faxNumbersQuery } from '../../../infrastructure/queries/fax.query';
import { regionQuery } from '../../../infrastructure/queries/region.query';
import { EmptyView } from '../../components/EmptyView';
import { FormScreen } from '../../components/FormScreen';
import { QueryContent } from '../../components/QueryContent';
import { SelectField } from '../../components/SelectField';
import { useFormat } from '../../hooks/useFormat';
import { useRouterQuery } from '../../hooks/useRouterQuery';
import { DraftPagesSection } from './DraftPagesSection';
import { RecipientField } from './RecipientField';
import { useFaxComposer } from './useFaxComposer';

export function FaxComposeScreen() {
  const { t } = useTranslation();
  const { formatPhoneNumber } = useFormat();
  const numbersQuery = useRouterQuery(faxNumbersQuery);
  // The area code decides how a number is dialled, and the Calls tab may not have fetched it yet.
  useRouterQuery(regionQuery);
  const sendingNumbers = numbersQuery.data ?? [];
  const composer = useFaxComposer(sendingNumbers);
  const pageCount = composer.pages.length;

  const renderUnavailable = () => (
    <EmptyView
      icon="fax"
      title={t('fax.compose.unavailable')}
      message={t('errors.faxNotSetUp')}
      action={{ label: t('common.retry'), onPress: () => void numbersQuery.refetch() }}
    />
  );
  const renderForm = () => (
    <>
      <RecipientField form={composer.form} />
      <SelectField
        icon="call"
        label={t('fax.compose.from')}
        options={sendingNumbers.map(value => ({ value, label: formatPhoneNumber(value) }))}
        selectedValue={composer.ownNumber}
        onSelect={composer.setOwnNumber}
      />
      <DraftPagesSection composer={composer} />
    </>
  );

  return (
    <FormScreen
      title={t('fax.compose.title')}
      submitButton={{
        icon: 'send',
        label: t('fax.compose.sendPages', { count: pageCount }),
        isDisabled: composer.isBusy,
        onPress: composer.sendFax,
      }}
      hidesFooter={sendingNumbers.length === 0}
      error={composer.addingError}
      progressLabel={composer.progress && t('fax.compose.preparing', composer.progress)}
      isDirty={composer.form.formState.isDirty || pageCount > 0}
      isComplete={composer.isQueued}
    >
      <QueryContent query={numbersQuery} rowCount={2}>
        {sendingNumbers.length > 0 ? renderForm : renderUnavailable}
      </QueryContent>
    </FormScreen>
  );
}
