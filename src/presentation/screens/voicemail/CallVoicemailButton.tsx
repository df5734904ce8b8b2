import { useTranslation } from 'react-i18next';
import type { CallEntry } from '../../../domain/calls/call';
import { voicemailQuery } from '../../../infrastructure/queries/voicemail.query';
import { IconButton } from '../../components/IconButton';
import { useFormat } from '../../hooks/useFormat';
import { useCachedRouterData } from '../../hooks/useRouterQuery';
import { useAppNavigation } from '../../navigation/routes';

function PlayMessageButton({ voicemailId }: { voicemailId: string }) {
  const { t } = useTranslation();
  const { formatPhoneNumber } = useFormat();
  const navigation = useAppNavigation();
  const message = useCachedRouterData(voicemailQuery)?.messages.find(
    ({ id }) => id === voicemailId,
  );

  if (!message) {
    return null;
  }
  return (
    <IconButton
      icon="play-arrow"
      label={t('voicemail.playFrom', { caller: message.name ?? formatPhoneNumber(message.number) })}
      isTinted
      onPress={() => navigation.navigate('Voicemail', { voicemailId, shouldPlay: true })}
    />
  );
}

/** Plays the call's message while the router has it. A call without one subscribes to nothing. */
export function CallVoicemailButton({ call }: { call: CallEntry }) {
  return call.voicemailId ? <PlayMessageButton voicemailId={call.voicemailId} /> : null;
}
