import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Fax } from '../../../domain/fax/fax';
import { enqueueFax } from '../../../infrastructure/services/fax/fax-outbox.service';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ProgressBar } from '../../components/ProgressBar';
import { SPACING } from '../../constants/theme';
import { useAppMutation } from '../../hooks/useAppMutation';
import { useIsOffline } from '../../hooks/useConnectionState';
import { useFaxTexts } from './useFaxTexts';

/** Aligns the details with the texts of the row above. */
const ROW_TEXT_INSET = SPACING.md + 40 + SPACING.gap;

function ResendButton({ fax }: { fax: Fax }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const resending = useAppMutation(enqueueFax);
  const [isConfirming, setIsConfirming] = useState(false);
  const resendFax = () => resending.mutate(fax);

  return (
    <>
      <ActionButton
        variant="tinted"
        icon="replay"
        label={t('fax.resend.action')}
        isDisabled={isOffline}
        onPress={fax.status === 'unknown' ? () => setIsConfirming(true) : resendFax}
        style={styles.button}
      />
      {isConfirming && (
        <ConfirmSheet
          icon="replay"
          tone="warning"
          title={t('fax.resend.title')}
          message={t('fax.resend.message')}
          confirmLabel={t('fax.compose.send')}
          onConfirm={resendFax}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** Under a fax's row: its progress, or why it failed. Nothing for a received or sent fax. */
export function FaxJobDetails({ fax }: { fax: Fax }) {
  const { t } = useTranslation();
  const { explanation } = useFaxTexts(fax);
  if (!explanation) {
    return null;
  }
  return (
    <View style={styles.details}>
      {fax.status === 'sending' && (
        <ProgressBar label={t('fax.statuses.sending')} fraction={(fax.progress ?? 0) / 100} />
      )}
      <AppText variant="detail" color={fax.status === 'failed' ? 'error' : 'secondaryText'}>
        {explanation}
      </AppText>
      {(fax.status === 'failed' || fax.status === 'unknown') && (
        <ResendButton key={fax.id} fax={fax} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    paddingLeft: ROW_TEXT_INSET,
    paddingRight: SPACING.md,
    paddingBottom: SPACING.gap,
    gap: SPACING.sm,
  },
  button: { alignSelf: 'flex-start' },
});
