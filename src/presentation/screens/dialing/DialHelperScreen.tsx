import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DialHelper } from '../../../domain/dialing/dial-helper';
import {
  cancelHomePhoneCall,
  dialHelperQuery,
  placeHomePhoneCall,
} from '../../../infrastructure/queries/dial-helper.query';
import { ActionButton } from '../../components/ActionButton';
import { BottomSheet } from '../../components/BottomSheet';
import { EmptyView } from '../../components/EmptyView';
import { HeaderCard } from '../../components/HeaderCard';
import { IconBadge } from '../../components/IconBadge';
import { InitialsAvatar } from '../../components/InitialsAvatar';
import { NoticeCard } from '../../components/NoticeCard';
import { OptionRow } from '../../components/OptionRow';
import { QueryContent } from '../../components/QueryContent';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionTitle } from '../../components/SectionTitle';
import { StackScreen } from '../../components/StackScreen';
import { useRouterMutation } from '../../hooks/useAppMutation';
import { useIsOffline } from '../../hooks/useConnectionState';
import { useFormat } from '../../hooks/useFormat';
import { useRouterQuery } from '../../hooks/useRouterQuery';
import type { ScreenProps } from '../../navigation/routes';

export function DialHelperScreen({ navigation, route }: ScreenProps<'DialHelper'>) {
  const { number, name } = route.params;
  const { t } = useTranslation();
  const formattedNumber = useFormat().formatPhoneNumber(number);
  const isOffline = useIsOffline();
  const query = useRouterQuery(dialHelperQuery);
  const [chosenPhoneId, setChosenPhoneId] = useState<string>();
  const phone = query.data?.phones.find(
    ({ id }) => id === (chosenPhoneId ?? query.data.selectedPhoneId),
  );
  const call = useRouterMutation(placeHomePhoneCall);
  const cancellation = useRouterMutation(cancelHomePhoneCall, {
    successMessage: t('dialing.helper.cancelled'),
    onSuccess: call.reset,
  });

  function renderPhones({ phones, selectedPhoneId }: DialHelper) {
    if (phones.length === 0) {
      return (
        <EmptyView
          icon="phone-disabled"
          title={t('dialing.helper.empty.title')}
          message={t('dialing.helper.empty.message')}
        />
      );
    }
    return (
      <>
        <SectionTitle title={t('dialing.helper.phones')} />
        {phones.map(option => (
          <OptionRow
            key={option.id}
            leading={<IconBadge name={option.kind === 'cordless' ? 'settings-remote' : 'phone'} />}
            title={option.name}
            subtitle={t(`dialing.helper.kinds.${option.kind}`)}
            isSelected={option === phone}
            isDisabled={call.isPending}
            onPress={() => setChosenPhoneId(option.id)}
          />
        ))}
        {phone && phone.id !== selectedPhoneId && (
          <NoticeCard message={t('dialing.helper.changeNeedsConfirmation')} />
        )}
      </>
    );
  }

  return (
    <StackScreen
      title={t('dialing.helper.title')}
      footer={
        <ActionButton
          icon="ring-volume"
          label={t('dialing.helper.dial')}
          isDisabled={!phone || isOffline}
          isLoading={call.isPending}
          onPress={() => phone && call.mutate({ phoneId: phone.id, number })}
        />
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <HeaderCard
          leading={<InitialsAvatar name={name} size={56} />}
          title={name || formattedNumber}
          subtitle={name && formattedNumber}
        />
        <QueryContent query={query} rowCount={3}>
          {renderPhones}
        </QueryContent>
      </ScrollContent>
      {call.isSuccess && (
        <BottomSheet
          icon="ring-volume"
          tone="success"
          title={t('dialing.helper.dialing.title')}
          message={t('dialing.helper.dialing.message', { phone: phone?.name })}
          onClose={call.reset}
        >
          <ActionButton label={t('common.done')} onPress={() => navigation.goBack()} />
          <ActionButton
            label={t('dialing.helper.cancel')}
            variant="tinted"
            tone="error"
            isLoading={cancellation.isPending}
            onPress={cancellation.mutate}
          />
        </BottomSheet>
      )}
    </StackScreen>
  );
}
