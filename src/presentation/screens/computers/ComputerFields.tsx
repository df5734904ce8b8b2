import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatWithMask } from 'react-native-mask-input';
import { DEFAULT_AGENT_PORT } from '../../../domain/computers/agent';
import {
  computerFormSchema,
  type ComputerSettings,
} from '../../../domain/computers/computer-forms';
import { FormField } from '../../components/FormField';
import { SectionTitle } from '../../components/SectionTitle';
import { VERBATIM_INPUT } from '../../components/TextField';

const MAC_PLACEHOLDER = '00:00:00:00:00:00';
const MAC_MASK = [...MAC_PLACEHOLDER].map(character => (character === ':' ? ':' : /[\da-f]/i));
const PARTIAL_MAC = /^\s*([\da-f][\s:.-]*){1,12}$/i;

// The mask would cut other text down to a valid but wrong address, so that is left to validation.
function applyMacMask(text: string): string {
  return PARTIAL_MAC.test(text) ? formatWithMask({ text, mask: MAC_MASK }).masked : text;
}

export function useComputerForm({
  name = '',
  mac = '',
  ip = '',
  agentPort = DEFAULT_AGENT_PORT,
}: Partial<ComputerSettings> = {}) {
  return useForm({
    resolver: zodResolver(computerFormSchema),
    defaultValues: { name, mac, ip, agentPort: String(agentPort) },
  });
}

export function ComputerFields({ form }: { form: ReturnType<typeof useComputerForm> }) {
  const { t } = useTranslation();
  return (
    <>
      <FormField form={form} name="name" label={t('common.name')} icon="desktop-windows" />
      <FormField
        {...VERBATIM_INPUT}
        form={form}
        name="mac"
        label={t('computers.form.mac')}
        hint={t('computers.form.macHint')}
        placeholder={MAC_PLACEHOLDER}
        icon="settings-ethernet"
        autoCapitalize="characters"
        keyboardType="ascii-capable"
        formatText={applyMacMask}
      />
      <SectionTitle title={t('computers.form.remoteControl')} />
      <FormField
        {...VERBATIM_INPUT}
        form={form}
        name="ip"
        label={t('computers.form.ip')}
        hint={t('computers.form.ipHint')}
        icon="lan"
        inputMode="url"
      />
      <FormField
        form={form}
        name="agentPort"
        label={t('computers.form.agentPort')}
        icon="tag"
        inputMode="numeric"
      />
    </>
  );
}
