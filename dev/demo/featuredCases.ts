import type { Patient } from '@/lib/records';

import type { DemoHistory } from './DemoHistory';
import { createAdultValues, createChildValues, createMaternalValues } from './measurements';

/** The named patients of the first CHW. Together they show every state of the CHW's screens. */
export function addFeaturedCases(history: DemoHistory): void {
  addRisingBloodPressure(history);
  addMalnourishedChild(history);
  addGrowingChildren(history);
  addPregnancies(history);
  addUnreferredRedFlag(history);
  addUnvisitedHousehold(history);
  addClosedReferrals(history);
  addIncomingReferrals(history);
  addInactivePatients(history);
  addTasksWithoutPatient(history);
}

function addRisingBloodPressure(history: DemoHistory): void {
  const household = { area: 'Rabuor', householdHead: 'Grace Wanjiru' };
  const grace = history.registerPatient('chw', history.getTime(124, 9), {
    ...household,
    fullName: 'Grace Wanjiru',
    sex: 'female',
    ageMonths: 58 * 12 + 4,
    phone: '+254700000042',
  });
  const readings = [
    { daysAgo: 124, systolicBp: 132, diastolicBp: 82, weightKg: 68.4 },
    { daysAgo: 93, systolicBp: 138, diastolicBp: 86, weightKg: 68.9 },
    { daysAgo: 62, systolicBp: 136, diastolicBp: 84, weightKg: 69.2 },
    { daysAgo: 33, systolicBp: 152, diastolicBp: 92, weightKg: 69.5 },
    { daysAgo: 0, systolicBp: 170, diastolicBp: 96, weightKg: 70 },
  ];
  for (const { daysAgo, ...reading } of readings) {
    const values = createAdultValues({ ...reading, heightM: 1.75 });
    const screening = history.screenPatient(grace, history.getTime(daysAgo, 9.2), 'general_adult', values);
    if (screening.urgency) {
      history.referPatient(screening, 'healthCentre', 'Blood pressure 170/96, rising for three months.');
    }
  }
  history.addTask('chw', history.getTime(33, 9.5), { title: 'Home visit', patient: grace, dueDaysAgo: 0 });

  const grandchild = history.registerPatient('chw', history.getTime(124, 9.6), {
    ...household,
    fullName: 'Neema Wanjiru',
    sex: 'female',
    ageMonths: 30,
  });
  addGrowthHistory(history, grandchild, [124, 93, 62, 33]);
  history.registerPatient('chw', history.getTime(124, 9.9), {
    ...household,
    fullName: 'Samson Kariuki',
    sex: 'male',
    ageMonths: 31 * 12,
  });
}

function addGrowthHistory(history: DemoHistory, child: Patient, visitDaysAgo: number[]): void {
  for (const daysAgo of visitDaysAgo) {
    const time = history.getTime(daysAgo, 10.5);
    history.screenPatient(child, time, 'child_under_5', createChildValues(child, time));
  }
}

function addMalnourishedChild(history: DemoHistory): void {
  const baraka = history.registerPatient('chw', history.getTime(101, 11), {
    fullName: 'Baraka Otieno',
    sex: 'male',
    ageMonths: 14,
    area: 'Ahero',
    householdHead: 'Millicent Otieno',
  });
  const readings = [
    { daysAgo: 101, weightKg: 7.9, muacCm: 13.1, lengthHeightCm: 72 },
    { daysAgo: 68, weightKg: 8, muacCm: 12.7, lengthHeightCm: 73 },
    { daysAgo: 36, weightKg: 7.9, muacCm: 12.1, lengthHeightCm: 74 },
    { daysAgo: 4, weightKg: 7.5, muacCm: 11.2, lengthHeightCm: 74.5 },
  ];
  for (const { daysAgo, ...reading } of readings) {
    const time = history.getTime(daysAgo, 11.2);
    const values = { ...createChildValues(baraka, time), ...reading };
    const screening = history.screenPatient(baraka, time, 'child_under_5', values);
    if (screening.urgency) history.referPatient(screening, 'hospital', 'MUAC 11.2 cm and losing weight.');
  }
}

function addGrowingChildren(history: DemoHistory): void {
  const mercy = history.registerPatient('chw', history.getTime(140, 10), {
    fullName: 'Mercy Atieno',
    sex: 'female',
    ageMonths: 38,
    area: 'Ahero',
    householdHead: 'Rose Atieno',
  });
  addGrowthHistory(history, mercy, [140, 110, 80, 50]);
  // Moderate MUAC, with no recheck since.
  const lastVisit = history.getTime(19, 10.5);
  const lastValues = { ...createChildValues(mercy, lastVisit), muacCm: 12.1 };
  history.screenPatient(mercy, lastVisit, 'child_under_5', lastValues);

  const abebe = history.registerPatient('chw', history.getTime(150, 10.2), {
    fullName: 'አበበ ተስፋዬ',
    sex: 'male',
    ageMonths: 9,
    area: 'Rabuor',
    householdHead: 'ተስፋዬ በቀለ',
  });
  addGrowthHistory(history, abebe, [150, 120, 90, 60, 30, 0]);
  const weighing = { title: 'Monthly weighing', patient: abebe, dueDaysAgo: 0 };
  history.completeTask(history.addTask('chw', history.getTime(30, 11), weighing), history.getTime(0, 10.8));
}

