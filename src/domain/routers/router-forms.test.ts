import { accessFormSchema } from './router-forms';

test('takes the remote port from a pasted URL', () => {
  const form = { name: ' Home ', remoteHost: 'https://ABC.myfritz.net:41234/', remotePort: '443' };

  expect(accessFormSchema.parse(form)).toEqual({
    name: 'Home',
    remoteHost: 'abc.myfritz.net',
    remotePort: 41234,
  });
});

test('treats a blank remote address as none', () => {
  const form = { name: 'Home', remoteHost: '  ', remotePort: '' };

  expect(accessFormSchema.parse(form)).toEqual({
    name: 'Home',
    remoteHost: undefined,
    remotePort: 443,
  });
});

test('names the field that has an invalid port', () => {
  const form = { name: 'Home', remoteHost: '', remotePort: '4 4' };

  expect(accessFormSchema.safeParse(form).error?.issues).toMatchObject([
    { path: ['remotePort'], message: 'validation.port' },
  ]);
});
