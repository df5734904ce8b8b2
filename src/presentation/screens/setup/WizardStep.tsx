import { useNavigation } from '@react-navigation/native';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton, type LabeledAction } from '../../components/ActionButton';
import { AppMark } from '../../components/AppMark';
import { AppText } from '../../components/AppText';
import { BackButton } from '../../components/BackButton';
import { ErrorNotice } from '../../components/NoticeCard';
import { ProgressBar } from '../../components/ProgressBar';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScrollContent } from '../../components/ScrollContent';
import { SPACING } from '../../constants/theme';

const STEP_COUNT = 5;

interface WizardStepProps {
  step: number;
  title: string;
  message: string;
  action: LabeledAction;
  /** Stands above the button, where the keyboard cannot cover it. */
  error?: unknown;
}

export function WizardStep({
  step,
  title,
  message,
  action,
  error,
  children,
}: PropsWithChildren<WizardStepProps>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [canGoBack] = useState(() => navigation.canGoBack());
  const stepLabel = t('setup.step', { step, stepCount: STEP_COUNT });

  const header = (
    <View style={styles.header}>
      {canGoBack && <BackButton />}
      <View style={styles.progress}>
        <ProgressBar label={stepLabel} fraction={step / STEP_COUNT} />
      </View>
      <AppText variant="detail" color="secondaryText" aria-hidden>
        {stepLabel}
      </AppText>
    </View>
  );

  const footer = (
    <>
      <ErrorNotice error={error} />
      <ActionButton {...action} />
    </>
  );

  return (
    <ScreenFrame header={header} footer={footer}>
      <ScrollContent keepsEndVisible={Boolean(error)}>
        {step === 1 && <AppMark />}
        <View style={styles.heading}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          <AppText color="secondaryText">{message}</AppText>
        </View>
        {children}
      </ScrollContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
  },
  progress: { flex: 1, marginLeft: SPACING.sm, marginRight: SPACING.gap },
  heading: { marginTop: SPACING.sm, marginBottom: SPACING.xs, gap: 6 },
});
