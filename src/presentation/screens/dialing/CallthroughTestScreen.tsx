import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { confirmWithholding } from '../../../infrastructure/services/dialing/callthrough.service';
import { placeCallthroughCall } from '../../../infrastructure/services/dialing/dialing.service';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { NoticeCard } from '../../components/NoticeCard';
import { RowGroup } from '../../components/RowGroup';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionTitle } from '../../components/SectionTitle';
import { SettingsRow } from '../../components/SettingsRow';
import { StackScreen } from '../../components/StackScreen';
import { useAppMutation, useRouterMutation } from '../../hooks/useAppMutation';
import { useCallthroughConfig } from '../../hooks/useCallthroughConfig';
import type { ScreenProps } from '../../navigation/routes';
import { NumberField, useNumberForm } from './NumberField';

/** Places one call with the number withheld, and turns "unknown" on only if that worked. */
export function CallthroughTestScreen({ navigation }: ScreenProps<'CallthroughTest'>) {
  const { t } = useTranslation();
  const config = useCallthroughConfig();
  const form = useNumberForm();
  const [result, setResult] = useState<'pending' | 'shown' | 'noRing'>();
  const testCall = useAppMutation(placeCallthroughCall, { onSuccess: () => setResult('pending') });
  const confirmation = useRouterMutation(confirmWithholding, {
    successMessage: t('dialing.test.confirmed'),
    onSuccess: () => navigation.goBack(),
  });

  const startTestCall = form.handleSubmit(({ number }) => {
    Keyboard.dismiss();
    if (config) {
      testCall.mutate({ config: { ...config, showLandline: false }, number });
    }
  });

  return (
    <StackScreen
      title={t('dialing.test.title')}
      hidesConnectionBanner
      footer={
        <ActionButton
          icon="call"
          label={t(result ? 'dialing.test.repeat' : 'dialing.test.start')}
          isLoading={testCall.isPending}
          onPress={() => void startTestCall()}
        />
      }
    >
      <ScrollContent>
        <AppText color="secondaryText">{t('dialing.test.introduction')}</AppText>
        <NumberField
          form={form}
          label={t('dialing.test.number')}
          hint={t('dialing.test.numberHint')}
        />
        {result === 'pending' && (
          <>
            <SectionTitle title={t('dialing.test.question')} />
            <RowGroup>
              <SettingsRow
                icon="visibility-off"
                tone="success"
                title={t('dialing.test.results.withheld')}
                isDisabled={confirmation.isPending}
                onPress={confirmation.mutate}
              />
              <SettingsRow
                icon="visibility"
                tone="warning"
                title={t('dialing.test.results.shown')}
                onPress={() => setResult('shown')}
              />
              <SettingsRow
                icon="phone-disabled"
                tone="neutral"
                title={t('dialing.test.results.noRing')}
                onPress={() => setResult('noRing')}
              />
            </RowGroup>
          </>
        )}
        {result && result !== 'pending' && (
          <>
            <NoticeCard tone="warning" message={t(`dialing.test.advice.${result}`)} />
            <ActionButton
              variant="text"
              label={t('dialing.test.editSettings')}
              onPress={() => navigation.replace('Callthrough')}
            />
          </>
        )}
      </ScrollContent>
    </StackScreen>
  );
}
