import { useTranslation } from 'react-i18next';
import { faxNumbersQuery } from '../../../infrastructure/queries/fax.query';
import { regionQuery } from '../../../infrastructure/queries/region.query';
import { ActionButton } from '../../components/ActionButton';
import { EmptyView } from '../../components/EmptyView';
import { FormExitGuard } from '../../components/FormExitGuard';
import { ErrorNotice } from '../../components/NoticeCard';
import { ProgressLabel } from '../../components/ProgressLabel';
import { QueryContent } from '../../components/QueryContent';
import { ScrollContent } from '../../components/ScrollContent';
import { SelectField } from '../../components/SelectField';
import { StackScreen } from '../../components/StackScreen';
import { useIsOffline } from '../../hooks/useConnectionState';
import { useFormat } from '../../hooks/useFormat';
import { useRouterQuery } from '../../hooks/useRouterQuery';
import { DraftPagesSection } from './DraftPagesSection';
import { RecipientField } from './RecipientField';
import { useFaxComposer, type FaxComposer } from './useFaxComposer';
import { formatPageCount } from './useFaxTexts';

/** Progress and errors stand here, so that they are in view however many pages there are. */
function ComposeFooter({ composer }: { composer: FaxComposer }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const pageCount = composer.pages.length;
  return (
    <>
      <ErrorNotice error={composer.addingError} />
      {composer.progress && <ProgressLabel label={t('fax.compose.preparing', composer.progress)} />}
      <ActionButton
        icon="send"
        label={
          pageCount === 0
            ? t('fax.compose.send')
            : t('fax.compose.sendPages', { pages: formatPageCount(t, pageCount) })
        }
        isDisabled={isOffline || composer.isBusy}
        onPress={composer.sendFax}
      />
    </>
  );
}

export function FaxComposeScreen() {
  const { t } = useTranslation();
  const { formatPhoneNumber } = useFormat();
  const numbersQuery = useRouterQuery(faxNumbersQuery);
  // The area code decides how a number is dialled, and the Calls tab may not have fetched it yet.
  useRouterQuery(regionQuery);
  const sendingNumbers = numbersQuery.data ?? [];
  const composer = useFaxComposer(sendingNumbers);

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
    <StackScreen
      title={t('fax.compose.title')}
      footer={sendingNumbers.length > 0 && <ComposeFooter composer={composer} />}
    >
      <ScrollContent>
        <QueryContent query={numbersQuery} rowCount={2}>
          {sendingNumbers.length > 0 ? renderForm : renderUnavailable}
        </QueryContent>
      </ScrollContent>
      <FormExitGuard
        isDirty={composer.form.formState.isDirty || composer.pages.length > 0}
        isSaved={composer.isQueued}
      />
    </StackScreen>
  );
}
