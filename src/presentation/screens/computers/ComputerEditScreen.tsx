import { useTranslation } from 'react-i18next';
import type { ComputerSettings } from '../../../domain/computers/computer-forms';
import {
  deleteComputer,
  updateComputer,
} from '../../../infrastructure/services/computers/computers.service';
import { DestructiveRow } from '../../components/DestructiveRow';
import { FormScreen } from '../../components/FormScreen';
import { useAppMutation } from '../../hooks/useAppMutation';
import type { ScreenProps } from '../../navigation/routes';
import { ComputerFields, useComputerForm } from './ComputerFields';
import { useComputer } from './useComputers';

export function ComputerEditScreen({ navigation, route }: ScreenProps<'ComputerEdit'>) {
  const { t } = useTranslation();
  const computer = useComputer(route.params.computerId);
  const form = useComputerForm(computer);
  const save = useAppMutation(
    (app, settings: ComputerSettings) => updateComputer(app, computer, () => settings),
    { showsErrorInline: true },
  );
  const deletion = useAppMutation(app => deleteComputer(app, computer));

  return (
    <FormScreen
      title={t('computers.editComputer')}
      worksOffline
      submitButton={{
        isLoading: save.isPending,
        onPress: form.handleSubmit(settings => save.mutate(settings)),
      }}
      error={save.error}
      isDirty={form.formState.isDirty}
      isComplete={save.isSuccess || deletion.isSuccess}
      onComplete={() => (deletion.isSuccess ? navigation.popToTop() : navigation.goBack())}
    >
      <ComputerFields form={form} />
      <DestructiveRow
        label={t('computers.delete.computer.action')}
        title={t('common.deleteNamed', { name: computer.name })}
        message={t('computers.delete.computer.message')}
        onConfirm={deletion.mutate}
      />
    </FormScreen>
  );
}
