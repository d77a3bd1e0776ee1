/** A date and time as typed, with no zone: `2027-03-28T02:30`. It follows the phone on travel. */
export type WallTime = string;

/** A moment that is the same everywhere, as ISO text in UTC. */
export type Instant = string;

/** `HH:mm` on a 24-hour clock. */
export type TimeOfDay = string;

/** A due time or a fixed moment. `new Date` reads both, and an instant ends in `Z`. */
export type Moment = WallTime | Instant;
