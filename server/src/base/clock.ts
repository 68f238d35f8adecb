export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export interface MovableClock extends Clock {
  moveTo(moment: Date): void;
}

/** Stands still between moves. */
export function stoppedClock(start: Date): MovableClock {
  let time = start.getTime();
  return {
    now: () => new Date(time),
    moveTo: (moment) => (time = moment.getTime()),
  };
}

/** Runs at the usual speed from wherever it was last moved to. */
export function runningClock(start: Date): MovableClock {
  let offset = start.getTime() - Date.now();
  return {
    now: () => new Date(Date.now() + offset),
    moveTo: (moment) => (offset = moment.getTime() - Date.now()),
  };
}
