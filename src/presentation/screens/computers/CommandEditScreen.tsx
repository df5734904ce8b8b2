import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { commandFormSchema, type CommandSettings } from '../../../domain/computers/computer-forms';
import {
  addCommand,
  deleteCommand,
  updateCommand,
} from '../../../infrastructure/services/computers/computers.service';
import { DestructiveRow } from '../../components/DestructiveRow';
import { FormField } from '../../components/FormField';
import { FormScreen } from '../../components/FormScreen';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { VERBATIM_INPUT } from '../../components/TextField';
import { useAppMutation } from '../../hooks/useAppMutation';
import type { ScreenProps } from '../../navigation/routes';
import { useComputer } from './useComputers';

const NEW_COMMAND: CommandSettings = { name: '', commandLine: '', needsConfirmation: true };

export function CommandEditScreen({ navigation, route }: ScreenProps<'ComputerCommandEdit'>) {
  const { computerId, commandId } = route.params;
  const { t } = useTranslation();
  const computer = useComputer(computerId);
  const command = computer.commands.find(({ id }) => id === commandId);
  const form = useForm({
    resolver: zodResolver(commandFormSchema),
    defaultValues: command ?? NEW_COMMAND,
  });
  const confirmation = useController({ control: form.control, name: 'needsConfirmation' }).field;
  const save = useAppMutation(
    (app, settings: CommandSettings) =>
      commandId
        ? updateCommand(app, computer, commandId, settings)
        : addCommand(app, computer, settings),
    { showsErrorInline: true },
  );
  const deletion = useAppMutation((app, id: string) => deleteCommand(app, computer, id));

  return (
    <FormScreen
      title={t(commandId ? 'computers.commands.edit' : 'computers.commands.add')}
      worksOffline
      submitButton={{
        isLoading: save.isPending,
        onPress: form.handleSubmit(settings => save.mutate(settings)),
      }}
      error={save.error}
      isDirty={form.formState.isDirty}
      isComplete={save.isSuccess || deletion.isSuccess}
      onComplete={() =>
        deletion.isSuccess ? navigation.popTo('Computer', { computerId }) : navigation.goBack()
      }
    >
      <FormField form={form} name="name" label={t('common.name')} icon="label" />
      <FormField
        {...VERBATIM_INPUT}
        form={form}
        name="commandLine"
        label={t('computers.commands.commandLine')}
        hint={t('computers.commands.commandLineHint')}
        icon="terminal"
        // iOS's default keyboard turns quotes and double hyphens into typographic ones.
        keyboardType="ascii-capable"
      />
      <RowGroup>
        <SwitchRow
          icon="help-outline"
          title={t('computers.commands.needsConfirmation')}
          isOn={confirmation.value}
          onChange={confirmation.onChange}
        />
      </RowGroup>
      {command && (
        <DestructiveRow
          label={t('computers.delete.command.action')}
          title={t('common.deleteNamed', { name: command.name })}
          message={t('computers.delete.command.message')}
          onConfirm={() => deletion.mutate(command.id)}
        />
      )}
    </FormScreen>
  );
}
