import { GENRE_GROUPS, GENRES, type WorkType } from '@taste-archive/contract';
import { difference, uniq } from 'es-toolkit';
import { normalise } from '../../text/normalise';

// Wikidata has thousands of genres, such as "romantic comedy film". They are known by their words.

const MAX_GENRES = 6;

/** Phrases that mean a genre, besides its own name. */
const PHRASES: Record<string, string[]> = {
  drama: ['melodrama', 'docudrama', 'tragedy', 'tragicomedy', 'soap opera', 'telenovela'],
  comedy: ['sitcom', 'slapstick', 'parody', 'humor', 'tragicomedy', 'mockumentary', 'comic novel'],
  romance: ['romantic'],
  'coming of age': ['bildungsroman', 'teen'],
  satire: ['satirical'],
  historical: ['period', 'alternate history', 'sageuk', 'jidaigeki'],
  sports: ['sport', 'boxing'],
  thriller: ['suspense'],
  crime: ['gangster', 'heist', 'police', 'yakuza'],
  mystery: ['detective', 'whodunit'],
  noir: ['hardboiled'],
  horror: ['slasher', 'zombie', 'vampire', 'ghost', 'gothic'],
  spy: ['espionage'],
  'martial arts': ['wuxia', 'kung fu', 'samurai'],
  'science fiction': ['cyberpunk', 'steampunk', 'space opera', 'time travel', 'science fantasy'],
  fantasy: ['fairy tale', 'sword and sorcery', 'isekai', 'science fantasy'],
  dystopia: ['dystopian', 'post apocalyptic'],
  animation: ['animated'],
  experimental: ['avant garde'],
  'literary fiction': ['magic realism', 'philosophical fiction', 'philosophical novel'],
  children: ['childrens', 'picture book'],
  'short stories': ['short story'],
  poetry: ['poem'],
  comics: ['graphic novel'],
  biography: ['biographical'],
  memoir: ['autobiography'],
  essays: ['essay'],
  punk: ['post hardcore', 'emo'],
  alternative: ['grunge', 'shoegaze', 'britpop', 'new wave'],
  country: ['bluegrass', 'americana'],
  'hip hop': ['rap', 'trap', 'grime'],
  'r&b': ['rhythm and blues'],
  jazz: ['bebop', 'bop', 'big band'],
  reggae: ['ska', 'dub', 'dancehall'],
  latin: ['salsa', 'samba', 'bossa nova', 'reggaeton', 'tango'],
  afrobeat: ['afrobeats'],
  pop: ['electropop', 'synthpop'],
  electronic: ['electronica', 'electropop', 'techno', 'trip hop', 'synth', 'synthpop'],
  dance: ['disco', 'house'],
  classical: ['opera', 'symphony'],
  soundtrack: ['film score'],
};

/** Words that only repeat the work's type. */
const MEDIUM = / (film|television (series|program)|anime and manga|music|novel|literature)$/;

/** The longest phrase wins, so that "science fiction" is not science, nor "time travel" travel. */
function finderOf(genres: string[]): (label: string) => string[] {
  const meanings = genres.flatMap((genre) =>
    [normalise(genre), ...(PHRASES[genre] ?? [])].map((phrase) => ({ phrase, genre })),
  );
  const phrases = meanings.map(({ phrase }) => phrase).sort((a, b) => b.length - a.length);
  const pattern = new RegExp(`\\b(${phrases.join('|')})\\b`, 'g');
  return (label) =>
    (normalise(label).match(pattern) ?? [])
      .flatMap((found) => meanings.filter(({ phrase }) => phrase === found))
      .map(({ genre }) => genre);
}

// Apart, since "folk horror" is no folk music and "gothic rock" no horror.
const SOUNDS = GENRE_GROUPS.map(({ genres }) => genres)
  .filter((genres) => genres.includes('rock') || genres.includes('jazz'))
  .flat();
const findSounds = finderOf([...SOUNDS, 'experimental']);
const findStories = finderOf(difference(GENRES, SOUNDS));

/** The vocabulary's genres that these labels name, then the labels that name none. */
export function genresFrom(type: WorkType, labels: string[]): string[] {
  const find = type === 'music' ? findSounds : findStories;
  const others = labels
    .filter((label) => !find(label).length)
    .map((label) => label.toLowerCase().replace(MEDIUM, ''));
  return uniq([...labels.flatMap(find), ...others]).slice(0, MAX_GENRES);
}
