import { useYearSummary } from '../../../src/hooks/documents/useYearSummary';
import { PdfScreen } from './PdfScreen';

export function YearSummaryScreen({ route }) {
  const { year } = route.params;
  return (
    <PdfScreen drawn title={`${year} summary`} subtitle="Your rent payments" file={useYearSummary(year)} />
  );
}
