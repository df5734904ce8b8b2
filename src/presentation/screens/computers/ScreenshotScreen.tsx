import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../../../i18n/describe-error';
import { captureScreenshot } from '../../../infrastructure/services/computers/agent.service';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { EmptyView } from '../../components/EmptyView';
import { IconButton } from '../../components/IconButton';
import { ProgressLabel } from '../../components/ProgressLabel';
import { ScrollContent } from '../../components/ScrollContent';
import { StackScreen } from '../../components/StackScreen';
import { SPACING } from '../../constants/theme';
import { useAppMutation } from '../../hooks/useAppMutation';
import { joinDetails, useFormat } from '../../hooks/useFormat';
import type { ScreenProps } from '../../navigation/routes';
import { useComputer } from './useComputers';
import { ZoomableImage } from './ZoomableImage';

export function ScreenshotScreen({ route }: ScreenProps<'ComputerScreenshot'>) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const computer = useComputer(route.params.computerId);
  // A mutation, because the screen must be captured only when the user asks for it.
  const {
    data: screenshot,
    error,
    isPending,
    mutate: startCapture,
  } = useAppMutation(app => captureScreenshot(app, computer), { showsErrorInline: true });
  const share = useAppMutation(({ platform }, uri: string) =>
    platform.shareSheet.shareFile({ uri, mimeType: 'image/png' }),
  );

  useEffect(() => startCapture(), [startCapture]);

  return (
    <StackScreen
      title={t('computers.actions.screenshot.label')}
      hidesConnectionBanner
      action={
        <IconButton
          icon="refresh"
          label={t('computers.screenshot.retake')}
          isDisabled={isPending}
          onPress={startCapture}
        />
      }
      footer={
        screenshot && (
          <ActionButton
            icon="share"
            label={t('common.share')}
            isLoading={share.isPending}
            onPress={() => share.mutate(screenshot.uri)}
          />
        )
      }
    >
      {isPending && (
        <View style={styles.progress}>
          <ProgressLabel label={t('computers.screenshot.capturing')} />
        </View>
      )}
      {error && (
        <ScrollContent>
          <EmptyView
            icon="desktop-access-disabled"
            tone="error"
            title={t('computers.screenshot.failed')}
            message={describeError(t, error)}
            action={{ label: t('common.retry'), onPress: startCapture }}
          />
        </ScrollContent>
      )}
      {screenshot && (
        <View style={styles.viewer}>
          <ZoomableImage
            uri={screenshot.uri}
            size={screenshot.size}
            label={t('computers.screenshot.image', { name: computer.name })}
          />
          <AppText variant="detail" color="onHero" isCentered style={styles.caption}>
            {joinDetails(computer.name, formatTimestamp(screenshot.capturedAt))}
          </AppText>
        </View>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  viewer: { flex: 1, marginBottom: SPACING.sm, backgroundColor: 'black' },
  caption: { padding: SPACING.gap },
});
