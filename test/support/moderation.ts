/** A moderator, with the steps of the Moderation screen. */
export async function staff(world) {
  const moderator = await world.moderator();

  async function reportsOn({ id }, state = 'open') {
    const reports = await moderator.readAll('GET /moderation/reports', { query: { state } });
    return reports.filter(({ targetId }) => targetId === id);
  }

  const decide = ({ id }, action) =>
    moderator.call('POST /moderation/reports/:id', { params: { id }, body: { action } });

  return {
    ...moderator,
    reportsOn,
    decide,
    /** Resolves to the report through which it was hidden. */
    async hide(targetType, target, reporter = moderator) {
      await reporter.report(targetType, target);
      const [report] = await reportsOn(target);
      await decide(report, 'hide');
      return report;
    },
    merge: (duplicate, kept) =>
      moderator.call('POST /moderation/merges', {
        body: { duplicateId: duplicate.id, keptId: kept.id },
      }),
    async logOf({ id }) {
      const log = await moderator.readAll('GET /moderation/log');
      return log.filter(({ targetId }) => targetId === id).reverse();
    },
  };
}
