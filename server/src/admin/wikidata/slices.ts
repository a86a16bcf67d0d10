import { windowed } from 'es-toolkit';
import type { Wikidata } from './client';
import { PROPERTIES } from './entity';
import { KINDS } from './kinds';
import { fewestSitelinks } from './popularity';
import type { Remember } from './remember';

type Span = [from: number, before: number];

/** Few enough works to be listed in the minute that a query is given. */
export interface Slice {
  classId: string;
  dateProperty: string;
  /** Null for the works that have no date. */
  years: Span | null;
  sitelinks: Span;
}

const ERAS = windowed([-4000, 1900, 1950, 1970, 1990, 2000, 2010, 2020, 2200], 2) as Span[];
const ABOVE_ALL_SITELINKS = 2000;

export const slicesDownTo = (popularity: number): Slice[] =>
  KINDS.flatMap(({ type, classes, date }) =>
    Object.values(classes).flatMap((classId) =>
      [...ERAS, null].map((years): Slice => ({
        classId,
        dateProperty: PROPERTIES[date],
        years,
        sitelinks: [fewestSitelinks(type, popularity), ABOVE_ALL_SITELINKS],
      })),
    ),
  );

const startOf = (year: number): string =>
  `"${year < 0 ? '-' : ''}${String(Math.abs(year)).padStart(4, '0')}-01-01T00:00:00Z"^^xsd:dateTime`;

/** Plain SPARQL 1.1, which any engine can answer. */
function queryFor({ classId, dateProperty, years, sitelinks }: Slice): string {
  const dated = `?work wdt:${dateProperty} ?date`;
  const when = years
    ? `${dated} FILTER (?date >= ${startOf(years[0])} && ?date < ${startOf(years[1])})`
    : `FILTER NOT EXISTS { ${dated} FILTER isLiteral(?date) }`;
  return `PREFIX wd: <http://www.wikidata.org/entity/>
    PREFIX wdt: <http://www.wikidata.org/prop/direct/>
    PREFIX wikibase: <http://wikiba.se/ontology#>
    PREFIX xsd: <http://www.w3.org/2001/XMLSchema#>
    SELECT DISTINCT ?work WHERE {
      ?work wdt:${PROPERTIES.instanceOf} wd:${classId}; wikibase:sitelinks ?sitelinks.
      FILTER (?sitelinks >= ${sitelinks[0]} && ?sitelinks < ${sitelinks[1]})
      ${when}
    }`;
}

function halve([from, before]: Span): Span[] {
  const middle = Math.floor((from + before) / 2);
  return middle > from ? (windowed([from, middle, before], 2) as Span[]) : [];
}

function split(slice: Slice): Slice[] {
  const byYears = slice.years ? halve(slice.years).map((years) => ({ ...slice, years })) : [];
  if (byYears.length) return byYears;
  return halve(slice.sitelinks).map((sitelinks) => ({ ...slice, sitelinks }));
}

/** Asks one query at a time. A slice that is too slow is asked for in halves. */
export const listSlice = (
  wikidata: Wikidata,
  remember: Remember,
  slice: Slice,
): Promise<string[]> =>
  remember(slice, async () => {
    const selected = await wikidata.select(queryFor(slice));
    if (selected !== 'too slow') return selected;
    const parts: string[][] = [];
    for (const half of split(slice)) parts.push(await listSlice(wikidata, remember, half));
    if (!parts.length)
      throw new Error('The SPARQL endpoint does not answer even the smallest query');
    return parts.flat();
  });
