export { AppShell as default } from '@/features/shell/AppShell';
export { ErrorBoundary } from 'expo-router';
