import { addSeconds, type Clock } from '../../src/clock.js';

export class FakeClock implements Clock {
  private now = new Date('2026-03-14T12:00:00.000Z');

  getNow(): Date {
    return this.now;
  }

  advanceMinutes(minutes: number): void {
    this.now = addSeconds(this.now, minutes * 60);
  }
}
