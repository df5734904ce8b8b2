import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { commandFormSchema, type CommandSettings } from '../../../domain/computers/computer-forms';
import {
  addCommand,
  deleteCommand,
  updateCommand,
} from '../../../infrastructure/services/computers.service';
import { ActionButton } from '../../components/ActionButton';
import { FormExitGuard } from '../../components/FormExitGuard';
import { FormField } from '../../components/FormField';
import { RowGroup } from '../../components/RowGroup';
import { ScrollContent } from '../../components/ScrollContent';
import { SettingsRow } from '../../components/SettingsRow';
import { StackScreen } from '../../components/StackScreen';
import { VERBATIM_INPUT } from '../../components/TextField';
import { ToggleSwitch } from '../../components/ToggleSwitch';
import { useAppMutation } from '../../hooks/useAppMutation';
import type { ScreenProps } from '../../navigation/routes';
import { DeletionRow } from './DeletionRow';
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
  const save = useAppMutation((app, settings: CommandSettings) =>
    commandId
      ? updateCommand(app, computer, commandId, settings)
      : addCommand(app, computer, settings),
  );
  const deletion = useAppMutation((app, id: string) => deleteCommand(app, computer, id));

  // In an effect, so that the exit guard is already released.
  useEffect(() => {
    if (deletion.isSuccess) {
      navigation.popTo('Computer', { computerId });
    }
  }, [computerId, deletion.isSuccess, navigation]);

  return (
    <StackScreen
      title={t(commandId ? 'computers.commands.edit' : 'computers.commands.add')}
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
        <FormField form={form} name="name" label={t('computers.form.name')} icon="label" />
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
          <SettingsRow
            icon="help-outline"
            title={t('computers.commands.needsConfirmation')}
            control={
              <ToggleSwitch
                label={t('computers.commands.needsConfirmation')}
                isOn={confirmation.value}
                onChange={confirmation.onChange}
              />
            }
          />
        </RowGroup>
        {command && (
          <DeletionRow
            subject="command"
            name={command.name}
            onDelete={() => deletion.mutate(command.id)}
          />
        )}
      </ScrollContent>
      <FormExitGuard
        isDirty={form.formState.isDirty && !deletion.isSuccess}
        isSaved={save.isSuccess}
      />
    </StackScreen>
  );
}
