export default {
  Document: { path: 'document/:documentId' },
  UploadDocument: { path: 'upload' },
  YearSummary: { path: 'year-summary/:year' },
};
