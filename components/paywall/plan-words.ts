import type { Plan } from '@/types/subscription';
import { formatCount } from '@/utils/format';

/** "$3.99 a month", "$9.99 every 3 months". */
export function describePrice({ price, period: { unit, count } }: Plan): string {
  return count === 1 ? `${price} a ${unit}` : `${price} every ${formatCount(count, unit)}`;
}

export function describeTrial({ trial }: Plan): string | null {
  return trial && `${formatCount(trial.count, trial.unit)} free`;
}

export function describeRenewal(plan: Plan): string {
  const cost = [describeTrial(plan), describePrice(plan)].filter(Boolean).join(', then ');
  return `${cost}. It renews automatically unless you cancel in the App Store at least 24 hours before.`;
}
