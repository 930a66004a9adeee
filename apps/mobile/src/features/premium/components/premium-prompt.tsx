export function PremiumPrompt() {
  return null;
}
