import { listComputerCandidates } from './computer-candidates';

const DEVICES = [
  { name: 'Camera', mac: '02:00:00:00:00:01', ip: '192.168.178.33', iconClass: 'camera' },
  { name: 'Work laptop', mac: '02:00:00:00:00:02', ip: '192.168.178.26', iconClass: 'laptop' },
  { name: 'büro-pc', mac: '02:00:00:00:00:0A', ip: '192.168.178.30', iconClass: 'computer' },
  { name: 'VPN client', mac: '', ip: '192.168.178.201', iconClass: 'generic' },
] as const;

function listNames(addedMacs: string[], query: string): string[] {
  return listComputerCandidates([...DEVICES], addedMacs, query).map(({ name }) => name);
}

test('lists the devices that have a MAC address, computers first', () => {
  expect(listNames([], '')).toEqual(['büro-pc', 'Work laptop', 'Camera']);
});

test('leaves out a computer that is already added', () => {
  expect(listNames(['02:00:00:00:00:02'], '')).toEqual(['büro-pc', 'Camera']);
});

test.each(['BURO', '178.30', '00:0a'])('finds a device by %j', query => {
  expect(listNames([], query)).toEqual(['büro-pc']);
});
