export function RelinkBanner() {
  return null;
}
