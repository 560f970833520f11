export class FakeClock {
  private now: Date;

  constructor(timestamp: string) {
    this.setNow(timestamp);
  }

  getNow() {
    return this.now;
  }

  /** A timestamp without an offset is in the local time zone. */
  setNow(timestamp: string) {
    this.now = new Date(timestamp);
  }
}
