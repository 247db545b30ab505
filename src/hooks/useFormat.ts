import { useServices } from '@/providers/ServicesProvider';
import { type DateStyle, formatDate } from '@/utils/dateFormat';
import { formatCents } from '@/utils/money';

interface Formatters {
  formatCents: (cents: number) => string;
  formatDate: (isoText: string, style: DateStyle) => string;
}

/** Returns the formatters for the interface language. */
export function useFormat(): Formatters {
  const { language } = useServices().system;
  return {
    formatCents: (cents) => formatCents(cents, language),
    formatDate: (isoText, style) => formatDate(isoText, style, language),
  };
}
