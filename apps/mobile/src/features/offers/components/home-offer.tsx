export function HomeOffer() {
  return null;
}
