import { buildServer } from '../../dev/production-server';
import { prepareTemplate } from '../support/databases';

export async function setup() {
  const [cleanUp] = await Promise.all([prepareTemplate(), buildServer()]);
  return cleanUp;
}
