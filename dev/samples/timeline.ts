export interface SettableClock {
  /** `undefined` goes back to real time. */
  set(date: Date | undefined): void;
}

type Act = () => Promise<unknown>;

export interface Timeline {
  /** Plans something for `age` milliseconds ago. */
  at: (age: number, act: Act) => void;
  play: (clock: SettableClock) => Promise<void>;
}

/** The server has one clock, so moments are played in order. The acts of one moment run together. */
export function createTimeline(): Timeline {
  const actsByAge = new Map<number, Act[]>();
  return {
    at: (age, act) => actsByAge.set(age, [...(actsByAge.get(age) ?? []), act]),
    async play(clock) {
      const now = Date.now();
      try {
        for (const [age, acts] of [...actsByAge].sort(([a], [b]) => b - a)) {
          clock.set(new Date(now - age));
          await Promise.all(acts.map((act) => act()));
        }
      } finally {
        clock.set(undefined);
      }
    },
  };
}
