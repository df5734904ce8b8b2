import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listLastDialedCalls } from '../../../domain/dialing/redial';
import { ActionButton } from '../../components/ActionButton';
import { Icon } from '../../components/Icon';
import { InitialsAvatar } from '../../components/InitialsAvatar';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionTitle } from '../../components/SectionTitle';
import { StackScreen } from '../../components/StackScreen';
import { useCallerName } from '../../hooks/useCallerName';
import { useCalls } from '../../hooks/useCalls';
import { useFormat } from '../../hooks/useFormat';
import { useRegion } from '../../hooks/useRegion';
import { CallOptionsSheet } from './CallOptionsSheet';
import { NumberField, useNumberForm } from './NumberField';

function LastDialedSection({ onSelect }: { onSelect: (number: string) => void }) {
  const { t } = useTranslation();
  const { formatPhoneNumber } = useFormat();
  const getCallerName = useCallerName();
  const calls = useCalls();
  const region = useRegion();
  const lastCalls = useMemo(() => listLastDialedCalls(calls ?? [], region), [calls, region]);

  if (lastCalls.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('dialing.number.lastDialed')} />
      <RowGroup>
        {lastCalls.map(call => {
          const name = getCallerName(call.number) ?? call.name;
          return (
            <ListRow
              key={call.id}
              leading={<InitialsAvatar name={name} />}
              title={name ?? formatPhoneNumber(call.number)}
              subtitle={name && formatPhoneNumber(call.number)}
              trailingIcon={<Icon name="call" size={22} />}
              onPress={() => onSelect(call.number)}
            />
          );
        })}
      </RowGroup>
    </>
  );
}

export function DialNumberScreen() {
  const { t } = useTranslation();
  const getCallerName = useCallerName();
  const form = useNumberForm();
  const [numberToCall, setNumberToCall] = useState<string>();
  const submitForm = () => void form.handleSubmit(({ number }) => setNumberToCall(number))();

  return (
    <StackScreen
      title={t('dialing.number.title')}
      hidesConnectionBanner
      footer={<ActionButton icon="call" label={t('dialing.number.call')} onPress={submitForm} />}
    >
      <ScrollContent>
        <NumberField
          form={form}
          label={t('dialing.number.label')}
          autoFocus
          onSubmitEditing={submitForm}
        />
        <LastDialedSection onSelect={setNumberToCall} />
      </ScrollContent>
      {numberToCall !== undefined && (
        <CallOptionsSheet
          number={numberToCall}
          name={getCallerName(numberToCall)}
          onClose={() => setNumberToCall(undefined)}
        />
      )}
    </StackScreen>
  );
}
