import backup from './backup.json';
import data from './data.json';
import lead from './lead.json';
import library from './library.json';
import speech from './speech.json';
import timer from './timer.json';
import writing from './writing.json';

export const translation = {
  ...backup,
  ...data,
  ...lead,
  ...library,
  ...speech,
  ...timer,
  ...writing,
};
