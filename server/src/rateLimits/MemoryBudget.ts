import { ApiError } from '../api/ApiError.js';
import { getClientNetwork } from './clientNetwork.js';

const MAX_FRACTION_PER_NETWORK = 0.75;
const RETRY_AFTER_SECONDS = 3;

/** Raises a transfer's reservation to `totalByteCount`, or throws a 503 `ApiError`. */
export type ReserveBytes = (totalByteCount: number) => void;

interface Reservation {
  network: string;
  byteCount: number;
}

/** Bounds the snapshot bytes that the uploads and downloads of this instance hold in memory. */
export class MemoryBudget {
  private readonly reservations = new Set<Reservation>();

  constructor(private readonly maxBytes: number) {}

  /** Releases the bytes that `transfer` reserved when it settles. */
  async runTransfer(
    address: string | undefined,
    transfer: (reserveBytes: ReserveBytes) => Promise<void>,
  ): Promise<void> {
    const reservation = { network: getClientNetwork(address), byteCount: 0 };
    try {
      await transfer((totalByteCount) => this.growReservation(reservation, totalByteCount));
    } finally {
      this.reservations.delete(reservation);
    }
  }

  private growReservation(reservation: Reservation, byteCount: number): void {
    if (byteCount <= reservation.byteCount) return;
    if (byteCount > this.getMaxReservationBytes(reservation)) {
      throw new ApiError('relay_busy', 'Transfers in progress occupy MAX_IN_FLIGHT_BYTES.', {
        retryAfterSeconds: RETRY_AFTER_SECONDS,
      });
    }
    reservation.byteCount = byteCount;
    this.reservations.add(reservation);
  }

  /**
   * Half of the free bytes, so that large transfers never exclude small ones. A sole transfer is
   * always admitted, because its retry would find no more free bytes.
   */
  private getMaxReservationBytes(reservation: Reservation): number {
    const others = [...this.reservations].filter((other) => other !== reservation);
    if (others.length === 0) return Infinity;
    const sameNetwork = others.filter(({ network }) => network === reservation.network);
    const freeBytes = Math.min(
      this.maxBytes - sumBytes(others),
      this.maxBytes * MAX_FRACTION_PER_NETWORK - sumBytes(sameNetwork),
    );
    return freeBytes / 2;
  }
}

function sumBytes(reservations: Reservation[]): number {
  return reservations.reduce((sum, { byteCount }) => sum + byteCount, 0);
}
