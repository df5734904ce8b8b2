import { formatListDate, formatListDuration, type FakeCallList } from '../call-list';
import { createXmlReply } from '../core/http';
import type { RouterCore } from '../core/router-core';
import { SoapFault } from '../core/soap';
import { renderFields } from '../core/xml';
import type { FakeDownloads } from '../downloads';
import { KNOWN_PARTIES } from '../sample-household';
import { getItemAt, parseBoolean } from '../soap-arguments';
import { FakeVoicemail, type FakeMessage } from './fake-voicemail';

const SERVICE = 'X_AVM-DE_TAM:1';

function renderMessage({ machineIndex, index, isNew, call }: FakeMessage): string {
  return `<Message>${renderFields({
    Index: index,
    Tam: machineIndex,
    Called: call.ownNumber,
    Date: formatListDate(call.date),
    Duration: formatListDuration(call.durationMinutes),
    Inbook: call.name !== '',
    Name: call.name,
    New: isNew,
    Number: call.number,
    Path: call.path,
  })}</Message>`;
}

function installMachineActions({ tr064 }: RouterCore, voicemail: FakeVoicemail): void {
  const getStatus = () => (voicemail.isStorageFull ? 2 : 0);
  const getCapacity = () => (voicemail.isStorageFull ? 0 : 74);

  tr064.addAction(SERVICE, 'GetList', {
    right: 'Phone',
    handleAction() {
      const summary = renderFields({
        TAMRunning: 1,
        Stick: 0,
        Status: getStatus(),
        Capacity: getCapacity(),
      });
      const items = voicemail.machines.map(
        ({ name, isEnabled, isConfigured }, index) =>
          `<Item>${renderFields({ Index: index, Display: isConfigured, Enable: isEnabled, Name: name })}</Item>`,
      );
      return { NewTAMList: `<List>${summary}${items.join('')}</List>` };
    },
  });
  tr064.addAction(SERVICE, 'GetInfo', {
    right: 'Phone',
    inputs: ['NewIndex'],
    handleAction({ NewIndex }) {
      const { name, isEnabled } = getItemAt(voicemail.machines, NewIndex);
      return {
        NewEnable: isEnabled,
        NewName: name,
        NewStatus: getStatus(),
        NewCapacity: getCapacity(),
      };
    },
  });
  tr064.addAction(SERVICE, 'SetEnable', {
    right: 'Phone',
    inputs: ['NewIndex', 'NewEnable'],
    isWrite: true,
    handleAction({ NewIndex, NewEnable }) {
      const machine = getItemAt(voicemail.machines, NewIndex);
      machine.isEnabled = parseBoolean(NewEnable);
      machine.isConfigured ||= machine.isEnabled;
    },
  });
}

function installMessageActions({ tr064 }: RouterCore, voicemail: FakeVoicemail): void {
  function getMessage(args: { NewIndex: string; NewMessageIndex: string }): FakeMessage {
    const message = voicemail.messages.find(
      ({ machineIndex, index }) =>
        String(machineIndex) === args.NewIndex && String(index) === args.NewMessageIndex,
    );
    if (!message) {
      throw new SoapFault(713);
    }
    return message;
  }

  tr064.addAction(SERVICE, 'GetMessageList', {
    right: 'Phone',
    inputs: ['NewIndex'],
    handleAction({ NewIndex }, { request }) {
      const machineIndex = getItemAt([...voicemail.machines.keys()], NewIndex);
      return {
        NewURL: `${request.baseUrl}/tamcalllist.lua?sid=${tr064.createUrlSid()}&tamindex=${machineIndex}`,
      };
    },
  });
  tr064.addDocument('/tamcalllist.lua', ({ fields }) => {
    const messages = voicemail.listMessages(Number(fields.get('tamindex'))).map(renderMessage);
    return createXmlReply(
      `<Root>\n<!-- tam calls:${messages.length} -->\n${messages.join('\n')}</Root>`,
    );
  });
  tr064.addAction(SERVICE, 'MarkMessage', {
    right: 'Phone',
    inputs: ['NewIndex', 'NewMessageIndex', 'NewMarkedAsRead'],
    isWrite: true,
    handleAction(args) {
      getMessage(args).isNew = !parseBoolean(args.NewMarkedAsRead);
    },
  });
  tr064.addAction(SERVICE, 'DeleteMessage', {
    right: 'Phone',
    inputs: ['NewIndex', 'NewMessageIndex'],
    isWrite: true,
    handleAction: args => voicemail.deleteMessage(getMessage(args)),
  });
}

export function installVoicemail(
  core: RouterCore,
  calls: FakeCallList,
  downloads: FakeDownloads,
): FakeVoicemail {
  // The oldest profile records to a USB stick.
  const recordingDirectory =
    core.profile.osVersion < 8 ? '/var/media/ftp/USB Stick/FRITZ/voicebox/rec' : '/data/tam/rec';
  const voicemail = new FakeVoicemail(calls, downloads, recordingDirectory);
  installMachineActions(core, voicemail);
  installMessageActions(core, voicemail);
  core.triggers.set('Add a voicemail', () => voicemail.addMessage(KNOWN_PARTIES.grandma));
  return voicemail;
}
