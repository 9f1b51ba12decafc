export { ErrorBoundary } from './ErrorBoundary';
export { startCrashReports } from './start';
