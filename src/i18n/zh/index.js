import attention from './attention.js';
import auth from './auth.js';
import brochures from './brochures.js';
import checkIn from './checkIn.js';
import common from './common.js';
import csvExport from './csvExport.js';
import home from './home.js';
import leads from './leads.js';
import map from './map.js';
import performance from './performance.js';
import profile from './profile.js';
import queue from './queue.js';
import reminders from './reminders.js';
import replay from './replay.js';
import shift from './shift.js';
import tasks from './tasks.js';
import team from './team.js';
import ui from './ui.js';

export default {
  attention,
  auth,
  brochures,
  checkIn,
  common,
  csvExport,
  home,
  leads,
  map,
  performance,
  profile,
  queue,
  reminders,
  replay,
  shift,
  tasks,
  team,
  ui,
};
