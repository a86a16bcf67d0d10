import type { WorkType } from '@taste-archive/contract';
import { compact } from 'es-toolkit';
import { normalise } from '../../../text/normalise';
import type { Verdict } from '../history';
import type { Cells } from './cells';
import type { CsvReader } from './reader';
import { Skip } from './refusals';

/** Title Type is written in the account's language. */
function typeOf(titleType: string): WorkType {
  const words = normalise(titleType);
  if (/podcast|पॉडकास्ट/.test(words)) throw new Skip('Podcasts are not kept here');
  if (/episod|folge|एपिसोड/.test(words))
    throw new Skip('This is one episode, and only whole series are kept here');
  if (/game|gioco|juego|jogo|jeu|videospiel|गेम/.test(words))
    throw new Skip('Video games are not kept here');
  return /serie|सीरीज/.test(words) ? 'series' : 'film';
}

/** Until 2017 it was written as "Sun Aug 26 15:14:50 2012". */
function createdAt(cells: Cells): string | null {
  const text = cells.text('Created');
  const time = /^\w{3} \w{3} \d\d? [\d:]{8} \d{4}$/.test(text) && Date.parse(`${text} UTC`);
  return time ? new Date(time).toISOString() : cells.time('Created');
}

export const imdbReader: CsvReader = {
  service: 'imdb',
  signature: ['Const'],
  required: ['Title', 'Title Type'],
  titleColumn: 'Title',
  read(cells) {
    const type = typeOf(cells.text('Title Type'));
    const [id, title, year] = [cells.text('Const'), cells.text('Title'), cells.year('Year')];
    const addedAt = createdAt(cells);
    // Files from before 2018 have a Position and "You rated", whether they are a list or not.
    const oldRating = cells.stars('You rated', 10);
    const rating = oldRating ?? cells.stars('Your Rating', 10);
    const note = cells.prose('Description');

    const verdicts: Verdict[] = [];
    const blank = { rating: null, body: null, consumedOn: null, postedAt: addedAt };
    if (rating) verdicts.push({ ...blank, rating, postedAt: cells.time('Date Rated') ?? addedAt });
    if (note) verdicts.push({ ...blank, body: note, private: true });

    return {
      title: {
        type,
        title,
        otherTitles: compact([cells.text('Original Title')]),
        year,
        creators: type === 'film' ? cells.commaSeparated('Directors') : [],
        externalIds: { imdb: compact([id]) },
        keys: [id || `${title} (${year})`],
      },
      verdicts,
      marks: cells.has('Position') && !oldRating ? [{ kind: 'later', seenOn: [], addedAt }] : [],
    };
  },
};
