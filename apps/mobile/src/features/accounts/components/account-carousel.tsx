export function AccountCarousel() {
  return null;
}
