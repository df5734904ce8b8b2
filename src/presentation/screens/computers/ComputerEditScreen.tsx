import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { ComputerSettings } from '../../../domain/computers/computer-forms';
import { deleteComputer, updateComputer } from '../../../infrastructure/services/computers.service';
import { ActionButton } from '../../components/ActionButton';
import { FormExitGuard } from '../../components/FormExitGuard';
import { ScrollContent } from '../../components/ScrollContent';
import { StackScreen } from '../../components/StackScreen';
import { useAppMutation } from '../../hooks/useAppMutation';
import type { ScreenProps } from '../../navigation/routes';
import { ComputerFields, useComputerForm } from './ComputerFields';
import { DeletionRow } from './DeletionRow';
import { useComputer } from './useComputers';

export function ComputerEditScreen({ navigation, route }: ScreenProps<'ComputerEdit'>) {
  const { t } = useTranslation();
  const computer = useComputer(route.params.computerId);
  const form = useComputerForm(computer);
  const save = useAppMutation((app, settings: ComputerSettings) =>
    updateComputer(app, computer, () => settings),
  );
  const deletion = useAppMutation(app => deleteComputer(app, computer));

  // In an effect, so that the exit guard is already released.
  useEffect(() => {
    if (deletion.isSuccess) {
      navigation.popToTop();
    }
  }, [deletion.isSuccess, navigation]);

  return (
    <StackScreen
      title={t('computers.editComputer')}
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
        <DeletionRow subject="computer" name={computer.name} onDelete={deletion.mutate} />
      </ScrollContent>
      <FormExitGuard
        isDirty={form.formState.isDirty && !deletion.isSuccess}
        isSaved={save.isSuccess}
      />
    </StackScreen>
  );
}
