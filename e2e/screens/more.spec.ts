import { capturePath } from '../support/screenshots';

capturePath('more', '/more');
