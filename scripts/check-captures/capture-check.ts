/** Each `*.captures.ts` file of this directory exports a list of these as `CAPTURE_CHECKS`. */
export interface CaptureCheck {
  /** Matches paths relative to the captures directory. */
  pathPattern: RegExp;
  /** Throws when the parser fails or its result is implausible. */
  checkCapture: (text: string, relativePath: string) => void;
}
