import type { Import, ImportService } from '@taste-archive/contract';

export const SERVICES: Record<ImportService, { name: string; where: string }> = {
  letterboxd: {
    name: 'Letterboxd',
    where: 'On the website: Settings, Data, Export your data. Pick the ZIP, or any CSV from it.',
  },
  goodreads: {
    name: 'Goodreads',
    where: 'On the desktop website: My Books, Import and export, Export Library.',
  },
  storygraph: {
    name: 'The StoryGraph',
    where: 'Manage Account, Manage Your Data, Export StoryGraph Library.',
  },
  imdb: {
    name: 'IMDb',
    where:
      'On the website: Your ratings or Your Watchlist, then Export. The file waits under Your exports.',
  },
  rym: { name: 'Rate Your Music', where: 'At the foot of your profile page: Export your data.' },
  'taste-archive': { name: 'Taste Archive', where: 'Settings, Download my data.' },
};

export const IMPORT_STATES: Record<Import['state'], string> = {
  matching: 'Finding your works',
  ready: 'Ready to import',
  applying: 'Importing',
  done: 'Imported',
  undone: 'Undone',
  failed: 'Failed',
};
