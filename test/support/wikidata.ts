import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout } from 'node:timers/promises';
import { mapValues } from 'es-toolkit';
import { Store } from 'oxigraph';

export const time = (text, precision = 11) => ({ time: `${text}T00:00:00Z`, precision });
export const ranked = (rank, value) => ({ ...statement(value), rank });

/** From an id, a text, a time, "somevalue" or "novalue". */
function statement(given) {
  if (given.mainsnak) return given;
  if (/^(some|no)value$/.test(given)) return { rank: 'normal', mainsnak: { snaktype: given } };
  const value = /^Q\d+$/.test(given)
    ? { 'entity-type': 'item', 'numeric-id': Number(given.slice(1)), id: given }
    : given;
  return { rank: 'normal', mainsnak: { snaktype: 'value', datavalue: { value } } };
}

/** An entity as `wbgetentities` writes it. `labels` is an English one, or a map by language. */
export function entity(id, labels, { sitelinks = 30, description, aliases = {}, ...claims } = {}) {
  const term = (value, language) => ({ language, value });
  return {
    type: 'item',
    id,
    labels: mapValues(typeof labels === 'string' ? { en: labels } : labels, term),
    descriptions: description ? { en: term(description, 'en') } : {},
    aliases: mapValues(aliases, (values, language) => values.map((each) => term(each, language))),
    claims: mapValues(claims, (values) => [values].flat().map(statement)),
    sitelinks: Object.fromEntries(
      Array.from({ length: sitelinks }, (_, n) => [`${n}wiki`, { site: `${n}wiki`, title: id }]),
    ),
  };
}

function rdfTerm({ snaktype, datavalue }) {
  if (snaktype === 'somevalue') return '<http://www.wikidata.org/.well-known/genid/unknown>';
  const { id, time } = datavalue?.value ?? {};
  if (time) return `"${time.replace('+', '').replace(/-00(?=[-T])/g, '-01')}"^^xsd:dateTime`;
  return id && `wd:${id}`;
}

/** The entities as the query service holds them, in a real SPARQL engine. */
function graphOf(entities) {
  const triples = entities.flatMap(({ id, claims, sitelinks = {} }) => [
    `wd:${id} <http://wikiba.se/ontology#sitelinks> ${Object.keys(sitelinks).length} .`,
    ...Object.entries(claims).flatMap(([property, statements]) =>
      statements
        .filter(({ rank, mainsnak }) => rank !== 'deprecated' && rdfTerm(mainsnak))
        .map(({ mainsnak }) => `wd:${id} wdt:${property} ${rdfTerm(mainsnak)} .`),
    ),
  ]);
  const graph = new Store();
  graph.load(
    `PREFIX wd: <http://www.wikidata.org/entity/>
    PREFIX wdt: <http://www.wikidata.org/prop/direct/>
    PREFIX xsd: <http://www.w3.org/2001/XMLSchema#>
    ${triples.join('\n')}`,
    { format: 'text/turtle' },
  );
  return graph;
}

/**
 * Stands in for Wikidata's two services, on loopback. `interfere(request, response)` sees each
 * request first, and returns true if it has dealt with it.
 */
export async function startWikidata(entities, { redirects = {}, deleted = [], interfere } = {}) {
  const graph = graphOf(entities);
  const requests = [];
  let open = 0;

  function getEntity(askedId, props) {
    const id = redirects[askedId] ?? askedId;
    const found = entities.find((each) => each.id === id && !deleted.includes(id));
    if (!found) return { id, missing: '' };
    return {
      type: 'item',
      id,
      redirects: id === askedId ? undefined : { from: askedId, to: id },
      ...Object.fromEntries(props.split('|').map((prop) => [prop, found[prop]])),
    };
  }

  function answer({ service, query, ids, props }) {
    if (service === 'sparql') return graph.query(query, { results_format: 'json' });
    if (ids.length > 50)
      return JSON.stringify({ error: { code: 'toomanyvalues', info: 'The limit is 50.' } });
    const found = ids.map((id) => [id, getEntity(id, props)]);
    return JSON.stringify({ entities: Object.fromEntries(found), success: 1 });
  }

  const server = createServer(async ({ url, headers }, response) => {
    const { pathname, searchParams } = new URL(url, 'http://127.0.0.1');
    const request = {
      ...Object.fromEntries(searchParams),
      service: pathname.slice(1),
      ids: searchParams.get('ids')?.split('|'),
      headers,
      at: Date.now(),
      atOnce: ++open,
    };
    requests.push(request);
    // Gives requests that were sent together the time to overlap.
    if (request.ids) await setTimeout(20);
    open--;
    if (!interfere?.(request, response)) response.end(answer(request));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;

  return {
    sparqlUrl: `${origin}/sparql`,
    apiUrl: `${origin}/api`,
    requests,
    close: () => server.close().closeAllConnections(),
  };
}
