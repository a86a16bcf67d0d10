import { prepareTemplate } from '../support/databases';

export const setup = () => prepareTemplate();
