export function HomeBudget() {
  return null;
}
