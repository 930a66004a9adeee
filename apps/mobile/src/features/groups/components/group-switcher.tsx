export function GroupSwitcher() {
  return null;
}
