import { createCall } from '../../../dev/testing/create-call';
import { findCallVoicemail, type Voicemail } from './voicemail';

const MESSAGE: Voicemail = {
  id: 'message-1',
  machineIndex: 0,
  messageIndex: 1,
  number: '03023125104',
  date: '2027-01-08T09:12:00',
  durationSec: 60,
  heard: false,
  audioPath: '/download.lua?path=/data/tam/rec/rec.0.001',
};

test('matches a call without a recording path by date and number', () => {
  expect(findCallVoicemail(createCall(), [MESSAGE])).toBe(MESSAGE);
});

test.each([{ date: '2027-01-08T09:13:00' }, { number: '' }, { voicemailId: 'message-2' }])(
  'finds no message for a call with %j',
  fields => {
    expect(findCallVoicemail(createCall(fields), [MESSAGE])).toBeUndefined();
  },
);

test('ignores a message without a recording', () => {
  expect(findCallVoicemail(createCall(), [{ ...MESSAGE, audioPath: '' }])).toBeUndefined();
});
