import type { WorkType } from '@taste-archive/contract';
import type { Item, Property } from './entity';

export interface Kind {
  type: WorkType;
  /** Wikidata's classes, by their names there. */
  classes: Record<string, string>;
  date: Property;
  roles: Property[];
  /** A genre that goes without saying for these classes. */
  genre?: string;
}

/** What counts as a work. An item of several classes is of the first kind that fits. */
export const KINDS: Kind[] = [
  {
    type: 'film',
    classes: {
      'animated film': 'Q202866',
      'animated feature film': 'Q29168811',
      'animated short film': 'Q17517379',
      'anime film': 'Q20650540',
    },
    date: 'published',
    roles: ['director', 'cast'],
    genre: 'animation',
  },
  {
    type: 'film',
    classes: {
      film: 'Q11424',
      'feature film': 'Q24869',
      'short film': 'Q24862',
      'silent film': 'Q226730',
      'television film': 'Q506240',
      'documentary film': 'Q93204',
    },
    date: 'published',
    roles: ['director', 'cast'],
  },
  {
    type: 'series',
    classes: {
      'animated series': 'Q581714',
      'animated television series': 'Q117467246',
      'anime television series': 'Q63952888',
    },
    date: 'started',
    roles: ['creator', 'director', 'cast'],
    genre: 'animation',
  },
  {
    type: 'series',
    classes: { 'television series': 'Q5398426', miniseries: 'Q1259759' },
    date: 'started',
    roles: ['creator', 'cast'],
  },
  { type: 'music', classes: { album: 'Q482994' }, date: 'published', roles: ['performer'] },
  {
    type: 'book',
    classes: { 'manga series': 'Q21198342' },
    date: 'started',
    roles: ['author'],
    genre: 'comics',
  },
  {
    type: 'book',
    classes: { 'literary work': 'Q7725634', 'written work': 'Q47461344', book: 'Q571' },
    date: 'published',
    roles: ['author'],
  },
];

export const kindOf = ({ facts }: Item): Kind | undefined =>
  KINDS.find(({ classes }) => Object.values(classes).some((id) => facts.instanceOf?.includes(id)));
