import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { addComputer } from '../../../infrastructure/services/computers.service';
import { ActionButton } from '../../components/ActionButton';
import { FormExitGuard } from '../../components/FormExitGuard';
import { ScrollContent } from '../../components/ScrollContent';
import { StackScreen } from '../../components/StackScreen';
import { useRouterMutation } from '../../hooks/useAppMutation';
import type { ScreenProps } from '../../navigation/routes';
import { ComputerFields, useComputerForm } from './ComputerFields';

export function ComputerAddScreen({ navigation, route }: ScreenProps<'ComputerAdd'>) {
  const { t } = useTranslation();
  const form = useComputerForm(route.params.device);
  const save = useRouterMutation(addComputer);
  const computerId = save.data?.id;

  // The new computer's screen replaces this form and the picker under it.
  useEffect(() => {
    if (computerId) {
      navigation.popToTop();
      navigation.navigate('Computer', { computerId });
    }
  }, [computerId, navigation]);

  return (
    <StackScreen
      title={t('computers.addComputer')}
      hidesConnectionBanner
      footer={
        <ActionButton
          label={t('common.save')}
          isLoading={save.isPending}
          onPress={() => void form.handleSubmit(settings => save.mutate(settings))()}
        />
      }
    >
      <ScrollContent>
        <ComputerFields form={form} />
      </ScrollContent>
      <FormExitGuard isDirty={form.formState.isDirty && !save.isSuccess} isSaved={false} />
    </StackScreen>
  );
}
