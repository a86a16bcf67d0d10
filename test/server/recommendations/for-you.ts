/** Five signals that lead to no work of these tests. */
export const UNUSED_GENRES = ['reggae', 'afrobeat', 'self help', 'travel', 'essays'];

export const forYou = (member, type?) => member.call('GET /recommendations', { query: { type } });

export const offeredIds = async (member, type?) =>
  (await forYou(member, type)).works.map(({ work }) => work.id);

export const reasonFor = async (member, { id }, type?) =>
  (await forYou(member, type)).works.find(({ work }) => work.id === id)?.reason;

export const dismiss = (member, { id }) =>
  member.call('PUT /dismissals/:workId', { params: { workId: id } });

export const undismiss = (member, { id }) =>
  member.call('DELETE /dismissals/:workId', { params: { workId: id } });
