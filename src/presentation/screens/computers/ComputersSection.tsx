import { useTranslation } from 'react-i18next';
import type { Computer } from '../../../domain/computers/computer';
import { ActionButton } from '../../components/ActionButton';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { SettingsRow } from '../../components/SettingsRow';
import { useAppNavigation } from '../../navigation/routes';
import { ComputerIcon } from './ComputerIcon';
import { useComputers } from './useComputers';
import { usePowerState } from './usePowerState';

function ComputerRow({ computer }: { computer: Computer }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const power = usePowerState(computer);

  return (
    <ListRow
      leading={<ComputerIcon mac={computer.mac} power={power} size={36} isSquare />}
      title={computer.name}
      subtitle={t(`computers.state.${power.state}`)}
      maxLineCount={2}
      hasChevron={power.state === 'online'}
      control={
        power.state !== 'online' && (
          <ActionButton
            variant="tinted"
            label={t('computers.wake.action')}
            accessibilityLabel={t('computers.wake.actionFor', { name: computer.name })}
            isDisabled={!power.canWake}
            isLoading={power.wake.isPending || power.state === 'waking'}
            onPress={power.wake.mutate}
          />
        )
      }
      onPress={() => navigation.navigate('Computer', { computerId: computer.id })}
    />
  );
}

export function ComputersSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const computers = useComputers();
  const openPicker = () => navigation.navigate('ComputerPicker');
  const addAction = {
    label: t('common.add'),
    accessibilityLabel: t('computers.addComputer'),
    onPress: openPicker,
  };

  return (
    <>
      <SectionTitle
        title={t('computers.title')}
        variant="label"
        action={computers.length > 0 ? addAction : undefined}
      />
      <RowGroup>
        {computers.map(computer => (
          <ComputerRow key={computer.id} computer={computer} />
        ))}
        {computers.length === 0 && (
          <SettingsRow
            icon="add-to-queue"
            title={t('computers.addComputer')}
            subtitle={t('computers.addHint')}
            onPress={openPicker}
          />
        )}
      </RowGroup>
    </>
  );
}
