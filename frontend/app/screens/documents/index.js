import { useOfflineDocuments } from '../../../src/hooks/documents/useOfflineDocuments';
import { DocumentScreen } from './DocumentScreen';
import { DocumentsScreen } from './DocumentsScreen';
import { UploadDocumentScreen } from './UploadDocumentScreen';
import { YearSummaryScreen } from './YearSummaryScreen';

export default {
  screens: {
    Documents: DocumentsScreen,
    Document: DocumentScreen,
    UploadDocument: UploadDocumentScreen,
    YearSummary: YearSummaryScreen,
  },
  background: [useOfflineDocuments],
};
