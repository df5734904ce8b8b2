import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useApp } from '../../hooks/useApp';
import { useAppMutation } from '../../hooks/useAppMutation';
import { ActionButton } from '../ActionButton';
import { BottomSheet } from '../BottomSheet';
import { NoticeCard } from '../NoticeCard';
import { ProgressLabel } from '../ProgressLabel';
import { TextField } from '../TextField';

function TotpForm({ submitCode }: { submitCode: (code: string) => Promise<boolean> }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const code = text.replace(/\D/g, '');
  const submission = useAppMutation(() => submitCode(code));
  return (
    <>
      <TextField
        label={t('connection.secondFactor.totp')}
        icon="pin"
        inputMode="numeric"
        autoComplete="one-time-code"
        value={text}
        error={submission.data === false ? t('connection.secondFactor.wrongTotp') : undefined}
        onChangeText={setText}
      />
      <ActionButton
        label={t('connection.secondFactor.submitTotp')}
        isDisabled={!code}
        isLoading={submission.isPending}
        onPress={submission.mutate}
      />
    </>
  );
}

/** Shows the router's demand for a confirmation, whichever write caused it. */
export function SecondFactorSheet() {
  const { t } = useTranslation();
  const { secondFactor } = useApp();
  const request = useStore(secondFactor, state => state.request);

  useEffect(() => {
    secondFactor.setState({ hasPresenter: true });
    return () => secondFactor.setState({ hasPresenter: false });
  }, [secondFactor]);

  if (!request) {
    return null;
  }
  return (
    <BottomSheet
      icon="touch-app"
      title={t('connection.secondFactor.title')}
      message={t('connection.secondFactor.message')}
      footer={<ActionButton label={t('common.cancel')} variant="tinted" onPress={request.cancel} />}
      onClose={request.cancel}
    >
      {request.canPressButton && (
        <NoticeCard icon="router" tone="primary" message={t('connection.secondFactor.button')} />
      )}
      {request.dialCode ? (
        <NoticeCard
          icon="dialpad"
          tone="primary"
          message={t('connection.secondFactor.dial', { code: request.dialCode })}
        />
      ) : null}
      {request.submitTotpCode && <TotpForm submitCode={request.submitTotpCode} />}
      <ProgressLabel label={t('connection.secondFactor.waiting')} />
    </BottomSheet>
  );
}
