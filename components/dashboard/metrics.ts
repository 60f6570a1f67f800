export const METRICS = ['screeningsDone', 'patientsRegistered', 'referralsOpened', 'tasksDone'] as const;

export type Metric = (typeof METRICS)[number];

export const METRIC_KEYS = {
  screeningsDone: { label: 'progress.screeningsDone', chartTitle: 'progress.screeningsPerDay' },
  patientsRegistered: { label: 'navigation.patients', chartTitle: 'dashboard.patientsPerDay' },
  referralsOpened: { label: 'navigation.referrals', chartTitle: 'dashboard.referralsPerDay' },
  tasksDone: { label: 'settings.tasks', chartTitle: 'dashboard.tasksPerDay' },
} as const;
