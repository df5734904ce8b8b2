import { useTranslation } from 'react-i18next';
import type { Fax } from '../../../domain/fax/fax';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { StatusBadge } from '../../components/StatusBadge';
import { SwipeToDelete } from '../../components/SwipeToDelete';
import { useFormat } from '../../hooks/useFormat';
import { useAppNavigation } from '../../navigation/routes';
import { FaxJobDetails } from './FaxJobDetails';
import { FaxStatusIcon } from './FaxStatusIcon';
import { useFaxTexts } from './useFaxTexts';

export function FaxRow({ fax, onRemove }: { fax: Fax; onRemove: (faxId: string) => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { party, summary } = useFaxTexts(fax);
  const time = useFormat().formatTime(fax.date);
  const unreadLabel = !fax.isRead && t('fax.unread');

  return (
    <>
      <SwipeToDelete
        itemId={fax.id}
        isDisabled={fax.status === 'sending'}
        onDelete={() => onRemove(fax.id)}
      >
        <ListRow
          accessibilityLabel={[party, unreadLabel, summary, time].filter(Boolean).join(', ')}
          leading={<FaxStatusIcon status={fax.status} />}
          title={party}
          subtitle={summary}
          maxLineCount={1}
          trailing={
            <>
              {unreadLabel && <StatusBadge label={unreadLabel} tone="primary" />}
              <AppText variant="detail" color="secondaryText">
                {time}
              </AppText>
            </>
          }
          onPress={() => navigation.navigate('FaxViewer', { faxId: fax.id })}
        />
      </SwipeToDelete>
      <FaxJobDetails fax={fax} />
    </>
  );
}
