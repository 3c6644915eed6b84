import alert from './alert.js';
import attendance from './attendance.js';
import auth from './auth.js';
import brochure from './brochure.js';
import checkIn from './checkIn.js';
import common from './common.js';
import csvExport from './csvExport.js';
import home from './home.js';
import lead from './lead.js';
import leadChange from './leadChange.js';
import leadReview from './leadReview.js';
import map from './map.js';
import profile from './profile.js';
import queue from './queue.js';
import ranking from './ranking.js';
import reminder from './reminder.js';
import replay from './replay.js';
import shift from './shift.js';
import task from './task.js';
import team from './team.js';
import ui from './ui.js';
import update from './update.js';
import visit from './visit.js';
import weekPlan from './weekPlan.js';

export default {
  alert,
  attendance,
  auth,
  brochure,
  checkIn,
  common,
  csvExport,
  home,
  lead,
  leadChange,
  leadReview,
  map,
  profile,
  queue,
  ranking,
  reminder,
  replay,
  shift,
  task,
  team,
  ui,
  update,
  visit,
  weekPlan,
};
