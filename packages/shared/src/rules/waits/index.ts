// The rules of reports, queue readings and estimates.

export * from './estimate';
export * from './estimateChanges';
export * from './inputChecks';
export * from './interpretation';
export * from './rounding';
export * from './series';
export * from './submissionLimit';
export * from './weighting';
