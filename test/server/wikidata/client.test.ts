import { expect, onTestFinished, test } from 'vitest';
import { connectToWikidata } from '../../../server/src/admin/wikidata/client';
import { listSlice } from '../../../server/src/admin/wikidata/slices';
import { entity, startWikidata, time } from '../../support/wikidata';

const FILMS = [
  entity('Q1', 'One', { P31: 'Q11424', P577: time('+2000-12-31'), sitelinks: 10 }),
  entity('Q2', 'Two', { P31: 'Q11424', P577: time('+2000-00-00', 9), sitelinks: 11 }),
  entity('Q3', 'Three', { P31: 'Q11424', P577: time('+2001-01-01'), sitelinks: 10 }),
];
const SLICE = { classId: 'Q11424', dateProperty: 'P577', years: [2000, 2002], sitelinks: [10, 12] };

/** Each fault meets one request, in turn. */
async function connectThrough(...faults) {
  const { sparqlUrl, apiUrl, requests, close } = await startWikidata(FILMS, {
    interfere: (_, response) => faults.shift()?.(response),
  });
  onTestFinished(close);
  const wikidata = connectToWikidata({ sparqlUrl, apiUrl, contact: 'operator@example.test' });
  return {
    requests,
    read: async (...ids) => (await wikidata.items(ids, 'labels')).map(([id]) => id),
    list: async () => (await listSlice(wikidata, (_, ask) => ask(), SLICE)).sort(),
  };
}

const status = (code, headers?) => (response) => response.writeHead(code, headers).end();
const refusal = (error, headers?) => (response) =>
  response.writeHead(200, headers).end(JSON.stringify({ error }));

test.each([
  ['429', status(429, { 'retry-after': 1 })],
  ['maxlag', refusal({ code: 'maxlag', info: 'Lagged.' }, { 'retry-after': 1 })],
])('after %s it waits as long as it is told', async (_, fault) => {
  const { read, requests } = await connectThrough(fault);
  expect(await read('Q1')).toEqual(['Q1']);
  expect(requests).toMatchObject([{ maxlag: '5' }, { maxlag: '5' }]);
  expect(requests[1].at - requests[0].at).toBeGreaterThanOrEqual(1000);
});

test('being told to wait many times is no failure', async () => {
  const { list } = await connectThrough(...Array(10).fill(status(429, { 'retry-after': 0 })));
  expect(await list()).toEqual(['Q1', 'Q2', 'Q3']);
});

test.each([
  ['a server error', status(502)],
  ['a lost connection', (response) => response.destroy()],
  ['half a reply', (response) => response.end('{"entities":{')],
])('a request is sent again after %s', async (_, fault) => {
  const { read } = await connectThrough(fault);
  expect(await read('Q1')).toEqual(['Q1']);
});

test('an id that is refused does not cost the others', async () => {
  const { read } = await connectThrough(refusal({ code: 'no-such-entity', info: '?', id: 'Q0' }));
  expect(await read('Q0', 'Q1')).toEqual(['Q1']);
});

test("any other refusal stops the build, in Wikidata's words", async () => {
  const { read } = await connectThrough(refusal({ code: 'blocked', info: 'You are blocked.' }));
  await expect(read('Q1')).rejects.toThrow('refused: You are blocked.');
});

test('the address of some other service is named', async () => {
  const { list } = await connectThrough((response) => response.end('{}'));
  await expect(list()).rejects.toThrow('/sparql does not answer as Wikidata does');
});

test('a slow query is halved by year, then by sitelinks, and loses no work', async () => {
  const breaksOff = (response) => response.end('{"results":{"bindings":[TimeoutException');
  const { list, requests } = await connectThrough(status(504), breaksOff);
  expect(await list()).toEqual(['Q1', 'Q2', 'Q3']);
  expect(new Set(requests.map(({ query }) => query)).size).toBe(5);
});

test('a query that cannot be halved any more stops the build', async () => {
  const { list } = await connectThrough(...Array(3).fill(status(500)));
  await expect(list()).rejects.toThrow('even the smallest query');
});
