export function DowngradeBanner() {
  return null;
}
