import { base, en, Faker } from '@faker-js/faker';
import { addHours, addMinutes, isSunday } from 'date-fns';

import type { Patient, Screening, ScreeningValues } from '@/lib/records';

import type { DemoHistory, PatientDetails } from './DemoHistory';
import { createAdultValues, createChildValues, roundToTenth } from './measurements';
import { CHW_AREAS, type DemoChw } from './organization';

const RANDOM_SEED = 2027;
const HOUSEHOLD_COUNTS: [DemoChw, number][] = [
  ['chw', 24],
  ['secondChw', 20],
  ['unsyncedChw', 14],
];
const FIRST_REGISTRATION_DAYS_AGO = 170;
const ILLNESS_PROBABILITY = 0.07;

const GIVEN_NAMES = {
  female:
    'Adhiambo Akoth Anyango Beatrice Caroline Eunice Florence Irene Janet Lilian Nancy Pamela Winnie Zawadi',
  male: 'Brian Collins Dennis Elijah Felix George Hassan Isaac Juma Kennedy Moses Nicholas Stephen Victor',
};
const FAMILY_NAMES =
  'Abuto Adero Agutu Barasa Cheruiyot Gitau Kiptoo Langat Maina Mwangi Nyambura Obiero Odera Odongo Ogada ' +
  'Ogutu Okello Okumu Oloo Omondi Ondiek Opiyo Orwa Osano Owino Oyugi Simiyu Wafula Wambua Were';

const ILLNESSES: Record<'adult' | 'child', { values: ScreeningValues; reason: string }[]> = {
  adult: [
    { values: { systolicBp: 168, diastolicBp: 102 }, reason: 'High blood pressure on two readings.' },
    { values: { temperatureC: 38.7, malariaRdt: 'positive' }, reason: 'Fever and a positive malaria test.' },
    { values: { coughDays: 18 }, reason: 'Cough for more than two weeks. Needs a TB test.' },
  ],
  child: [
    {
      values: { fever: true, feverDays: 3, malariaRdt: 'positive' },
      reason: 'Fever for 3 days. Malaria test positive.',
    },
    { values: { cough: true, coughDays: 4, respiratoryRate: 56 }, reason: 'Cough with fast breathing.' },
    { values: { diarrhoea: 'withDehydration' }, reason: 'Diarrhoea with sunken eyes.' },
  ],
};

interface Member {
  patient: Patient;
  /** An adult's usual readings; null for a child. */
  baseline: { systolicBp: number; weightKg: number; heightM: number } | null;
}

const faker = new Faker({ locale: [en, base] });

/** Adds households that each CHW registers and then visits about monthly. */
export function addRoutineWork(history: DemoHistory): void {
  faker.seed(RANDOM_SEED);
  for (const [chw, householdCount] of HOUSEHOLD_COUNTS) {
    faker.helpers.arrayElements(FAMILY_NAMES.split(' '), householdCount).forEach((familyName, index) => {
      const daysAgo = Math.round(FIRST_REGISTRATION_DAYS_AGO * (1 - index / householdCount)) - 5;
      addHousehold(history, chw, familyName, daysAgo - faker.number.int(1));
    });
  }
}

function generatePeople(familyName: string, area: string): PatientDetails[] {
  const [father, son] = faker.helpers.arrayElements(GIVEN_NAMES.male.split(' '), 2);
  const [mother, daughter, grandmother] = faker.helpers.arrayElements(GIVEN_NAMES.female.split(' '), 3);
  const phone = `+254700${faker.string.numeric(6)}`;
  const householdHead = `${father} ${familyName}`;

  function describePerson(
    givenName: string | undefined,
    sex: Patient['sex'],
    minYears: number,
    maxYears: number,
  ) {
    const ageMonths = faker.number.int({ min: minYears * 12, max: maxYears * 12 });
    return { fullName: `${givenName} ${familyName}`, sex, ageMonths, area, householdHead };
  }
  return [
    { ...describePerson(father, 'male', 28, 52), phone },
    { ...describePerson(mother, 'female', 22, 44), phone },
    ...faker.helpers.arrayElements(
      [
        describePerson(son, 'male', 1, 4),
        describePerson(daughter, 'female', 1, 4),
        { ...describePerson(grandmother, 'female', 62, 80), isAgeEstimated: true },
      ],
      { min: 1, max: 2 },
    ),
  ];
}

function generateBaseline(): Member['baseline'] {
  const heightM = faker.number.float({ min: 1.55, max: 1.8, fractionDigits: 2 });
  const weightKg = faker.number.float({ min: 20, max: 28 }) * heightM ** 2;
  return { systolicBp: faker.number.int({ min: 108, max: 140 }), weightKg, heightM };
}

function generateVisitTime(history: DemoHistory, daysAgo: number): Date {
  return history.getTime(daysAgo, faker.number.float({ min: 8.5, max: 15.5 }));
}

function addHousehold(history: DemoHistory, chw: DemoChw, familyName: string, firstDaysAgo: number): void {
  let daysAgo = firstDaysAgo;
  let visitTime = generateVisitTime(history, daysAgo);
  const members = generatePeople(familyName, CHW_AREAS[chw]).map((details, index) => ({
    patient: history.registerPatient(chw, addMinutes(visitTime, (index - 4) * 3), details),
    baseline: details.ageMonths < 60 ? null : generateBaseline(),
  }));

  while (daysAgo > 0) {
    members.forEach((member, index) => screenMember(history, member, addMinutes(visitTime, index * 8)));
    daysAgo -= faker.number.int({ min: 18, max: 30 });
    if (isSunday(history.getTime(daysAgo, 12))) daysAgo -= 1;
    const details = { title: 'Household visit', patient: members[0]?.patient, dueDaysAgo: daysAgo };
    const task = history.addTask(chw, addMinutes(visitTime, 35), details);
    visitTime = generateVisitTime(history, daysAgo);
    if (daysAgo > 0) history.completeTask(task, addMinutes(visitTime, 33));
  }
}

function screenMember(history: DemoHistory, { patient, baseline }: Member, time: Date): void {
  const illness = faker.helpers.maybe(
    () => faker.helpers.arrayElement(ILLNESSES[baseline ? 'adult' : 'child']),
    { probability: ILLNESS_PROBABILITY },
  );
  const healthyValues = baseline
    ? createAdultValues({
        systolicBp: baseline.systolicBp + faker.number.int({ min: -6, max: 6 }),
        diastolicBp: Math.round(baseline.systolicBp * 0.62) + faker.number.int({ min: -4, max: 4 }),
        weightKg: roundToTenth(baseline.weightKg + faker.number.float({ min: -0.8, max: 0.8 })),
        heightM: baseline.heightM,
      })
    : createChildValues(patient, time);
  const templateId = baseline ? 'general_adult' : 'child_under_5';
  const screening = history.screenPatient(patient, time, templateId, {
    ...healthyValues,
    ...illness?.values,
  });
  if (illness) addReferral(history, screening, illness.reason);
}

function addReferral(history: DemoHistory, screening: Screening, reason: string): void {
  const referral = history.referPatient(
    screening,
    screening.urgency === 'emergency' ? 'hospital' : 'healthCentre',
    reason,
  );
  const nextDay = addHours(referral.createdAt, 24);
  if (faker.datatype.boolean(0.15)) {
    history.changeReferral(referral, nextDay, 'cancelled', 'The family chose another facility.');
  } else {
    const receivedReferral = history.changeReferral(referral, addHours(referral.createdAt, 2), 'received');
    history.changeReferral(receivedReferral, nextDay, 'completed');
  }
}
