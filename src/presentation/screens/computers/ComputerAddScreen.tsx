import { useTranslation } from 'react-i18next';
import { addComputer } from '../../../infrastructure/services/computers/computers.service';
import { FormScreen } from '../../components/FormScreen';
import { useRouterMutation } from '../../hooks/useAppMutation';
import type { ScreenProps } from '../../navigation/routes';
import { ComputerFields, useComputerForm } from './ComputerFields';

export function ComputerAddScreen({ navigation, route }: ScreenProps<'ComputerAdd'>) {
  const { t } = useTranslation();
  const form = useComputerForm(route.params.device);
  const save = useRouterMutation(addComputer, { showsErrorInline: true });

  // The new computer's screen replaces this form and the picker under it.
  function openComputer(computerId: string) {
    navigation.popToTop();
    navigation.navigate('Computer', { computerId });
  }

  return (
    <FormScreen
      title={t('computers.addComputer')}
      worksOffline
      submitButton={{
        isLoading: save.isPending,
        onPress: form.handleSubmit(settings => save.mutate(settings)),
      }}
      error={save.error}
      isDirty={form.formState.isDirty}
      isComplete={save.isSuccess}
      onComplete={() => save.data && openComputer(save.data.id)}
    >
      <ComputerFields form={form} />
    </FormScreen>
  );
}
