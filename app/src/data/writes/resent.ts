/**
 * Sending an id again gives back what the first try made. If only that try's reply was lost, and
 * the draft has changed since, the server now holds something older than what was sent.
 */
export const isFromEarlierTry = <Fields extends object>(
  made: NoInfer<Fields>,
  sent: Fields,
): boolean => Object.entries(sent).some(([field, value]) => made[field as keyof Fields] !== value);
