import { AppRegistry } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';
import type { WidgetContent } from '../../domain/widgets/widget-content';
import { createI18n } from '../../i18n/create-i18n';
import { registerWidgetTask } from '../../infrastructure/native/android-widgets';
import { createExampleContents } from '../screens/widgets/example-contents';
import { createTapProps } from './click-props';
import { renderWidget } from './WidgetLayout';

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

/** Runs the task that was registered last, as Android does. */
function runHeadlessTask(data: object): Promise<void> {
  const [, getTask] = registerHeadlessTask.mock.lastCall!;
  return getTask()(data);
}

/** Rejects for a layout that the library cannot convert, such as one with a hook or a fragment. */
function convertLayout(content: WidgetContent, height: number): Promise<void> {
  registerWidgetTaskHandler(props =>
    Promise.resolve(props.renderWidget(renderWidget(content, { width: 300, height }))),
  );
  return runHeadlessTask({ widgetAction: 'WIDGET_UPDATE' });
}

test.each([
  ['device', 150],
  ['device', 220],
  ['switch', 150],
  ['switch', 220],
  ['deviceList', 220],
  ['calls', 100],
] as const)('the library converts the %s widget at a height of %d', async (kind, height) => {
  const contents = createExampleContents(await createI18n('en'), true);

  await expect(convertLayout(contents[kind], height)).resolves.toBeUndefined();
});

test('the library converts a message', async () => {
  const content: WidgetContent = {
    layout: 'message',
    title: 'Not set up',
    message: 'Add it again.',
  };

  await expect(convertLayout(content, 150)).resolves.toBeUndefined();
});

test('the tap of a drawn control reaches the widget task', async () => {
  const task = jest.fn(() => Promise.resolve());
  registerWidgetTask(task);
  const { clickAction, clickActionData } = createTapProps(
    { type: 'target', itemIndex: 2, target: 21.5 },
    'Warmer',
  );

  await runHeadlessTask({
    widgetAction: 'WIDGET_CLICK',
    widgetName: 'DeviceListWidget',
    widgetId: 7,
    clickAction,
    clickActionData: JSON.stringify(clickActionData),
  });

  expect(task).toHaveBeenCalledWith(
    { id: 7, kind: 'deviceList' },
    { type: 'tap', tap: { type: 'target', itemIndex: 2, target: 21.5 } },
  );
});
