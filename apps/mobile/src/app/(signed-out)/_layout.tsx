export { SignedOutLayout as default } from '@/features/shell/layouts/signed-out-layout';
