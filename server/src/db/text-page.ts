import type { Page } from '@taste-archive/contract';

/** Most pages are sent on unread, so their items stay the JSON that PostgreSQL wrote until asked for. */
export class TextPage<Item> implements Page<Item> {
  declare readonly items: Item[];
  readonly nextCursor: string | null;
  readonly #text: string;
  #parsed?: Item[];

  // One getter for all pages: a closure for each would keep its text until a full collection.
  static readonly #itemsProperty = {
    enumerable: true,
    get(this: TextPage<unknown>): unknown[] {
      return (this.#parsed ??= JSON.parse(this.#text) as unknown[]);
    },
  };

  constructor(itemsText: string, nextCursor: string | null) {
    this.#text = itemsText;
    this.nextCursor = nextCursor;
    // A property of its own, so that a page can be spread like any other object.
    Object.defineProperty(this, 'items', TextPage.#itemsProperty);
  }

  /** JSON.stringify, which costs nothing for a page that has not been read. */
  static stringify(reply: unknown): string {
    return reply instanceof TextPage && !reply.#parsed
      ? `{"items":${reply.#text},"nextCursor":${JSON.stringify(reply.nextCursor)}}`
      : JSON.stringify(reply);
  }
}
