import { PdfField } from './PdfField';

export const LeasePdfField = (field) => <PdfField optional prompt="Add the signed lease" {...field} />;
