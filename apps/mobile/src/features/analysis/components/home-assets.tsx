export function HomeAssets() {
  return null;
}
