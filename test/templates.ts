import type { ScreeningTemplate } from '@/lib/screenings/types';
import childUnder5 from '@/server/hodi/screenings/templates/child_under_5.v1.json';
import generalAdult from '@/server/hodi/screenings/templates/general_adult.v1.json';
import maternal from '@/server/hodi/screenings/templates/maternal.v1.json';

export const ADULT_TEMPLATE = generalAdult as ScreeningTemplate;
export const CHILD_TEMPLATE = childUnder5 as ScreeningTemplate;
export const MATERNAL_TEMPLATE = maternal as ScreeningTemplate;

/** The server's own template files, as a pull delivers them. */
export const TEMPLATES = [ADULT_TEMPLATE, CHILD_TEMPLATE, MATERNAL_TEMPLATE];
