import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { listUnheard } from '../../../domain/voicemail/voicemail';
import { voicemailQuery } from '../../../infrastructure/queries/voicemail.query';
import { ActionTile } from '../../components/ActionTile';
import { useCalls } from '../../hooks/useCalls';
import { useRouterQuery } from '../../hooks/useRouterQuery';
import { useAppNavigation } from '../../navigation/routes';

export function VoicemailTile() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const calls = useCalls();
  // The call list loads first.
  const { data: mailbox, refetch } = useRouterQuery(voicemailQuery, {
    isEnabled: calls !== undefined,
  });

  // The polled call list reveals a new message, so the message lists need no polling of their own.
  const lastMachineCallId = calls?.find(
    call => call.deviceKind === 'answeringMachine' && call.type === 'missed',
  )?.id;
  useEffect(() => {
    if (lastMachineCallId) {
      void refetch({ cancelRefetch: false });
    }
  }, [lastMachineCallId, refetch]);

  return (
    <ActionTile
      icon="voicemail"
      label={t('voicemail.tile')}
      badgeCount={listUnheard(mailbox?.messages ?? []).length}
      onPress={() => navigation.navigate('Voicemail')}
    />
  );
}
