import { loadBundledCatalog } from '../../server/src/privileged/catalog/bundled';
import { prepareTemplate } from '../support/databases';

export default function setup() {
  return prepareTemplate(loadBundledCatalog);
}
