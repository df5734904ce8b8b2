const POOL_SIZE = 10;

interface FakeTicket {
  code: string;
  status: 'unmarked' | 'marked' | 'invalid';
}

export class FakeTickets {
  entries: FakeTicket[] = [];
  private codeCount = 0;

  constructor() {
    this.replaceAll();
  }

  /** The codes look random, and are the same in every run. */
  replaceAll(): void {
    this.entries = Array.from({ length: POOL_SIZE }, () => {
      this.codeCount += 1;
      return { code: String(100_000 + ((this.codeCount * 382_913) % 900_000)), status: 'unmarked' };
    });
  }

  /** Returns undefined when no unmarked ticket is left. */
  markNext(): string | undefined {
    const ticket = this.entries.find(({ status }) => status === 'unmarked');
    if (ticket) {
      ticket.status = 'marked';
    }
    return ticket?.code;
  }

  redeemTicket(...codes: string[]): void {
    for (const ticket of this.entries.filter(({ code }) => codes.includes(code))) {
      ticket.status = 'invalid';
    }
  }

  redeemAll(): void {
    this.redeemTicket(...this.entries.map(({ code }) => code));
  }
}
