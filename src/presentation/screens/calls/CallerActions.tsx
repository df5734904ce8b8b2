import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CallerDirectory } from '../../../domain/phonebook/caller-directory';
import { ActionTile, ActionTileRow } from '../../components/ActionTile';
import { useIsOffline } from '../../hooks/useConnectionState';
import { useDialing } from '../../hooks/useDialing';
import { useAppNavigation } from '../../navigation/routes';
import { SaveNumberSheet } from '../phonebook/SaveNumberSheet';
import { useUnblocking } from '../phonebook/useUnblocking';

/** Calling needs no router, so it also works offline. A withheld number allows no action. */
export function CallerActions({
  number,
  directory,
}: {
  number: string;
  directory: CallerDirectory;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { callDirectly, callThrough } = useDialing();
  const isOffline = useIsOffline();
  const unblocking = useUnblocking();
  const [isSaving, setIsSaving] = useState(false);
  const contact = directory.findContact(number)?.contact;
  const blockRule = directory.findBlockRule(number);
  const isWithheld = number === '';

  return (
    <ActionTileRow>
      <ActionTile
        icon="call"
        tone="success"
        label={t('caller.actions.callBack')}
        isDisabled={isWithheld}
        onPress={() => callDirectly(number)}
      />
      <ActionTile
        icon="dialpad"
        label={t('caller.actions.callThrough')}
        isDisabled={isWithheld}
        onPress={() => callThrough(number)}
      />
      {contact ? (
        <ActionTile
          icon="person"
          tone="warning"
          label={t('phonebook.contact.title')}
          onPress={() => navigation.navigate('Contact', { contactId: contact.id }, { pop: true })}
        />
      ) : (
        <ActionTile
          icon="person-add"
          tone="warning"
          label={t('caller.actions.save')}
          isDisabled={isWithheld || isOffline}
          onPress={() => setIsSaving(true)}
        />
      )}
      {blockRule ? (
        <ActionTile
          icon="lock-open"
          tone="neutral"
          label={t('blockList.unblock.action')}
          isDisabled={unblocking.isDisabled}
          onPress={() => unblocking.requestUnblock(blockRule)}
        />
      ) : (
        <ActionTile
          icon="block"
          tone="error"
          label={t('caller.actions.block')}
          isDisabled={isWithheld || isOffline}
          onPress={() => navigation.navigate('BlockNumber', { number })}
        />
      )}
      {isSaving && <SaveNumberSheet number={number} onClose={() => setIsSaving(false)} />}
      {unblocking.confirmationSheet}
    </ActionTileRow>
  );
}
