import { lightFormat } from 'date-fns/lightFormat';

/** A calendar day, `YYYY-MM-DD`, in no time zone. Days compare as text. */
export type Day = string;

/** The day that a moment falls on where the device is. */
export function dayOf(moment: Date): Day {
  return lightFormat(moment, 'yyyy-MM-dd');
}

/** Local noon, which no clock change skips or pushes into another day. */
export function noonOf(day: Day): Date {
  return new Date(`${day}T12:00:00`);
}

export type TypedDay = { month: string; day: string; year: string };

/** Null unless the typed numbers name a real day. */
export function typedDay(typed: TypedDay): Day | null {
  const day = [typed.year, typed.month, typed.day]
    .map((part) => part.trim().padStart(2, '0'))
    .join('-');
  if (!/^2\d{3}-\d\d-\d\d$/.test(day)) return null;
  const noon = noonOf(day);
  return !Number.isNaN(noon.getTime()) && dayOf(noon) === day ? day : null;
}
