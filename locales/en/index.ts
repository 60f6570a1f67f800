import commonMessages from './common.json';
import errorsMessages from './errors.json';
import validationMessages from './validation.json';
import authMessages from './auth.json';
import settingsMessages from './settings.json';
import syncMessages from './sync.json';
import lockMessages from './lock.json';
import navigationMessages from './navigation.json';
import todayMessages from './today.json';
import tasksMessages from './tasks.json';
import referralsMessages from './referrals.json';
import patientsMessages from './patients.json';
import screeningsMessages from './screenings.json';
import trendsMessages from './trends.json';
import progressMessages from './progress.json';
import dashboardMessages from './dashboard.json';
import chwsMessages from './chws.json';
import activityMessages from './activity.json';
import exportsMessages from './exports.json';
import facilitiesMessages from './facilities.json';

export default {
  common: commonMessages,
  errors: errorsMessages,
  validation: validationMessages,
  auth: authMessages,
  settings: settingsMessages,
  sync: syncMessages,
  lock: lockMessages,
  navigation: navigationMessages,
  today: todayMessages,
  tasks: tasksMessages,
  referrals: referralsMessages,
  patients: patientsMessages,
  screenings: screeningsMessages,
  trends: trendsMessages,
  progress: progressMessages,
  dashboard: dashboardMessages,
  chws: chwsMessages,
  activity: activityMessages,
  exports: exportsMessages,
  facilities: facilitiesMessages,
};
