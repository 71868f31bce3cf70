import { browser } from './browser';
import { files } from './files';
import { location } from './location';
import { SystemDatePicker } from './SystemDatePicker';

/** The adapters that need no configuration and no custom native module. */
export const deviceServices = { browser, files, location, DatePicker: SystemDatePicker };
