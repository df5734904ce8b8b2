import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TICKET_MINUTES } from '../../../domain/parental-control/ticket';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { RADIUS, SPACING } from '../../constants/theme';
import { useAppMutation } from '../../hooks/useAppMutation';
import { createThemedStyles } from '../../hooks/useTheme';

export function TicketSheet({ code, onClose }: { code: string; onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const sharing = useAppMutation(({ platform }) =>
    platform.shareSheet.shareText(t('family.tickets.shareText', { code, minutes: TICKET_MINUTES })),
  );

  return (
    <BottomSheet
      icon="local-activity"
      tone="warning"
      title={t('family.tickets.sheetTitle', { minutes: TICKET_MINUTES })}
      message={t('family.tickets.instructions')}
      onClose={onClose}
    >
      <View style={styles.frame}>
        <AppText
          variant="display"
          color="primary"
          isCentered
          selectable
          maxFontSizeMultiplier={1.5}
          style={styles.code}
        >
          {code}
        </AppText>
      </View>
      <ActionButton icon="share" label={t('family.tickets.share')} onPress={sharing.mutate} />
      <ActionButton variant="tinted" label={t('common.close')} onPress={onClose} />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(theme => ({
  frame: {
    padding: SPACING.md,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: theme.border,
    borderRadius: RADIUS.md,
  },
  code: { letterSpacing: 6 },
}));
