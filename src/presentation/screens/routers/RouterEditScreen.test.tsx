import { screen } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../dev/testing/render-app';
import { startTestApp } from '../../../../dev/testing/test-app';

async function renderEditScreen() {
  const context = await startTestApp();
  context.router.calls.clear();
  await renderApp(context.app);
  await pressControl('tab', 'More');
  await pressButton(/Routers/);
  await pressButton(/FRITZ!OS 8.20/);
  return context;
}

test('saves a pasted remote URL as host and port', async () => {
  const { app, routerId } = await renderEditScreen();

  await fillField('Remote address', ' https://ABC.myfritz.example:41234/ ');
  await pressButton('Save');
  await screen.findByText('Router saved');

  expect(app.routers.getRouter(routerId)).toMatchObject({
    remoteHost: 'abc.myfritz.example',
    remotePort: 41234,
  });
});

test('asks before unsaved input is discarded', async () => {
  await renderEditScreen();

  await fillField('Name', 'Cottage');
  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
