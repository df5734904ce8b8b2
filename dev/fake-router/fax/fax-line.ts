export interface FaxUpload {
  destination: string;
  source: string;
  sff: Buffer;
}

const STATUS_TEXTS = ['UNAVAILABLE', 'READY', 'PREPARE', 'CONNECTING', 'CONNECTED', 'REPORT'];
const RECIPIENT_BUSY = 0x3491;
const LOCAL_ABORT = 0x3319;

function createStatus(status: number, progress = 0, reason = 0) {
  return { status, status_text: `FAXSEND_${STATUS_TEXTS[status]}`, progress, reason };
}

/** The router's one fax line. Each status request advances a transmission by one step. */
export class FakeFaxLine {
  readonly uploads: FaxUpload[] = [];
  /** The percentages that a transmission reports between connecting and its result. */
  progressSteps: number[];
  /** Holds a transmission at the step before its result. */
  isPaused = false;
  /** How many status requests after an upload still show the previous result. */
  startDelayCount = 0;
  private nextReason = 0;
  /** The first is the current status. The last stays until the next upload. */
  private statuses = [createStatus(1)];

  constructor(osVersion: number) {
    // From FRITZ!OS 8.25, the progress is 100 during the whole transmission.
    this.progressSteps = osVersion >= 8.25 ? [100, 100] : [35, 80];
  }

  get isBusy(): boolean {
    return this.statuses.length > 1;
  }

  failNextFax(reason = RECIPIENT_BUSY): void {
    this.nextReason = reason;
  }

  /** A real router does not validate the file. It dials, and the transmission then fails. */
  start(upload: FaxUpload): void {
    const isSff = upload.sff.toString('latin1', 0, 4) === 'Sfff';
    const reason = isSff ? this.nextReason : LOCAL_ABORT;
    const [previousResult = createStatus(1)] = this.statuses;
    this.uploads.push(upload);
    this.nextReason = 0;
    this.statuses = [
      ...Array.from({ length: this.startDelayCount }, () => previousResult),
      createStatus(3),
      ...(reason === 0 ? this.progressSteps.map(percent => createStatus(4, percent)) : []),
      createStatus(reason === 0 ? 5 : 1, 0, reason),
    ];
  }

  readStatus() {
    const [status] = this.statuses;
    if (this.statuses.length > (this.isPaused ? 2 : 1)) {
      this.statuses.shift();
    }
    return status;
  }
}
