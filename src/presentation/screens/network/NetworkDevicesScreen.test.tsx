import { screen } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  pressControl,
  pullToRefresh,
  renderApp,
} from '../../../../dev/testing/render-app';
import { startTestApp, type TestApp } from '../../../../dev/testing/test-app';
import { waitUntil } from '../../../../dev/testing/wait-until';
import { ListRow } from '../../components/ListRow';

/** Shows the phone at 240 kbit/s and Mia’s tablet at 4.2 Mbit/s. */
async function renderDevices({ app, router }: TestApp) {
  router.calls.clear();
  router.hosts.entries = router.hosts.entries.slice(0, 2);
  // Keeps the time plan of Mia’s profile from blocking her tablet.
  router.hosts.getAccess = () => ({});
  router.internet.traffic.getLoadFactor = () => 1;
  await renderApp(app);
  await pressControl('tab', 'Network');
  await pressButton('Search devices');
}

/** React creates a new props object each time that the row renders. */
function getRowProps(title: string): unknown {
  return screen.UNSAFE_getAllByType(ListRow).findLast(row => row.props.title === title)!.props;
}

test('a rate update renders only the row whose rate changed', async () => {
  const context = await startTestApp();
  await renderDevices(context);
  await screen.findByLabelText(/^Pixel 9, Online, This phone · WiFi 5 GHz, Download 240 kbit\/s/);
  const previousProps = getRowProps('Pixel 9');

  context.router.hosts.getByName('Mia’s tablet').downloadRate = 1_000_000;
  await pullToRefresh();
  await screen.findByLabelText(/^Mia’s tablet.*Download 8.0 Mbit\/s/);

  expect(getRowProps('Pixel 9') === previousProps).toBe(true);
});

test('shows the totals and the reason on a router without rates per device', async () => {
  await renderDevices(await startTestApp({ profile: '7490' }));

  expect(await screen.findByText(/Rates per device need FRITZ!OS 8/)).toBeOnTheScreen();
  expect(await screen.findByLabelText('Download 4.4 Mbit/s')).toBeOnTheScreen();
});

test('says how to get rates for a device that the router does not record', async () => {
  const context = await startTestApp();
  context.router.hosts.getByName('Pixel 9').isMonitored = false;
  await renderDevices(context);

  await pressButton(/^Pixel 9/);

  expect(
    await screen.findByText(/records rates only for devices that you select/),
  ).toBeOnTheScreen();
});

test('says that a search matches no device', async () => {
  await renderDevices(await startTestApp());

  await fillField('Name or address', 'toaster');

  expect(await screen.findByText('No device has this name or address.')).toBeOnTheScreen();
});

test('shows the empty state for an empty host list', async () => {
  const context = await startTestApp();
  context.router.hosts.entries = [];

  await renderDevices(context);

  expect(await screen.findByText('No devices yet')).toBeOnTheScreen();
});

test('keeps the devices when a refresh returns another document', async () => {
  const context = await startTestApp();
  await renderDevices(context);
  await screen.findByText('Pixel 9');

  context.router.faults.inject('/devicehostlist.lua', 'unexpectedDocument');
  await pullToRefresh();

  expect(await screen.findByText(/does not understand/)).toBeOnTheScreen();
  expect(screen.getByText('Pixel 9')).toBeOnTheScreen();
});

describe('polling of rates', () => {
  beforeEach(() =>
    jest.useFakeTimers({
      advanceTimers: true,
      doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance'],
    }),
  );
  afterEach(() => jest.useRealTimers());

  /** Returns the names of the rate queries that start to fetch within the next poll interval. */
  async function listPolledRateQueries({ app: { queryClient } }: TestApp): Promise<string[]> {
    await waitUntil(() => queryClient.isFetching() === 0);
    jest.advanceTimersByTime(5000);
    const queries = queryClient.getQueryCache().findAll({ fetchStatus: 'fetching' });
    return queries
      .map(query => String(query.queryKey[1]))
      .filter(name => name.endsWith('-traffic'))
      .sort();
  }

  async function renderRates() {
    const context = await startTestApp();
    await renderDevices(context);
    await screen.findByText('↓ 240 kbit/s');
    return context;
  }

  test('runs while the screen is visible', async () => {
    const context = await renderRates();

    expect(await listPolledRateQueries(context)).toEqual(['device-traffic', 'total-traffic']);
  });

  test('stops while the app is in the background', async () => {
    const context = await renderRates();

    context.platform.lifecycle.setForeground(false);

    expect(await listPolledRateQueries(context)).toEqual([]);
  });

  test('stops on another tab', async () => {
    const context = await renderRates();

    await pressButton('Back');
    await pressControl('tab', /Calls/);

    expect(await listPolledRateQueries(context)).toEqual([]);
  });
});
