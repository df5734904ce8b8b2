import { useNavigation } from '@react-navigation/native';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton, type LabeledAction } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScrollContent } from '../../components/ScrollContent';
import { SPACING } from '../../constants/theme';
import { AppMark } from './AppMark';

const STEP_COUNT = 5;

interface WizardStepProps {
  step: number;
  title: string;
  message: string;
  action: LabeledAction;
}

export function WizardStep({
  step,
  title,
  message,
  action,
  children,
}: PropsWithChildren<WizardStepProps>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [canGoBack] = useState(() => navigation.canGoBack());
  const stepLabel = t('setup.step', { step, stepCount: STEP_COUNT });

  const header = (
    <View style={styles.header}>
      {canGoBack && (
        <IconButton
          icon="arrow-back-ios-new"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={styles.progress}>
        <ProgressBar label={stepLabel} fraction={step / STEP_COUNT} />
      </View>
      <AppText variant="detail" color="secondaryText" aria-hidden>
        {stepLabel}
      </AppText>
    </View>
  );

  return (
    <ScreenFrame header={header} footer={<ActionButton {...action} />}>
      <ScrollContent>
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
