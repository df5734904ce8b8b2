import type { AgentAction, OperatingSystem } from '../src/domain/computers/agent';
import type { ProgramCommand } from './executor';

/** Relative to the working directory, so that no argument list has a variable part. */
export const SCREENSHOT_FILE = 'screenshot.png';

/** The alternative commands of each supported action, in order of preference. */
type ActionCommands = Partial<Record<AgentAction, ProgramCommand[]>>;

function createPowerShellCommand(...statements: string[]): ProgramCommand {
  const script = ["$ErrorActionPreference = 'Stop'", ...statements].join('; ');
  return ['powershell.exe', '-NoProfile', '-NonInteractive', '-Command', script];
}

const WINDOWS_COMMANDS: ActionCommands = {
  lock: [['rundll32.exe', 'user32.dll,LockWorkStation']],
  logOff: [['shutdown.exe', '/l']],
  // `rundll32 powrprof.dll,SetSuspendState` would hibernate wherever hibernation is enabled.
  sleep: [
    createPowerShellCommand(
      'Add-Type -AssemblyName System.Windows.Forms',
      "if (-not [Windows.Forms.Application]::SetSuspendState('Suspend', $false, $false)) { exit 1 }",
    ),
  ],
  hibernate: [['shutdown.exe', '/h']],
  // A delay above 0 implies /f, which closes applications without letting them save.
  restart: [['shutdown.exe', '/r', '/t', '0']],
  shutDown: [['shutdown.exe', '/s', '/t', '0']],
  screenshot: [
    createPowerShellCommand(
      // Without DPI awareness, a scaled display is captured only in part.
      `Add-Type -Namespace Native -Name Dpi -MemberDefinition '[DllImport("user32.dll")] public static extern bool SetProcessDPIAware();'`,
      '[void][Native.Dpi]::SetProcessDPIAware()',
      'Add-Type -AssemblyName System.Windows.Forms, System.Drawing',
      '$bounds = [Windows.Forms.SystemInformation]::VirtualScreen',
      '$bitmap = [Drawing.Bitmap]::new($bounds.Width, $bounds.Height)',
      '[Drawing.Graphics]::FromImage($bitmap).CopyFromScreen($bounds.Location, [Drawing.Point]::Empty, $bounds.Size)',
      `$bitmap.Save('${SCREENSHOT_FILE}', [Drawing.Imaging.ImageFormat]::Png)`,
    ),
  ],
};

// macOS has no command that hibernates.
const MACOS_COMMANDS: ActionCommands = {
  lock: [
    [
      'osascript',
      '-e',
      'tell application "System Events" to keystroke "q" using {control down, command down}',
    ],
  ],
  // This Apple event logs out without the confirmation dialog.
  logOff: [['osascript', '-e', 'tell application "loginwindow" to «event aevtrlgo»']],
  sleep: [['pmset', 'sleepnow']],
  restart: [['osascript', '-e', 'tell application "System Events" to restart']],
  shutDown: [['osascript', '-e', 'tell application "System Events" to shut down']],
  screenshot: [['screencapture', '-x', '-t', 'png', SCREENSHOT_FILE]],
};

// The session `auto` is the caller's own, or for a user service that user's graphical session.
const LINUX_COMMANDS: ActionCommands = {
  lock: [['loginctl', 'lock-session', 'auto']],
  logOff: [['loginctl', 'terminate-session', 'auto']],
  sleep: [['systemctl', 'suspend']],
  hibernate: [['systemctl', 'hibernate']],
  restart: [['systemctl', 'reboot']],
  shutDown: [['systemctl', 'poweroff']],
  screenshot: [
    ['gnome-screenshot', '--file', SCREENSHOT_FILE],
    ['spectacle', '--background', '--nonotify', '--fullscreen', '--output', SCREENSHOT_FILE],
    ['grim', SCREENSHOT_FILE],
    ['scrot', SCREENSHOT_FILE],
    ['import', '-window', 'root', SCREENSHOT_FILE],
  ],
};

export const ACTION_COMMANDS: Record<OperatingSystem, ActionCommands> = {
  windows: WINDOWS_COMMANDS,
  macos: MACOS_COMMANDS,
  linux: LINUX_COMMANDS,
};