function addPregnancies(history: DemoHistory): void {
  const halima = history.registerPatient('chw', history.getTime(84, 13), {
    fullName: 'Halima Yusuf',
    sex: 'female',
    ageMonths: 26 * 12,
    isAgeEstimated: true,
    area: 'Rabuor',
    householdHead: 'Yusuf Abdi',
    phone: '+254700000118',
  });
  for (const daysAgo of [84, 56, 28]) {
    const values = createMaternalValues(32 - daysAgo / 7);
    history.screenPatient(halima, history.getTime(daysAgo, 13.2), 'maternal', values);
  }
  history.addTask('chw', history.getTime(28, 13.5), {
    title: 'Antenatal visit',
    notes: 'Ask about the birth plan and transport to the health centre.',
    patient: halima,
    dueDaysAgo: 0,
  });

  // Not screened for over 30 days.
  const achieng = history.registerPatient('chw', history.getTime(66, 14), {
    fullName: 'Achieng Mboya',
    sex: 'female',
    ageMonths: 34 * 12 + 2,
    area: 'Kanyadet',
    householdHead: 'Tobias Mboya',
    phone: '+254700000031',
  });
  for (const daysAgo of [66, 38]) {
    const values = createMaternalValues(Math.round(27 - daysAgo / 7));
    history.screenPatient(achieng, history.getTime(daysAgo, 14.2), 'maternal', values);
  }
}

function addUnreferredRedFlag(history: DemoHistory): void {
  const joseph = history.registerPatient('chw', history.getTime(130, 15), {
    fullName: 'Joseph Kamau',
    sex: 'male',
    ageMonths: 71 * 12,
    isAgeEstimated: true,
    area: 'Ahero',
    householdHead: 'Joseph Kamau',
  });
  const reading = { systolicBp: 128, diastolicBp: 80, weightKg: 63, heightM: 1.7 };
  history.screenPatient(joseph, history.getTime(45, 15), 'general_adult', createAdultValues(reading));
  const values = createAdultValues({ ...reading, weightKg: 61.5, coughDays: 21, tbSymptom: 'nightSweats' });
  history.screenPatient(joseph, history.getTime(2, 15), 'general_adult', values);
}

function addUnvisitedHousehold(history: DemoHistory): void {
  const members = [
    { fullName: 'Zablon Ochieng', sex: 'male', ageMonths: 64 * 12 },
    { fullName: 'Dorcas Ochieng', sex: 'female', ageMonths: 59 * 12 },
  ] as const;
  for (const member of members) {
    const details = { ...member, area: 'Kanyadet', householdHead: 'Zablon Ochieng' };
    const patient = history.registerPatient('chw', history.getTime(112, 12), details);
    const values = createAdultValues({ systolicBp: 126, diastolicBp: 78 });
    history.screenPatient(patient, history.getTime(112, 12.3), 'general_adult', values);
  }
}

function addClosedReferrals(history: DemoHistory): void {
  function referWithMalaria(patient: Patient, daysAgo: number) {
    const values = createAdultValues({ temperatureC: 38.6, malariaRdt: 'positive' });
    const screening = history.screenPatient(patient, history.getTime(daysAgo, 8.6), 'general_adult', values);
    return history.referPatient(screening, 'healthCentre', 'Fever and a positive malaria test.');
  }
  const details = { area: 'Rabuor', ageMonths: 41 * 12 };
  const registeredAt = history.getTime(58, 8.4);

  const olayinka = history.registerPatient('chw', registeredAt, {
    ...details,
    fullName: 'Ọláyínká Adébáyọ̀',
    sex: 'female',
  });
  const received = history.changeReferral(referWithMalaria(olayinka, 6), history.getTime(6, 14), 'received');
  history.changeReferral(received, history.getTime(5, 10), 'completed', 'Treated with ACT. Fever is gone.');

  const emile = history.registerPatient('chw', registeredAt, {
    ...details,
    fullName: 'Émile Ndayishimiye',
    sex: 'male',
  });
  const note = 'Went to a private clinic in Kisumu.';
  history.changeReferral(referWithMalaria(emile, 11), history.getTime(10, 9), 'cancelled', note);

  const aissatou = history.registerPatient('chw', registeredAt, {
    ...details,
    fullName: 'Aïssatou Diallo',
    sex: 'female',
  });
  history.changeReferral(referWithMalaria(aissatou, 1), history.getTime(1, 15.6), 'received');
}

/** The first CHW is the dispensary's receiver, so these referrals of the second CHW are incoming. */
function addIncomingReferrals(history: DemoHistory): void {
  const patient = history.registerPatient('secondChw', history.getTime(1, 11), {
    fullName: 'Kevin Onyango',
    sex: 'male',
    ageMonths: 47 * 12,
    area: 'Ahero',
  });
  const values = createAdultValues({ systolicBp: 164, diastolicBp: 98 });
  const screening = history.screenPatient(patient, history.getTime(1, 11.2), 'general_adult', values);
  history.referPatient(screening, 'dispensary', 'Blood pressure 164/98 on two readings.');
}

function addInactivePatients(history: DemoHistory): void {
  const people = [
    { fullName: 'Wilson Owuor', sex: 'male', ageMonths: 82 * 12 },
    { fullName: 'Linet Awuor', sex: 'female', ageMonths: 23 * 12 },
  ] as const;
  for (const person of people) {
    const patient = history.registerPatient('chw', history.getTime(160, 11), { ...person, area: 'Rabuor' });
    history.deactivatePatient(patient, history.getTime(24, 16));
  }
}

function addTasksWithoutPatient(history: DemoHistory): void {
  const createdAt = history.getTime(3, 16);
  history.addTask('chw', createdAt, { title: 'Collect MUAC tapes', dueDaysAgo: 0 });
  history.addTask('chw', createdAt, { title: 'Health talk at the market', dueDaysAgo: -3 });
  const report = history.addTask('chw', createdAt, { title: 'Hand in the weekly report', dueDaysAgo: 0 });
  history.completeTask(report, history.getTime(0, 8.3));
}
