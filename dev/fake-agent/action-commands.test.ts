import { existsSync } from 'node:fs';
import type { OperatingSystem, SystemAction } from '../../src/domain/computers/agent';
import { startAgentClient } from '../testing/test-agent';

const POWERSHELL = ['powershell.exe', '-NoProfile', '-NonInteractive', '-Command'];

test.each<[OperatingSystem, SystemAction, string[]]>([
  ['windows', 'lock', ['rundll32.exe', 'user32.dll,LockWorkStation']],
  ['windows', 'logOff', ['shutdown.exe', '/l']],
  [
    'windows',
    'sleep',
    [
      ...POWERSHELL,
      "$ErrorActionPreference = 'Stop'; Add-Type -AssemblyName System.Windows.Forms; if (-not [Windows.Forms.Application]::SetSuspendState('Suspend', $false, $false)) { exit 1 }",
    ],
  ],
  ['windows', 'hibernate', ['shutdown.exe', '/h']],
  ['windows', 'restart', ['shutdown.exe', '/r', '/t', '0']],
  ['windows', 'shutDown', ['shutdown.exe', '/s', '/t', '0']],
  [
    'macos',
    'lock',
    [
      'osascript',
      '-e',
      'tell application "System Events" to keystroke "q" using {control down, command down}',
    ],
  ],
  ['macos', 'logOff', ['osascript', '-e', 'tell application "loginwindow" to «event aevtrlgo»']],
  ['macos', 'sleep', ['pmset', 'sleepnow']],
  ['macos', 'restart', ['osascript', '-e', 'tell application "System Events" to restart']],
  ['macos', 'shutDown', ['osascript', '-e', 'tell application "System Events" to shut down']],
  ['linux', 'lock', ['loginctl', 'lock-session', 'auto']],
  ['linux', 'logOff', ['loginctl', 'terminate-session', 'auto']],
  ['linux', 'sleep', ['systemctl', 'suspend']],
  ['linux', 'hibernate', ['systemctl', 'hibernate']],
  ['linux', 'restart', ['systemctl', 'reboot']],
  ['linux', 'shutDown', ['systemctl', 'poweroff']],
])('on %s, %s runs one fixed argument list', async (operatingSystem, action, expectedCommand) => {
  const { agent, client } = await startAgentClient();
  agent.operatingSystem = operatingSystem;

  await client.runAction(action);

  expect(agent.executor.commands).toEqual([expectedCommand]);
});

test.each<[OperatingSystem, string[]]>([
  [
    'windows',
    [
      ...POWERSHELL,
      `$ErrorActionPreference = 'Stop'; Add-Type -Namespace Native -Name Dpi -MemberDefinition '[DllImport("user32.dll")] public static extern bool SetProcessDPIAware();'; [void][Native.Dpi]::SetProcessDPIAware(); Add-Type -AssemblyName System.Windows.Forms, System.Drawing; $bounds = [Windows.Forms.SystemInformation]::VirtualScreen; $bitmap = [Drawing.Bitmap]::new($bounds.Width, $bounds.Height); [Drawing.Graphics]::FromImage($bitmap).CopyFromScreen($bounds.Location, [Drawing.Point]::Empty, $bounds.Size); $bitmap.Save('screenshot.png', [Drawing.Imaging.ImageFormat]::Png)`,
    ],
  ],
  ['macos', ['screencapture', '-x', '-t', 'png', 'screenshot.png']],
  ['linux', ['gnome-screenshot', '--file', 'screenshot.png']],
])('on %s, a screenshot runs one fixed argument list', async (operatingSystem, expectedCommand) => {
  const { agent, client } = await startAgentClient();
  agent.operatingSystem = operatingSystem;

  await client.fetchScreenshot();

  expect(agent.executor.commands).toEqual([expectedCommand]);
});

test('on linux, a screenshot skips missing programs and continues after a failing one', async () => {
  const { agent, client } = await startAgentClient();
  agent.operatingSystem = 'linux';
  agent.executor.missingPrograms.add('gnome-screenshot').add('spectacle');
  agent.executor.failingPrograms.set('grim', 'failed to create display');

  await client.fetchScreenshot();

  expect(agent.executor.commands).toEqual([
    ['grim', 'screenshot.png'],
    ['scrot', 'screenshot.png'],
  ]);
});

test('leaves no screenshot on the computer', async () => {
  const { agent, client } = await startAgentClient();
  const runProgram = jest.spyOn(agent.executor, 'runProgram');

  await client.fetchScreenshot();

  const [, workingDirectory] = runProgram.mock.calls[0]!;
  expect(workingDirectory).toContain('boxline-agent-');
  expect(existsSync(workingDirectory!)).toBe(false);
});

test.each<[OperatingSystem, string]>([
  ['windows', 'chcp 65001 >nul & echo "Grüße" && exit'],
  ['macos', 'echo "Grüße" && exit'],
  ['linux', 'echo "Grüße" && exit'],
])('on %s, the shell receives a custom command as typed', async (operatingSystem, expectedLine) => {
  const { agent, client } = await startAgentClient();
  agent.operatingSystem = operatingSystem;

  await client.runCommand('echo "Grüße" && exit');

  expect(agent.executor.commands).toEqual([expectedLine]);
});
