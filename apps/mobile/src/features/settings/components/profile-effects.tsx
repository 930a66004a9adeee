export function ProfileEffects() {
  return null;
}
