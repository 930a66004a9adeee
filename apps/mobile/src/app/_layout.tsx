export { RootLayout as default } from '@/features/shell/layouts/root-layout';
export { RecoveryScreen as ErrorBoundary } from '@/features/shell/screens/recovery-screen';
