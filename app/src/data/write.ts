import type { Route } from '@taste-archive/contract';
import { explainOffline, isOnline } from '@/device/online';
import { showToast } from '@/device/toast';
import { queryClient, refresh } from './cache';
import type { RequestError } from './request-error';

export type Outcome<Reply = unknown> = Promise<
  { ok: true; reply: Reply } | { ok: false; fields?: Record<string, string> }
>;

interface Optimistic {
  /** Writes to one target are sent in turn, so that fast taps end right. */
  target: string;
  /** Puts the wanted state in the cache. It must be safe to repeat. */
  show: () => void;
  undo: () => void;
}

interface Write<Reply> {
  send: () => Promise<Reply>;
  optimistic?: Optimistic;
  onDone?: (reply: Reply) => unknown;
  /** The reads that it outdates. */
  outdates?: readonly Route[] | 'everything';
  /** A form shows refused fields itself, so they get no toast. */
  inForm?: boolean;
  /** What to say, and offer again, when the server could not do it. */
  retry?: { message: string; onPress: () => unknown };
}

type Change = Optimistic & { sent: Promise<unknown> };

/** The changes on screen that a reply now under way may not know of, oldest first. */
const changes = new Set<Change>();

queryClient.getQueryCache().subscribe((event) => {
  const isReply =
    event.type === 'updated' && event.action.type === 'success' && !event.action.manual;
  if (isReply) changes.forEach(({ show }) => show());
});

const changesTo = (target: string): Change[] =>
  [...changes].filter((change) => change.target === target);

const readsUnderWay = (): Promise<unknown> =>
  Promise.allSettled(
    queryClient
      .getQueryCache()
      .findAll({ fetchStatus: 'fetching' })
      .flatMap(({ promise }) => promise ?? []),
  );

async function sendOptimistically<Reply>(
  send: () => Promise<Reply>,
  optimistic: Optimistic,
): Promise<Reply> {
  const turn = changesTo(optimistic.target).at(-1)?.sent ?? Promise.resolve();
  const change = { ...optimistic, sent: turn.then(send, send) };
  changes.add(change);
  change.show();
  try {
    const reply = await change.sent;
    void readsUnderWay().then(() => changes.delete(change));
    return reply;
  } catch (error) {
    const queue = changesTo(change.target);
    const next = queue[queue.indexOf(change) + 1];
    changes.delete(change);
    // Should the next write fail too, it must go back to before this one.
    if (next) next.undo = change.undo;
    else change.undo();
    throw error;
  }
}

/** Every write goes through here, for the offline refusal, the optimistic change, rollback and the toast. */
export async function write<Reply>({
  send,
  optimistic,
  onDone,
  outdates = [],
  inForm,
  retry,
}: Write<Reply>): Outcome<Reply> {
  if (!isOnline()) {
    explainOffline();
    return { ok: false };
  }
  try {
    const reply = await (optimistic ? sendOptimistically(send, optimistic) : send());
    await onDone?.(reply);
    void refresh(outdates);
    return { ok: true, reply };
  } catch (error) {
    const { code, message, fields, isGone } = error as RequestError;
    if (retry && code === 'unavailable')
      showToast(retry.message, { label: 'Retry', onPress: retry.onPress });
    else if (!(inForm && fields)) showToast(message);
    // It has gone since it was loaded, so it must leave the screen too.
    if (isGone) void refresh('everything');
    return { ok: false, fields };
  }
}
