import { addDays, daysBetween } from '@portal/contract';
import { expect } from 'vitest';

/** The days that an invoice charges for, leaving out those that were credited. */
function daysCharged({ periodStart, periodEnd, creditedFrom }) {
  if (!periodStart) return [];
  const length = daysBetween(periodStart, creditedFrom ?? addDays(periodEnd, 1));
  return Array.from({ length }, (_, index) => addDays(periodStart, index));
}

/** What should be true of each day of one customer's service, kept day by day and apart from the server's periods. */
export function serviceDays(invoicesOf: () => Promise<any[]>) {
  const waived = new Set<string>();
  /** Staff chose to charge for these, even if the customer is cut off. */
  const kept = new Set<string>();
  const cutOffs: { from: string; until?: string }[] = [];
  const charged = async () =>
    (await invoicesOf()).filter(row => row.status !== 'void').flatMap(daysCharged);

  return {
    billedByStaff(invoice) {
      for (const day of daysCharged(invoice)) {
        waived.delete(day);
        kept.add(day);
      }
    },
    voided(invoice, billAgain) {
      if (!billAgain) for (const day of daysCharged(invoice)) waived.add(day);
    },
    async keptOnCutOff(today) {
      for (const day of await charged()) if (day >= today) kept.add(day);
    },
    status(serviceStatus, today) {
      const running = cutOffs.find(spell => !spell.until);
      if (!running && serviceStatus === 'cut_off') cutOffs.push({ from: today });
      if (!running || serviceStatus === 'cut_off') return;
      running.until = today;
      for (const day of waived) if (day >= today) waived.delete(day);
    },
    async expectEachAccounted(first, last) {
      const all = await charged();
      const days = new Set(all);
      expect(days.size, 'no day is charged twice').toBe(all.length);
      const wrong = [];
      for (let day = first; day <= last; day = addDays(day, 1)) {
        const cutOff = cutOffs.some(({ from, until }) => from <= day && (!until || day < until));
        if (cutOff && days.has(day) && !kept.has(day)) wrong.push(`${day} was spent cut off`);
        if (!cutOff && days.has(day) === waived.has(day))
          wrong.push(`${day} was ${waived.has(day) ? 'waived' : 'served'}`);
      }
      expect(wrong).toEqual([]);
    },
  };
}
